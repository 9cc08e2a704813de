import positionCases from '../../test/cases/positions.json';
import { calculatePosition, compareCards } from './columns';

test.each(positionCases)('position of an insertion: $name', ({ positions, index, expected }) => {
  expect(calculatePosition(positions, index)).toBe(expected);
});

test('equal positions sort by id', () => {
  const cards = ['b', 'c', 'a'].map((id) => ({ id, position: 1 }));

  expect(cards.sort(compareCards).map((card) => card.id)).toEqual(['a', 'b', 'c']);
});
