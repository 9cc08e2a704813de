import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList, EmptyState, FloatingButton, QueryView, Segments } from '../../../components';
import { useTask } from '../../../sync';
import { spacing } from '../../../theme';
import { TaskCard } from '../../tasks';
import { useLinkedTasks } from '../hooks/useProjects';

/** Prefers the cached task, which has the member's queued changes. */
function LinkedTaskCard({ task }) {
  return <TaskCard task={useTask(task.id) ?? task} showsBoard />;
}

/** The open or done tasks of `link`, which has a `clientId`, a `projectId` or both. */
export function LinkedTaskList({ link }) {
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const [isDone, setIsDone] = useState(false);
  const query = useLinkedTasks({ ...link, isDone });
  const openForm = () => navigation.navigate('TaskForm', { initialValues: link });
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
      onAction={openForm}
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
      {query.data?.length > 0 && <FloatingButton icon={Plus} label={t('tasks.create')} onPress={openForm} />}
    </>
  );
}

const styles = StyleSheet.create({ filter: { paddingHorizontal: spacing.gutter, paddingTop: 12 } });
