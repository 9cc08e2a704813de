import { useTranslation } from 'react-i18next';

import { useItem } from './driveQueries';

export function useFormatDriveName() {
  const { t } = useTranslation('drives');
  return (drive) => drive.departmentName ?? t('company');
}

/** Returns the `{id, name}` segments from the drive, whose id is null, down to `directoryId` once loaded. */
export function useDirectoryPath(drive, directoryId) {
  const formatDriveName = useFormatDriveName();
  const { data: directory } = useItem(directoryId);
  return [
    { id: null, name: formatDriveName(drive) },
    ...(directory ? [...directory.ancestors, directory] : []),
  ];
}
