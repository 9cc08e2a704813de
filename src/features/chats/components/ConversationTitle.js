import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Column, Touchable } from '../../../components';
import { useDirectoryRecord } from '../../../sync';
import { MIN_TOUCH_SIZE } from '../../../theme';
import { useOtherMembers } from '../hooks/useChats';
import { ChatAvatar } from './ChatAvatar';

/** The other member's department or position in a personal chat, and the member count in any other. */
export function ChatSubtitle({ chat }) {
  const { t } = useTranslation('chats');
  const otherMembers = useOtherMembers(chat);
  const department = useDirectoryRecord('departments', otherMembers[0]?.departmentId);
  if (chat.kind === 'personal') {
    return department?.name ?? otherMembers[0]?.position ?? t('personalChat');
  }
  return t('memberCount', { count: otherMembers.filter((member) => member.active).length + 1 });
}

export function ConversationTitle({ chat }) {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('openDetails', { title: chat.title })}
      onPress={() => navigation.navigate('ChatDetails', { chatId: chat.id })}
      style={styles.title}
    >
      <ChatAvatar chat={chat} size={40} />
      <Column fill>
        <AppText role="heading" variant="header" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {chat.title}
        </AppText>
        <AppText variant="meta" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          <ChatSubtitle chat={chat} />
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 12, marginLeft: -4 },
});
