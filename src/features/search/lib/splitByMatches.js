import { foldText } from '../../../lib/textSearch';

/** Splits `text` into `{text, isMatch}` runs, where a match is a word of `query` in the server's sense. */
export function splitByMatches(text, query) {
  // "İ" is the one letter whose lower case is longer, which would shift every index after it.
  const foldedText = foldText(text.replaceAll('İ', 'I'));
  const matchFlags = new Array(text.length).fill(false);
  for (const word of foldText(query).split(/\s+/).filter(Boolean)) {
    for (let index = foldedText.indexOf(word); index >= 0; index = foldedText.indexOf(word, index + 1)) {
      matchFlags.fill(true, index, index + word.length);
    }
  }

  const runs = [];
  matchFlags.forEach((isMatch, index) => {
    if (isMatch !== runs.at(-1)?.isMatch) {
      runs.push({ text: '', isMatch });
    }
    runs.at(-1).text += text[index];
  });
  return runs;
}
