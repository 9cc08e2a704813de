import { useIsFocused } from '@react-navigation/native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

/**
 * Grows with the keyboard, which covers the window on both platforms instead of resizing it.
 * `bottomDistance` is the part of the keyboard's height that lies below the content anyway.
 */
export function KeyboardSpacer({ bottomDistance }) {
  // Screens out of focus stay mounted, and must not lay out again on every frame of the keyboard.
  const isFocused = useIsFocused();
  // The library reports the keyboard's height as a negative translation.
  const { height: translation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: isFocused ? Math.max(0, -translation.value - bottomDistance) : 0,
  }));
  return <Animated.View style={style} />;
}
