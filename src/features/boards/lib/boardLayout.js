// The geometry of a board, and where a dragged card would land. All lengths are in points.
import { spacing } from '../../../theme';

export const COLUMN_GAP = 12;
export const COLUMN_PADDING = 10;
export const BOARD_PADDING_TOP = 14;
const MAX_COLUMN_WIDTH = 340;
/** Leaves the edge of the next column visible. */
const COLUMN_MARGIN = 64;
const EDGE_WIDTH = 44;
const EDGE_HEIGHT = 72;
/** In points per millisecond. */
const MAX_SCROLL_SPEED = 1;
/** Keeps a column from jumping after the JavaScript thread was busy. */
const MAX_FRAME_MS = 50;

export function calculateBoardLayout(boardWidth) {
  const columnWidth = Math.min(boardWidth - COLUMN_MARGIN, MAX_COLUMN_WIDTH);
  return { boardWidth, columnWidth, columnInterval: columnWidth + COLUMN_GAP };
}

export const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

/** `contentX` is measured from the start of the board's scrolled content. */
export function findColumnIndex(contentX, columnInterval, columnCount) {
  return clampValue(
    Math.floor((contentX - spacing.gutter + COLUMN_GAP / 2) / columnInterval),
    0,
    columnCount - 1,
  );
}

/** Returns the index at which a card at `contentY` goes among the other cards' `{y, height}` frames. */
export function findSlotIndex(frames, contentY) {
  return frames.filter(({ y, height }) => y + height / 2 < contentY).length;
}

/** Returns -1 or 1 while `x` is near the board's left or right edge, and 0 otherwise. */
export function getEdgeDirection(x, boardWidth) {
  return Number(x > boardWidth - EDGE_WIDTH) - Number(x < EDGE_WIDTH);
}

/** Returns how far a column scrolls in a frame of `frameMs`: the nearer `y` is to an edge, the further. */
export function calculateScrollStep(y, listHeight, frameMs) {
  const depth = Math.max(0, y - (listHeight - EDGE_HEIGHT)) - Math.max(0, EDGE_HEIGHT - y);
  return clampValue(depth / EDGE_HEIGHT, -1, 1) * MAX_SCROLL_SPEED * Math.min(frameMs, MAX_FRAME_MS);
}

/** Returns `columns` with `task` at `slot`. Columns that this does not change keep their identity. */
export function moveTaskToSlot(columns, task, slot) {
  return columns.map((column) => {
    const tasks = column.tasks.filter(({ id }) => id !== task.id);
    if (column.key === slot.status) {
      tasks.splice(slot.index, 0, task);
    } else if (tasks.length === column.tasks.length) {
      return column;
    }
    return { ...column, tasks };
  });
}

/** Returns the move that puts `task` at `slot`. Naming the visible card above keeps it right under a filter. */
export function buildDestination(columns, task, { status, index }) {
  const otherTasks =
    columns.find(({ key }) => key === status)?.tasks.filter(({ id }) => id !== task.id) ?? [];
  return { status, previousTaskId: otherTasks.slice(0, index).at(-1)?.id ?? null };
}
