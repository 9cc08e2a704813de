import { Pill } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { getColumnAppearance } from '../lib/getColumnAppearance';

export function StatusPill({ task }) {
  const column = useDirectoryRecord('boards', task.boardId)?.columns.find(({ key }) => key === task.status);
  return column && <Pill tone={getColumnAppearance(column.key).tone} label={column.title} />;
}
