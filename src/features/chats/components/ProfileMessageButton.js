import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
import { ProfileAction } from '../../people';
import { useOpenPersonalChat } from '../hooks/useChatMutations';

export function ProfileMessageButton({ memberId }) {
  const { t } = useTranslation('chats');
  const membership = useMembership();
  const member = useDirectoryRecord('members', memberId);
  const openPersonalChat = useOpenPersonalChat();
  if (!member?.active || memberId === membership.memberId) {
    return null;
  }
  return (
    <ProfileAction
      icon={MessageCircle}
      label={t('writeMessage')}
      onPress={() => openPersonalChat(memberId)}
    />
  );
}
