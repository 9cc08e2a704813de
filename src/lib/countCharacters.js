/** The server counts code points, so an emoji is one character. */
export function countCharacters(text) {
  return Array.from(text).length;
}
