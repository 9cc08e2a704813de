import { useNavigation } from '@react-navigation/native';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Divider, FeatureSlot, ListRow } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useDirectoryRecord } from '../../../sync';
import { DeadlineRow, PerformerRow } from './AssignmentRows';
import { ChecklistCard } from './ChecklistCard';

export function TaskDetails({ task }) {
  const { t } = useTranslation('tasks');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const creator = useDirectoryRecord('members', task.creatorId);
  const board = useDirectoryRecord('boards', task.boardId);
  const history = [
    t('createdBy', { name: creator?.name ?? '', date: formatDate(task.createdAt) }),
    task.doneAt && t('doneOn', { date: formatDate(task.doneAt) }),
  ];

  return (
    <>
      <Card style={{ gap: 0, paddingVertical: 2 }}>
        <PerformerRow task={task} />
        <Divider />
        <DeadlineRow task={task} />
        <Divider />
        <ListRow
          icon={SquareKanban}
          title={t('board')}
          value={board?.name}
          onPress={() => navigation.navigate('Board', { boardId: task.boardId })}
        />
        <FeatureSlot name="taskDetailRows" task={task} />
      </Card>
      {task.checklist.length > 0 && <ChecklistCard task={task} />}
      <FeatureSlot name="taskSections" taskId={task.id} />
      <AppText variant="meta" align="center">
        {history.filter(Boolean).join('\n')}
      </AppText>
    </>
  );
}
