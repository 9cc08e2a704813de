import { createNextState } from '@reduxjs/toolkit';

import { assignTaskFields } from './mutations/taskFields';
import { replaceRecords } from './snapshot';

const buildTask = (id, position) => ({ id, boardId: 'board', status: 'new', position, doneAt: null });

test('a refetch of equal records keeps the same object', () => {
  const tasks = { first: buildTask('first', 1) };

  const nextTasks = createNextState(tasks, (draft) =>
    replaceRecords(draft, [buildTask('first', 1)], () => true),
  );

  expect(nextTasks).toBe(tasks);
});

test('a refetch removes only the missing records that are in its scope', () => {
  const tasks = { first: buildTask('first', 1), second: buildTask('second', 2) };

  const nextTasks = createNextState(tasks, (draft) => replaceRecords(draft, [], ({ id }) => id === 'first'));

  expect(Object.keys(nextTasks)).toEqual(['second']);
});

test('a move into a gap that is too small renumbers the column', () => {
  const tasks = {
    first: buildTask('first', 1),
    second: buildTask('second', 1.0001),
    moved: buildTask('moved', 9),
  };

  const snapshot = createNextState({ tasks }, (draft) =>
    assignTaskFields(draft, draft.tasks.moved, { previousTaskId: 'first' }),
  );

  expect(snapshot.tasks).toMatchObject({
    first: { position: 1024 },
    moved: { position: 2048 },
    second: { position: 3072 },
  });
});
