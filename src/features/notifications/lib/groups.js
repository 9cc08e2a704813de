import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';
import Sprout from 'lucide-react-native/icons/sprout';

const APPEARANCES_BY_GROUP = {
  chat: { icon: MessagesSquare, tone: 'blue' },
  call: { icon: Phone, tone: 'green' },
  task: { icon: ClipboardCheck, tone: 'brand' },
  calendar: { icon: CalendarDays, tone: 'violet' },
  growth: { icon: Sprout, tone: 'green' },
  workspace: { icon: Bell, tone: 'grey' },
};
const APPEARANCES_BY_KIND = {
  comment: { icon: MessageCircle, tone: 'sky' },
  deadline_today: { icon: Flag, tone: 'red' },
};

export const GROUPS = Object.keys(APPEARANCES_BY_GROUP);

/** Returns the `icon` and `tone` of a notification or a setting. */
export function getAppearance({ kind, group }) {
  return APPEARANCES_BY_KIND[kind] ?? APPEARANCES_BY_GROUP[group] ?? APPEARANCES_BY_GROUP.workspace;
}
