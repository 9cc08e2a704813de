export const wikiKeys = {
  all: ['wiki'],
  tree: ['wiki', 'tree'],
  trash: ['wiki', 'trash'],
  search: (query) => ['wiki', 'search', query],
  page: (pageId) => ['wiki', 'page', pageId],
  versions: (pageId) => ['wiki', 'versions', pageId],
  version: (pageId, number) => ['wiki', 'version', pageId, number],
};
