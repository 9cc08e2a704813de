import { useLayoutEffect, useRef } from 'react';

import { BOARD_PADDING_TOP, calculateScrollStep, clampValue } from '../lib/boardLayout';

/**
 * Registers under `columnKey` what a drag needs from a column's list. Each `y` is relative to the board.
 * Returns the ref of the list, and the layout handler of the view that holds it.
 */
export function useColumnHandle(columnHandles, columnKey) {
  const listRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  useLayoutEffect(() => {
    const convertToViewportY = (y) => y - viewportRef.current.top;
    const getScrollOffset = () => listRef.current.getAbsoluteLastScrollOffset();

    columnHandles.set(columnKey, {
      containsY: (y) => convertToViewportY(y) >= 0 && convertToViewportY(y) <= viewportRef.current.height,
      convertToContentY: (y) => convertToViewportY(y) + getScrollOffset(),
      // The list also knows the frames of the cards that it has not rendered.
      listCardFrames: () =>
        listRef.current.props.data.map((task, index) => ({ task, ...listRef.current.getLayout(index) })),
      scrollNearEdge(y, frameMs) {
        const { height } = viewportRef.current;
        const step = calculateScrollStep(convertToViewportY(y), height, frameMs);
        const maxOffset = listRef.current.getChildContainerDimensions().height - height;
        if (step !== 0 && maxOffset > 0) {
          const offset = clampValue(getScrollOffset() + step, 0, maxOffset);
          listRef.current.scrollToOffset({ offset, animated: false });
        }
      },
    });
    return () => {
      columnHandles.delete(columnKey);
    };
  }, [columnHandles, columnKey]);

  function measureViewport({ nativeEvent: { layout } }) {
    viewportRef.current = { top: BOARD_PADDING_TOP + layout.y, height: layout.height };
  }

  return { listRef, measureViewport };
}
