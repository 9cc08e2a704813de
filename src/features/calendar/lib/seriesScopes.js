/** Lists the parts of a `MeetingRead` that an edit or a cancellation can cover, narrowest first. */
export function listSeriesScopes({ repeat, start, occurrence }) {
  if (repeat === 'never' || !occurrence) {
    return ['all'];
  }
  const isFirstOccurrence = occurrence.start === start;
  return isFirstOccurrence ? ['occurrence', 'all'] : ['occurrence', 'following', 'all'];
}
