import cases from '../../../../test/cases/wikiContent.json';
import { completeLink, findContentError } from './contentRules';

const buildParagraph = (text, marks) => ({ type: 'paragraph', content: [{ type: 'text', text, marks }] });
const getErrorCode = (blocks) => findContentError({ type: 'doc', content: blocks })?.code ?? null;

test.each(cases.lengths)(
  '$paragraphCount paragraphs of $paragraphLength × $character give $expectedCode',
  ({ character, paragraphLength, paragraphCount, expectedCode }) => {
    const blocks = Array(paragraphCount).fill(buildParagraph(character.repeat(paragraphLength)));

    expect(getErrorCode(blocks)).toBe(expectedCode);
  },
);

test.each(cases.depths)('$quoteCount nested quotes give $expectedCode', ({ quoteCount, expectedCode }) => {
  let block = buildParagraph('Site');
  for (let index = 0; index < quoteCount; index += 1) {
    block = { type: 'blockquote', content: [block] };
  }

  expect(getErrorCode([block])).toBe(expectedCode);
});

test.each(cases.links)('a link to $href gives $expectedCode', ({ href, expectedCode }) => {
  expect(getErrorCode([buildParagraph('Site', [{ type: 'link', attrs: { href } }])])).toBe(expectedCode);
});

test.each([
  ['example.com/@anna', 'https://example.com/@anna'],
  ['anna@example.com', 'mailto:anna@example.com'],
  ['+48 600 000 100', 'tel:+48600000100'],
  ['http://example.com', 'http://example.com'],
  ['', ''],
])('"%s" is completed to "%s"', (text, expected) => {
  expect(completeLink(text)).toBe(expected);
});
