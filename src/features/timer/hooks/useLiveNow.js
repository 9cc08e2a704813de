import { useIsFocused } from '@react-navigation/native';

import { useNow } from '../../../lib/useNow';

const TICK_INTERVAL_MS = 1000;

/** Ticks each second while `isRunning` and the screen is focused. Call it only where time is shown. */
export function useLiveNow(isRunning) {
  const isFocused = useIsFocused();
  return useNow(isRunning && isFocused ? TICK_INTERVAL_MS : null);
}
