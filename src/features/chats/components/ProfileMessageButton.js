import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useMembership } from '../../../store';
import { useDirectoryRecord } from '../../../sync';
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
    <Button
      variant="soft"
      icon={MessageCircle}
      label={t('writeMessage')}
      onPress={() => openPersonalChat(memberId)}
    />
  );
}
