import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useMemberValue } from '../../../store';

const SAVE_DELAY_MS = 400;

export const EMPTY_DRAFT = { text: '', replyTo: null };

export function useStoredDraft(chatId) {
  return useMemberValue(`chatDraft:${chatId}`, EMPTY_DRAFT);
}

/** Returns the chat's draft and `changeDraft(changes)`. It is stored after a pause in typing and on leaving. */
export function useDraft(chatId) {
  const [storedDraft, setStoredDraft] = useStoredDraft(chatId);
  const [draft, setDraft] = useState(storedDraft);
  const saveDraft = useDebouncedCallback(setStoredDraft, SAVE_DELAY_MS, { flushOnExit: true });

  useEffect(() => {
    const isEmpty = draft.text === '' && !draft.replyTo;
    saveDraft(isEmpty ? undefined : draft);
    // A message that was just sent must not come back as a draft after a crash.
    if (isEmpty) {
      saveDraft.flush();
    }
  }, [draft, saveDraft]);

  const changeDraft = (changes) => setDraft((current) => ({ ...current, ...changes }));
  return [draft, changeDraft];
}
