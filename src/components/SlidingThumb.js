import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SLIDE_SPRING } from '../theme';

function Thumb({ index, width, style }) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(index * width, SLIDE_SPRING) }],
  }));
  return <Animated.View style={[styles.thumb, { width }, style, slideStyle]} />;
}

/** The highlight behind item `index` of `count` equally wide items that fill the parent. */
export function SlidingThumb({ index, count, style }) {
  const [trackWidth, setTrackWidth] = useState(0);
  return (
    <View style={styles.track} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      {trackWidth > 0 && <Thumb index={index} width={trackWidth / count} style={style} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  thumb: { height: '100%' },
});
