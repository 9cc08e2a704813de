import { ScrollView, StyleSheet } from 'react-native';

import { ListRow, MemberAvatar } from '../../../../components';
import { createQueryMatcher } from '../../../../lib/textSearch';
import { useOtherMembers } from '../../hooks/useChats';

const MAX_SUGGESTION_COUNT = 10;

export function MentionSuggestions({ chat, query, onSelect }) {
  const matchesQuery = createQueryMatcher(query);
  const members = useOtherMembers(chat).filter(
    ({ name, active }) => active && matchesQuery(name) && query !== `${name} `,
  );
  if (members.length === 0) {
    return null;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
        <ListRow
          key={member.id}
          leading={<MemberAvatar memberId={member.id} size={32} />}
          title={member.name}
          trailing={null}
          onPress={() => onSelect(member)}
          style={styles.row}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ list: { maxHeight: 156 }, row: { minHeight: 44, paddingVertical: 4 } });
