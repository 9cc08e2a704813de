import { EventEmitter } from 'node:events';

import { View } from 'react-native';

import { CHAT_ID } from './chatFactories';

/** An RTCPeerConnection that, like the real one, refuses a candidate before the remote description. */
function createFakeConnection() {
  const emitter = new EventEmitter();
  const transceivers = [];

  function addTransceiver(kind) {
    const sender = { track: null, replaceTrack: async (track) => Object.assign(sender, { track }) };
    transceivers.push({ sender, receiver: { track: { kind } } });
  }

  const connection = {
    connectionState: 'new',
    remoteDescription: null,
    candidates: [],
    addEventListener: (event, listener) => emitter.on(event, listener),
    addTransceiver,
    getTransceivers: () => transceivers,
    createOffer: async () => ({ type: 'offer', sdp: 'offer SDP' }),
    createAnswer: async () => ({ type: 'answer', sdp: 'answer SDP' }),
    setLocalDescription: async () => {},
    async setRemoteDescription(description) {
      connection.remoteDescription = description;
      if (transceivers.length === 0) {
        ['audio', 'video'].forEach(addTransceiver);
      }
    },
    async addIceCandidate({ candidate }) {
      if (!connection.remoteDescription) {
        throw new Error('The remote description is null');
      }
      connection.candidates.push(candidate);
    },
    restartIce: jest.fn(),
    setConnectionState(connectionState) {
      connection.connectionState = connectionState;
      emitter.emit('connectionstatechange');
    },
  };
  return connection;
}

/** Add "audio" or "video" to `refusedKinds` to refuse that permission. */
export function createFakeCallMedia() {
  const callMedia = {
    connections: [],
    openTracks: new Set(),
    refusedKinds: new Set(),
    createPeerConnection() {
      callMedia.connections.push(createFakeConnection());
      return callMedia.connections.at(-1);
    },
    closePeerConnection: (connection) => Object.assign(connection, { connectionState: 'closed' }),
    async captureTrack(constraints) {
      const [kind] = Object.keys(constraints);
      if (callMedia.refusedKinds.has(kind)) {
        throw Object.assign(new Error('Permission denied.'), { name: 'SecurityError' });
      }
      const track = { kind, enabled: true, facingMode: constraints.video?.facingMode };
      callMedia.openTracks.add(track);
      return track;
    },
    releaseTrack: (track) => callMedia.openTracks.delete(track),
    openSettings: jest.fn(),
    VideoView: View,
  };
  return callMedia;
}

/** `running` holds the names of what has been started and not stopped. */
export function createFakeCallAudio() {
  const running = new Set();
  const buildStart = (name) => () => {
    running.add(name);
    return () => {
      running.delete(name);
    };
  };
  return {
    running,
    startRingtone: buildStart('ringtone'),
    startRingback: buildStart('ringback'),
    startSession: buildStart('session'),
    startBackgroundService: buildStart('backgroundService'),
    setSpeakerOn: jest.fn(),
  };
}

export function buildParticipant(memberId, state, peerId = null) {
  return { memberId, state, peerId, isMuted: false, isCameraOn: false };
}

export function buildCall(participants, fields = {}) {
  return {
    id: 'call-1',
    chatId: CHAT_ID,
    kind: 'audio',
    startedBy: participants[0].memberId,
    answeredAt: null,
    endedAt: null,
    outcome: null,
    revision: 1,
    participants,
    ...fields,
  };
}
