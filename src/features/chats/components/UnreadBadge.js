import { CountBadge } from '../../../components';
import { useUnreadCount } from '../hooks/useChats';

export function UnreadBadge() {
  return <CountBadge count={useUnreadCount()} />;
}
