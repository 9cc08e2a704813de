import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { NEW_PAGE_ID, useDraft } from '../hooks/useDraft';

/**
 * Offers the stored draft of `pageId`, and renders nothing without one.
 * Unless `hasPage`, the page is new or was deleted, and the draft is saved as a new page.
 */
export function DraftNotice({ pageId, hasPage }) {
  const { t } = useTranslation('wiki');
  const navigation = useNavigation();
  const { draft, discardDraft } = useDraft(pageId);
  if (!draft) {
    return null;
  }
  const messageKey = hasPage || pageId === NEW_PAGE_ID ? 'draft.message' : 'draft.deletedMessage';
  const editorParams = hasPage ? { pageId } : { draftId: pageId };
  return (
    <Notice
      icon={Pencil}
      title={t('draft.title')}
      message={t(messageKey, { title: draft.title || t('newPage') })}
      actions={[
        { label: t('draft.continue'), onPress: () => navigation.navigate('WikiEditor', editorParams) },
        { label: t('discard'), onPress: discardDraft },
      ]}
    />
  );
}
