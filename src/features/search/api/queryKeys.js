export const searchKeys = {
  getGroups: (query) => ['search', 'groups', query],
  getHits: (kind, query) => ['search', 'hits', kind, query],
};
