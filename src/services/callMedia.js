import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

const ANDROID_12_API_LEVEL = 31;

// RTCView shows a stream, not a track. Android throws if a stream is released after its track,
// so the streams belong to this module and not to the views, which unmount later.
const streamsByTrack = new WeakMap();

/** `isOnTop` puts the picture over another one, which Android draws on a separate surface. */
function VideoView({ track, isMirrored = false, isOnTop = false, style }) {
  return (
    <RTCView
      streamURL={streamsByTrack.get(track).toURL()}
      objectFit="cover"
      mirror={isMirrored}
      zOrder={isOnTop ? 1 : 0}
      style={style}
    />
  );
}

/** Without this permission the call works, but not through a Bluetooth headset. */
async function requestBluetoothPermission() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  }
}

/** WebRTC on a phone. Received audio plays by itself. */
export const callMedia = {
  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'video' && !streamsByTrack.has(track)) {
        streamsByTrack.set(track, new MediaStream([track]));
      }
    });
    return connection;
  },

  closePeerConnection(connection) {
    for (const { track } of connection.getReceivers()) {
      // `false` leaves the track to its connection.
      streamsByTrack.get(track)?.release(false);
    }
    connection.close();
  },

  /** Asks for the permission, and opens the one device that `constraints` names. */
  async captureTrack(constraints) {
    if (constraints.audio) {
      await requestBluetoothPermission();
    }
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    streamsByTrack.set(track, stream);
    return track;
  },

  releaseTrack(track) {
    // `stop` only disables the track; `release` frees the device.
    track.stop();
    streamsByTrack.get(track).release();
  },

  openSettings: () => Linking.openSettings(),
  VideoView,
};
