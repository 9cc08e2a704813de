import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, Screen, Skeleton, SkeletonList } from '../../../components';
import { fetchTask, getTaskFetchName, useTask } from '../../../sync';
import { radii } from '../../../theme';
import { useTaskFetch } from '../hooks/useTaskFetch';

function MissingTask({ isFetched, error, refetch }) {
  const { t } = useTranslation('tasks');
  if (isFetched) {
    return <EmptyState icon={FileX} title={t('missing.title')} message={t('missing.message')} />;
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonList rowCount={3}>
      <Skeleton height={170} radius={radii.card} />
      <Skeleton height={44} radius={radii.button} />
    </SkeletonList>
  );
}

/** Renders `children(task, refetch)`, or a screen called `title` that says why there is no task. */
export function TaskLoader({ taskId, title, children }) {
  const task = useTask(taskId);
  const taskFetch = useTaskFetch(taskId, fetchTask, getTaskFetchName(taskId));
  return task ? (
    children(task, taskFetch.refetch)
  ) : (
    <Screen title={title}>
      <MissingTask {...taskFetch} />
    </Screen>
  );
}
