import fc from 'fast-check';

import { groupIntoLanes, layoutAllDayEvents, layoutMeetings } from './gridLayout';
import { listWeekDates } from './periods';

const buildMeeting = (start, end) => ({
  start: new Date(start).toISOString(),
  end: new Date(end).toISOString(),
});

test('overlapping meetings are side by side, and a later one has the full width', () => {
  const meetings = [
    buildMeeting('2027-05-04T09:00', '2027-05-04T10:00'),
    buildMeeting('2027-05-04T09:30', '2027-05-04T10:30'),
    buildMeeting('2027-05-04T10:30', '2027-05-04T11:00'),
  ];

  expect(layoutMeetings(meetings, '2027-05-04')).toMatchObject([
    { lane: 0, laneCount: 2 },
    { lane: 1, laneCount: 2 },
    { lane: 0, laneCount: 1 },
  ]);
});

test('meetings that need more lanes than fit share one block', () => {
  const meetings = [
    buildMeeting('2027-05-04T09:00', '2027-05-04T11:00'),
    buildMeeting('2027-05-04T09:30', '2027-05-04T10:30'),
  ];

  expect(layoutMeetings(meetings, '2027-05-04', 1)).toEqual([
    { meetings, from: 9 * 60, to: 11 * 60, lane: 0, laneCount: 1 },
  ]);
});

test('overlapping intervals never share a lane and agree on the lane count', () => {
  const interval = fc
    .tuple(fc.nat(20), fc.integer({ min: 1, max: 6 }))
    .map(([from, length]) => ({ from, to: from + length }));

  fc.assert(
    fc.property(fc.array(interval), (intervals) => {
      const items = groupIntoLanes(intervals).flat();
      const overlappingPairs = items.flatMap((first, index) =>
        items
          .slice(index + 1)
          .filter((second) => first.from < second.to && second.from < first.to)
          .map((second) => [first, second]),
      );
      expect(
        overlappingPairs.filter(
          ([first, second]) => first.lane === second.lane || first.laneCount !== second.laneCount,
        ),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a meeting past midnight is cut at the edge of each day', () => {
  const meetings = [buildMeeting('2027-05-04T23:00', '2027-05-05T01:00')];

  expect(layoutMeetings(meetings, '2027-05-04')).toMatchObject([{ from: 23 * 60, to: 24 * 60 }]);
  expect(layoutMeetings(meetings, '2027-05-05')).toMatchObject([{ from: 0, to: 60 }]);
});

test('a meeting on the daylight-saving day is at its wall-clock hour', () => {
  const meetings = [buildMeeting('2027-03-28T10:00', '2027-03-28T11:00')];

  expect(layoutMeetings(meetings, '2027-03-28')).toMatchObject([{ from: 10 * 60, to: 11 * 60 }]);
});

test('an absence spans only its days inside the week', () => {
  const absences = [
    { startDate: '2027-04-28', endDate: '2027-05-04' },
    { startDate: '2027-05-10', endDate: '2027-05-12' },
  ];

  expect(layoutAllDayEvents({ absences, deadlines: [] }, listWeekDates('2027-05-04'))).toMatchObject([
    { from: 0, to: 2 },
  ]);
});
