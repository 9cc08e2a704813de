import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText, Touchable } from '../../../../components';
import { playImpactHaptic } from '../../../../lib/haptics';
import { createStyles } from '../../../../theme';
import { MessageFile } from './MessageFile';
import { MessageMeta } from './MessageMeta';
import { MessageText } from './MessageText';
import { Quote } from './Quote';

const LONG_PRESS_DELAY_MS = 300;

export function MessageBubble({ message, status, authorName, onOpenActions, onOpenQuote }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const isOwn = status !== null;
  // A file's row and thumbnail are drawn for a light ground, so the member's own get a tint, not the fill.
  const isOnFill = isOwn && !message.file;

  if (message.deletedAt) {
    return (
      <View style={[styles.bubble, isOwn ? styles.ownCorner : styles.otherCorner, styles.deleted]}>
        <AppText color="muted" style={styles.deletedText}>
          {t('deletedMessage')}
        </AppText>
      </View>
    );
  }

  function openActions() {
    playImpactHaptic();
    onOpenActions(message);
  }

  // The bubble is not one accessible element, which would hide its links and file from a screen reader.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={openActions}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? [styles.own, styles.ownCorner] : [styles.other, styles.otherCorner],
        isOnFill && styles.filled,
        pressed && styles.pressed,
      ]}
    >
      {Boolean(authorName) && (
        <AppText variant="label" color="brandText" numberOfLines={1} style={styles.author}>
          {authorName}
        </AppText>
      )}
      {message.replyTo && (
        <Touchable onPress={() => onOpenQuote(message.replyTo.id)} onLongPress={openActions}>
          <Quote quote={message.replyTo} isOnFill={isOnFill} />
        </Touchable>
      )}
      {message.file && <MessageFile file={message.file} onLongPress={openActions} />}
      {message.text !== '' && <MessageText message={message} isOnFill={isOnFill} onLongPress={openActions} />}
      <Pressable
        role="button"
        testID="messageTime"
        accessibilityHint={t('messageActions')}
        onPress={openActions}
        onLongPress={openActions}
      >
        <MessageMeta message={message} status={status} color={isOnFill ? 'onFill' : 'muted'} />
      </Pressable>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  bubble: {
    maxWidth: '100%',
    gap: 3,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: 18,
  },
  own: { borderColor: tones.active.fill, backgroundColor: tones.brand.fill },
  filled: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  other: { borderColor: colors.border, backgroundColor: colors.surface },
  ownCorner: { borderBottomRightRadius: 4 },
  otherCorner: { borderBottomLeftRadius: 4 },
  deleted: { borderColor: colors.border },
  deletedText: { fontStyle: 'italic' },
  pressed: { opacity: 0.85 },
  author: { fontSize: 13 },
}));
