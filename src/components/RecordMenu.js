import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../store/hooks';
import { IconButton } from './Button';
import { ActionSheet } from './sheets/ActionSheet';
import { useConfirm } from './sheets/useConfirm';
import { showErrorToast } from './toast';

/**
 * A button that opens Edit, any further `actions`, and Delete for the online record called `name`.
 * `onDelete` runs after a confirmation that shows `deleteMessage`; its rejection becomes a toast.
 */
export function RecordMenu({ name, onEdit, actions = [], deleteMessage, onDelete, ...buttonProps }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion() {
    const title = t('recordMenu.deleteTitle', { name });
    if (await confirm({ title, message: deleteMessage, confirmLabel: t('delete') })) {
      await onDelete().catch(showErrorToast);
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('recordMenu.label', { name })}
        disabled={!isOnline}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <ActionSheet
          title={name}
          onClose={() => setIsOpen(false)}
          actions={[
            onEdit && { icon: Pencil, label: t('edit'), onPress: onEdit },
            ...actions,
            { icon: Trash2, label: t('delete'), isDestructive: true, onPress: confirmDeletion },
          ]}
        />
      )}
    </>
  );
}
