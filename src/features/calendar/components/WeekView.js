import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { createStyles, MIN_TOUCH_SIZE, useTheme } from '../../../theme';
import { useCalendarFormat } from '../hooks/useCalendarFormat';
import { useOpenEvent } from '../hooks/useOpenEvent';
import { getAbsenceTone } from '../lib/appearance';
import { HOUR_LABEL_WIDTH, layoutAllDayEvents } from '../lib/gridLayout';
import { DAYS_PER_WEEK, listWeekDates } from '../lib/periods';
import { DateGrid } from './DateGrid';
import { TimeGrid } from './TimeGrid';

const LANE_HEIGHT = MIN_TOUCH_SIZE;
// The half lane shows that the list scrolls.
const MAX_VISIBLE_LANE_COUNT = 2.5;

const convertDaysToWidth = (dayCount) => `${(dayCount * 100) / DAYS_PER_WEEK}%`;

function AllDayBar({ span: { from, to, lane }, tone, icon: Icon, lines, ...touchableProps }) {
  const styles = useStyles();
  const { fill, text } = useTheme().tones[tone];
  const frame = {
    top: lane * LANE_HEIGHT,
    left: convertDaysToWidth(from),
    width: convertDaysToWidth(to - from),
  };

  return (
    <Touchable style={[styles.barFrame, frame]} {...touchableProps}>
      <View style={[styles.bar, { backgroundColor: fill }]}>
        {Icon && <Icon size={12} color={text} />}
        {lines.map((line, index) => (
          <AppText
            key={index}
            variant="pill"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={{ color: text }}
          >
            {line}
          </AppText>
        ))}
      </View>
    </Touchable>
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
      lines={[name, status]}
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
      lines={[title]}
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
  bar: { flex: 1, justifyContent: 'center', gap: 1, paddingHorizontal: 4, borderRadius: 6 },
}));
