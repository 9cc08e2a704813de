import { useTranslation } from 'react-i18next';

import { ErrorState, Notice, Skeleton, SkeletonGroup } from '../../../components';
import { translateError } from '../../../i18n';
import { radii } from '../../../theme';

/**
 * The states of a task's comments or time entries. `isComplete` says that the task's own totals match
 * the cached `recordCount` records, so the list is right even without a successful `recordsFetch`.
 */
export function TaskRecordList({ recordsFetch, recordCount, isComplete, emptyState, children }) {
  const { t } = useTranslation('tasks');
  const { isFetched, error, refetch } = recordsFetch;

  if (isFetched || isComplete) {
    return recordCount > 0 ? children : emptyState;
  }
  if (recordCount > 0) {
    return (
      <>
        {error && <Notice title={t('partialList')} message={translateError(error)} />}
        {children}
      </>
    );
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <SkeletonGroup style={{ padding: 0, paddingTop: 0 }}>
      <Skeleton height={72} radius={radii.card} />
      <Skeleton height={72} radius={radii.card} />
    </SkeletonGroup>
  );
}
