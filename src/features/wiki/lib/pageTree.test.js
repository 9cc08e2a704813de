import { flattenTree, listMoveTargets } from './pageTree';

const PAGES = [
  { id: 'backups', parentId: 'releases' },
  { id: 'development', parentId: null },
  { id: 'handbook', parentId: null },
  { id: 'releases', parentId: 'development' },
];

const listIds = (rows) => rows.map((row) => row.id);

test('an expanded page is followed by its descendants', () => {
  expect(flattenTree(PAGES, () => true).map(({ id, depth }) => [id, depth])).toEqual([
    ['development', 0],
    ['releases', 1],
    ['backups', 2],
    ['handbook', 0],
  ]);
});

test('a collapsed page hides its expanded descendants', () => {
  expect(listIds(flattenTree(PAGES, (id) => id === 'releases'))).toEqual(['development', 'handbook']);
});

test('a page cannot move under itself or a descendant', () => {
  expect(listIds(listMoveTargets(PAGES, 'releases'))).toEqual(['development', 'handbook']);
});
