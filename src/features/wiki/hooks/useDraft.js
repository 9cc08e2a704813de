import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { useConfirm } from '../../../components';
import { selectMembership, useMemberValue } from '../../../store';

const KEY_PREFIX = 'wikiDraft:';
export const NEW_PAGE_ID = 'new';

function selectDraftIds(state) {
  return Object.keys(state.memberValues[selectMembership(state)?.memberId] ?? {})
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Returns the id of each page that has a draft, and `NEW_PAGE_ID` if the new page has one. */
export function useDraftIds() {
  return useSelector(selectDraftIds, shallowEqual);
}

/**
 * The stored, unsaved text of `pageId`, or of the new page if there is no id.
 * A draft is `{title, content, parentId, updatedAt}`, where `updatedAt` is the version that it started from.
 */
export function useDraft(pageId = NEW_PAGE_ID) {
  const { t } = useTranslation('wiki');
  const confirm = useConfirm();
  const [draft, setDraft] = useMemberValue(KEY_PREFIX + pageId);

  /** Resolves to false if the member keeps the draft. */
  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('draft.discardTitle'),
      message: t('discardPrompt.message'),
      confirmLabel: t('discard'),
    });
    if (isConfirmed) {
      setDraft(undefined);
    }
    return isConfirmed;
  }

  return { draft, setDraft, discardDraft };
}
