import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { AppText, Card, Divider, FeatureSlot, ListRow, MemberAvatar } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useDirectoryRecord } from '../../../sync';
import { ChecklistCard } from './ChecklistCard';

export function TaskDetails({ task }) {
  const { t } = useTranslation('tasks');
  const { formatDate, formatWeekdayDate } = useFormat();
  const navigation = useNavigation();
  const performer = useDirectoryRecord('members', task.performerId);
  const creator = useDirectoryRecord('members', task.creatorId);
  const board = useDirectoryRecord('boards', task.boardId);
  const history = [
    t('createdBy', { name: creator?.name ?? '', date: formatDate(task.createdAt) }),
    task.doneAt && t('doneOn', { date: formatDate(task.doneAt) }),
  ];

  return (
    <>
      <Card style={{ gap: 0, paddingVertical: 2 }}>
        <ListRow
          icon={User}
          title={t('performer')}
          value={performer?.name ?? t('unassigned')}
          trailing={performer ? <MemberAvatar memberId={performer.id} size={26} /> : null}
        />
        <Divider />
        <ListRow
          icon={Flag}
          title={t('deadline')}
          value={task.deadline ? formatWeekdayDate(task.deadline) : t('noDeadline')}
        />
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
