import { act, screen, waitFor } from '@testing-library/react-native';

import { buildChat, CHAT_ID } from '../../../test/support/chatFactories';
import { buildCall, buildParticipant } from '../../../test/support/fakeCalls';
import { createFakeServer } from '../../../test/support/fakeServer';
import { createPhone } from '../../../test/support/phone';
import { pressButton, pressByRole, renderSignedInApp } from '../../../test/support/renderApp';

const PIOTR = buildParticipant('piotr', 'joined', 'remote-peer');

let server;
let phone;
let emittedEvents;

beforeEach(async () => {
  server = await createFakeServer();
  phone = createPhone(server);
  emittedEvents = [];
  const chat = buildChat({ memberIds: [server.memberId, PIOTR.memberId] });
  await server.scriptResponse('GET /chats$', { body: { items: [chat], nextCursor: null } });
  await server.scriptResponse(`GET /chats/${CHAT_ID}/messages`, { body: { items: [], nextCursor: null } });
  await server.scriptResponse('GET /calls/ice-configuration', { body: { iceServers: [] } });
  await renderSignedInApp(phone);
  Object.assign(phone.socket, { connected: true, timeout: () => ({ emitWithAck: acknowledgeEvent }) });
});

/** Answers every event with a call in which the member and Piotr talk. */
async function acknowledgeEvent(event, { peerId }) {
  emittedEvents.push(event);
  const participants = [PIOTR, buildParticipant(server.memberId, 'joined', peerId)];
  return { ok: true, data: buildCall(participants, { revision: 2, answeredAt: '2027-05-04T10:00:00Z' }) };
}

const buildRingingCall = () => buildCall([PIOTR, buildParticipant(server.memberId, 'ringing')]);
const listRunningAudio = () => [...phone.services.callAudio.running];

async function openConversation() {
  await pressByRole('tab', /Chats/);
  await pressButton(/Piotr Nowak/);
}

test('acceptance 12: with the camera refused, a video call connects audio-only and shows a banner', async () => {
  const { callMedia } = phone.services;
  callMedia.refusedKinds.add('video');
  await openConversation();

  await pressButton('Start a video call');
  await waitFor(() => expect(callMedia.connections).toHaveLength(1));
  act(() => callMedia.connections[0].setConnectionState('connected'));

  expect(await screen.findByText(/^00:0\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Camera access is off, so this call is audio only.')).toBeOnTheScreen();
  await pressButton('Settings');
  expect(callMedia.openSettings).toHaveBeenCalled();
});

test('the phone rings until Accept, and holds the audio session until Hang up', async () => {
  act(() => phone.socket.receiveEvent('call:invite', buildRingingCall()));
  expect(listRunningAudio()).toEqual(['ringtone']);

  await pressButton('Accept');
  await waitFor(() => expect(emittedEvents).toContain('call:accept'));
  expect(listRunningAudio()).toEqual(['session', 'backgroundService']);

  await pressButton('Hang up');
  expect(listRunningAudio()).toEqual([]);
});

test('Decline on the notification declines the call', async () => {
  await server.scriptResponse('GET /calls/ongoing', { body: [buildRingingCall()] });
  const target = { screen: 'Conversation', params: { chatId: CHAT_ID } };

  act(() =>
    phone.services.pushGateway.tap({ id: 'push', workspaceId: server.memberships[0].id, target }, 'decline'),
  );

  await waitFor(() => expect(emittedEvents).toEqual(['call:decline']));
});

test('a call started offline says so and opens no device', async () => {
  await openConversation();
  await screen.findByRole('button', { name: 'Start an audio call' });
  await act(() => phone.setOnline(false));

  await pressButton('Start an audio call');

  expect(await screen.findByText('Calls need an internet connection.')).toBeOnTheScreen();
  expect(phone.services.callMedia.openTracks.size).toBe(0);
});

test('removal from the chat stops its call ringing', async () => {
  await server.scriptResponse('GET /calls/ongoing', { body: [] });
  act(() => phone.socket.receiveEvent('call:invite', buildRingingCall()));
  expect(listRunningAudio()).toEqual(['ringtone']);

  act(() => phone.socket.receiveEvent('chat:changed', { chatId: CHAT_ID }));

  await waitFor(() => expect(listRunningAudio()).toEqual([]));
});

test('a member who is added to a chat is offered its call', async () => {
  await openConversation();
  await server.scriptResponse('GET /calls/ongoing', { body: [buildCall([PIOTR])] });

  act(() => phone.socket.receiveEvent('chat:changed', { chatId: CHAT_ID }));

  expect(await screen.findByRole('button', { name: 'Join' })).toBeOnTheScreen();
});
