function groupByParentId(pages) {
  const pagesByParentId = new Map();
  for (const page of pages) {
    if (!pagesByParentId.has(page.parentId)) {
      pagesByParentId.set(page.parentId, []);
    }
    pagesByParentId.get(page.parentId).push(page);
  }
  return pagesByParentId;
}

/** Returns `pages` depth first, each with `depth`, `childCount` and `isExpanded`, omitting collapsed ones. */
export function flattenTree(pages, isExpanded) {
  const pagesByParentId = groupByParentId(pages);
  const rows = [];

  function appendChildren(parentId, depth) {
    for (const page of pagesByParentId.get(parentId) ?? []) {
      const childCount = pagesByParentId.get(page.id)?.length ?? 0;
      const row = { ...page, depth, childCount, isExpanded: isExpanded(page.id) };
      rows.push(row);
      if (row.isExpanded) {
        appendChildren(page.id, depth + 1);
      }
    }
  }

  appendChildren(null, 0);
  return rows;
}

/** Returns the rows that `pageId` can move under: all but itself and its descendants. */
export function listMoveTargets(pages, pageId) {
  return flattenTree(
    pages.filter((page) => page.id !== pageId),
    () => true,
  );
}
