/** @typedef {import('../../../api/schema').components['schemas']['CallRead']} Call */

// Both limits are the server's.
export const RING_TIMEOUT_MS = 45_000;
export const MAX_PARTICIPANT_COUNT = 6;

const END_REASONS_BY_OUTCOME = {
  completed: 'ended',
  missed: 'unanswered',
  declined: 'declined',
  busy: 'busy',
};
const END_REASONS_BY_ERROR_CODE = {
  offline: 'offline',
  timeout: 'offline',
  call_ended: 'ended',
  call_full: 'full',
};

const findParticipant = (call, memberId) =>
  call.participants.find((participant) => participant.memberId === memberId);

export const listJoinedParticipants = (call) => call.participants.filter(({ state }) => state === 'joined');

export const isRingingFor = (call, memberId) => findParticipant(call, memberId)?.state === 'ringing';

export const isSessionActive = (session) => session !== null && session.endReason === null;

/** Returns why `call` is over for the peer `peerId` of `memberId`, or null if the peer is still in it. */
export function getEndReason(call, { memberId, peerId }) {
  if (call.endedAt) {
    return END_REASONS_BY_OUTCOME[call.outcome];
  }
  const participant = findParticipant(call, memberId);
  if (participant?.state !== 'joined') {
    return 'failed';
  }
  return participant.peerId === peerId ? null : 'moved';
}

export const getEndReasonOfError = (error) => END_REASONS_BY_ERROR_CODE[error.code] ?? 'failed';

/** Returns the end reason, or "calling", "connecting", "connected", "reconnecting" or "waiting". */
export function getSessionStatus({ endReason, call, isOutgoing, peers }) {
  if (endReason) {
    return endReason;
  }
  if (!call) {
    return isOutgoing ? 'calling' : 'connecting';
  }
  if (peers.length === 0) {
    return call.answeredAt ? 'waiting' : 'calling';
  }
  const statuses = peers.map((peer) => peer.status);
  return ['connected', 'reconnecting'].find((status) => statuses.includes(status)) ?? 'connecting';
}

/** Returns the catalogue key of a call's line in the conversation. `isOwn` is true for who started it. */
export function getLineKey({ kind, outcome }, isOwn) {
  if (outcome === 'completed' || isOwn) {
    return `line.${kind}`;
  }
  return outcome === 'declined' ? `line.declined.${kind}` : `line.missed.${kind}`;
}
