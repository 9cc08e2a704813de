import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useIsOnline, useMembership } from '../../../store';
import { createQuote } from '../lib/history';
import { countCharacters, findMentionIds, MAX_MESSAGE_LENGTH } from '../lib/messageText';
import { addEntry } from '../lib/outbox';
import { useEditMessage } from './useChatMutations';
import { useOtherMembers } from './useChats';
import { EMPTY_DRAFT, useDraft } from './useDraft';

/** The composer's state. Editing a message sets the draft aside, and restores it afterwards. */
export function useComposer(chat) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { memberId } = useMembership();
  const otherMembers = useOtherMembers(chat);
  const [draft, changeDraft] = useDraft(chat.id);
  const [editedMessage, setEditedMessage] = useState(null);
  const edit = useEditMessage();

  const { text, file } = editedMessage ?? draft;
  const excessLength = countCharacters(text) - MAX_MESSAGE_LENGTH;
  const hasContent = text.trim() !== '' || Boolean(file);

  function submit() {
    const content = { text: text.trim(), mentionIds: findMentionIds(text, otherMembers) };
    if (editedMessage) {
      const { id, chatId, updatedAt } = editedMessage;
      edit.mutate({ id, chatId, updatedAt, ...content }, { onSuccess: () => setEditedMessage(null) });
      return;
    }
    const createdAt = new Date().toISOString();
    dispatch(
      addEntry({
        ...draft,
        ...content,
        id: randomUUID(),
        chatId: chat.id,
        kind: 'text',
        senderId: memberId,
        createdAt,
      }),
    );
    changeDraft(EMPTY_DRAFT);
  }

  return {
    text,
    draft,
    changeDraft,
    excessLength,
    submit,
    canSubmit: isOnline && hasContent && excessLength <= 0 && !edit.isPending,
    isEditing: editedMessage !== null,
    changeText: (newText) =>
      editedMessage ? setEditedMessage({ ...editedMessage, text: newText }) : changeDraft({ text: newText }),
    startEditing: setEditedMessage,
    stopEditing: () => setEditedMessage(null),
    startReply(message) {
      setEditedMessage(null);
      changeDraft({ replyTo: createQuote(message) });
    },
  };
}
