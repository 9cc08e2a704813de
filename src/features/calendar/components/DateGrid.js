import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Row, Touchable } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../store';
import { createStyles } from '../../../theme';
import { filterDayEvents } from '../lib/dayEvents';

const EVENT_LIST_NAMES = ['meetings', 'absences', 'deadlines'];
const MAX_FONT_SCALE = 1.3;
const MAX_WEEKDAY_FONT_SCALE = 1.15;

function DateCell({ date, events, isSelected, isDimmed, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('calendar');
  const { formatLongDate } = useFormat();
  const isToday = date === useToday();
  const listNames = EVENT_LIST_NAMES.filter((name) => events[name].length > 0);
  const counts = listNames.map((name) => t(`counts.${name}`, { count: events[name].length }));
  const unselectedColor = isToday ? 'brandText' : isDimmed ? 'placeholder' : 'title';

  return (
    <Touchable
      aria-label={[formatLongDate(date), ...counts].join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isDimmed ? 'message' : 'cardTitle'}
          color={isSelected ? 'onFill' : unselectedColor}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(date.slice(-2))}
        </AppText>
      </View>
      <Row gap={3} style={styles.markers}>
        {listNames.map((name) => (
          <View key={name} style={[styles.marker, styles[name]]} />
        ))}
      </Row>
    </Touchable>
  );
}

/** Rows of dates under the weekday names, with a marker for each kind of event. */
export function DateGrid({ weeks, calendar, selectedDate, isDateDimmed, onSelect, style }) {
  const styles = useStyles();
  const { formatDateWith } = useFormat();

  return (
    <View style={style}>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0].map((date) => (
          <AppText
            key={date}
            variant="meta"
            align="center"
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            style={styles.weekday}
          >
            {formatDateWith(date, { weekday: 'short' })}
          </AppText>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap={0}>
          {dates.map((date) => (
            <DateCell
              key={date}
              date={date}
              events={filterDayEvents(calendar, date)}
              isSelected={date === selectedDate}
              isDimmed={isDateDimmed?.(date)}
              onPress={() => onSelect(date)}
            />
          ))}
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  weekdays: { marginBottom: 2 },
  weekday: { flex: 1 },
  cell: { flex: 1, alignItems: 'center' },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    overflow: 'hidden',
  },
  today: { backgroundColor: tones.brand.fill },
  selected: { backgroundColor: colors.brandFill },
  markers: { height: 11 },
  marker: { width: 5, height: 5, borderRadius: 3 },
  meetings: { backgroundColor: colors.brand },
  absences: { backgroundColor: tones.violet.text },
  deadlines: { backgroundColor: tones.red.text, borderRadius: 0 },
}));
