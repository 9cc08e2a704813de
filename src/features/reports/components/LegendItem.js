import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '../../../components';

// A legend shares its card's width with a chart.
const MAX_FONT_SCALE = 1.4;

/** `color` is a colour value. */
export function LegendItem({ color, label, value }) {
  return (
    <Row gap={6}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="meta" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
      {Boolean(value) && (
        <AppText variant="label" isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
  label: { flexGrow: 1, flexShrink: 1 },
});
