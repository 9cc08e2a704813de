import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectoryRecord } from '../../../sync';
import { useChat } from '../../chats';
import { CallControl } from '../components/CallControl';
import { CallIdentity } from '../components/CallIdentity';
import { CallLayout } from '../components/CallLayout';
import { StatusText } from '../components/CallStatus';
import { useCallManager } from '../hooks/useCalls';
import { RING_TIMEOUT_MS } from '../lib/callState';

export function IncomingCallScreen({ call }) {
  const { t } = useTranslation('calls');
  const manager = useCallManager();
  const chat = useChat(call.chatId);
  const initiator = useDirectoryRecord('members', call.startedBy);
  const isVideo = call.kind === 'video';

  // The server ends the ringing first, unless the phone has lost its connection.
  useEffect(() => {
    const timer = setTimeout(() => manager.silenceCall(call.id), RING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [call.id, manager]);

  const controls = (
    <>
      <CallControl
        icon={PhoneOff}
        label={t('controls.decline')}
        fill="badge"
        onPress={() => manager.declineCall(call)}
      />
      {isVideo && (
        <CallControl
          icon={VideoOff}
          label={t('controls.withoutVideo')}
          onPress={() => manager.acceptCall(call, { hasCamera: false })}
        />
      )}
      <CallControl
        icon={isVideo ? Video : Phone}
        label={t('controls.accept')}
        fill="callFill"
        onPress={() => manager.acceptCall(call)}
      />
    </>
  );

  return (
    <CallLayout controls={controls}>
      <CallIdentity chat={chat} isPulsing>
        <StatusText role="alert">{t(`incoming.${call.kind}`)}</StatusText>
        {initiator && chat?.kind !== 'personal' && (
          <StatusText numberOfLines={2}>{t('incoming.from', { name: initiator.name })}</StatusText>
        )}
      </CallIdentity>
    </CallLayout>
  );
}
