export const driveKeys = {
  all: ['drives'],
  list: ['drives', 'list'],
  items: (filter) => ['drives', 'items', filter],
  item: (itemId) => ['drives', 'item', itemId],
  trash: (driveId) => ['drives', 'trash', driveId],
};
