import {
  buildDestination,
  calculateScrollStep,
  findColumnIndex,
  findSlotIndex,
  getEdgeDirection,
  moveTaskToSlot,
} from './boardLayout';

const [a, b, c] = ['a', 'b', 'c'].map((id) => ({ id }));
const COLUMNS = [
  { key: 'new', tasks: [a, b, c] },
  { key: 'review', tasks: [] },
  { key: 'done', tasks: [] },
];

test.each([
  [-50, 0],
  [340, 0],
  [360, 1],
  [5000, 2],
])('content x %i is in column %i', (contentX, expectedIndex) => {
  expect(findColumnIndex(contentX, 338, 3)).toBe(expectedIndex);
});

test.each([
  [49, 0],
  [51, 1],
  [900, 2],
])('content y %i is at slot %i', (contentY, expectedIndex) => {
  const frames = [0, 100].map((y) => ({ y, height: 100 }));

  expect(findSlotIndex(frames, contentY)).toBe(expectedIndex);
});

test('only the side edges scroll the board', () => {
  expect([10, 195, 380].map((x) => getEdgeDirection(x, 390))).toEqual([-1, 0, 1]);
});

test('only the top and bottom edges scroll a column', () => {
  expect([0, 300, 600].map((y) => Math.sign(calculateScrollStep(y, 600, 16)))).toEqual([-1, 0, 1]);
});

test('a column scrolls as fast at 120 Hz as at 60 Hz', () => {
  expect(2 * calculateScrollStep(600, 600, 8)).toBe(calculateScrollStep(600, 600, 16));
});

test('a slot in another column takes the card out of its own', () => {
  const columns = moveTaskToSlot(COLUMNS, b, { status: 'done', index: 0 });

  expect(columns.map((column) => column.tasks)).toEqual([[a, c], [], [b]]);
});

test.each([
  [0, null],
  [1, 'b'],
  [2, 'c'],
])('a drop at index %i follows card %s', (index, previousTaskId) => {
  expect(buildDestination(COLUMNS, a, { status: 'new', index })).toEqual({ status: 'new', previousTaskId });
});
