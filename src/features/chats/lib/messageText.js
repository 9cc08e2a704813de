import fieldLimits from '../../../api/fieldLimits.json';

export const MAX_MESSAGE_LENGTH = fieldLimits.MessageCreate.text.maxLength;

// A phone's keyboard capitalises the first letter of a message.
const URL_PATTERN = String.raw`\b(?:[Hh]ttps?://|[Ww]ww\.)[^\s<>«»"]+`;
const LETTER_PATTERN = '[A-Za-zÀ-žЀ-ӿ]';
const TRAILING_PUNCTUATION = `.,;:!?'’”]`;
// At most two words, so that the suggestions close once the sentence goes on.
const MENTION_QUERY_PATTERN = /(?:^|\s)@((?:[^\s@]+(?: [^\s@]*)?)?)$/;

const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Removes the punctuation of the sentence around a URL, keeping a bracket that the URL itself opened. */
function trimUrl(url) {
  const hasUnmatchedBracket = () => url.endsWith(')') && !url.includes('(');
  while (TRAILING_PUNCTUATION.includes(url.at(-1)) || hasUnmatchedBracket()) {
    url = url.slice(0, -1);
  }
  return url;
}

const normalizeUrl = (url) => url.replace(/^www/i, 'https://www').replace(/^Http/, 'http');

/** Splits `text` into `{text}`, `{text, url}` and `{text, memberId}` segments. */
export function splitText(text, members) {
  // The longest name comes first, so that "@Anna Maria" is not read as "@Anna".
  const mentionPatterns = members
    .map(({ name }) => `@${escapePattern(name)}(?!${LETTER_PATTERN})`)
    .sort((first, second) => second.length - first.length);
  const segments = [];
  let offset = 0;
  for (const match of text.matchAll(new RegExp([URL_PATTERN, ...mentionPatterns].join('|'), 'g'))) {
    const member = members.find(({ name }) => match[0] === `@${name}`);
    const segmentText = member ? match[0] : trimUrl(match[0]);
    const target = member ? { memberId: member.id } : { url: normalizeUrl(segmentText) };
    segments.push({ text: text.slice(offset, match.index) }, { text: segmentText, ...target });
    offset = match.index + segmentText.length;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}

/** Returns the ids of the `members` whose name follows an "@" in `text`. Namesakes are all included. */
export function findMentionIds(text, members) {
  const mentions = splitText(text, members).filter((segment) => segment.memberId);
  return members
    .filter(({ name }) => mentions.some((mention) => mention.text === `@${name}`))
    .map(({ id }) => id);
}

/** Returns what is typed after the "@" that precedes `cursorIndex`, or null if there is no such "@". */
export function findMentionQuery(text, cursorIndex) {
  return MENTION_QUERY_PATTERN.exec(text.slice(0, cursorIndex))?.[1] ?? null;
}

export function completeMention(text, cursorIndex, name) {
  const nameIndex = text.lastIndexOf('@', cursorIndex - 1) + 1;
  return `${text.slice(0, nameIndex)}${name} ${text.slice(cursorIndex).trimStart()}`;
}

/** Returns the task form's title and description. A text that fits the title needs no description. */
export function convertToTaskFields(text) {
  const [firstLine] = text.trim().split('\n');
  const title = Array.from(firstLine).slice(0, fieldLimits.TaskCreate.title.maxLength).join('').trim();
  return { title, description: title === text.trim() ? '' : text };
}
