import { getQuarter, listPeriods } from './periods';

test.each([
  ['2027-03-31', 0, '2027-Q1'],
  ['2027-04-01', 0, '2027-Q2'],
  ['2027-11-30', 1, '2028-Q1'],
])('%s plus %i quarters is %s', (date, quarterOffset, expectedPeriod) => {
  expect(getQuarter(date, quarterOffset)).toBe(expectedPeriod);
});

test('stored and upcoming periods are listed once, latest first', () => {
  const periods = listPeriods('2027-11-05', ['2027-Q4', '2026-Q2']);

  expect(periods).toEqual(['2028-Q1', '2028', '2027-Q4', '2027', '2026-Q2']);
});
