import { useMemberValue } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { NO_FILTERS, UNASSIGNED } from '../lib/filters';

/** The member's stored filters. One whose record no longer exists is ignored. */
export function useTaskFilters() {
  const [storedFilters, setFilters] = useMemberValue('taskFilters', NO_FILTERS);
  const performer = useDirectoryRecord('members', storedFilters.performerId);
  const department = useDirectoryRecord('departments', storedFilters.departmentId);
  const board = useDirectoryRecord('boards', storedFilters.boardId);
  const filters = {
    performerId: storedFilters.performerId === UNASSIGNED ? UNASSIGNED : (performer?.id ?? null),
    departmentId: department?.id ?? null,
    boardId: board?.id ?? null,
  };
  return [filters, setFilters];
}
