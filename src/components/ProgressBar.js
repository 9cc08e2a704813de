import Bar from 'react-native-progress/Bar';

import { useTheme } from '../theme';

const HEIGHT = 8;

/** `progress` runs from 0 to 1, and `color` names a theme colour. */
export function ProgressBar({ progress, color = 'brand', label }) {
  const { colors } = useTheme();
  const clampedProgress = Math.min(Math.max(progress || 0, 0), 1);
  return (
    <Bar
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedProgress * 100)}
      progress={clampedProgress}
      animated={false}
      width={null}
      height={HEIGHT}
      borderRadius={HEIGHT / 2}
      borderWidth={0}
      color={colors[color]}
      unfilledColor={colors.track}
    />
  );
}
