import { Text } from 'react-native';

import { typography, useTheme } from '../theme';

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of `typography`; `color` is the name of a theme colour. */
export function AppText({ variant = 'body', color, align, isTabular = false, style, ...textProps }) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const colorStyle = { color: colors[color ?? variantStyle.color], textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[variantStyle, colorStyle, isTabular && TABULAR_DIGITS, style]}
      {...textProps}
    />
  );
}
