import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Card,
  CardList,
  Column,
  DeadlinePill,
  EmptyState,
  MemberAvatar,
  Pill,
  QueryView,
  Row,
  Segments,
} from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useDirectoryRecord } from '../../../sync';
import { spacing } from '../../../theme';
import { useLinkedTasks } from '../hooks/useProjects';

function LinkedTaskCard({ task }) {
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const column = useDirectoryRecord('boards', task.boardId)?.columns.find(({ key }) => key === task.status);
  const isDone = task.doneAt !== null;
  return (
    <Card onPress={() => navigation.navigate('Task', { taskId: task.id })}>
      <Row gap={12}>
        <Column fill gap={8}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {task.title}
          </AppText>
          <Row wrap gap={6}>
            {column && <Pill tone={isDone ? 'green' : 'blue'} label={column.title} />}
            <DeadlinePill deadline={task.deadline} isDone={isDone} />
            {task.loggedMinutes > 0 && <Pill icon={Clock} label={formatDuration(task.loggedMinutes)} />}
          </Row>
        </Column>
        {task.performerId && <MemberAvatar memberId={task.performerId} size={32} />}
      </Row>
    </Card>
  );
}

/** The open or done tasks of `link`, which has a `clientId`, a `projectId` or both. */
export function LinkedTaskList({ link }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const [isDone, setIsDone] = useState(false);
  const query = useLinkedTasks({ ...link, isDone });
  const options = [
    { value: false, label: t('tasks.open') },
    { value: true, label: t('tasks.done') },
  ];
  const emptyState = (
    <EmptyState
      icon={ListChecks}
      title={isDone ? t('tasks.noDone') : t('tasks.noOpen')}
      message={t('tasks.emptyMessage')}
      actionLabel={t('tasks.create')}
      onAction={() => navigation.navigate('TaskForm', { initialValues: link })}
    />
  );

  return (
    <>
      <View style={styles.filter}>
        <Segments options={options} value={isDone} onChange={setIsDone} />
      </View>
      <QueryView query={query}>
        {(tasks) => (
          <CardList
            data={tasks}
            query={query}
            renderItem={({ item }) => <LinkedTaskCard task={item} />}
            emptyState={emptyState}
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: spacing.gutter, paddingTop: 12 } });
