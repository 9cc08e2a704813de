import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Grows by the distance that a screen's footer rises with the keyboard, so that the footer covers nothing. */
export function KeyboardSpacer() {
  const { bottom } = useSafeAreaInsets();
  // The library reports the keyboard's height as a negative translation.
  const { height: translation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -translation.value - bottom) }));
  return <Animated.View style={style} />;
}
