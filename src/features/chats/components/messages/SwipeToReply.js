import Reply from 'lucide-react-native/icons/reply';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playImpactHaptic } from '../../../../lib/haptics';
import { SLIDE_SPRING, spacing, useTheme } from '../../../../theme';

const TRIGGER_DISTANCE = 56;
const ACTIVATION_DISTANCE = 16;

/** Dragging `children` to the left replies. A drag to the right stays with the back gesture. */
export function SwipeToReply({ isEnabled, onReply, children }) {
  const { colors } = useTheme();
  const distance = useSharedValue(0);
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / TRIGGER_DISTANCE }));

  function startReply() {
    playImpactHaptic();
    onReply();
  }

  const drag = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => distance.set(clamp(-event.translationX, 0, TRIGGER_DISTANCE)))
    .onEnd(() => {
      if (distance.get() === TRIGGER_DISTANCE) {
        scheduleOnRN(startReply);
      }
      distance.set(withSpring(0, SLIDE_SPRING));
    });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View aria-hidden style={[styles.icon, iconStyle]}>
          <Reply size={20} color={colors.muted} />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', top: 0, bottom: 0, right: spacing.gutter, justifyContent: 'center' },
});
