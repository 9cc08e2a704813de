import { listSeriesScopes } from './seriesScopes';

const START = '2027-05-03T09:00:00Z';

test.each([
  ['a single meeting', 'never', { start: START }, ['all']],
  ['a series that is over', 'weekly', null, ['all']],
  ['the first date of a series', 'weekly', { start: START }, ['occurrence', 'all']],
  ['a later date', 'weekly', { start: '2027-05-10T09:00:00Z' }, ['occurrence', 'following', 'all']],
])('scopes of %s', (_name, repeat, occurrence, expectedScopes) => {
  expect(listSeriesScopes({ repeat, start: START, occurrence })).toEqual(expectedScopes);
});
