import { useTranslation } from 'react-i18next';

import { AppText, FeatureSlot } from '../../../components';
import { useMembership } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { useStoredDraft } from '../hooks/useDraft';
import { useMessagePreview } from '../hooks/useMessagePreview';
import { useOutboxEntries } from '../hooks/useOutbox';

/** The content of a text element: the chat's failed message, else its draft, else its last message. */
export function ChatPreview({ chat }) {
  const { t } = useTranslation('chats');
  const { memberId } = useMembership();
  const getPreview = useMessagePreview();
  const [draft] = useStoredDraft(chat.id);
  const outboxEntries = useOutboxEntries(chat.id);
  const failedEntry = outboxEntries.find((entry) => entry.errorCode);
  const message = outboxEntries.at(-1) ?? chat.lastMessage;
  const sender = useDirectoryRecord('members', message?.senderId);
  const hasDraft = chat.unreadCount === 0 && draft.text.trim() !== '';

  if (failedEntry || hasDraft) {
    return (
      <>
        <AppText color="danger">{failedEntry ? t('status.failed') : t('draft')}: </AppText>
        {getPreview(failedEntry ?? draft)}
      </>
    );
  }
  if (!message) {
    return t('noMessages.title');
  }
  if (message.kind === 'call') {
    return <FeatureSlot name="callMessagePreview" message={message} />;
  }
  const isOwn = message.senderId === memberId;
  const hasAuthor = message.kind === 'text' && (isOwn || (sender && chat.kind !== 'personal'));
  return hasAuthor
    ? `${isOwn ? t('you') : sender.name.split(' ')[0]}: ${getPreview(message)}`
    : getPreview(message);
}
