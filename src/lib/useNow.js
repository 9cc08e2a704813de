import { useEffect, useState } from 'react';

/** Returns the time in milliseconds, and re-renders the caller every `intervalMs` unless that is null. */
export function useNow(intervalMs) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (intervalMs === null) {
      return undefined;
    }
    const updateNow = () => setNow(Date.now());
    const firstUpdate = setTimeout(updateNow);
    const interval = setInterval(updateNow, intervalMs);
    return () => {
      clearTimeout(firstUpdate);
      clearInterval(interval);
    };
  }, [intervalMs]);

  return now;
}
