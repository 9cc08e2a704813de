import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  IconButton,
  ListRow,
  MemberAvatar,
  OptionSheet,
  Row,
  RowGroup,
  SectionHeader,
  showErrorToast,
  useConfirm,
  useMemberOptions,
} from '../../../../components';
import { useIsOnline, useMembership } from '../../../../store';
import { useDirectory } from '../../../../sync';
import { useAddChatMembers, useRemoveChatMember } from '../../hooks/useChatMutations';

export function ChatMembers({ chat }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { memberId: ownId } = useMembership();
  const members = useDirectory().members.filter(({ id, active }) => active && chat.memberIds.includes(id));
  const candidates = useMemberOptions().filter((option) => !chat.memberIds.includes(option.value));
  const [isAdding, setIsAdding] = useState(false);
  const addition = useAddChatMembers();
  const removal = useRemoveChatMember();

  function addMember(memberId) {
    addition.mutate({ chatId: chat.id, memberIds: [memberId] }, { onError: showErrorToast });
  }

  async function removeMember({ id, name }) {
    const prompt = { title: t('removePrompt.title', { name }), message: t('removePrompt.message') };
    if (await confirm({ ...prompt, confirmLabel: t('removePrompt.confirm') })) {
      removal.mutate({ chatId: chat.id, memberId: id }, { onError: showErrorToast });
    }
  }

  return (
    <>
      <SectionHeader
        title={t('members')}
        actionLabel={isOnline && candidates.length > 0 ? t('add') : undefined}
        onAction={() => setIsAdding(true)}
      />
      <RowGroup>
        {members.map((member) => (
          <Row key={member.id}>
            <ListRow
              leading={<MemberAvatar memberId={member.id} size={36} />}
              title={member.id === ownId ? t('ownName', { name: member.name }) : member.name}
              subtitle={member.position}
              trailing={null}
              onPress={() => navigation.navigate('Profile', { memberId: member.id })}
              style={styles.member}
            />
            {chat.canEdit && member.id !== ownId && (
              <IconButton
                icon={UserMinus}
                size={19}
                color="muted"
                label={t('removeMember', { name: member.name })}
                disabled={!isOnline}
                onPress={() => removeMember(member)}
              />
            )}
          </Row>
        ))}
      </RowGroup>
      {isAdding && (
        <OptionSheet
          title={t('addMember')}
          options={candidates}
          onChange={addMember}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ member: { flex: 1 } });
