import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ListRow, Pill, Sheet } from '../../../components';
import { convertToCalendarDate } from '../../../domain/dates';
import { sumMinutesOnDate } from '../../../domain/timeEntries';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../store';
import { selectEntryTitle } from '../../../sync';
import { selectTodayEntries } from '../lib/selectors';

function EntryRow({ entry, onEdit }) {
  const { t } = useTranslation('tasks');
  const { formatDate, formatTime } = useFormat();
  const today = useToday();
  const title = useSelector((state) => selectEntryTitle(state, entry));
  const formatInstant = (instant) =>
    convertToCalendarDate(instant) === today
      ? formatTime(instant)
      : `${formatDate(instant)}, ${formatTime(instant)}`;
  const notes = [
    [entry.startedAt, entry.stoppedAt].filter(Boolean).map(formatInstant).join(' – '),
    entry.billed && t('time.billed'),
    !entry.billable && t('time.notBillable'),
  ];

  return (
    <ListRow
      title={title}
      subtitle={notes.filter(Boolean).join(' · ')}
      value={entry.stoppedAt && formatHoursAndMinutes(sumMinutesOnDate([entry], today))}
      trailing={entry.stoppedAt ? undefined : <Pill tone="brand" icon={Timer} label={t('time.running')} />}
      onPress={entry.canEdit && entry.stoppedAt ? onEdit : undefined}
    />
  );
}

/** Today's entries, on planned tasks or not, each with its share of the day's logged time. */
export function LoggedTimeSheet({ onClose }) {
  const { t } = useTranslation('myDay');
  const navigation = useNavigation();
  const entries = useSelector(selectTodayEntries);

  function editEntry({ id: entryId, taskId }) {
    onClose();
    navigation.navigate('TimeEntryForm', { taskId, entryId });
  }

  return (
    <Sheet title={t('entries.title')} subtitle={t('entries.hint')} onClose={onClose}>
      <View>
        {entries.map((entry) => (
          <EntryRow key={entry.id} entry={entry} onEdit={() => editEntry(entry)} />
        ))}
      </View>
    </Sheet>
  );
}
