const MAX_ID_COUNT = 500;

// Outside React, because a second copy can arrive after a switch of workspace.
const receivedIds = new Set();

/** Records `id`, and returns false if it has arrived before, by socket or by push. */
export function recordFirstArrival(id) {
  if (receivedIds.has(id)) {
    return false;
  }
  receivedIds.add(id);
  if (receivedIds.size > MAX_ID_COUNT) {
    receivedIds.delete(receivedIds.values().next().value);
  }
  return true;
}
