import { Screen } from '../screen/Screen';
import { ErrorState } from '../states/EmptyState';
import { Skeleton, SkeletonGroup } from '../states/Skeleton';

const SKELETON_FIELD_COUNT = 3;

/** Shows a screen with the loading or error state of `query`, and then the form `children(data)`. */
export function FormLoader({ title, query, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SkeletonGroup>
          {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
            <Skeleton key={index} height={68} radius={12} />
          ))}
        </SkeletonGroup>
      )}
    </Screen>
  );
}
