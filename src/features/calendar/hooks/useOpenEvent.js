import { useNavigation } from '@react-navigation/native';

/** Returns the functions that open each kind of item of a `CalendarRead`. */
export function useOpenEvent() {
  const navigation = useNavigation();
  return {
    openMeeting: ({ eventId, occurrenceDate }) => navigation.navigate('Meeting', { eventId, occurrenceDate }),
    openAbsence: ({ id }) => navigation.navigate('Absence', { eventId: id }),
    openDeadline: ({ taskId }) => navigation.navigate('Task', { taskId }),
  };
}
