import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { playImpactHaptic } from '../../../lib/haptics';
import { spacing } from '../../../theme';
import { useMoveTask } from '../../tasks';
import {
  buildDestination,
  COLUMN_PADDING,
  findColumnIndex,
  findSlotIndex,
  getEdgeDirection,
} from '../lib/boardLayout';
import { useDragGesture } from './useDragGesture';

/** How long the pointer rests at a side edge before each further column scrolls in. */
const EDGE_DELAY_MS = 600;
const MIN_DRAG_DISTANCE = 10;

const isSameSlot = (first, second) => first.status === second.status && first.index === second.index;
const isNearPoint = (first, second) => Math.hypot(first.x - second.x, first.y - second.y) < MIN_DRAG_DISTANCE;

/**
 * Lifts, tracks and drops a card. `drag` is `{task, slot, ...}` while one is lifted.
 * Each column registers its handle in `columnHandles`; `onHold(taskId)` reports a lift without a move.
 */
export function useCardDrag({ columns, pager, onHold }) {
  const { t } = useTranslation('boards');
  const moveTask = useMoveTask();
  const [columnHandles] = useState(() => new Map());
  const [drag, setDrag] = useState(null);

  function locatePoint({ x, y }) {
    const columnIndex = findColumnIndex(x + pager.getOffset(), pager.columnInterval, columns.length);
    const status = columns[columnIndex].key;
    const handle = columnHandles.get(status);
    const cardLeft = spacing.gutter + columnIndex * pager.columnInterval + COLUMN_PADDING - pager.getOffset();
    return { status, handle, cardLeft, contentY: handle.convertToContentY(y) };
  }

  function findSlot(point) {
    const { status, handle, contentY } = locatePoint(point);
    const otherFrames = handle.listCardFrames().filter(({ task }) => task.id !== drag.task.id);
    return { status, index: findSlotIndex(otherFrames, contentY) };
  }

  function liftCard(point) {
    const { status, handle, cardLeft, contentY } = locatePoint(point);
    const frames = handle.containsY(point.y) ? handle.listCardFrames() : [];
    const index = frames.findIndex(({ y, height }) => y <= contentY && contentY < y + height);
    if (index < 0) {
      return;
    }
    const { task, y } = frames[index];
    if (!task.canEdit) {
      showToast(t('cannotMove'), { isError: true });
      return;
    }
    playImpactHaptic();
    const slot = { status, index };
    const grabOffset = { x: point.x - cardLeft, y: contentY - y };
    setDrag({ task, slot, grabOffset, startSlot: slot, startPoint: point, hasMoved: false });
  }

  function dropCard(point, isCompleted) {
    setDrag(null);
    if (!drag || !isCompleted) {
      return;
    }
    if (!drag.hasMoved && isNearPoint(point, drag.startPoint)) {
      onHold(drag.task.id);
      return;
    }
    const slot = findSlot(point);
    if (!isSameSlot(slot, drag.startSlot)) {
      moveTask(drag.task, buildDestination(columns, drag.task, slot));
    }
    pager.scrollToColumn(columns.findIndex(({ key }) => key === slot.status));
  }

  const { gesture, pointer } = useDragGesture({ onStart: liftCard, onEnd: dropCard });

  /** Moves the slot and scrolls. `edge` holds when the pointer reached a side edge, between frames. */
  const trackPointer = useEffectEvent((edge, frameMs) => {
    const point = pointer.get();
    if (!drag || (!drag.hasMoved && isNearPoint(point, drag.startPoint))) {
      return;
    }
    const slot = findSlot(point);
    if (!drag.hasMoved || !isSameSlot(slot, drag.slot)) {
      setDrag((current) => current && { ...current, slot, hasMoved: true });
    }
    columnHandles.get(slot.status).scrollNearEdge(point.y, frameMs);

    const direction = getEdgeDirection(point.x, pager.boardWidth);
    if (direction === 0) {
      edge.reachedAt = Date.now();
    } else if (Date.now() - edge.reachedAt >= EDGE_DELAY_MS) {
      edge.reachedAt = Date.now();
      pager.scrollByColumns(direction);
    }
  });

  // Every frame, and not on each move, because the board also scrolls under a resting pointer.
  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    const edge = { reachedAt: Date.now() };
    let previousFrameTime;
    let frameId = requestAnimationFrame(function runFrame(frameTime) {
      trackPointer(edge, frameTime - (previousFrameTime ?? frameTime));
      previousFrameTime = frameTime;
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  return { drag, gesture, pointer, columnHandles };
}
