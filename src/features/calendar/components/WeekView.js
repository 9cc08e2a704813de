import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { createStyles, useTheme } from '../../../theme';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { getAbsenceTone } from '../lib/appearance';
import { HOUR_LABEL_WIDTH, layoutAllDayEvents } from '../lib/gridLayout';
import { DAYS_PER_WEEK, listWeekDates } from '../lib/periods';
import { DateGrid } from './DateGrid';
import { TimeGrid } from './TimeGrid';

const LANE_HEIGHT = 28;
const MAX_VISIBLE_LANE_COUNT = 3.5;
const HIT_SLOP = { top: 8, bottom: 8 };

const convertDaysToWidth = (dayCount) => `${(dayCount * 100) / DAYS_PER_WEEK}%`;

function AllDayBar({ span: { from, to, lane }, tone, icon: Icon, title, ...touchableProps }) {
  const styles = useStyles();
  const { fill, text } = useTheme().tones[tone];
  const frame = {
    top: lane * LANE_HEIGHT,
    left: convertDaysToWidth(from),
    width: convertDaysToWidth(to - from),
  };

  return (
    <View style={[styles.barFrame, frame]}>
      <Touchable hitSlop={HIT_SLOP} style={[styles.bar, { backgroundColor: fill }]} {...touchableProps}>
        {Icon && <Icon size={11} color={text} />}
        <AppText
          variant="pill"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={[styles.barTitle, { color: text }]}
        >
          {title}
        </AppText>
      </Touchable>
    </View>
  );
}

function AbsenceBar({ span }) {
  const { t } = useTranslation('calendar');
  const { formatAbsenceDates } = useCalendarFormat();
  const { openAbsence } = useOpenEvent();
  const { absence } = span;
  const name = useDirectoryRecord('members', absence.creatorId)?.name;
  const status = absence.absenceStatus === 'approved' ? t('away') : t('absenceRequested');
  return (
    <AllDayBar
      span={span}
      tone={getAbsenceTone(absence)}
      title={`${name ?? ''} · ${status}`}
      aria-label={`${name ?? ''}, ${status}, ${formatAbsenceDates(absence)}`}
      onPress={() => openAbsence(absence)}
    />
  );
}

function DeadlineBar({ span }) {
  const { t } = useTranslation('calendar');
  const { openDeadline } = useOpenEvent();
  const { title } = span.deadline;
  return (
    <AllDayBar
      span={span}
      tone="red"
      icon={Flag}
      title={title}
      aria-label={`${t('deadline')}: ${title}`}
      onPress={() => openDeadline(span.deadline)}
    />
  );
}

export function WeekView({ date, calendar, onOpenDay, onRefresh }) {
  const styles = useStyles();
  const dates = listWeekDates(date);
  const spans = layoutAllDayEvents(calendar, dates);
  const laneCount = Math.max(0, ...spans.map((span) => span.laneCount));

  return (
    <View style={styles.container}>
      <DateGrid weeks={[dates]} calendar={calendar} onSelect={onOpenDay} style={styles.dates} />
      {laneCount > 0 && (
        <ScrollView style={styles.allDay}>
          <View style={[styles.lanes, { height: laneCount * LANE_HEIGHT }]}>
            {spans.map((span) =>
              span.absence ? (
                <AbsenceBar key={span.absence.id} span={span} />
              ) : (
                <DeadlineBar key={span.deadline.taskId} span={span} />
              ),
            )}
          </View>
        </ScrollView>
      )}
      <View style={styles.grid}>
        <TimeGrid key={dates[0]} dates={dates} calendar={calendar} onRefresh={onRefresh} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
  dates: { paddingTop: 10, paddingLeft: HOUR_LABEL_WIDTH },
  allDay: { flexGrow: 0, maxHeight: LANE_HEIGHT * MAX_VISIBLE_LANE_COUNT },
  grid: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  lanes: { marginVertical: 4, marginLeft: HOUR_LABEL_WIDTH },
  barFrame: { position: 'absolute', height: LANE_HEIGHT, padding: 1.5 },
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: 4, borderRadius: 6 },
  barTitle: { flex: 1 },
}));
