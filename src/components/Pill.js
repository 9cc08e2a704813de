import { View } from 'react-native';

import { createStyles, radii, useTheme } from '../theme';
import { AppText } from './AppText';

const MAX_BADGE_COUNT = 99;

/** `tone` is "brand", "sky", "blue", "amber", "violet", "green", "red" or "grey". */
export function Pill({ label, tone = 'grey', icon: Icon, style }) {
  const styles = useStyles();
  const { fill, text } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }, style]}>
      {Icon && <Icon size={12} color={text} />}
      <AppText
        variant="pill"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color: text }]}
      >
        {label}
      </AppText>
    </View>
  );
}

/** A number in a filled circle. It renders nothing for zero. */
export function CountBadge({ count, color = 'badge', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText variant="pill" color="onFill" maxFontSizeMultiplier={1.3}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
  },
}));
