import { AppText, Card, Column, IconTile, Row, Skeleton, SkeletonGroup } from '../../../components';
import { radii } from '../../../theme';

export function SectionSkeleton() {
  return (
    <SkeletonGroup style={{ padding: 0, paddingTop: 0 }}>
      <Skeleton height={120} radius={radii.card} />
    </SkeletonGroup>
  );
}

export function EmptySection({ icon, tone, title, message }) {
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} />
        <Column fill gap={2}>
          <AppText variant="item">{title}</AppText>
          <AppText variant="meta">{message}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
