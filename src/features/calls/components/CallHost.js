import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTheme } from '../../../theme';
import { useCallAudio } from '../hooks/useCallAudio';
import { useCallEvents } from '../hooks/useCallEvents';
import { useCallManager, useCallState } from '../hooks/useCalls';
import { ActiveCallScreen } from '../screens/ActiveCallScreen';
import { EndedCallScreen } from '../screens/EndedCallScreen';
import { IncomingCallScreen } from '../screens/IncomingCallScreen';

const ENDED_SCREEN_DURATION_MS = 2000;

/** A modal rather than a route, so that a call also covers an open sheet or form and leaves it intact. */
function CallModal({ onBack, children }) {
  const { callGradient } = useTheme();
  useEffect(() => {
    KeyboardController.dismiss();
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onBack}
    >
      <StatusBar style="light" />
      <LinearGradient colors={callGradient} style={styles.background}>
        {children}
      </LinearGradient>
    </Modal>
  );
}

/** Mounted once while a workspace is open. */
export function CallHost() {
  const manager = useCallManager();
  const state = useCallState();
  const { incomingCall, session, isMinimized, isSpeakerOn } = state;
  const endReason = session?.endReason;
  // Any other reason stays to be read, unless a new call has taken its screen.
  const closesItself = endReason === 'ended' || Boolean(endReason && incomingCall);
  useCallEvents(manager);
  useCallAudio(state);

  useEffect(() => {
    if (!closesItself) {
      return undefined;
    }
    const timer = setTimeout(manager.closeSession, ENDED_SCREEN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [closesItself, manager]);

  if (incomingCall) {
    return (
      <CallModal onBack={() => manager.silenceCall(incomingCall.id)}>
        <IncomingCallScreen key={incomingCall.id} call={incomingCall} />
      </CallModal>
    );
  }
  if (!session || isMinimized) {
    return null;
  }
  return endReason ? (
    <CallModal onBack={manager.closeSession}>
      <EndedCallScreen session={session} />
    </CallModal>
  ) : (
    <CallModal onBack={() => manager.setMinimized(true)}>
      <ActiveCallScreen session={session} isSpeakerOn={isSpeakerOn} />
    </CallModal>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
