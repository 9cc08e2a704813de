import { Pill } from '../../../components';
import { FIRST_COLUMN_KEY, LAST_COLUMN_KEY } from '../../../domain/columns';
import { useDirectoryRecord } from '../../../sync';

const TONES_BY_COLUMN_KEY = { [FIRST_COLUMN_KEY]: 'violet', [LAST_COLUMN_KEY]: 'green' };

export function StatusPill({ task }) {
  const column = useDirectoryRecord('boards', task.boardId)?.columns.find(({ key }) => key === task.status);
  return column && <Pill tone={TONES_BY_COLUMN_KEY[column.key] ?? 'blue'} label={column.title} />;
}
