import { ScrollView, StyleSheet, View } from 'react-native';

import { Card, RowGroup } from '../../../components';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme';
import { filterDayEvents } from '../lib/dayEvents';
import { buildAllDayRows } from './EventRows';
import { TimeGrid } from './TimeGrid';

// The half row shows that the list scrolls.
const MAX_ALL_DAY_HEIGHT = MIN_TOUCH_SIZE * 2.6;

export function DayView({ date, calendar, onRefresh }) {
  const allDayRows = buildAllDayRows(filterDayEvents(calendar, date));

  return (
    <View style={styles.container}>
      {allDayRows.length > 0 && (
        <Card style={styles.allDayCard}>
          <ScrollView>
            <RowGroup style={styles.allDayRows}>{allDayRows}</RowGroup>
          </ScrollView>
        </Card>
      )}
      <Card style={styles.gridCard}>
        <TimeGrid key={date} dates={[date]} calendar={calendar} onRefresh={onRefresh} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
  allDayCard: { maxHeight: MAX_ALL_DAY_HEIGHT, padding: 0, overflow: 'hidden' },
  allDayRows: { boxShadow: [], borderRadius: 0 },
  gridCard: {
    flex: 1,
    padding: 0,
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
});
