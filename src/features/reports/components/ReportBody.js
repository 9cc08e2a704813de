import { StyleSheet } from 'react-native';

import { QueryView, Skeleton, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';

/** A `QueryView` for a report inside a `ScrollBody`, below its filters. */
export function ReportBody({ query, children }) {
  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={200} radius={radii.card} />
      <Skeleton height={140} radius={radii.card} />
    </SkeletonGroup>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {children}
    </QueryView>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: 0, paddingTop: 0 } });
