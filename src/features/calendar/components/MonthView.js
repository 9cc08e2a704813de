import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, EmptyState, RowGroup, ScrollBody, SectionHeader } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { filterDayEvents, getOccurrenceKey } from '../lib/dayEvents';
import { listMonthWeeks } from '../lib/periods';
import { DateGrid } from './DateGrid';
import { buildAllDayRows, MeetingRow } from './EventRows';

const getMonth = (date) => date.slice(0, 'YYYY-MM'.length);

export function MonthView({ date, calendar, onSelectDate, onRefresh }) {
  const { t } = useTranslation('calendar');
  const { formatLongDate } = useFormat();
  const events = filterDayEvents(calendar, date);
  const allDayRows = buildAllDayRows(events);

  return (
    <ScrollBody onRefresh={onRefresh} contentContainerStyle={styles.content}>
      <Card style={styles.gridCard}>
        <DateGrid
          weeks={listMonthWeeks(date)}
          calendar={calendar}
          selectedDate={date}
          isDateDimmed={(cellDate) => getMonth(cellDate) !== getMonth(date)}
          onSelect={onSelectDate}
          style={styles.grid}
        />
      </Card>
      <SectionHeader title={formatLongDate(date)} />
      {allDayRows.length > 0 && <RowGroup>{allDayRows}</RowGroup>}
      {events.meetings.length > 0 && (
        <RowGroup>
          {events.meetings.map((meeting) => (
            <MeetingRow key={getOccurrenceKey(meeting)} meeting={meeting} />
          ))}
        </RowGroup>
      )}
      {allDayRows.length + events.meetings.length === 0 && (
        <EmptyState icon={CalendarDays} title={t('emptyDay.title')} message={t('emptyDay.message')} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 84 },
  grid: { gap: 4 },
  gridCard: { paddingHorizontal: 6, paddingBottom: 4 },
});
