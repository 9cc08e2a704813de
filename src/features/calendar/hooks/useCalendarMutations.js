import { useApiMutation } from '../../../api';
import { createEvent, deleteEvent, reviewAbsence, updateAbsence, updateMeeting } from '../api/calendarApi';
import { calendarKeys } from '../api/queryKeys';

export const useCreateEvent = () => useApiMutation(createEvent, [calendarKeys.all]);
export const useUpdateMeeting = () => useApiMutation(updateMeeting, [calendarKeys.all]);
export const useUpdateAbsence = () => useApiMutation(updateAbsence, [calendarKeys.all]);
export const useDeleteEvent = () => useApiMutation(deleteEvent, [calendarKeys.all]);
export const useReviewAbsence = () => useApiMutation(reviewAbsence, [calendarKeys.all]);
