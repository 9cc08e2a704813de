import { createTaskQueue } from '../../../lib/taskQueue';

const RETRY_INTERVAL_MS = 10_000;
const TRACK_KINDS = ['audio', 'video'];

/**
 * The WebRTC connection to one other participant. Only one side of a link offers, so offers never collide.
 * Both kinds are negotiated up front, which lets a track come and go without renegotiation.
 */
export function createPeerLink({
  callMedia,
  iceConfiguration,
  isOfferer,
  getLocalTracks,
  sendMessage,
  onChange,
}) {
  // One transport for both kinds halves the candidates.
  const connection = callMedia.createPeerConnection({ ...iceConfiguration, bundlePolicy: 'max-bundle' });
  const enqueueTask = createTaskQueue('peer link');
  const heldCandidates = [];
  let status = 'connecting';
  let videoTrack = null;
  let offerNumber = 0;
  let lastAttemptAt = Date.now();
  let isClosed = false;

  const enqueue = (task) => enqueueTask(() => !isClosed && task());

  async function attachLocalTracks() {
    for (const { sender, receiver } of connection.getTransceivers()) {
      await sender.replaceTrack(getLocalTracks()[receiver.track.kind]);
    }
  }

  /** Sends `description` first, because applying it starts the candidates that must follow it. */
  async function sendDescription(description) {
    sendMessage({ type: description.type, sdp: description.sdp, offerNumber });
    await connection.setLocalDescription(description);
  }

  async function sendOffer() {
    offerNumber += 1;
    await sendDescription(await connection.createOffer());
  }

  async function addCandidate({ candidate, sdpMid }) {
    // A candidate from before an ICE restart is refused, and the newer ones replace it.
    await connection.addIceCandidate({ candidate, sdpMid }).catch(() => {});
  }

  async function applyRemoteDescription({ type, sdp }) {
    await connection.setRemoteDescription({ type, sdp });
    for (const candidate of heldCandidates.splice(0)) {
      await addCandidate(candidate);
    }
  }

  async function answerOffer(offer) {
    lastAttemptAt = Date.now();
    offerNumber = offer.offerNumber;
    await applyRemoteDescription(offer);
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
    }
    await attachLocalTracks();
    await sendDescription(await connection.createAnswer());
  }

  function restartIce() {
    lastAttemptAt = Date.now();
    if (isOfferer) {
      enqueue(() => {
        connection.restartIce();
        return sendOffer();
      });
    } else {
      sendMessage({ type: 'restart' });
    }
  }

  async function handleMessage(message) {
    if (message.type === 'candidate' && connection.remoteDescription) {
      await addCandidate(message);
    } else if (message.type === 'candidate') {
      heldCandidates.push(message);
    } else if (message.type === 'offer' && !isOfferer) {
      await answerOffer(message);
    } else if (message.type === 'answer' && message.offerNumber === offerNumber) {
      await applyRemoteDescription(message);
    } else if (message.type === 'restart' && isOfferer) {
      restartIce();
    }
  }

  connection.addEventListener('icecandidate', ({ candidate }) => {
    if (candidate) {
      sendMessage({ type: 'candidate', candidate: candidate.candidate, sdpMid: candidate.sdpMid });
    }
  });
  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'video') {
      videoTrack = track;
      onChange();
    }
  });
  connection.addEventListener('connectionstatechange', () => {
    if (connection.connectionState === 'connected') {
      status = 'connected';
    } else if (status === 'connected') {
      status = 'reconnecting';
    }
    onChange();
  });

  if (isOfferer) {
    enqueue(async () => {
      TRACK_KINDS.forEach((kind) => connection.addTransceiver(kind, { direction: 'sendrecv' }));
      await attachLocalTracks();
      await sendOffer();
    });
  }

  return {
    /** `status` is "connecting", "connected" or "reconnecting". */
    getState: () => ({ status, videoTrack }),
    receiveMessage: (message) => enqueue(() => handleMessage(message)),
    updateLocalTracks: () => enqueue(attachLocalTracks),
    restartIce,
    /** Recovers from a broken route, and from an offer or answer that a closed socket lost. */
    retryIfStalled() {
      if (status !== 'connected' && Date.now() - lastAttemptAt >= RETRY_INTERVAL_MS) {
        restartIce();
      }
    },
    close() {
      isClosed = true;
      callMedia.closePeerConnection(connection);
    },
  };
}
