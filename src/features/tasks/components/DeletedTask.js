import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AppText, EmptyState, Notice, ScrollBody } from '../../../components';
import { fetchTaskEntries, getEntriesFetchName } from '../../../sync';
import { useTaskFetch } from '../hooks/useTaskFetch';
import { selectTaskEntries } from '../lib/selectors';
import { TaskRecordList } from './TaskRecordList';
import { TimeEntryRows } from './TimeEntryList';

/** What is left of a deleted task: its time entries, which still count in reports and invoices. */
export function DeletedTask({ taskId }) {
  const { t } = useTranslation('tasks');
  const entries = useSelector((state) => selectTaskEntries(state, taskId));
  const entriesFetch = useTaskFetch(taskId, fetchTaskEntries, getEntriesFetchName(taskId));

  return (
    <ScrollBody onRefresh={entriesFetch.refetch}>
      <TaskRecordList
        recordsFetch={entriesFetch}
        recordCount={entries.length}
        emptyState={<EmptyState icon={FileX} title={t('missing.title')} message={t('missing.message')} />}
      >
        <AppText variant="title">{entries[0]?.taskTitle}</AppText>
        <Notice icon={FileX} title={t('missing.title')} message={t('missing.timeRemains')} />
        <TimeEntryRows entries={entries} />
      </TaskRecordList>
    </ScrollBody>
  );
}
