import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, MemberAvatar, Pill, RowGroup } from '../../../components';
import { formatHoursAndMinutes, useFormat } from '../../../i18n/useFormat';
import { useDirectoryRecord } from '../../../sync';
import { TaskRecordList } from './TaskRecordList';

function TimeEntryRow({ entry, onEdit }) {
  const { t } = useTranslation('tasks');
  const { formatDate, formatTime } = useFormat();
  const member = useDirectoryRecord('members', entry.memberId);
  const corrector = useDirectoryRecord('members', entry.correctedById);
  const times = [entry.startedAt, entry.stoppedAt].filter(Boolean).map(formatTime);
  const notes = [
    `${formatDate(entry.startedAt)}, ${times.join('–')}`,
    entry.billed && t('time.billed'),
    !entry.billable && t('time.notBillable'),
    corrector && t('time.correctedBy', { name: corrector.name }),
  ];

  return (
    <ListRow
      leading={<MemberAvatar memberId={entry.memberId} size={34} />}
      title={member?.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      value={entry.stoppedAt && formatHoursAndMinutes(entry.minutes)}
      trailing={entry.stoppedAt ? undefined : <Pill tone="brand" icon={Timer} label={t('time.running')} />}
      onPress={entry.canEdit && entry.stoppedAt ? onEdit : undefined}
    />
  );
}

export function TimeEntryRows({ entries }) {
  const navigation = useNavigation();
  const editEntry = ({ id: entryId, taskId }) => navigation.navigate('TimeEntryForm', { taskId, entryId });
  return (
    <RowGroup>
      {entries.map((entry) => (
        <TimeEntryRow key={entry.id} entry={entry} onEdit={() => editEntry(entry)} />
      ))}
    </RowGroup>
  );
}

export function TimeEntryList({ task, entries, entriesFetch }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const addEntry = () => navigation.navigate('TimeEntryForm', { taskId: task.id });
  const cachedMinutes = entries.reduce((total, entry) => total + entry.minutes, 0);

  return (
    <>
      <Button variant="soft" icon={Plus} label={t('time.add')} onPress={addEntry} />
      <TaskRecordList
        recordsFetch={entriesFetch}
        recordCount={entries.length}
        isComplete={cachedMinutes === task.loggedMinutes}
        emptyState={
          <EmptyState icon={Timer} title={t('time.empty.title')} message={t('time.empty.message')} />
        }
      >
        <TimeEntryRows entries={entries} />
      </TaskRecordList>
    </>
  );
}
