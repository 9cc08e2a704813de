// Mirrored by server/crewday/time_entries/minutes.py; both are tested against test/cases/minutes.json.

export const MINUTE_MS = 60_000;

/** Both arguments are milliseconds since the epoch. Half a minute rounds up. */
export function calculateMinutes(startedAt, stoppedAt) {
  return Math.max(0, Math.round((stoppedAt - startedAt) / MINUTE_MS));
}

/** Returns the entry's share of a period. Shares of adjacent periods add up to the entry's minutes. */
export function calculateMinutesWithin(startedAt, stoppedAt, periodStart, periodEnd) {
  const minutesUntilEnd = calculateMinutes(startedAt, Math.min(stoppedAt, periodEnd));
  const minutesUntilStart = calculateMinutes(startedAt, Math.min(stoppedAt, periodStart));
  return minutesUntilEnd - minutesUntilStart;
}
