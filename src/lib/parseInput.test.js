import { parseDecimal, parseDuration } from './parseInput';

test.each(['90', '1:30', '1,5h', '1.5 H', ' 1 h 30 min ', '1,5 год', '90 хв', '1 godz. 30 min'])(
  '"%s" is 90 minutes',
  (text) => {
    expect(parseDuration(text)).toBe(90);
  },
);

test.each(['', 'soon', '-5', '1:75', '1,5', '1 30', 'min', '.'])('"%s" is not a duration', (text) => {
  expect(parseDuration(text)).toBeNull();
});

test.each([
  ['32,25', 32.25],
  ['1 400.5', 1400.5],
  ['1,400.5', null],
  ['1e3', null],
])('the number "%s" is %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});
