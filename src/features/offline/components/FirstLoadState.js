import { ErrorState, SkeletonList } from '../../../components';
import { useRuntime } from '../../../runtime';
import { useFetchError } from '../../../sync';

/** Shown until the catch-up fetch `fetchName` has a result: `skeleton`, or the cause of its failure. */
export function FirstLoadState({ fetchName, skeleton = <SkeletonList /> }) {
  const { catchUp } = useRuntime();
  const error = useFetchError(fetchName);
  return error ? <ErrorState error={error} onRetry={catchUp} /> : skeleton;
}
