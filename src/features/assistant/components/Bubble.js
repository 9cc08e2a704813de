import { View } from 'react-native';

import { createStyles } from '../../../theme';

export function Bubble({ isOwn = false, isWide = false, ...viewProps }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.bubble, isOwn ? styles.own : styles.assistant, isWide && styles.wide]}
      {...viewProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: { maxWidth: '86%', gap: 6, paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.brandFill },
  assistant: {
    alignSelf: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.surface,
  },
  wide: { width: '86%' },
}));
