import { ChipBar } from '../../../components';
import { useFormatDriveName } from '../hooks/useDirectoryPath';

export function DriveChips({ drives, driveId, onChange }) {
  const formatDriveName = useFormatDriveName();
  const options = drives.map((drive) => ({ value: drive.id, label: formatDriveName(drive) }));
  return <ChipBar isOnSurface options={options} value={driveId} onChange={onChange} />;
}
