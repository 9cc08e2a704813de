import { useNavigation } from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  CardList,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  showErrorToast,
  SwitchRow,
} from '../../../components';
import { useIsOnline } from '../../../store';
import { useFormatFileSize } from '../../files';
import { useDrives, useUpdateDrive } from '../hooks/driveQueries';
import { useFormatDriveName } from '../hooks/useDirectoryPath';

function DriveCard({ drive }) {
  const { t } = useTranslation('drives');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const formatDriveName = useFormatDriveName();
  const formatFileSize = useFormatFileSize();
  const updateDrive = useUpdateDrive();
  const { id: driveId, updatedAt } = drive;
  // Until the list is fetched again, the switch shows the change that was made to this version.
  const isChanged = updateDrive.variables?.updatedAt === updatedAt && !updateDrive.isError;

  return (
    <RowGroup>
      <ListRow
        icon={HardDrive}
        tone="sky"
        title={formatDriveName(drive)}
        subtitle={`${t('manage.fileCount', { count: drive.fileCount })} · ${formatFileSize(drive.size)}`}
        onPress={() => navigation.popTo('Drives', { driveId })}
      />
      <SwitchRow
        icon={Lock}
        tone="grey"
        title={t('readOnly')}
        subtitle={t('manage.readOnlyScope')}
        value={isChanged ? updateDrive.variables.isReadOnly : drive.isReadOnly}
        disabled={!isOnline || !drive.canEdit || isChanged}
        onChange={(isReadOnly) =>
          updateDrive.mutate({ driveId, updatedAt, isReadOnly }, { onError: showErrorToast })
        }
      />
      <ListRow
        icon={Trash}
        tone="grey"
        title={t('trash:title')}
        value={drive.trashSize > 0 && formatFileSize(drive.trashSize)}
        onPress={() => navigation.navigate('DriveTrash', { driveId })}
      />
    </RowGroup>
  );
}

export function ManageDrivesScreen() {
  const { t } = useTranslation('drives');
  const query = useDrives();
  return (
    <Screen title={t('manage.title')}>
      <QueryView query={query}>
        {(drives) => (
          <CardList
            data={drives}
            query={query}
            header={<AppText color="muted">{t('manage.description')}</AppText>}
            renderItem={({ item }) => <DriveCard key={item.id} drive={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
