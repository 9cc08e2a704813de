import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const LONG_PRESS_MS = 300;

/** Keeps one identity, so that the gesture is not rebuilt by the renders that a drag causes. */
function useLatestCallback(callback) {
  const callbackRef = useRef(callback);
  useEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
}

/**
 * A pan that starts after a long press. `pointer` is a shared `{x, y}` that follows it on the UI thread.
 * `onStart(point)` and `onEnd(point, isCompleted)` run on the JavaScript thread.
 */
export function useDragGesture({ onStart, onEnd }) {
  const pointer = useSharedValue({ x: 0, y: 0 });
  const handleStart = useLatestCallback(onStart);
  const handleEnd = useLatestCallback(onEnd);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activateAfterLongPress(LONG_PRESS_MS)
        .maxPointers(1)
        .onStart(({ x, y }) => {
          pointer.set({ x, y });
          scheduleOnRN(handleStart, { x, y });
        })
        .onUpdate(({ x, y }) => pointer.set({ x, y }))
        .onEnd((_event, isCompleted) => scheduleOnRN(handleEnd, pointer.get(), isCompleted)),
    [handleEnd, handleStart, pointer],
  );

  return { gesture, pointer };
}
