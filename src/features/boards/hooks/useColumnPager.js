import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { calculateBoardLayout, clampValue } from '../lib/boardLayout';

/** The board's horizontal scrolling: its layout, the column in front, and jumps to another. */
export function useColumnPager(columnCount) {
  const layout = calculateBoardLayout(useWindowDimensions().width);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);
  const [columnIndex, setColumnIndex] = useState(0);
  const clampIndex = (index) => clampValue(index, 0, columnCount - 1);
  const getCurrentIndex = () => clampIndex(Math.round(offsetRef.current / layout.columnInterval));

  function scrollToColumn(index, isAnimated = !isMotionReduced) {
    scrollViewRef.current?.scrollTo({
      x: clampIndex(index) * layout.columnInterval,
      animated: isAnimated,
    });
  }

  return {
    ...layout,
    columnIndex: clampIndex(columnIndex),
    getOffset: () => offsetRef.current,
    scrollToColumn,
    scrollByColumns: (columnDelta) => scrollToColumn(getCurrentIndex() + columnDelta),
    scrollViewProps: {
      ref: scrollViewRef,
      snapToInterval: layout.columnInterval,
      // An empty state replaces the scroll view; the next one must return to the column in front.
      onContentSizeChange: () => scrollToColumn(getCurrentIndex(), false),
      onScroll(event) {
        offsetRef.current = event.nativeEvent.contentOffset.x;
        setColumnIndex(getCurrentIndex());
      },
    },
  };
}
