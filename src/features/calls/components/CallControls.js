import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { useCallManager } from '../hooks/useCalls';
import { CallControl } from './CallControl';

export function CallControls({ session, isSpeakerOn }) {
  const { t } = useTranslation('calls');
  const manager = useCallManager();
  const { isCameraOn } = session.localMedia;
  const isMuted = session.isMediaReady && session.localMedia.isMuted;
  return (
    <>
      <CallControl
        icon={isMuted ? MicOff : Mic}
        label={t('controls.mute')}
        isOn={isMuted}
        onPress={() => manager.setMuted(!isMuted)}
      />
      <CallControl
        icon={isCameraOn ? Video : VideoOff}
        label={t('controls.camera')}
        isOn={isCameraOn}
        onPress={() => manager.setCameraOn(!isCameraOn)}
      />
      <CallControl
        icon={Volume2}
        label={t('controls.speaker')}
        isOn={isSpeakerOn}
        onPress={() => manager.setSpeakerOn(!isSpeakerOn)}
      />
      <CallControl icon={PhoneOff} label={t('controls.hangUp')} fill="badge" onPress={manager.closeSession} />
    </>
  );
}
