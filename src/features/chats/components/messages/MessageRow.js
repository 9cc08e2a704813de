import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText, FeatureSlot, MemberAvatar, Touchable } from '../../../../components';
import { translateError } from '../../../../i18n';
import { useDirectoryRecord } from '../../../../sync';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../../../../theme';
import { retryEntry } from '../../lib/outbox';
import { MessageBubble } from './MessageBubble';
import { DateSeparator, SystemLine, UnreadDivider } from './Separators';
import { SwipeToReply } from './SwipeToReply';

const AVATAR_SIZE = 30;

function FailureNote({ entry }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const dispatch = useDispatch();
  return (
    <Touchable aria-label={t('retry')} onPress={() => dispatch(retryEntry(entry))} style={styles.failure}>
      <AppText variant="meta" color="danger" align="right">
        {entry.isRetryable ? t('tapToRetry') : translateError({ code: entry.errorCode })}
      </AppText>
    </Touchable>
  );
}

function AuthoredMessage({ message, status, startsGroup, isInGroupChat, onReply, ...bubbleProps }) {
  const styles = useStyles();
  const sender = useDirectoryRecord('members', message.senderId);
  const isOwn = status !== null;
  const hasAuthor = isInGroupChat && !isOwn;
  const canReply = message.kind === 'text' && message.sequence !== undefined && !message.deletedAt;

  return (
    <SwipeToReply isEnabled={canReply && onReply !== undefined} onReply={() => onReply(message)}>
      <View style={[styles.row, isOwn && styles.ownRow]}>
        {hasAuthor && (
          <View style={styles.avatar}>
            {startsGroup && <MemberAvatar memberId={message.senderId} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={[styles.column, isOwn && styles.ownColumn]}>
          {message.kind === 'call' ? (
            <FeatureSlot name="callMessage" message={message} />
          ) : (
            <MessageBubble
              message={message}
              status={status}
              authorName={hasAuthor && startsGroup ? sender?.name : undefined}
              {...bubbleProps}
            />
          )}
          {status === 'failed' && <FailureNote entry={message} />}
        </View>
      </View>
    </SwipeToReply>
  );
}

/** `status` is the delivery status of the member's own message, and null for anyone else's. */
export const MessageRow = memo(function MessageRow({ startsDay, startsUnread, isHighlighted, ...props }) {
  const styles = useStyles();
  const { message, startsGroup } = props;
  return (
    <View>
      {startsDay && <DateSeparator instant={message.createdAt} />}
      {startsUnread && <UnreadDivider />}
      <View style={[styles.body, startsGroup && styles.groupStart, isHighlighted && styles.highlighted]}>
        {message.kind === 'system' ? <SystemLine message={message} /> : <AuthoredMessage {...props} />}
      </View>
    </View>
  );
});

const useStyles = createStyles(({ tones }) => ({
  body: { paddingVertical: 2 },
  groupStart: { marginTop: 5 },
  highlighted: { backgroundColor: tones.active.fill },
  row: { flexDirection: 'row', gap: 8, paddingHorizontal: spacing.gutter },
  ownRow: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  column: { maxWidth: '82%', flexShrink: 1, alignItems: 'flex-start' },
  ownColumn: { alignItems: 'flex-end' },
  failure: { minHeight: MIN_TOUCH_SIZE, paddingTop: 4 },
}));
