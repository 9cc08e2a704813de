import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles, radii } from '../../../theme';
import { TaskCard } from '../../tasks';

/** The dragged card. It follows the shared `pointer` on the UI thread, without rendering. */
export function LiftedCard({ task, width, pointer, grabOffset }) {
  const styles = useStyles();
  const followStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - grabOffset.x },
      { translateY: pointer.get().y - grabOffset.y },
      { rotate: '2deg' },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.card, { width }, followStyle]}>
      <TaskCard task={task} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.brand,
    pointerEvents: 'none',
  },
}));
