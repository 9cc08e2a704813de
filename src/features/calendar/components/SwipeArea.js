import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SLIDE_SPRING } from '../../../theme';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 70;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const ENTRY_OFFSET = 90;

/** Follows a horizontal drag, and calls `onSwipe` with 1 for the next period or -1 for the previous. */
export function SwipeArea({ onSwipe, style, children }) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (!isCompleted || Math.abs(distance) < SWIPE_DISTANCE) {
        offset.set(withSpring(0, SLIDE_SPRING));
        return;
      }
      const direction = -Math.sign(distance);
      scheduleOnRN(onSwipe, direction);
      offset.set(
        withSequence(withTiming(direction * ENTRY_OFFSET, { duration: 0 }), withSpring(0, SLIDE_SPRING)),
      );
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
