import Phone from 'lucide-react-native/icons/phone';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../store';
import { useChat } from '../../chats';
import { CallControl } from '../components/CallControl';
import { CallIdentity } from '../components/CallIdentity';
import { CallLayout } from '../components/CallLayout';
import { CallStatus, StatusText } from '../components/CallStatus';
import { useCallManager, useStartCall } from '../hooks/useCalls';
import { MAX_PARTICIPANT_COUNT } from '../lib/callState';

const FINAL_END_REASONS = ['ended', 'moved'];

export function EndedCallScreen({ session }) {
  const { t } = useTranslation('calls');
  const manager = useCallManager();
  const startCall = useStartCall();
  const isOnline = useIsOnline();
  const { chatId, kind, endReason } = session;
  const chat = useChat(chatId);
  const canRetry = !FINAL_END_REASONS.includes(endReason);

  const controls = (
    <>
      <CallControl icon={X} label={t('controls.close')} onPress={manager.closeSession} />
      {canRetry && (
        <CallControl
          icon={kind === 'video' ? Video : Phone}
          label={t('controls.callAgain')}
          fill="callFill"
          disabled={!isOnline}
          onPress={() => startCall(chatId, kind)}
        />
      )}
    </>
  );

  return (
    <CallLayout controls={controls}>
      <CallIdentity chat={chat}>
        <CallStatus session={session} variant="header" color="onFill" />
        {canRetry && <StatusText>{t(`hint.${endReason}`, { limit: MAX_PARTICIPANT_COUNT })}</StatusText>}
      </CallIdentity>
    </CallLayout>
  );
}
