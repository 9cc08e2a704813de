import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { createStyles, radii, useTheme } from '../theme';

/** The orange card at the top of a screen. Its text uses the colour "onFill". */
export function Hero({ style, children }) {
  const styles = useStyles();
  const { heroGradient } = useTheme();
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={heroGradient}
        locations={[0, 0.6, 1]}
        start={{ x: 0, y: 0.2 }}
        end={{ x: 1, y: 0.8 }}
        style={[styles.hero, style]}
      >
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  shadow: { borderRadius: radii.hero, boxShadow: shadows.brand },
  hero: { gap: 2, padding: 18, borderRadius: radii.hero, overflow: 'hidden' },
  circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.heroDecoration },
  topCircle: { top: -40, right: -26, width: 130, height: 130 },
  bottomCircle: { bottom: -56, left: -40, width: 104, height: 104, opacity: 0.6 },
}));
