import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../runtime';
import { getSessionStatus, isSessionActive } from '../lib/callState';

/** Makes the phone's ringing, audio route and background service follow the call state. */
export function useCallAudio({ incomingCall, session, isSpeakerOn }) {
  const { t } = useTranslation('calls');
  const { callAudio } = useServices();
  const isRinging = incomingCall !== null;
  const isInCall = isSessionActive(session) && session.isMediaReady;
  const isVideo = session?.kind === 'video';
  const hasMicrophone = isInCall && session.localMedia.hasMicrophone;
  const hasConnected = isInCall && session.connectedAt !== null;
  const isAwaitingAnswer = isInCall && session.call !== null && getSessionStatus(session) === 'calling';
  const title = t('ongoing.title');
  const description = t('ongoing.tapToReturn');

  useEffect(() => (isRinging ? callAudio.startRingtone() : undefined), [callAudio, isRinging]);

  useEffect(
    () => (isInCall ? callAudio.startSession({ isVideo }) : undefined),
    [callAudio, isInCall, isVideo],
  );

  useEffect(() => (isAwaitingAnswer ? callAudio.startRingback() : undefined), [callAudio, isAwaitingAnswer]);

  // Also at the first connection, when WebRTC on iOS configures the audio session anew.
  useEffect(() => {
    if (isInCall) {
      callAudio.setSpeakerOn(isSpeakerOn, { isVideo });
    }
  }, [callAudio, hasConnected, isInCall, isSpeakerOn, isVideo]);

  useEffect(
    () => (isInCall ? callAudio.startBackgroundService({ title, description, hasMicrophone }) : undefined),
    [callAudio, description, hasMicrophone, isInCall, title],
  );
}
