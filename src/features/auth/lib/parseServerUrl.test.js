import { parseServerUrl } from './parseServerUrl';

test.each([
  [' Crewday.Example.com/ ', 'https://crewday.example.com'],
  ['http://127.0.0.1:8000', 'http://127.0.0.1:8000'],
  ['example.com/api/', 'https://example.com/api'],
  ['ftp://example.com', null],
  ['two words', null],
  ['', null],
])('"%s" becomes %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});
