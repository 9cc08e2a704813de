import { Text } from 'react-native';

import { typography, useTheme } from '../theme';

// Headline sizes grow less than body text, as they do in both systems' own scaling.
const MAX_FONT_SCALES = { hero: 1.2, display: 1.5 };
const TABULAR_DIGITS = { fontVariant: ['tabular-nums'] };

/** `variant` is a key of `typography`; `color` is the name of a theme colour. */
export function AppText({ variant = 'body', color, align, isTabular = false, style, ...textProps }) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const colorStyle = { color: colors[color ?? variantStyle.color], textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[variantStyle, colorStyle, isTabular && TABULAR_DIGITS, style]}
      {...textProps}
    />
  );
}
