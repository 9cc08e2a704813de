import { View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { createStyles, radii, useTheme } from '../../../theme';
import { MAX_FONT_SCALE } from '../lib/fontScale';

/** A round button with its label below. `fill` names a theme colour; `isOn` makes it a switch. */
export function CallControl({ icon: Icon, label, fill, isOn, ...touchableProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = colors[fill ?? (isOn ? 'activeCallControl' : 'callControl')];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      style={styles.control}
      {...touchableProps}
    >
      <View style={[styles.circle, isOn && styles.activeCircle, { backgroundColor }]}>
        <Icon size={26} color={colors.onFill} />
      </View>
      <AppText
        color="onFill"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  control: { flex: 1, alignItems: 'center', gap: 8 },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  activeCircle: { borderWidth: 1, borderColor: colors.brand },
  label: { fontSize: 13, lineHeight: 18 },
}));
