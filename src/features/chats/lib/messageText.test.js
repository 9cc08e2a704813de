import {
  completeMention,
  convertToTaskFields,
  findMentionIds,
  findMentionQuery,
  splitText,
} from './messageText';

const MEMBERS = [
  { id: 'anna', name: 'Anna' },
  { id: 'annaMaria', name: 'Anna Maria' },
  { id: 'iryna', name: 'Ірина (QA)' },
];

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['https://example.com/Kyiv_(city)', ['https://example.com/Kyiv_(city)']],
  ['Www.example.com or Http://example.org', ['https://www.example.com', 'http://example.org']],
  ['javascript:alert(1) and file:///notes', []],
])('the links of %p', (text, expectedUrls) => {
  expect(splitText(text, []).flatMap((segment) => segment.url ?? [])).toEqual(expectedUrls);
});

test('the segments spell the original text', () => {
  const text = '@Anna, see (https://example.com). Thanks, @Ірина (QA)!';

  const segments = splitText(text, MEMBERS);

  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

test.each([
  ['@Anna Maria, ready?', ['annaMaria']],
  ['@Anna and @Ірина (QA)', ['anna', 'iryna']],
  ['@Annabel', []],
])('the mentions of %p', (text, expectedIds) => {
  expect(findMentionIds(text, MEMBERS)).toEqual(expectedIds);
});

test.each([
  ['Hi @', ''],
  ['Hi @Anna M', 'Anna M'],
  ['anna@example', null],
  ['@Anna Maria please', null],
])('the mention being typed in %p', (text, expectedQuery) => {
  expect(findMentionQuery(text, text.length)).toBe(expectedQuery);
});

test('completing a mention keeps the text after the cursor', () => {
  expect(completeMention('Hi @an please look', 6, 'Anna Maria')).toBe('Hi @Anna Maria please look');
});

test('a short message becomes a task title alone', () => {
  expect(convertToTaskFields('Fix the cart')).toEqual({ title: 'Fix the cart', description: '' });
});

test('a long message is kept whole in the task description', () => {
  const text = 'x'.repeat(300);

  expect(convertToTaskFields(text)).toEqual({ title: 'x'.repeat(200), description: text });
});
