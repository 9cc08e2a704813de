import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { useStartCall } from '../hooks/useCalls';

export function CallButtons({ chat }) {
  const { t } = useTranslation('calls');
  const startCall = useStartCall();
  if (chat.memberIds.length < 2) {
    return null;
  }
  return (
    <>
      <IconButton icon={Phone} label={t('start.audio')} onPress={() => startCall(chat.id, 'audio')} />
      <IconButton icon={Video} label={t('start.video')} onPress={() => startCall(chat.id, 'video')} />
    </>
  );
}
