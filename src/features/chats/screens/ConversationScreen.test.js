import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildChat, buildMessage, buildMessages, CHAT_ID } from '../../../../test/support/chatFactories';
import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, pressByRole, renderSignedInApp } from '../../../../test/support/renderApp';

const SEND_LINE = `POST /chats/${CHAT_ID}/messages`;

let server;
let phone;

beforeEach(async () => {
  server = await createFakeServer();
  phone = createPhone(server);
  const messages = buildMessages(1, 2);
  const chat = buildChat({ revision: 2, readSequence: 1, unreadCount: 1, lastMessage: messages[1] });
  await server.scriptResponse('GET /chats$', { body: { items: [chat], nextCursor: null } });
  await server.scriptResponse(`GET /chats/${CHAT_ID}/messages`, {
    body: { items: messages, nextCursor: null },
  });
  await server.scriptResponse(`POST /chats/${CHAT_ID}/read`, {
    body: { chatId: CHAT_ID, revision: 2, readSequence: 2, unreadCount: 0 },
  });
});

async function openConversation() {
  await renderSignedInApp(phone);
  await pressByRole('tab', /Chats/);
  await pressButton(/Piotr Nowak/);
  await screen.findByText('Message 1');
}

const typeMessage = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function listBodies(line) {
  return (await server.listRequests())
    .filter((request) => request.line === line)
    .map((request) => request.body);
}

/** Connects the socket, and makes it store and acknowledge each message. */
function acknowledgeMessages() {
  const payloads = [];
  async function emitWithAck(_event, payload) {
    payloads.push(payload);
    const { id, text } = payload;
    return { ok: true, data: buildMessage(2 + payloads.length, { id, text, senderId: server.memberId }) };
  }
  Object.assign(phone.socket, { connected: true, timeout: () => ({ emitWithAck }) });
  return payloads;
}

test('opening a chat reads it, and the divider stays', async () => {
  await openConversation();

  await waitFor(async () =>
    expect(await listBodies(`POST /chats/${CHAT_ID}/read`)).toEqual([{ messageId: 'message-2' }]),
  );

  expect(screen.getByText('Unread messages')).toBeOnTheScreen();
});

test('a sent message shows as read once the colleague reads it', async () => {
  acknowledgeMessages();
  await openConversation();
  typeMessage('On my way');
  await pressButton('Send');
  await screen.findByLabelText('Sent');

  act(() =>
    phone.socket.receiveEvent('message:read', { chatId: CHAT_ID, memberId: 'colleague', readSequence: 3 }),
  );

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

test('failed messages are retried in order, with their first ids', async () => {
  await server.scriptResponse(SEND_LINE, { status: 503, body: { code: 'unavailable', message: 'Scripted' } });
  await openConversation();
  for (const text of ['First', 'Second']) {
    typeMessage(text);
    await pressButton('Send');
  }
  await waitFor(() => expect(screen.getAllByText('Not sent. Tap to retry')).toHaveLength(2));
  const [firstAttempt] = await listBodies(SEND_LINE);
  const payloads = acknowledgeMessages();

  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);

  await waitFor(() =>
    expect(payloads).toMatchObject([{ id: firstAttempt.id, text: 'First' }, { text: 'Second' }]),
  );
});

test('a message of 20,001 characters is refused and its text is kept', async () => {
  const text = 'x'.repeat(20_001);
  await openConversation();

  typeMessage(text);

  expect(screen.getByText('Remove 1 character. The limit is 20,000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});
