import { LinearGradient } from 'expo-linear-gradient';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { useTheme } from '../theme';

export function Logo({ size = 96 }) {
  const { colors, logoGradient, shadows } = useTheme();
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.3,
    boxShadow: shadows.brand,
  };
  return (
    <LinearGradient colors={logoGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={style}>
      <Sunrise size={size * 0.55} color={colors.onFill} />
    </LinearGradient>
  );
}
