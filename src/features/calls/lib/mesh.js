import { createPeerLink } from './peerLink';

/** One link to each other participant, by peer id. */
export function createMesh({
  ownPeerId,
  callMedia,
  getIceConfiguration,
  getLocalTracks,
  sendMessage,
  onChange,
}) {
  const links = new Map();
  // A peer's first messages can arrive before the event that announces the peer.
  let heldSignals = [];

  function receiveSignal(signal) {
    if (links.has(signal.peerId)) {
      links.get(signal.peerId).receiveMessage(signal.message);
    } else {
      heldSignals.push(signal);
    }
  }

  function openLink(peerId) {
    return createPeerLink({
      callMedia,
      iceConfiguration: getIceConfiguration(),
      isOfferer: ownPeerId < peerId,
      getLocalTracks,
      sendMessage: (message) => sendMessage(peerId, message),
      onChange,
    });
  }

  function setPeerIds(peerIds) {
    for (const [peerId, link] of links) {
      if (!peerIds.includes(peerId)) {
        links.delete(peerId);
        link.close();
      }
    }
    for (const peerId of peerIds.filter((id) => !links.has(id))) {
      links.set(peerId, openLink(peerId));
    }
    const signals = heldSignals;
    heldSignals = [];
    signals.forEach(receiveSignal);
  }

  return {
    receiveSignal,
    setPeerIds,
    getLinkState: (peerId) => links.get(peerId)?.getState(),
    updateLocalTracks: () => links.forEach((link) => link.updateLocalTracks()),
    restartIce: () => links.forEach((link) => link.restartIce()),
    retryStalledLinks: () => links.forEach((link) => link.retryIfStalled()),
    close: () => setPeerIds([]),
  };
}
