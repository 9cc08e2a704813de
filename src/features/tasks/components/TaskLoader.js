import { ErrorState, Screen, Skeleton, SkeletonList } from '../../../components';
import { fetchTask, getTaskFetchName, useTask } from '../../../sync';
import { radii } from '../../../theme';
import { useTaskFetch } from '../hooks/useTaskFetch';
import { DeletedTask } from './DeletedTask';

function MissingTask({ taskId, isFetched, error, refetch }) {
  if (isFetched) {
    return <DeletedTask taskId={taskId} />;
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
      <MissingTask taskId={taskId} {...taskFetch} />
    </Screen>
  );
}
