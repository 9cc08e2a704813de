import { View } from 'react-native';

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 8, justify, wrap = false, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

/** Lays its children out vertically. With `fill`, it takes the remaining space of its parent. */
export function Column({ gap = 0, fill = false, style, ...viewProps }) {
  return <View style={[{ gap }, fill && { flex: 1 }, style]} {...viewProps} />;
}
