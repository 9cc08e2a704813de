import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useDraft } from '../hooks/useDraft';

/** Offers the stored draft of `pageId`, or of the new page. It renders nothing without a draft. */
export function DraftNotice({ pageId }) {
  const { t } = useTranslation('wiki');
  const navigation = useNavigation();
  const { draft, discardDraft } = useDraft(pageId);
  if (!draft) {
    return null;
  }
  return (
    <Notice
      icon={Pencil}
      title={t('draft.title')}
      message={t('draft.message', { title: draft.title || t('newPage') })}
      actions={[
        { label: t('draft.continue'), onPress: () => navigation.navigate('WikiEditor', { pageId }) },
        { label: t('discard'), onPress: discardDraft },
      ]}
    />
  );
}
