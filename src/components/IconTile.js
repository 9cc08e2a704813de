import { View } from 'react-native';

import { useTheme } from '../theme';

export function IconTile({ icon: Icon, tone = 'brand', size = 36 }) {
  const { fill, text } = useTheme().tones[tone];
  const style = {
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size * 0.3,
    backgroundColor: fill,
  };
  return (
    <View style={style}>
      <Icon size={size / 2} color={text} />
    </View>
  );
}
