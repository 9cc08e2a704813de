import { useTranslation } from 'react-i18next';

import { Screen, TrashList } from '../../../components';
import { DriveItemIcon } from '../components/DriveItemRow';
import { EmptyTrashButton } from '../components/EmptyTrashButton';
import { useDrives, useDriveTrash, useEmptyTrash, useRestoreItem } from '../hooks/driveQueries';
import { useFormatDriveName } from '../hooks/useDirectoryPath';

const renderIcon = (entry) => <DriveItemIcon item={entry} />;

export function DriveTrashScreen({ route }) {
  const { t } = useTranslation('trash');
  const { driveId } = route.params;
  const formatDriveName = useFormatDriveName();
  const drive = useDrives().data?.find(({ id }) => id === driveId);
  const query = useDriveTrash(driveId);
  const restoreItem = useRestoreItem();
  const emptyTrash = useEmptyTrash(driveId);

  const emptyButton = drive?.canEdit && query.data?.length > 0 && (
    <EmptyTrashButton name={formatDriveName(drive)} mutation={emptyTrash} />
  );
  return (
    <Screen title={drive ? `${t('title')} · ${formatDriveName(drive)}` : t('title')} footer={emptyButton}>
      <TrashList query={query} restoreMutation={restoreItem} renderIcon={renderIcon} />
    </Screen>
  );
}
