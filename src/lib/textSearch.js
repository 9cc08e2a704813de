const FOLDED_LETTERS = {
  ą: 'a',
  ć: 'c',
  ę: 'e',
  ł: 'l',
  ń: 'n',
  ó: 'o',
  ś: 's',
  ź: 'z',
  ż: 'z',
  '’': "'",
  ʼ: "'",
};

/** Lowers the case and strips Polish diacritics, like the database's `fold_text`. */
export function foldText(text) {
  return text.toLowerCase().replace(/[ąćęłńóśźż’ʼ]/g, (letter) => FOLDED_LETTERS[letter]);
}

/** Returns a predicate that is true for a text which contains every word of `query`. */
export function createQueryMatcher(query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (text) => {
    const foldedText = words.length > 0 ? foldText(text) : '';
    return words.every((word) => foldedText.includes(word));
  };
}
