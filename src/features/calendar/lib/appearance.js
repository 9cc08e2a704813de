import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Repeat from 'lucide-react-native/icons/repeat';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';

export const ABSENCE_TYPE_ICONS = {
  vacation: TreePalm,
  sick_leave: Thermometer,
  day_off: Coffee,
  business_trip: Briefcase,
  other: CalendarOff,
};

export const ABSENCE_STATUS_TONES = { requested: 'amber', approved: 'green', rejected: 'red' };

const ONE_TO_ONE_ATTENDEE_COUNT = 2;

/** Green for a one-to-one, blue for any other series, and the brand tone for the rest. */
export function getMeetingTone({ repeat, attendeeIds }) {
  if (attendeeIds.length === ONE_TO_ONE_ATTENDEE_COUNT) {
    return 'green';
  }
  return repeat === 'never' ? 'brand' : 'blue';
}

export function getMeetingIcon({ repeat }) {
  return repeat === 'never' ? Users : Repeat;
}

export function getAbsenceTone({ absenceStatus }) {
  return absenceStatus === 'approved' ? 'violet' : ABSENCE_STATUS_TONES[absenceStatus];
}
