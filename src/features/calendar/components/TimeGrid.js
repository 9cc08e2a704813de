import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText, useRefreshControl } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../lib/useNow';
import { useIsOnline, useToday } from '../../../store';
import { createStyles } from '../../../theme';
import { filterDayEvents, getOccurrenceKey } from '../lib/dayEvents';
import {
  convertMinutesToPoints,
  getMinuteOfDay,
  HOUR_HEIGHT,
  HOUR_LABEL_WIDTH,
  layoutMeetings,
} from '../lib/gridLayout';
import { MeetingBlock } from './MeetingBlock';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const CLOCK_INTERVAL_MS = 30_000;
const WORKDAY_START_MINUTE = 9 * 60;
const MINUTES_SHOWN_BEFORE_NOW = 90;
const MAX_WIDE_LANE_COUNT = 4;

const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`;

function CurrentTimeLine() {
  const styles = useStyles();
  const top = convertMinutesToPoints(getMinuteOfDay(useNow(CLOCK_INTERVAL_MS)));
  return (
    <View testID="current-time" style={[styles.currentTime, { top }]}>
      <View style={styles.currentTimeDot} />
    </View>
  );
}

function DayColumn({ date, blocks, isNarrow }) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isToday = date === useToday();
  const dateText = useFormat().formatDate(date);

  return (
    <View style={[styles.column, isNarrow && styles.narrowColumn]}>
      {HOURS.map((hour) => (
        <Pressable
          key={hour}
          role="button"
          aria-label={t('newMeetingAt', { date: dateText, time: formatHour(hour) })}
          disabled={!isOnline}
          onPress={() => navigation.navigate('MeetingForm', { date, hour })}
          style={({ pressed }) => [styles.slot, pressed && styles.pressedSlot]}
        />
      ))}
      <View style={[styles.blocks, !isNarrow && styles.wideBlocks]}>
        {blocks.map((block) => (
          <MeetingBlock key={getOccurrenceKey(block.meetings[0])} block={block} isNarrow={isNarrow} />
        ))}
      </View>
      {isToday && <CurrentTimeLine />}
    </View>
  );
}

/** A column of 24 hours for each of `dates`. It opens at the first meeting, or near the current time. */
export function TimeGrid({ dates, calendar, onRefresh }) {
  const styles = useStyles();
  const today = useToday();
  const scrollViewRef = useRef(null);
  const isPositionedRef = useRef(false);
  const isNarrow = dates.length > 1;
  const blocksByDay = dates.map((date) =>
    layoutMeetings(filterDayEvents(calendar, date).meetings, date, isNarrow ? 1 : MAX_WIDE_LANE_COUNT),
  );

  function scrollToFirstMinute() {
    if (isPositionedRef.current) {
      return;
    }
    isPositionedRef.current = true;
    const firstMinute = Math.min(WORKDAY_START_MINUTE, ...blocksByDay.flat().map((block) => block.from));
    const recentMinute = dates.includes(today) ? getMinuteOfDay(Date.now()) - MINUTES_SHOWN_BEFORE_NOW : 0;
    scrollViewRef.current.scrollTo({
      y: convertMinutesToPoints(Math.max(firstMinute, recentMinute)),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={useRefreshControl(onRefresh)}
      onContentSizeChange={scrollToFirstMinute}
      contentContainerStyle={styles.content}
    >
      <View aria-hidden style={styles.hourLabels}>
        {HOURS.map((hour) => (
          <AppText
            key={hour}
            variant="meta"
            align="center"
            isTabular
            maxFontSizeMultiplier={1.2}
            style={styles.hourLabel}
          >
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
      {dates.map((date, index) => (
        <DayColumn key={date} date={date} blocks={blocksByDay[index]} isNarrow={isNarrow} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  content: { flexDirection: 'row', paddingTop: 18, paddingBottom: 80 },
  hourLabels: { width: HOUR_LABEL_WIDTH, marginTop: -8 },
  hourLabel: { height: HOUR_HEIGHT },
  column: { flex: 1 },
  narrowColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  slot: { height: HOUR_HEIGHT, borderTopWidth: 1, borderTopColor: colors.border },
  pressedSlot: { backgroundColor: tones.brand.fill },
  blocks: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  wideBlocks: { right: 10 },
  currentTime: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: 2,
    backgroundColor: colors.badge,
    pointerEvents: 'none',
  },
  currentTimeDot: {
    width: 8,
    height: 8,
    marginTop: -3,
    marginLeft: -4,
    borderRadius: 4,
    backgroundColor: colors.badge,
  },
}));
