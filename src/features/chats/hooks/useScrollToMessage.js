import { useEffect, useEffectEvent, useRef, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 1500;
const LAYOUT_DELAY_MS = 100;
const MIDDLE = 0.5;
// The list is inverted, so its end is the top of the screen.
const TOP = 1;

/** Scrolls an inverted list to the unread divider, and to the quoted message that `showMessage(id)` names. */
export function useScrollToMessage({ listRef, rows, firstUnreadId, loadOlderMessages }) {
  const [targetId, setTargetId] = useState(null);
  const requestRef = useRef(null);
  const retryTimerRef = useRef(null);
  const hasDraggedRef = useRef(false);
  const isTargetLoaded = rows.some((row) => row.message.id === targetId);

  const loadNextPage = useEffectEvent(loadOlderMessages);
  const scrollToMessage = useEffectEvent((messageId, viewPosition) => {
    const index = rows.findIndex((row) => row.message.id === messageId);
    requestRef.current = { index, viewPosition, animated: false };
    listRef.current.scrollToIndex(requestRef.current);
  });

  useEffect(() => {
    // The divider also appears when the member pages back to it, which must not move the list.
    if (firstUnreadId && !hasDraggedRef.current) {
      scrollToMessage(firstUnreadId, TOP);
    }
  }, [firstUnreadId]);

  useEffect(() => {
    if (targetId && !isTargetLoaded) {
      loadNextPage();
    }
  }, [isTargetLoaded, rows.length, targetId]);

  useEffect(() => {
    if (!isTargetLoaded) {
      return undefined;
    }
    scrollToMessage(targetId, MIDDLE);
    const timer = setTimeout(() => setTargetId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isTargetLoaded, targetId]);

  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  return {
    highlightedId: targetId,
    showMessage: setTargetId,
    listProps: {
      onScrollBeginDrag() {
        hasDraggedRef.current = true;
        clearTimeout(retryTimerRef.current);
      },
      // A row has no position until it has rendered, so the list moves to an estimate first.
      onScrollToIndexFailed({ index, averageItemLength }) {
        listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
        retryTimerRef.current = setTimeout(
          () => listRef.current.scrollToIndex(requestRef.current),
          LAYOUT_DELAY_MS,
        );
      },
    },
  };
}
