import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Row';
import { Touchable } from './Touchable';

const MAX_VALUE_FONT_SCALE = 1.4;

/** `icon` is drawn plain, or in a tile if `tone` is set. A row with `onPress` ends in a chevron by default. */
export function ListRow({
  icon: Icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  // A label keeps its width beside its value, so that large text never breaks it inside a word.
  const isLabel = Boolean(value) && !subtitle;
  const chevron = onPress && <ChevronRight size={18} color={colors.control} />;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {Icon &&
        (tone ? (
          <IconTile icon={Icon} tone={tone} />
        ) : (
          <Icon size={19} color={colors[titleColor ?? 'muted']} />
        ))}
      {leading}
      <Column gap={1} style={isLabel ? styles.label : styles.text}>
        <AppText
          variant="item"
          color={titleColor}
          numberOfLines={3}
          maxFontSizeMultiplier={isLabel ? MAX_VALUE_FONT_SCALE : 2}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="meta" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {Boolean(value) && (
        <AppText
          variant="label"
          align="right"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
          style={isLabel ? styles.labelledValue : styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { flex: 1, minWidth: 88 },
  label: { maxWidth: '50%' },
  labelledValue: { flex: 1 },
  value: { flexShrink: 1, maxWidth: '55%' },
});
