import { countCharacters } from '../../../lib/countCharacters';

// The limits of server/crewday/wiki/content.py, checked here so that the editor can name them at once.
export const MAX_TEXT_LENGTH = 20_000;
const MAX_NODE_DEPTH = 20;
const LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)\S+$/i;

export const EMPTY_CONTENT = { type: 'doc', content: [{ type: 'paragraph' }] };

export const isAllowedLink = (href) => LINK_PATTERN.test(href ?? '');

export const findLinkMark = (node) => node.marks?.find((mark) => mark.type === 'link');

function listNodes(node, depth = 0) {
  return [{ node, depth }, ...(node.content ?? []).flatMap((child) => listNodes(child, depth + 1))];
}

/** Counts code points, as the server does. */
export function countPageCharacters(content) {
  return listNodes(content).reduce((count, { node }) => count + countCharacters(node.text ?? ''), 0);
}

/** Returns `{code}` for content that the server would refuse, with the `linkText` of a refused link. */
export function findContentError(content) {
  const entries = listNodes(content);
  if (entries.some(({ depth }) => depth > MAX_NODE_DEPTH)) {
    return { code: 'page_too_deep' };
  }
  const refusedLink = entries.find(
    ({ node }) => findLinkMark(node) && !isAllowedLink(findLinkMark(node).attrs.href),
  );
  if (refusedLink) {
    return { code: 'page_link_not_allowed', linkText: refusedLink.node.text };
  }
  return countPageCharacters(content) > MAX_TEXT_LENGTH ? { code: 'page_too_long' } : null;
}

/** Adds the scheme that people leave out of an email address, a phone number or a site. */
export function completeLink(text) {
  if (/^\+?\d[\d ()-]{5,}$/.test(text)) {
    return `tel:${text.replace(/[ ()-]/g, '')}`;
  }
  if (text === '' || /^[a-z]+:/i.test(text)) {
    return text;
  }
  return /^[^/]+@/.test(text) ? `mailto:${text}` : `https://${text}`;
}
