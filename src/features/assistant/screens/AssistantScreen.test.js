import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const ACTION = {
  id: 'reply',
  kind: 'complete_task',
  parameters: { task: { id: 'task', name: 'Sales report' } },
  status: 'pending',
  expiresAt: '2200-01-01T00:00:00Z',
  result: null,
};

const buildReply = (fields) => ({
  id: 'reply',
  role: 'assistant',
  text: 'Shall I?',
  links: [],
  choices: [],
  proposedAction: null,
  ...fields,
});

let server;

async function openAssistant(...items) {
  server = await createFakeServer();
  await server.scriptResponse('GET /assistant/messages', { body: { items, nextCursor: null } });
  await renderSignedInApp(createPhone(server));
  await pressButton('Open the assistant');
}

async function listAssistantWrites() {
  return (await server.listRequests()).filter(({ line }) => line.startsWith('POST /assistant'));
}

test('a failed message is kept and retried with the same id', async () => {
  await openAssistant();
  await server.scriptResponse('POST /assistant/messages', { status: 429, body: { code: 'rate_limited' } });
  await screen.findByText('How can I help?');
  fireEvent.changeText(screen.getByLabelText('Ask about your work'), 'What is late?');
  await pressButton('Send');
  await screen.findByText('No answer');
  await server.clearScripts();
  await server.scriptResponse('POST /assistant/messages', { body: buildReply({ text: 'Nothing.' }) });

  await pressButton('Retry');

  await screen.findByText('Nothing.');
  const [firstRequest, secondRequest] = await listAssistantWrites();
  expect(secondRequest.body).toEqual({ id: firstRequest.body.id, text: 'What is late?' });
});

test('a failed message is still there after leaving the screen', async () => {
  await openAssistant();
  await server.scriptResponse('POST /assistant/messages', { status: 429, body: { code: 'rate_limited' } });
  await pressButton('Plan my day');
  await screen.findByText('No answer');
  await pressButton('Back');

  await pressButton('Open the assistant');

  expect(await screen.findByText('No answer')).toBeOnTheScreen();
  expect(screen.getByText('Plan my day')).toBeOnTheScreen();
});

test('a choice is sent as the next message', async () => {
  await openAssistant(buildReply({ expectsAnswer: true, choices: ['Piotr Lis', 'Piotr Nowak'] }));
  await server.scriptResponse('POST /assistant/messages', {
    body: buildReply({ id: 'next', text: 'When?' }),
  });

  await pressButton('Piotr Nowak');

  await screen.findByText('When?');
  expect((await listAssistantWrites())[0].body.text).toBe('Piotr Nowak');
});

test('dismissing a proposal confirms nothing', async () => {
  await openAssistant(buildReply({ proposedAction: ACTION }));
  await server.scriptResponse('POST /assistant/actions/reply/dismiss', {
    body: { ...ACTION, status: 'dismissed' },
  });

  await pressButton('Dismiss');

  await screen.findByText('Dismissed');
  expect((await listAssistantWrites()).map(({ line }) => line)).toEqual([
    'POST /assistant/actions/reply/dismiss',
  ]);
});

test('a refused confirmation shows its reason on the card', async () => {
  await openAssistant(buildReply({ proposedAction: ACTION }));
  await server.scriptResponse('POST /assistant/actions/reply/confirm', {
    status: 409,
    body: { code: 'action_outdated' },
  });

  await pressButton('Confirm');

  expect(await screen.findByText(/changed since this was proposed/)).toBeOnTheScreen();
});

test('an expired proposal cannot be confirmed', async () => {
  await openAssistant(buildReply({ proposedAction: { ...ACTION, expiresAt: '2020-01-01T00:00:00Z' } }));

  await screen.findByText('Expired');

  expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
});
