import { countDays, listMonthWeeks, listWeekDates, shiftDate } from './periods';

test('Sunday is the last day of its week', () => {
  expect(listWeekDates('2027-05-09')[0]).toBe('2027-05-03');
});

test.each([
  ['2027-02-10', '2027-02-01', '2027-02-28'],
  ['2027-05-31', '2027-04-26', '2027-06-06'],
])('the month of %s runs from %s to %s', (date, firstDate, lastDate) => {
  const dates = listMonthWeeks(date).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test('the month after 31 January is February', () => {
  expect(shiftDate('2027-01-31', 'month', 1)).toBe('2027-02-28');
});

test('a range across a daylight-saving change counts whole days', () => {
  expect(countDays({ startDate: '2027-03-27', endDate: '2027-03-29' })).toBe(3);
});
