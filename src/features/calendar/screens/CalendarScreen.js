import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ActionSheet,
  CountBadge,
  FloatingButton,
  IconButton,
  QueryView,
  Screen,
  Segments,
  Skeleton,
  SkeletonGroup,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useIsOnline, useMembership, useMemberValue, useRole, useToday } from '../../../store';
import { radii } from '../../../theme';
import { CalendarToolbar } from '../components/CalendarToolbar';
import { DateGrid } from '../components/DateGrid';
import { DayView } from '../components/DayView';
import { MonthView } from '../components/MonthView';
import { SwipeArea } from '../components/SwipeArea';
import { WeekView } from '../components/WeekView';
import { OPEN_REQUESTS_FILTER, useAbsences, useCalendarMonth } from '../hooks/useCalendarQueries';
import { EMPTY_CALENDAR } from '../lib/dayEvents';
import { listWeekDates, shiftDate } from '../lib/periods';

const VIEWS_BY_PERIOD = { day: DayView, week: WeekView, month: MonthView };

function AbsencesButton() {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const { isManager } = useRole();
  const count = useAbsences(OPEN_REQUESTS_FILTER, { enabled: isManager }).data?.length ?? 0;
  const label = count > 0 ? t('absences.titleWithRequests', { count }) : t('absences.title');
  return (
    <IconButton icon={Inbox} label={label} onPress={() => navigation.navigate('Absences')}>
      <CountBadge count={count} style={styles.badge} />
    </IconButton>
  );
}

function NewEventButton({ date }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    { icon: Users, label: t('meeting.new'), onPress: () => navigation.navigate('MeetingForm', { date }) },
    {
      icon: TreePalm,
      label: t('absence.request'),
      onPress: () => navigation.navigate('AbsenceForm', { date }),
    },
  ];
  return (
    <>
      <FloatingButton icon={Plus} label={t('new')} disabled={!isOnline} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={t('addToCalendar')} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

function CalendarSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={48} radius={radii.card} />
      <Skeleton height={420} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const { formatDateWith } = useFormat();
  const today = useToday();
  const { departmentId } = useMembership();
  const [period, setPeriod] = useMemberValue('calendarPeriod', 'day');
  const [showsColleagues, setShowsColleagues] = useMemberValue('calendarShowsColleagues', false);
  // Without a `date` parameter the screen follows today, past midnight too.
  const date = route.params?.date ?? today;
  const colleagueScope = departmentId ? 'department' : 'workspace';
  const query = useCalendarMonth(date, showsColleagues ? colleagueScope : 'mine');
  const PeriodView = VIEWS_BY_PERIOD[period];

  const selectDate = (newDate) => navigation.setParams({ date: newDate });
  const shiftPeriod = (count) => selectDate(shiftDate(date, period, count));

  function openDay(newDate) {
    selectDate(newDate);
    setPeriod('day');
  }

  const headerContent = (
    <>
      <Segments
        options={Object.keys(VIEWS_BY_PERIOD).map((value) => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'day' && (
        <SwipeArea onSwipe={(count) => selectDate(shiftDate(date, 'week', count))}>
          <DateGrid
            weeks={[listWeekDates(date)]}
            calendar={query.data ?? EMPTY_CALENDAR}
            selectedDate={date}
            onSelect={selectDate}
            style={styles.weekStrip}
          />
        </SwipeArea>
      )}
    </>
  );

  return (
    <Screen
      isRoot
      title={`${formatDateWith(date, { month: 'long' })} ${date.slice(0, 'YYYY'.length)}`}
      actions={<AbsencesButton />}
      headerContent={headerContent}
      floatingButton={!query.isLoadingError && <NewEventButton date={date} />}
    >
      <CalendarToolbar
        period={period}
        showsColleagues={showsColleagues}
        onChangeShowsColleagues={setShowsColleagues}
        onShift={shiftPeriod}
        onToday={() => selectDate(undefined)}
      />
      <SwipeArea onSwipe={shiftPeriod} style={styles.body}>
        <QueryView query={query} skeleton={<CalendarSkeleton />}>
          {(calendar) => (
            <PeriodView
              date={date}
              calendar={calendar}
              onSelectDate={selectDate}
              onOpenDay={openDay}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 3, right: 1 },
  weekStrip: { marginTop: 4, marginBottom: -6, marginHorizontal: -8 },
  body: { flex: 1 },
  skeleton: { paddingTop: 0 },
});
