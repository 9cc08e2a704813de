import { groupByDeadline } from './groupByDeadline';

test('tasks are grouped from overdue to undated, earliest deadline first', () => {
  const deadlines = [null, '2027-05-09', '2027-05-04', '2027-05-05', '2027-05-01'];
  const tasks = deadlines.map((deadline) => ({ id: deadline, deadline }));

  const rowIds = groupByDeadline(tasks, '2027-05-04').map((row) => row.id);

  expect(rowIds).toEqual([
    'overdue',
    '2027-05-01',
    'today',
    '2027-05-04',
    'upcoming',
    '2027-05-05',
    '2027-05-09',
    'undated',
    null,
  ]);
});
