import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { showToast } from '../../src/components';

function VideoView({ track, isMirrored, style }) {
  const videoRef = useRef(null);
  useEffect(() => {
    videoRef.current.srcObject = new MediaStream([track]);
  }, [track]);
  const videoStyle = { width: '100%', height: '100%', objectFit: 'cover', scale: isMirrored ? '-1 1' : '1' };
  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted playsInline style={videoStyle} />
    </View>
  );
}

/** A phone plays received audio by itself; a browser needs an element for it. */
function playAudio({ track }) {
  if (track.kind === 'audio') {
    Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
  }
}

/** The browser's WebRTC. End-to-end tests read its `connections` and `capturedTracks`. */
export const browserCallMedia = {
  connections: [],
  capturedTracks: [],

  createPeerConnection(configuration) {
    const connection = new RTCPeerConnection(configuration);
    connection.addEventListener('track', playAudio);
    browserCallMedia.connections.push(connection);
    return connection;
  },

  closePeerConnection: (connection) => connection.close(),

  async captureTrack(constraints) {
    const [track] = (await navigator.mediaDevices.getUserMedia(constraints)).getTracks();
    browserCallMedia.capturedTracks.push(track);
    return track;
  },

  releaseTrack: (track) => track.stop(),
  openSettings: () => showToast('On a phone this opens the settings of the app.'),
  VideoView,
};

const startNothing = () => () => {};

/** A browser has no ringer, audio route or foreground service. */
export const silentCallAudio = {
  startRingtone: startNothing,
  startRingback: startNothing,
  startSession: startNothing,
  startBackgroundService: startNothing,
  setSpeakerOn: () => {},
};
