import { sendRequest } from '../../../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CalendarRead']>} */
export function fetchCalendar({ from, to, scope }) {
  return sendRequest({ url: '/calendar', params: { from, to, scope } });
}

/** @returns {Promise<Schemas['AvailabilityRead']>} */
export function fetchAvailability({ start, end, excludedEventId }) {
  return sendRequest({ url: '/calendar/availability', params: { start, end, excludedEventId } });
}

/** @returns {Promise<Schemas['EventPage']>} */
export function fetchAbsences(filter, cursor) {
  return sendRequest({ url: '/calendar-events', params: { kind: 'absence', ...filter, cursor } });
}

/** @returns {Promise<Schemas['MeetingRead'] | Schemas['AbsenceRead']>} */
export function fetchEvent(eventId, occurrenceDate) {
  return sendRequest({ url: `/calendar-events/${eventId}`, params: { occurrenceDate } });
}

/**
 * @param {Schemas['MeetingCreate'] | Schemas['AbsenceCreate']} data
 * @returns {Promise<Schemas['MeetingRead'] | Schemas['AbsenceRead']>}
 */
export function createEvent(data) {
  return sendRequest({ method: 'POST', url: '/calendar-events', data });
}

/** `scope` says which dates of a series are meant: "occurrence", "following" or "all". */
function buildEventUrl({ eventId, occurrenceDate, scope = 'all' }) {
  const eventUrl = `/calendar-events/${eventId}`;
  const occurrenceUrl = `${eventUrl}/occurrences/${occurrenceDate}`;
  return { occurrence: occurrenceUrl, following: `${occurrenceUrl}/following`, all: eventUrl }[scope];
}

/**
 * @param {{eventId: string, scope?: string} & Schemas['MeetingUpdate']} update
 * @returns {Promise<Schemas['MeetingRead']>}
 */
export function updateMeeting({ eventId, scope, ...data }) {
  const url = buildEventUrl({ eventId, occurrenceDate: data.occurrenceDate, scope });
  return sendRequest({ method: 'PATCH', url, data });
}

/**
 * @param {{eventId: string} & Schemas['AbsenceUpdate']} update
 * @returns {Promise<Schemas['AbsenceRead']>}
 */
export function updateAbsence({ eventId, ...data }) {
  return sendRequest({ method: 'PATCH', url: `/calendar-events/${eventId}/request`, data });
}

/** Cancels a meeting, or the dates of a series that `scope` names, or withdraws an absence. */
export function deleteEvent({ eventId, occurrenceDate, scope }) {
  return sendRequest({ method: 'DELETE', url: buildEventUrl({ eventId, occurrenceDate, scope }) });
}

/**
 * @param {{eventId: string, decision: 'approve' | 'reject'} & Schemas['AbsenceReview']} review
 * @returns {Promise<Schemas['AbsenceRead']>}
 */
export function reviewAbsence({ eventId, decision, ...data }) {
  return sendRequest({ method: 'POST', url: `/calendar-events/${eventId}/${decision}`, data });
}
