import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../../components';
import { DriveBrowser } from '../components/DriveBrowser';
import { useDrives } from '../hooks/driveQueries';

export function DrivesScreen({ route }) {
  const { t } = useTranslation('drives');
  const { driveId, directoryId = null } = route.params ?? {};
  const query = useDrives();

  if (!query.data) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query} />
      </Screen>
    );
  }
  // The company drive is always first. It also stands in for a drive that the member lost access to.
  const requestedDrive = query.data.find((drive) => drive.id === driveId);
  return (
    <DriveBrowser
      drives={query.data}
      drive={requestedDrive ?? query.data[0]}
      directoryId={requestedDrive ? directoryId : null}
    />
  );
}
