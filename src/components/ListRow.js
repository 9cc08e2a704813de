import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Row';
import { Touchable } from './Touchable';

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
      <Column gap={1} style={styles.text}>
        <AppText variant="item" color={titleColor} numberOfLines={3}>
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
          maxFontSizeMultiplier={1.4}
          style={styles.value}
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
  value: { flexShrink: 1, maxWidth: '55%' },
});
