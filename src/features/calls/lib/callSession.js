import { randomUUID } from 'expo-crypto';

import { serializeRuns } from '../../../lib/serializeRuns';
import { getEndReason, getEndReasonOfError, listJoinedParticipants } from './callState';
import { createLocalMedia } from './localMedia';
import { createMesh } from './mesh';

const HEARTBEAT_INTERVAL_MS = 5000;
// Longer than the server's 30 s heartbeat timeout, so that a vanished peer is dropped first.
const STALL_TIMEOUT_MS = 40_000;

/**
 * This phone's part in one call, from the permission prompts to the release of the devices.
 * `request` is `{chatId, kind, hasCamera}`, with `callId` to join a call rather than start one.
 * The session passes each call that the server returns to `onCall`, and acts only on `receiveCall`.
 */
export function createCallSession({ request, memberId, callMedia, api, onCall, onChange }) {
  const peerId = randomUUID();
  let callId = null;
  let call = null;
  let iceConfiguration = null;
  let endReason = null;
  let connectedAt = null;
  let isMediaReady = false;
  let heartbeatTimer = null;
  let lastHealthyAt = null;

  const localMedia = createLocalMedia({ callMedia, onChange: handleLocalMediaChange });
  const mesh = createMesh({
    ownPeerId: peerId,
    callMedia,
    getIceConfiguration: () => iceConfiguration,
    getLocalTracks: localMedia.getTracks,
    sendMessage(recipientPeerId, message) {
      // A link that a lost message leaves unconnected is retried at a later heartbeat.
      api.emitEvent('call:signal', { callId, peerId, recipientPeerId, message }).catch(() => {});
    },
    onChange: handleLinkChange,
  });

  function listPeers() {
    const participants = call && !endReason ? listJoinedParticipants(call) : [];
    return participants
      .filter((participant) => participant.peerId !== peerId)
      .map((participant) => ({ ...participant, ...mesh.getLinkState(participant.peerId) }));
  }

  const hasConnectedPeer = () => listPeers().some((peer) => peer.status === 'connected');

  function getPeerState() {
    const { isMuted, isCameraOn } = localMedia.getState();
    return { peerId, isMuted, isCameraOn };
  }

  function handleLinkChange() {
    if (hasConnectedPeer()) {
      connectedAt ??= Date.now();
    }
    onChange();
  }

  function handleLocalMediaChange() {
    mesh.updateLocalTracks();
    sendHeartbeat();
    onChange();
  }

  function emitLeave() {
    // If this is lost, the server drops the peer at its heartbeat timeout.
    api.emitEvent('call:end', { callId, peerId }).then(onCall, () => {});
  }

  function end(reason) {
    if (endReason) {
      return;
    }
    endReason = reason;
    clearInterval(heartbeatTimer);
    mesh.close();
    localMedia.release();
    if (callId && !call?.endedAt) {
      emitLeave();
    }
    onChange();
  }

  const sendHeartbeat = serializeRuns(async () => {
    if (!callId || endReason) {
      return;
    }
    try {
      onCall(await api.emitEvent('call:heartbeat', { callId, ...getPeerState() }));
      if (listPeers().length === 0) {
        lastHealthyAt = Date.now();
      }
    } catch (error) {
      // Any other failure may pass, and media does not need the server.
      if (error.code === 'not_found') {
        end('ended');
      }
    }
  });

  function checkHealth() {
    if (hasConnectedPeer()) {
      lastHealthyAt = Date.now();
    }
    if (Date.now() - lastHealthyAt >= STALL_TIMEOUT_MS) {
      end('failed');
    } else {
      sendHeartbeat();
      mesh.retryStalledLinks();
    }
  }

  function emitJoin() {
    return request.callId
      ? api.emitEvent('call:accept', { callId: request.callId, ...getPeerState() })
      : api.emitEvent('call:invite', { chatId: request.chatId, kind: request.kind, ...getPeerState() });
  }

  async function join() {
    await localMedia.setMuted(false);
    await localMedia.setCameraOn(request.hasCamera);
    isMediaReady = true;
    onChange();
    iceConfiguration = await api.fetchIceConfiguration();
    if (endReason) {
      return;
    }
    const joinedCall = await emitJoin();
    callId = joinedCall.id;
    if (endReason) {
      emitLeave();
      return;
    }
    lastHealthyAt = Date.now();
    heartbeatTimer = setInterval(checkHealth, HEARTBEAT_INTERVAL_MS);
    onCall(joinedCall);
  }

  function receiveCall(newCall) {
    if (newCall.id !== callId || newCall === call || endReason) {
      return;
    }
    call = newCall;
    const reason = getEndReason(call, { memberId, peerId });
    if (reason) {
      end(reason);
    } else {
      mesh.setPeerIds(listPeers().map((peer) => peer.peerId));
      onChange();
    }
  }

  return {
    start: () => join().catch((error) => end(getEndReasonOfError(error))),
    end,
    localMedia,
    receiveCall,
    receiveSignal: (signal) => signal.recipientPeerId === peerId && mesh.receiveSignal(signal),
    restartIce: mesh.restartIce,
    sendHeartbeat,
    getState: () => ({
      peerId,
      chatId: request.chatId,
      kind: request.kind,
      isOutgoing: !request.callId,
      call,
      endReason,
      connectedAt,
      isMediaReady,
      localMedia: localMedia.getState(),
      peers: listPeers(),
    }),
  };
}
