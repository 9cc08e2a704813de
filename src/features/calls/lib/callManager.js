import { createCallSession } from './callSession';
import { isRingingFor, isSessionActive } from './callState';

/**
 * The calls of one workspace: those in progress in the member's chats, and the session of this phone.
 * `subscribe` and `getState` suit `useSyncExternalStore`.
 */
export function createCallManager({ memberId, callMedia, api }) {
  const listeners = new Set();
  // Ended calls stay, so that a late event cannot revive one.
  const callsById = new Map();
  const silencedCallIds = new Set();
  let session = null;
  let view = { isMinimized: false, isSpeakerOn: false };
  let state = buildState();

  function buildState() {
    const ongoingCalls = [...callsById.values()].filter((call) => !call.endedAt);
    const sessionState = session?.getState() ?? null;
    const ringingCall = ongoingCalls.find(
      (call) => isRingingFor(call, memberId) && !silencedCallIds.has(call.id),
    );
    const incomingCall = isSessionActive(sessionState) ? null : (ringingCall ?? null);
    return { ...view, ongoingCalls, incomingCall, session: sessionState };
  }

  function publishState() {
    state = buildState();
    listeners.forEach((listener) => listener());
  }

  function updateView(changes) {
    view = { ...view, ...changes };
    publishState();
  }

  function receiveCall(call) {
    const isNewer = call.revision > (callsById.get(call.id)?.revision ?? 0);
    if (isNewer) {
      callsById.set(call.id, call);
    }
    session?.receiveCall(callsById.get(call.id));
    if (isNewer) {
      publishState();
    }
  }

  /** Replaces the events that the socket missed. */
  async function refreshCalls() {
    const knownCalls = state.ongoingCalls;
    const fetchedCalls = await api.fetchOngoingCalls();
    for (const { id } of knownCalls) {
      if (!fetchedCalls.some((call) => call.id === id) && !callsById.get(id)?.endedAt) {
        callsById.delete(id);
      }
    }
    fetchedCalls.forEach(receiveCall);
    publishState();
  }

  function closeSession() {
    session?.end('ended');
    session = null;
    publishState();
  }

  /** `request` is that of `createCallSession`. */
  function openSession(request, { isOnline = true } = {}) {
    session?.end('ended');
    session = createCallSession({
      request,
      memberId,
      callMedia,
      api,
      onCall: receiveCall,
      onChange: publishState,
    });
    updateView({ isMinimized: false, isSpeakerOn: request.kind === 'video' });
    return isOnline ? session.start() : session.end('offline');
  }

  function silenceCall(callId) {
    silencedCallIds.add(callId);
    publishState();
  }

  function acceptCall(call, { hasCamera = call.kind === 'video' } = {}) {
    silencedCallIds.add(call.id);
    return openSession({ callId: call.id, chatId: call.chatId, kind: call.kind, hasCamera });
  }

  function declineCall(call) {
    silenceCall(call.id);
    // If this is lost, the call ends as missed at its ring timeout.
    return api.emitEvent('call:decline', { callId: call.id }).then(receiveCall, () => {});
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    receiveCall,
    receiveSignal: (signal) => session?.receiveSignal(signal),
    refreshCalls,
    sendHeartbeat: () => session?.sendHeartbeat(),
    restartIce: () => session?.restartIce(),

    openSession,
    closeSession,
    acceptCall,
    declineCall,
    silenceCall,

    setMuted: (isMuted) => session?.localMedia.setMuted(isMuted),
    setCameraOn: (isOn) => session?.localMedia.setCameraOn(isOn),
    switchCamera: () => session?.localMedia.switchCamera(),
    setInBackground: (isInBackground) => session?.localMedia.setInBackground(isInBackground),
    setSpeakerOn: (isSpeakerOn) => updateView({ isSpeakerOn }),
    setMinimized: (isMinimized) => updateView({ isMinimized }),
  };
}
