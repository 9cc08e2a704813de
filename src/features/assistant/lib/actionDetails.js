import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plane from 'lucide-react-native/icons/plane';
import Play from 'lucide-react-native/icons/play';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Sun from 'lucide-react-native/icons/sun';
import User from 'lucide-react-native/icons/user';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';

/**
 * What the card of each kind of action shows: `{icon, title, rows}`.
 * A row is `{icon, label}` with either `value` or `members`; a falsy row is left out.
 */
const DESCRIBERS = {
  create_task: ({ title, board, performer, deadline, estimateMin }, t, format) => ({
    icon: ListPlus,
    title,
    rows: [
      { icon: SquareKanban, label: t('rows.board'), value: board.name },
      { icon: User, label: t('rows.performer'), members: [performer] },
      deadline && { icon: Flag, label: t('rows.deadline'), value: format.formatWeekdayDate(deadline) },
      estimateMin && { icon: Clock, label: t('rows.estimate'), value: format.formatDuration(estimateMin) },
    ],
  }),
  assign_task: ({ task, performer }, t) => ({
    icon: UserCheck,
    title: task.name,
    rows: [{ icon: User, label: t('rows.performer'), members: [performer] }],
  }),
  reschedule_task: ({ task, previousDeadline, deadline }, t, format) => ({
    icon: CalendarClock,
    title: task.name,
    rows: [
      previousDeadline && {
        icon: Flag,
        label: t('rows.previousDeadline'),
        value: format.formatWeekdayDate(previousDeadline),
      },
      { icon: ArrowRight, label: t('rows.newDeadline'), value: format.formatWeekdayDate(deadline) },
    ],
  }),
  complete_task: ({ task }) => ({ icon: CircleCheck, title: task.name, rows: [] }),
  plan_day: ({ planDate, items }, t, format) => ({
    icon: Sun,
    title: format.formatLongDate(planDate),
    rows: items.map(({ task, plannedMin }) => ({
      icon: SquareKanban,
      label: task.name,
      value: format.formatDuration(plannedMin),
      hasLongLabel: true,
    })),
  }),
  start_timer: ({ task, runningTask }, t) => ({
    icon: Play,
    title: task.name,
    rows: [runningTask && { icon: CircleStop, label: t('rows.stops'), value: runningTask.name }],
  }),
  schedule_meeting: ({ title, start, end, attendees }, t, { formatWeekdayDate, formatTime }) => ({
    icon: CalendarPlus,
    title,
    rows: [
      {
        icon: Clock,
        label: t('rows.when'),
        value: `${formatWeekdayDate(start)} · ${formatTime(start)}–${formatTime(end)}`,
      },
      attendees.length > 0 && { icon: Users, label: t('rows.with'), members: attendees },
    ],
  }),
  request_absence: ({ absenceType, startDate, endDate }, t, format) => ({
    icon: Plane,
    title: t(`calendar:absenceTypes.${absenceType}`),
    rows: [{ icon: CalendarDays, label: t('rows.when'), value: format.formatDateRange(startDate, endDate) }],
  }),
  send_message: ({ recipient, isGroupChat, text }, t) => ({
    icon: MessageCircle,
    title: text,
    rows: [
      isGroupChat
        ? { icon: Users, label: t('rows.chat'), value: recipient.name }
        : { icon: User, label: t('rows.to'), members: [recipient] },
    ],
  }),
};

export function describeAction({ kind, parameters }, t, format) {
  const details = DESCRIBERS[kind](parameters, t, format);
  return { ...details, rows: details.rows.filter(Boolean) };
}
