/** Updates of the cached history: TanStack's `{pages, pageParams}`, with the newest message first. */

export const EMPTY_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

/** `messages` that a refetch has already brought are not added twice. */
export function prependMessages(history = EMPTY_HISTORY, messages) {
  const [firstPage, ...olderPages] = history.pages;
  const newMessages = messages.filter(({ id }) => !firstPage.items.some((item) => item.id === id));
  return {
    ...history,
    pages: [{ ...firstPage, items: [...newMessages, ...firstPage.items] }, ...olderPages],
  };
}

export function replaceAction(history = EMPTY_HISTORY, action) {
  const updateMessage = (message) =>
    message.proposedAction?.id === action.id ? { ...message, proposedAction: action } : message;
  return {
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.map(updateMessage) })),
  };
}

export function buildUserMessage({ id, text }) {
  return { id, role: 'user', text, links: [], expectsAnswer: false, choices: [], proposedAction: null };
}
