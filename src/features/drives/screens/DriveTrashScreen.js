import { useTranslation } from 'react-i18next';

import { Button, Screen, showErrorToast, TrashList, useConfirm } from '../../../components';
import { useIsOnline } from '../../../store';
import { DriveItemIcon } from '../components/DriveItemRow';
import { useDrives, useDriveTrash, useEmptyTrash, useRestoreItem } from '../hooks/driveQueries';
import { useFormatDriveName } from '../hooks/useDirectoryPath';

const renderIcon = (entry) => <DriveItemIcon item={entry} />;

export function DriveTrashScreen({ route }) {
  const { t } = useTranslation('drives');
  const { driveId } = route.params;
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const formatDriveName = useFormatDriveName();
  const drive = useDrives().data?.find(({ id }) => id === driveId);
  const query = useDriveTrash(driveId);
  const restoreItem = useRestoreItem();
  const emptyTrash = useEmptyTrash();

  async function confirmEmptyTrash() {
    const isConfirmed = await confirm({
      title: t('emptyTrash.title', { name: formatDriveName(drive) }),
      message: t('emptyTrash.message'),
      confirmLabel: t('emptyTrash.confirm'),
    });
    if (isConfirmed) {
      emptyTrash.mutate(driveId, { onError: showErrorToast });
    }
  }

  const emptyButton = drive?.canEdit && query.data?.length > 0 && (
    <Button
      variant="neutral"
      label={t('emptyTrash.action')}
      isLoading={emptyTrash.isPending}
      disabled={!isOnline}
      onPress={confirmEmptyTrash}
    />
  );
  return (
    <Screen
      title={drive ? `${t('trash:title')} · ${formatDriveName(drive)}` : t('trash:title')}
      footer={emptyButton}
    >
      <TrashList query={query} restoreMutation={restoreItem} renderIcon={renderIcon} />
    </Screen>
  );
}
