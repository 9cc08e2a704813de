import { splitByMatches } from './splitByMatches';

const markMatches = (text, query) =>
  splitByMatches(text, query)
    .map((run) => (run.isMatch ? `[${run.text}]` : run.text))
    .join('');

test.each([
  ['every occurrence of every word', 'Logo and logo file', 'file LOGO', '[Logo] and [logo] [file]'],
  ['a word without its diacritics', 'Łucja Wójcik', 'lucja', '[Łucja] Wójcik'],
  ['Cyrillic in another case', 'Пані Ірина', 'ірин', 'Пані [Ірин]а'],
  ['overlapping words as one run', 'Invoice', 'inv voi', '[Invoi]ce'],
  ['punctuation literally', 'Rate (net) 5', '(net)', 'Rate [(net)] 5'],
  ['the right letters after an emoji and a dotted capital I', '🎉 İzmir trip', 'trip', '🎉 İzmir [trip]'],
  ['nothing for an empty query', 'Logo', '', 'Logo'],
])('marks %s', (_name, text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});
