import { buildCall, buildParticipant, createFakeCallMedia } from '../../../../test/support/fakeCalls';
import { createCallManager } from './callManager';
import { getSessionStatus } from './callState';

// The lower peer id offers, and every UUID sorts between these two.
const OFFERING_PEER_ID = '!';
const ANSWERING_PEER_ID = 'z';
const OFFER = { type: 'offer', sdp: 'offer SDP', offerNumber: 1 };
const CANDIDATE = { type: 'candidate', candidate: 'candidate:1', sdpMid: '0' };
const ENDED = { endedAt: '2027-05-04T10:04:00Z', outcome: 'completed' };

let api;
let callMedia;
let manager;

beforeEach(() => {
  jest.useFakeTimers();
  callMedia = createFakeCallMedia();
  api = { emitEvent: jest.fn(), fetchIceConfiguration: async () => ({}), fetchOngoingCalls: async () => [] };
  manager = createCallManager({ memberId: 'anna', callMedia, api });
});

afterEach(() => {
  jest.useRealTimers();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSession = () => manager.getState().session;
const getStatus = () => getSessionStatus(getSession());
const listEmittedEvents = () => api.emitEvent.mock.calls.map(([event]) => event);
const listSentMessages = () =>
  api.emitEvent.mock.calls.filter(([event]) => event === 'call:signal').map(([, { message }]) => message);
const listOpenKinds = () => [...callMedia.openTracks].map((track) => track.kind);

function buildRingingCall(fields) {
  return buildCall(
    [buildParticipant('piotr', 'joined', 'peer'), buildParticipant('anna', 'ringing')],
    fields,
  );
}

/** Accepts Piotr's call, and resolves to the call that the server then returns for every event. */
async function joinCall({ remotePeerId = ANSWERING_PEER_ID, kind = 'audio' } = {}) {
  let call;
  api.emitEvent.mockImplementation(async (_event, { peerId }) => {
    const participants = [
      buildParticipant('piotr', 'joined', remotePeerId),
      buildParticipant('anna', 'joined', peerId),
    ];
    call ??= buildCall(participants, { kind, revision: 2, answeredAt: '2027-05-04T10:00:00Z' });
    return call;
  });
  await manager.acceptCall(buildRingingCall({ kind }));
  await flushPromises();
  return call;
}

async function receiveMessage(peerId, message) {
  manager.receiveSignal({ peerId, recipientPeerId: getSession().peerId, message });
  await flushPromises();
}

describe('ringing', () => {
  test('accepting on another device stops this one ringing', () => {
    manager.receiveCall(buildRingingCall());
    expect(manager.getState().incomingCall).not.toBeNull();

    manager.receiveCall(buildCall([buildParticipant('anna', 'joined', 'other device')], { revision: 2 }));

    expect(manager.getState().incomingCall).toBeNull();
  });

  test('an invite that arrives after the end of its call does not ring', () => {
    manager.receiveCall(buildRingingCall({ revision: 2, ...ENDED }));

    manager.receiveCall(buildRingingCall());

    expect(manager.getState().incomingCall).toBeNull();
  });

  test('a call that ended while the socket was closed stops ringing at the refresh', async () => {
    manager.receiveCall(buildRingingCall());

    await manager.refreshCalls();

    expect(manager.getState().incomingCall).toBeNull();
  });
});

describe('signalling', () => {
  test('candidates that arrive before the offer are held', async () => {
    await joinCall({ remotePeerId: OFFERING_PEER_ID });

    await receiveMessage(OFFERING_PEER_ID, CANDIDATE);
    await receiveMessage(OFFERING_PEER_ID, OFFER);

    expect(callMedia.connections[0].candidates).toEqual([CANDIDATE.candidate]);
  });

  test('an offer that arrives before its peer is announced is answered', async () => {
    const call = await joinCall({ remotePeerId: OFFERING_PEER_ID });
    await receiveMessage('#', OFFER);

    const participants = [...call.participants, buildParticipant('olena', 'joined', '#')];
    manager.receiveCall({ ...call, revision: 3, participants });
    await flushPromises();

    expect(listSentMessages()).toEqual([{ type: 'answer', sdp: 'answer SDP', offerNumber: 1 }]);
  });

  test('an offer that gets no answer is repeated', async () => {
    await joinCall();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(listSentMessages().map((message) => message.offerNumber)).toEqual([1, 2]);
  });

  test('the answer to a superseded offer is ignored', async () => {
    await joinCall();
    manager.restartIce();

    await receiveMessage(ANSWERING_PEER_ID, { type: 'answer', sdp: 'answer SDP', offerNumber: 1 });

    expect(callMedia.connections[0].remoteDescription).toBeNull();
  });

  test('the answering side asks the offering side to restart ICE', async () => {
    await joinCall({ remotePeerId: OFFERING_PEER_ID });

    manager.restartIce();

    expect(listSentMessages()).toEqual([{ type: 'restart' }]);
  });

  test('the offering side restarts ICE when asked', async () => {
    await joinCall();

    await receiveMessage(ANSWERING_PEER_ID, { type: 'restart' });

    expect(callMedia.connections[0].restartIce).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  test('a lost route shows as reconnecting', async () => {
    await joinCall();
    callMedia.connections[0].setConnectionState('connected');

    callMedia.connections[0].setConnectionState('disconnected');

    expect(getStatus()).toBe('reconnecting');
  });

  test('a call with no connection for 40 s fails', async () => {
    await joinCall();

    await jest.advanceTimersByTimeAsync(40_000);

    expect(getStatus()).toBe('failed');
  });

  test('a connected call survives failing heartbeats', async () => {
    await joinCall();
    callMedia.connections[0].setConnectionState('connected');
    api.emitEvent.mockRejectedValue({ code: 'offline' });

    await jest.advanceTimersByTimeAsync(60_000);

    expect(getStatus()).toBe('connected');
  });

  test('the link to a dropped participant is closed', async () => {
    const call = await joinCall();

    manager.receiveCall({ ...call, revision: 3, participants: call.participants.slice(1) });

    expect([getStatus(), callMedia.connections[0].connectionState]).toEqual(['waiting', 'closed']);
  });

  test('joining on another device ends the session here', async () => {
    const call = await joinCall();

    manager.receiveCall({
      ...call,
      revision: 3,
      participants: [buildParticipant('anna', 'joined', 'other')],
    });

    expect(getStatus()).toBe('moved');
  });
});

describe('devices', () => {
  test('hanging up releases the microphone and the camera', async () => {
    await joinCall({ kind: 'video' });
    expect(listOpenKinds()).toEqual(['audio', 'video']);

    manager.closeSession();

    expect(listOpenKinds()).toEqual([]);
  });

  test('the end of the call on the server releases the devices', async () => {
    const call = await joinCall({ kind: 'video' });

    manager.receiveCall({ ...call, revision: 3, ...ENDED });

    expect(listOpenKinds()).toEqual([]);
  });

  test('hanging up during the permission prompt invites nobody and keeps no device', async () => {
    const { captureTrack } = callMedia;
    callMedia.captureTrack = (constraints) => {
      manager.closeSession();
      return captureTrack(constraints);
    };

    await manager.openSession({ chatId: 'chat', kind: 'video', hasCamera: true });

    expect([listEmittedEvents(), listOpenKinds()]).toEqual([[], []]);
  });

  test('a refused microphone joins muted', async () => {
    callMedia.refusedKinds.add('audio');

    await joinCall();

    expect(api.emitEvent).toHaveBeenCalledWith('call:accept', expect.objectContaining({ isMuted: true }));
  });

  test('switching the camera sends the back camera', async () => {
    await joinCall({ kind: 'video' });

    await manager.switchCamera();
    await flushPromises();

    const [, videoTransceiver] = callMedia.connections[0].getTransceivers();
    expect(videoTransceiver.sender.track.facingMode).toBe('environment');
  });

  test('the camera is closed only while the app is in the background', async () => {
    await joinCall({ kind: 'video' });

    await manager.setInBackground(true);
    expect(listOpenKinds()).toEqual(['audio']);

    await manager.setInBackground(false);
    expect(listOpenKinds()).toEqual(['audio', 'video']);
  });
});
