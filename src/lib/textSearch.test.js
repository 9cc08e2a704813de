import { createQueryMatcher } from './textSearch';

test.each([
  ['ірина', 'Ірина Мельник'],
  ['lucja', 'Łucja Zielińska'],
  ['layout check', 'Checkout page layout'],
  ["кав'ярня", 'Кав’ярня'],
])('"%s" finds "%s"', (query, text) => {
  expect(createQueryMatcher(query)(text)).toBe(true);
});

test('every word of the query must occur', () => {
  expect(createQueryMatcher('checkout basket')('Checkout page layout')).toBe(false);
});
