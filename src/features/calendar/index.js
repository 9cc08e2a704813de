import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { AwayPill } from './components/AwayPill';
import { CalendarUpdates } from './components/CalendarUpdates';
import { OverloadNotice, TodayMeetings } from './components/MyDayMeetings';
import { AbsenceFormScreen } from './screens/AbsenceFormScreen';
import { AbsenceScreen } from './screens/AbsenceScreen';
import { AbsencesScreen } from './screens/AbsencesScreen';
import { CalendarScreen } from './screens/CalendarScreen';
import { MeetingFormScreen } from './screens/MeetingFormScreen';
import { MeetingScreen } from './screens/MeetingScreen';

export const calendarFeature = {
  order: 40,
  tab: { name: 'Calendar', screen: CalendarScreen, labelKey: 'calendar:title', icon: CalendarDays },
  screens: { Meeting: MeetingScreen, Absence: AbsenceScreen, Absences: AbsencesScreen },
  fullScreens: { MeetingForm: MeetingFormScreen, AbsenceForm: AbsenceFormScreen },
  slots: {
    memberStatus: AwayPill,
    myDayNotices: OverloadNotice,
    myDaySections: TodayMeetings,
    workspaceOverlay: CalendarUpdates,
  },
};
