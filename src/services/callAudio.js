import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { createTaskQueue } from '../lib/taskQueue';

// An iOS app may not play the system's tones, so it uses the files of assets/sounds.
const RINGTONE = Platform.OS === 'ios' ? '_BUNDLE_' : '_DEFAULT_';
const RINGBACK = Platform.OS === 'ios' ? '_BUNDLE_' : '_DTMF_';
const RING_SECONDS = 45;
// Each pair is a pause and a vibration, in milliseconds. The library plays the pattern once.
const VIBRATION_PATTERN = Array.from({ length: RING_SECONDS / 3 }, () => [2000, 1000]).flat();

const enqueueServiceChange = createTaskQueue('foreground service');

/** The service stops when its task ends, so this one lasts until `BackgroundService.stop`. */
const runUntilStopped = () => new Promise(() => {});

/** Ringing and audio routing on a phone. Each `start` function returns the function that stops it. */
export const callAudio = {
  startRingtone() {
    InCallManager.startRingtone(RINGTONE, VIBRATION_PATTERN, 'default', RING_SECONDS);
    return () => InCallManager.stopRingtone();
  },

  startRingback() {
    InCallManager.startRingback(RINGBACK);
    return () => InCallManager.stopRingback();
  },

  /** Takes the audio focus and keeps the screen awake. In an audio call the screen turns off at the ear. */
  startSession({ isVideo }) {
    InCallManager.start({ media: isVideo ? 'video' : 'audio' });
    return () => InCallManager.stop();
  },

  setSpeakerOn(isOn, { isVideo }) {
    // null is the default route: a headset if there is one, else the speaker for video and the earpiece for audio.
    InCallManager.setForceSpeakerphoneOn(isOn === isVideo ? null : isOn);
  },

  /** Keeps Android's microphone and JavaScript timers running. iOS does so through its audio background mode. */
  startBackgroundService({ title, description, hasMicrophone }) {
    if (Platform.OS !== 'android') {
      return () => {};
    }
    const options = {
      taskName: 'call',
      taskTitle: title,
      taskDesc: description,
      // The expo-notifications plugin generates this drawable.
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      // Android 14 throws if a service declares the microphone without its permission.
      foregroundServiceType: hasMicrophone ? ['microphone', 'mediaPlayback'] : ['mediaPlayback'],
    };
    enqueueServiceChange(() => BackgroundService.start(runUntilStopped, options));
    return () => {
      enqueueServiceChange(() => BackgroundService.stop());
    };
  },
};
