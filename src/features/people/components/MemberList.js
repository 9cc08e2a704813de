import { StyleSheet } from 'react-native';

import {
  AppText,
  Card,
  CardList,
  Column,
  FeatureSlot,
  MemberAvatar,
  NoMatchState,
  QueryView,
  Row,
} from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { useMembers } from '../hooks/useMembers';
import { RolePill } from './RolePill';

function MemberCard({ member, onPress }) {
  const department = useDirectoryRecord('departments', member.departmentId);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={12}>
        <MemberAvatar memberId={member.id} name={member.name} size={44} />
        <Column fill gap={2}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {member.name}
          </AppText>
          <AppText variant="meta" numberOfLines={2}>
            {[member.position, department?.name].filter(Boolean).join(' · ') || member.email}
          </AppText>
        </Column>
        <Column gap={4} style={styles.pills}>
          {member.active && member.role !== 'member' && <RolePill member={member} />}
          <FeatureSlot name="memberStatus" memberId={member.id} />
        </Column>
      </Row>
    </Card>
  );
}

/** The members that match `filter`. `emptyState` shows when there are none and nothing was searched for. */
export function MemberList({ filter, emptyState, onOpen }) {
  const query = useMembers(filter);
  return (
    <QueryView query={query}>
      {(members) => (
        <CardList
          data={members}
          query={query}
          emptyState={filter.query ? <NoMatchState query={filter.query} /> : emptyState}
          renderItem={({ item }) => <MemberCard member={item} onPress={() => onOpen(item.id)} />}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12 },
  pills: { maxWidth: '40%', alignItems: 'flex-end' },
});
