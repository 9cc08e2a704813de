import cases from '../../test/cases/minutes.json';
import { calculateMinutes, calculateMinutesWithin } from './minutes';
import { sumMinutesOnDate } from './timeEntries';

test.each(cases.rounding)('$seconds seconds round to $expected minutes', ({ seconds, expected }) => {
  expect(calculateMinutes(0, seconds * 1000)).toBe(expected);
});

test.each(cases.withinPeriod)('share of a period: $name', ({ entry, period, expected }) => {
  expect(calculateMinutesWithin(...[...entry, ...period].map(Date.parse))).toBe(expected);
});

test("an entry across the phone's midnight counts on both dates", () => {
  const entries = [{ startedAt: '2027-05-03T23:30:00+02:00', stoppedAt: '2027-05-04T01:00:00+02:00' }];

  expect(['2027-05-03', '2027-05-04'].map((date) => sumMinutesOnDate(entries, date, 0))).toEqual([30, 60]);
});

test('a running entry fills a daylight-saving day with 23 hours', () => {
  const entries = [{ startedAt: '2027-03-27T12:00:00Z', stoppedAt: null }];

  expect(sumMinutesOnDate(entries, '2027-03-28', Date.parse('2027-03-29T12:00:00Z'))).toBe(23 * 60);
});
