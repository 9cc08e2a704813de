import ListPlus from 'lucide-react-native/icons/list-plus';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  CheckMark,
  DeadlinePill,
  EmptyState,
  ListRow,
  ListSheet,
  NoMatchState,
  SearchField,
  SectionHeader,
} from '../../../components';
import { useSearchText } from '../../../lib/useSearchText';
import { useMembership, useToday } from '../../../store';
import {
  planTask,
  selectIsPlannedToday,
  selectTasksById,
  unplanTask,
  useDirectoryRecord,
} from '../../../sync';
import { useTaskSearch } from '../hooks/useTaskSearch';
import { suggestTasks } from '../lib/suggestTasks';
import { QuickCreateRow } from './QuickCreateRow';

function SuggestedTaskRow({ task }) {
  const dispatch = useDispatch();
  const board = useDirectoryRecord('boards', task.boardId);
  const isPlanned = useSelector((state) => selectIsPlannedToday(state, task.id));
  return (
    <ListRow
      role="checkbox"
      aria-checked={isPlanned}
      leading={<CheckMark isChecked={isPlanned} />}
      title={task.title}
      subtitle={board?.name}
      trailing={<DeadlinePill deadline={task.deadline} />}
      onPress={() => dispatch(isPlanned ? unplanTask(task) : planTask(task))}
    />
  );
}

export function AddTaskSheet({ onClose }) {
  const { t } = useTranslation('myDay');
  const { memberId } = useMembership();
  const today = useToday();
  const tasks = Object.values(useSelector(selectTasksById));
  const { searchText, fieldProps } = useSearchText();
  useTaskSearch(searchText);
  // Cached tasks are matched on every keystroke; only the server's search waits for a pause.
  const query = fieldProps.value.trim();

  const rows = suggestTasks({ tasks, memberId, today, query }).flatMap((group) => [
    { key: group.name, heading: t(`add.groups.${group.name}`) },
    ...group.tasks.map((task) => ({ key: task.id, task })),
  ]);

  return (
    <ListSheet
      title={t('add.title')}
      onClose={onClose}
      header={
        <>
          <SearchField {...fieldProps} placeholder={t('add.placeholder')} />
          {query !== '' && <QuickCreateRow title={query} onCreated={onClose} />}
        </>
      }
      footer={<Button label={t('done')} onPress={onClose} />}
      data={rows}
      renderItem={({ item }) =>
        item.task ? (
          <SuggestedTaskRow task={item.task} />
        ) : (
          <SectionHeader variant="overline" title={item.heading} />
        )
      }
      ListEmptyComponent={
        query ? (
          <NoMatchState query={query} />
        ) : (
          <EmptyState icon={ListPlus} title={t('add.emptyTitle')} message={t('add.emptyMessage')} />
        )
      }
    />
  );
}
