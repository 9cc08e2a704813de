import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components';
import { useMemberValue } from '../../../store';

/**
 * The stored, unsaved text of `pageId`, or of the new page if there is no id.
 * A draft is `{title, content, parentId, updatedAt}`, where `updatedAt` is the version that it started from.
 */
export function useDraft(pageId) {
  const { t } = useTranslation('wiki');
  const confirm = useConfirm();
  const [draft, setDraft] = useMemberValue(`wikiDraft:${pageId ?? 'new'}`);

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
