export const chatKeys = {
  all: ['chats'],
  list: ['chats', 'list'],
  getHistory: (chatId) => ['chats', 'history', chatId],
  getContext: (messageId) => ['chats', 'context', messageId],
};
