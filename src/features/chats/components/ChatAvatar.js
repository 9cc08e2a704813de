import Briefcase from 'lucide-react-native/icons/briefcase';
import Users from 'lucide-react-native/icons/users';

import { IconTile, MemberAvatar } from '../../../components';
import { useMembership } from '../../../store';

export const GROUP_TILES = {
  team: { icon: Users, tone: 'violet' },
  client: { icon: Briefcase, tone: 'brand' },
};

export function ChatAvatar({ chat, size = 46 }) {
  const { memberId } = useMembership();
  if (chat.kind === 'personal') {
    return (
      <MemberAvatar memberId={chat.memberIds.find((id) => id !== memberId)} name={chat.title} size={size} />
    );
  }
  return <IconTile {...GROUP_TILES[chat.kind]} size={size} />;
}
