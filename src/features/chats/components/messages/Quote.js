import { View } from 'react-native';

import { AppText } from '../../../../components';
import { useDirectoryRecord } from '../../../../sync';
import { createStyles } from '../../../../theme';
import { useMessagePreview } from '../../hooks/useMessagePreview';

/** The author and first line of a quoted message. `isOnFill` is for the member's own bubble. */
export function Quote({ quote, isOnFill = false }) {
  const styles = useStyles();
  const getPreview = useMessagePreview();
  const sender = useDirectoryRecord('members', quote.senderId);
  return (
    <View style={[styles.quote, isOnFill && styles.onFill]}>
      <AppText
        variant="meta"
        color={isOnFill ? 'onFill' : 'brandText'}
        numberOfLines={1}
        style={styles.author}
      >
        {sender?.name}
      </AppText>
      <AppText color={isOnFill ? 'onFill' : 'muted'} numberOfLines={1}>
        {getPreview(quote)}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { marginVertical: 4, paddingLeft: 8, borderLeftWidth: 3, borderLeftColor: colors.brand },
  onFill: { borderLeftColor: colors.onInverseAccent },
  author: { fontWeight: '700' },
}));
