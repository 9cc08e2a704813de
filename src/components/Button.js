import { ActivityIndicator, View } from 'react-native';

import { createStyles, MIN_TOUCH_SIZE, radii, useTheme } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

function getVariantColors({ colors, tones }, variant) {
  return {
    primary: { fill: colors.brandFill, text: colors.onFill },
    soft: tones.brand,
    neutral: { fill: colors.mutedSurface, text: colors.body },
    danger: { fill: colors.dangerFill, text: colors.onFill },
    link: { fill: 'transparent', text: colors.brandText },
  }[variant];
}

/** `variant` is "primary", "soft", "neutral", "danger" or "link". */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isLoading = false,
  disabled,
  maxFontSizeMultiplier = 2,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { fill, text } = getVariantColors(useTheme(), variant);
  const isLink = variant === 'link';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isLink && styles.link, { backgroundColor: fill }, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={text} />}
      {!isLoading && Icon && <Icon size={isLink ? 16 : 18} color={text} />}
      <AppText
        variant={isLink ? 'label' : 'cardTitle'}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** An icon with a 44-point target. `tone` gives it a tinted circle; `color` names a theme colour. */
export function IconButton({
  icon: Icon,
  label,
  tone,
  color = 'title',
  size = 22,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, tone && { backgroundColor: tones[tone].fill }, style]}
      {...touchableProps}
    >
      <Icon size={tone ? size - 3 : size} color={tone ? tones[tone].text : colors[color]} />
      {children}
    </Touchable>
  );
}

/** A screen's create button, over the bottom of its list. Pass it as `Screen`'s `floatingButton`. */
export function FloatingButton(buttonProps) {
  const styles = useStyles();
  // The opaque backing keeps the list from showing through a pressed or disabled button.
  return (
    <View style={[styles.floating, !buttonProps.disabled && styles.floatingShadow]}>
      <Button maxFontSizeMultiplier={1.4} style={styles.round} {...buttonProps} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.button,
  },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    gap: 4,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  label: { flexShrink: 1 },
  iconButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  floating: {
    position: 'absolute',
    right: 16,
    bottom: 14,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  floatingShadow: { boxShadow: shadows.brand },
  round: { borderRadius: radii.round },
}));
