import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { ActionSheet, showErrorToast, showToast, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { useDeleteClient, useSaveClient } from '../hooks/useClients';

export function ClientActionSheet({ client, onClose }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const disabled = !useIsOnline();
  const { mutateAsync: saveClient } = useSaveClient();
  const { mutateAsync: deleteClient } = useDeleteClient();

  function toggleArchived({ id, updatedAt, isArchived }) {
    const announceChange = (savedClient) =>
      showToast(isArchived ? t('restored') : t('archived'), {
        action: { label: t('undo'), onPress: () => toggleArchived(savedClient) },
      });
    saveClient({ id, updatedAt, isArchived: !isArchived }).then(announceChange, showErrorToast);
  }

  async function confirmDeletion() {
    if (
      await confirm({
        title: t('deleteTitle', { name: client.name }),
        message: t('deleteMessage'),
        confirmLabel: t('delete'),
      })
    ) {
      deleteClient(client.id).then(() => navigation.goBack(), showErrorToast);
    }
  }

  const actions = [
    {
      icon: client.isArchived ? ArchiveRestore : Archive,
      label: client.isArchived ? t('restore') : t('archive'),
      disabled,
      onPress: () => toggleArchived(client),
    },
    client.projectCount === 0 &&
      client.openTaskCount === 0 && {
        icon: Trash2,
        label: t('deleteClient'),
        isDestructive: true,
        disabled,
        onPress: confirmDeletion,
      },
  ];
  return <ActionSheet title={client.name} actions={actions} onClose={onClose} />;
}
