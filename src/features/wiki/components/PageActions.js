import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import FilePlus from 'lucide-react-native/icons/file-plus';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  buildRules,
  showErrorToast,
  showTrashedToast,
  TextPromptSheet,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { useDeletePage, useRestorePage, useUpdatePage } from '../hooks/wikiQueries';
import { MovePageSheet } from './MovePageSheet';

/** A page's menu, and the sheets that it leads to. */
export function PageActions({ page, onClose, onDeleted }) {
  const { t } = useTranslation('wiki');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const updatePage = useUpdatePage();
  const deletePage = useDeletePage();
  const restorePage = useRestorePage();
  const [step, setStep] = useState('menu');
  const pageId = page.id;

  function trashPage() {
    deletePage.mutateAsync(pageId).then(() => {
      showTrashedToast(page.title, () => restorePage.mutateAsync(pageId));
      onDeleted?.();
    }, showErrorToast);
  }

  if (step === 'move') {
    return <MovePageSheet page={page} onClose={onClose} />;
  }
  if (step === 'rename') {
    return (
      <TextPromptSheet
        title={t('rename')}
        name="title"
        label={t('editor.titleLabel')}
        rules={buildRules('WikiPageUpdate', 'title')}
        initialText={page.title}
        onSubmit={(title) => updatePage.mutateAsync({ pageId, updatedAt: page.updatedAt, title })}
        onClose={onClose}
      />
    );
  }

  const actions = [
    {
      icon: FilePlus,
      label: t('newSubpage'),
      onPress: () => navigation.navigate('WikiEditor', { parentId: pageId }),
    },
    {
      icon: TextCursorInput,
      label: t('rename'),
      disabled: !isOnline,
      isNextStep: true,
      onPress: () => setStep('rename'),
    },
    {
      icon: CornerDownRight,
      label: t('moveTo'),
      disabled: !isOnline,
      isNextStep: true,
      onPress: () => setStep('move'),
    },
    { icon: Clock, label: t('history.title'), onPress: () => navigation.navigate('WikiHistory', { pageId }) },
    page.canDelete && {
      icon: Trash,
      label: t('delete'),
      isDestructive: true,
      disabled: !isOnline,
      onPress: trashPage,
    },
  ];
  return <ActionSheet title={page.title} actions={actions} onClose={onClose} />;
}
