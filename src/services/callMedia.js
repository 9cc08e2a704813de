import { useEffect, useMemo } from 'react';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection, RTCView } from 'react-native-webrtc';

const ANDROID_12_API_LEVEL = 31;

const streamsByTrack = new WeakMap();

/** `isOnTop` puts the picture over another one, which Android draws on a separate surface. */
function VideoView({ track, isMirrored = false, isOnTop = false, style }) {
  const stream = useMemo(() => new MediaStream([track]), [track]);
  // `false` keeps the track, which its call owns.
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <RTCView
      streamURL={stream.toURL()}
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
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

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
