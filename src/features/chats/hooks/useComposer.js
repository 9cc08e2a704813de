import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { countCharacters } from '../../../lib/countCharacters';
import { useIsOnline, useMembership } from '../../../store';
import { useUploads } from '../../files';
import { createQuote } from '../lib/history';
import { findMentionIds, MAX_MESSAGE_LENGTH } from '../lib/messageText';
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
  const { uploads, startUploads } = useUploads(`chat:${chat.id}`);

  const { text, file } = editedMessage ?? draft;
  const excessLength = countCharacters(text) - MAX_MESSAGE_LENGTH;
  const hasContent = text.trim() !== '' || Boolean(file);

  function enqueueMessage(content) {
    const origin = { chatId: chat.id, senderId: memberId, createdAt: new Date().toISOString() };
    dispatch(addEntry({ kind: 'text', replyTo: draft.replyTo, ...origin, ...content }));
  }

  /** Each file becomes a message of its own once it is uploaded. The typed text stays in the draft. */
  function sendFiles(files) {
    startUploads(files, (storedFile, id) =>
      enqueueMessage({ id, text: '', mentionIds: [], file: storedFile }),
    );
    changeDraft({ replyTo: null });
  }

  function submit() {
    const content = { text: text.trim(), mentionIds: findMentionIds(text, otherMembers) };
    if (editedMessage) {
      const { id, chatId, updatedAt } = editedMessage;
      edit.mutate({ id, chatId, updatedAt, ...content }, { onSuccess: () => setEditedMessage(null) });
      return;
    }
    enqueueMessage({ id: randomUUID(), ...content });
    changeDraft(EMPTY_DRAFT);
  }

  return {
    text,
    draft,
    changeDraft,
    excessLength,
    submit,
    uploads,
    sendFiles,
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
