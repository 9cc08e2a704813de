import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '../../../components';

/** `color` is a colour value. */
export function LegendItem({ color, label, value }) {
  return (
    <Row gap={6}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="meta" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {Boolean(value) && (
        <AppText variant="label" isTabular>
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
