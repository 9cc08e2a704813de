export const chatKeys = {
  all: ['chats'],
  list: ['chats', 'list'],
  histories: ['chats', 'history'],
  getHistory: (chatId) => ['chats', 'history', chatId],
  getContext: (messageId) => ['chats', 'context', messageId],
};
