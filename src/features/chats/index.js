import MessagesSquare from 'lucide-react-native/icons/messages-square';

import { ChatSync } from './components/ChatSync';
import { ClientChatRow } from './components/ClientChatRow';
import { ProfileMessageButton } from './components/ProfileMessageButton';
import { UnreadBadge } from './components/UnreadBadge';
import { ChatDetailsScreen } from './screens/ChatDetailsScreen';
import { ChatFormScreen } from './screens/ChatFormScreen';
import { ChatsScreen } from './screens/ChatsScreen';
import { ConversationScreen } from './screens/ConversationScreen';
import { MessageContextScreen } from './screens/MessageContextScreen';

export { ChatAvatar } from './components/ChatAvatar';
export { useChat } from './hooks/useChats';

export const chatsFeature = {
  order: 30,
  tab: {
    name: 'Chats',
    screen: ChatsScreen,
    labelKey: 'chats:title',
    icon: MessagesSquare,
    Badge: UnreadBadge,
  },
  fullScreens: {
    Conversation: ConversationScreen,
    MessageContext: MessageContextScreen,
    ChatDetails: ChatDetailsScreen,
    ChatForm: ChatFormScreen,
  },
  slots: {
    workspaceOverlay: ChatSync,
    profileActions: ProfileMessageButton,
    clientActions: ClientChatRow,
  },
};
