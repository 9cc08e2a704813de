import { getPresetPeriod } from './periods';

test.each([
  ['thisWeek', '2027-05-09', '2027-05-03', '2027-05-09'],
  ['thisWeek', '2027-05-03', '2027-05-03', '2027-05-09'],
  ['lastMonth', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-11', '2026-12-01', '2026-12-31'],
  ['last30Days', '2027-04-10', '2027-03-12', '2027-04-10'],
])('%s on %s runs from %s to %s', (preset, today, periodFrom, periodTo) => {
  expect(getPresetPeriod(preset, today)).toEqual({ periodFrom, periodTo });
});
