import fc from 'fast-check';

import { addDays } from '../../../domain/dates';
import { buildTimeline } from './timeline';

test('a day with no time gets an empty bucket', () => {
  const { buckets } = buildTimeline([{ date: '2027-05-02', minutes: 30 }], {
    periodFrom: '2027-05-01',
    periodTo: '2027-05-03',
  });

  expect(buckets.map((bucket) => bucket.minutes)).toEqual([0, 30, 0]);
});

test.each([
  ['2027-01-31', 'day'],
  ['2027-02-01', 'week'],
  ['2027-12-31', 'month'],
  ['2031-01-01', 'year'],
])('a period from New Year 2027 to %s is drawn by %s', (periodTo, expectedUnit) => {
  expect(buildTimeline([], { periodFrom: '2027-01-01', periodTo }).unit).toBe(expectedUnit);
});

test('the buckets add up to the logged minutes for any period', () => {
  const property = fc.property(fc.nat(400), fc.nat(1200), (startOffset, dayCount) => {
    const periodFrom = addDays('2027-01-01', startOffset);
    const periodTo = addDays(periodFrom, dayCount);
    const days = [periodFrom, periodTo].map((date) => ({ date, minutes: 5 }));

    const { buckets } = buildTimeline(days, { periodFrom, periodTo });

    expect(buckets.reduce((total, bucket) => total + bucket.minutes, 0)).toBe(10);
  });

  fc.assert(property, { seed: 1 });
});
