import { createTaskQueue } from '../../../lib/taskQueue';

// Small, because in a mesh the phone encodes the picture once for each other participant.
const VIDEO_CONSTRAINTS = { width: 640, height: 480, frameRate: 24 };
// The standard's name for a refused permission, and that of react-native-webrtc.
const REFUSAL_ERROR_NAMES = ['NotAllowedError', 'SecurityError'];

/** The microphone and camera of one call. A device that cannot be opened leaves the call without it. */
export function createLocalMedia({ callMedia, onChange }) {
  const enqueue = createTaskQueue('local media');
  const tracks = { audio: null, video: null };
  // "refused" or "unavailable" for a kind whose last capture failed.
  const failures = { audio: null, video: null };
  let facingMode = 'user';
  let isCameraSuspended = false;
  let isReleased = false;

  function releaseTrack(kind) {
    if (tracks[kind]) {
      callMedia.releaseTrack(tracks[kind]);
      tracks[kind] = null;
    }
  }

  async function captureTrack(kind) {
    if (tracks[kind] || isReleased) {
      return;
    }
    const constraints = kind === 'video' ? { video: { ...VIDEO_CONSTRAINTS, facingMode } } : { audio: true };
    try {
      tracks[kind] = await callMedia.captureTrack(constraints);
      failures[kind] = null;
    } catch (error) {
      failures[kind] = REFUSAL_ERROR_NAMES.includes(error.name) ? 'refused' : 'unavailable';
    }
    // The call can end while the permission prompt is open.
    if (isReleased) {
      releaseTrack(kind);
    }
  }

  function applyChange(change) {
    return enqueue(async () => {
      await change();
      onChange();
    });
  }

  return {
    getTracks: () => tracks,
    getState: () => ({
      hasMicrophone: tracks.audio !== null,
      isMuted: !tracks.audio?.enabled,
      isCameraOn: tracks.video !== null,
      isFrontCamera: facingMode === 'user',
      videoTrack: tracks.video,
      failures: { ...failures },
    }),

    setMuted: (isMuted) =>
      applyChange(async () => {
        await captureTrack('audio');
        if (tracks.audio) {
          tracks.audio.enabled = !isMuted;
        }
      }),

    setCameraOn: (isOn) => applyChange(() => (isOn ? captureTrack('video') : releaseTrack('video'))),

    switchCamera: () =>
      applyChange(() => {
        facingMode = facingMode === 'user' ? 'environment' : 'user';
        releaseTrack('video');
        return captureTrack('video');
      }),

    /** Both systems cut the camera off in the background, where the others would see a frozen frame. */
    setInBackground: (isInBackground) =>
      applyChange(async () => {
        if (isInBackground && tracks.video) {
          isCameraSuspended = true;
          releaseTrack('video');
        } else if (!isInBackground && isCameraSuspended) {
          isCameraSuspended = false;
          await captureTrack('video');
        }
      }),

    release() {
      isReleased = true;
      releaseTrack('audio');
      releaseTrack('video');
    },
  };
}
