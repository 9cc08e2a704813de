import { StyleSheet } from 'react-native';

import { Row } from '../Row';
import { Skeleton, SkeletonGroup } from './Skeleton';

const BUBBLES = [
  { width: '62%', justify: 'flex-start' },
  { width: '40%', justify: 'flex-start' },
  { width: '70%', justify: 'flex-end' },
  { width: '52%', justify: 'flex-start' },
  { width: '36%', justify: 'flex-end' },
];

export function ConversationSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLES.map(({ width, justify }) => (
        <Row key={width} justify={justify}>
          <Skeleton width={width} height={56} radius={18} />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { flexGrow: 1, justifyContent: 'flex-end' } });
