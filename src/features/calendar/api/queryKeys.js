export const calendarKeys = {
  all: ['calendar'],
  range: (parameters) => ['calendar', 'range', parameters],
  availability: (parameters) => ['calendar', 'availability', parameters],
  absences: (filter) => ['calendar', 'absences', filter],
  event: (eventId, occurrenceDate) => ['calendar', 'event', eventId, occurrenceDate ?? null],
};
