import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Download from 'lucide-react-native/icons/download';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  buildRules,
  ProgressBar,
  showErrorToast,
  showTrashedToast,
  TextPromptSheet,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline } from '../../../store';
import { useOpenFile } from '../../files';
import { useDeleteItem, useRestoreItem, useUpdateItem } from '../hooks/driveQueries';
import { MoveItemSheet } from './MoveItemSheet';

/** An item's menu, and the sheets that it leads to. */
export function DriveItemActions({ item, onClose }) {
  const { t } = useTranslation('drives');
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const updateItem = useUpdateItem();
  const deleteItem = useDeleteItem();
  const restoreItem = useRestoreItem();
  const { shareFile, downloadProgress } = useOpenFile(item);
  const [step, setStep] = useState('menu');
  const isDownloading = downloadProgress !== null;

  function trashItem() {
    deleteItem
      .mutateAsync(item.id)
      .then(() => showTrashedToast(item.name, () => restoreItem.mutateAsync(item.id)), showErrorToast);
  }

  if (step === 'move') {
    return <MoveItemSheet item={item} onClose={onClose} />;
  }
  if (step === 'rename') {
    return (
      <TextPromptSheet
        title={t('rename')}
        name="name"
        label={t('name')}
        rules={buildRules('DriveItemUpdate', 'name')}
        initialText={item.name}
        onSubmit={(name) => updateItem.mutateAsync({ itemId: item.id, updatedAt: item.updatedAt, name })}
        onClose={onClose}
      />
    );
  }

  const actions = [
    !item.isFolder && { icon: Download, label: t('download'), isNextStep: true, onPress: shareFile },
    item.canEdit && {
      icon: TextCursorInput,
      label: t('rename'),
      isNextStep: true,
      onPress: () => setStep('rename'),
    },
    item.canEdit && {
      icon: CornerDownRight,
      label: t('moveTo'),
      isNextStep: true,
      onPress: () => setStep('move'),
    },
    item.canDelete && { icon: Trash, label: t('delete'), isDestructive: true, onPress: trashItem },
  ];
  return (
    <ActionSheet
      title={item.name}
      subtitle={isOnline ? `${item.creatorName} · ${formatDate(item.createdAt)}` : t('offline')}
      actions={actions.map((action) => action && { ...action, disabled: !isOnline || isDownloading })}
      onClose={onClose}
    >
      {isDownloading && <ProgressBar progress={downloadProgress} label={item.name} />}
    </ActionSheet>
  );
}
