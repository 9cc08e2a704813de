import { renderHook } from '@testing-library/react-native';

import { useFormat } from './useFormat';

const getFormatters = () => renderHook(useFormat).result.current;

test('a timestamp is formatted as its date in the time zone of the phone', () => {
  const { formatDateWith } = getFormatters();

  expect(formatDateWith('2027-05-03T22:30:00Z', { day: 'numeric', month: 'short' })).toBe('4 May');
});

test.each([
  [950, '950'],
  [12_500, '12.5K'],
  [-2_000_000, '-2M'],
])('formatCompactNumber turns %d into %s', (number, expectedText) => {
  expect(getFormatters().formatCompactNumber(number)).toBe(expectedText);
});
