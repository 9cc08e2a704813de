import { calculateTicks } from './chartTicks';

test.each([
  ['a count', [4, 14, 20], [0, 5, 10, 15, 20]],
  ['a narrow range', [84, 92], [84, 86, 88, 90, 92]],
  ['negative values', [-15, 20], [-20, -10, 0, 10, 20]],
  ['equal values', [7, 7], [7, 8]],
])('ticks enclose %s', (_name, values, expectedTicks) => {
  expect(calculateTicks(values)).toEqual(expectedTicks);
});
