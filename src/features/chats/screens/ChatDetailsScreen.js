import BellOff from 'lucide-react-native/icons/bell-off';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Column,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  showErrorToast,
  SkeletonList,
  SwitchRow,
} from '../../../components';
import { openTab } from '../../../lib/openScreen';
import { useIsOnline, useMembership } from '../../../store';
import { ChatAvatar } from '../components/ChatAvatar';
import { ChatBoundary } from '../components/ChatBoundary';
import { ChatSubtitle } from '../components/ConversationTitle';
import { ChatMembers } from '../components/details/ChatMembers';
import { RenameChatSheet } from '../components/details/RenameChatSheet';
import { useSetChatMuted } from '../hooks/useChatMutations';
import { useChatRemovalActions } from '../hooks/useChatRemovalActions';

function ChatDetails({ chat, navigation }) {
  const { t } = useTranslation('chats');
  const isOnline = useIsOnline();
  const { memberId } = useMembership();
  const [isRenaming, setIsRenaming] = useState(false);
  const muting = useSetChatMuted();
  const removalActions = useChatRemovalActions(chat, () => openTab(navigation, 'Chats'));
  const isPersonal = chat.kind === 'personal';

  const openProfile = () =>
    navigation.navigate('Profile', { memberId: chat.memberIds.find((id) => id !== memberId) });
  const openClient = () => navigation.navigate('Client', { clientId: chat.clientId });

  return (
    <Screen title={t('details')}>
      <ScrollBody>
        <Column gap={4} style={styles.summary}>
          <ChatAvatar chat={chat} size={76} />
          <AppText variant="title" align="center" style={styles.title}>
            {chat.title}
          </AppText>
          <AppText color="muted" align="center">
            <ChatSubtitle chat={chat} />
          </AppText>
        </Column>
        <RowGroup>
          <SwitchRow
            icon={BellOff}
            tone="amber"
            title={t('mute')}
            subtitle={isPersonal ? undefined : t('muteHint')}
            value={muting.isPending ? muting.variables.isMuted : chat.isMuted}
            disabled={!isOnline}
            onChange={(isMuted) => muting.mutate({ chatId: chat.id, isMuted }, { onError: showErrorToast })}
          />
          {isPersonal && <ListRow icon={User} tone="blue" title={t('openProfile')} onPress={openProfile} />}
          {chat.clientId && (
            <ListRow icon={Briefcase} tone="brand" title={t('openClient')} onPress={openClient} />
          )}
          {chat.kind === 'team' && chat.canEdit && (
            <ListRow
              icon={Pencil}
              tone="blue"
              title={t('rename')}
              disabled={!isOnline}
              onPress={() => setIsRenaming(true)}
            />
          )}
        </RowGroup>
        {!isPersonal && <ChatMembers chat={chat} />}
        <RowGroup>
          {removalActions.map(({ label, hint, isDestructive, ...rowProps }) => (
            <ListRow
              key={label}
              tone={isDestructive ? 'red' : 'grey'}
              title={label}
              titleColor={isDestructive ? 'danger' : undefined}
              subtitle={hint}
              trailing={null}
              {...rowProps}
            />
          ))}
        </RowGroup>
      </ScrollBody>
      {isRenaming && <RenameChatSheet chat={chat} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

export function ChatDetailsScreen({ navigation, route }) {
  return (
    <ChatBoundary chatId={route.params.chatId} skeleton={<SkeletonList rowCount={4} />}>
      {(chat) => <ChatDetails chat={chat} navigation={navigation} />}
    </ChatBoundary>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: 10 },
  title: { marginTop: 8 },
});
