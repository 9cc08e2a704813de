const logins = require('../../dev/logins.json');
const { clickButton, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests } = require('./support/capture');

const LONG_PRESS = { delay: 800 };

async function openChat(page, name) {
  await page.goto('/chats');
  await page.getByRole('button', { name }).first().click();
  await page.getByTestId('message-list').waitFor();
}

function createPersonalChat({ member, colleague }) {
  return member.fetchJson('POST', '/chats', { kind: 'personal', memberIds: [colleague.id] });
}

test('the list and new chats', async ({ page }) => {
  await signIn(page, logins.member);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByText('Baltic Foods', { exact: true }).last().waitFor();
  await captureScreen(page, 'chats/list');
  await clickButton(page, 'New chat');
  await captureScreen(page, 'chats/new');
  await page.getByRole('button', { name: 'New client chat' }).click();
  await clickButton(page, 'Create chat');
  await captureScreen(page, 'chats/form');
});

test('a personal chat', async ({ page }) => {
  await signIn(page, logins.member);
  await openChat(page, 'Can you look at the payment step?');
  await captureScreen(page, 'chats/personal');
  await page.getByText('Got it.').click(LONG_PRESS);
  await captureScreen(page, 'chats/message-actions');
  await clickButton(page, 'Edit');
  await captureScreen(page, 'chats/editing');
  await page.getByRole('button', { name: 'Chat details' }).click();
  await captureScreen(page, 'chats/details-personal');
});

test('a team chat', async ({ page }) => {
  await signIn(page, logins.member);
  await openChat(page, 'New icons are on the drive');
  await captureScreen(page, 'chats/team');
  await page.getByTestId('message-list').getByText('New icons').click(LONG_PRESS);
  await clickButton(page, 'Reply');
  await page.getByPlaceholder('Message').fill('Thank you @');
  await captureScreen(page, 'chats/reply-and-mention');
  await page.getByRole('button', { name: 'Chat details' }).click();
  await captureScreen(page, 'chats/details');
});

test('managing a team chat', async ({ page, workspace: { member, colleague } }) => {
  await member.fetchJson('POST', '/chats', {
    kind: 'team',
    title: 'Spring launch',
    memberIds: [colleague.id],
  });
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByText('Spring launch').click(LONG_PRESS);
  await captureScreen(page, 'chats/chat-actions');
  await clickButton(page, 'Chat details');
  await captureScreen(page, 'chats/details-creator');
  await clickButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await clickButton(page, 'Save');
  await captureScreen(page, 'chats/rename');
  await page.reload();
  await clickButton(page, 'Delete chat');
  await captureScreen(page, 'chats/delete');
  const detailsUrl = page.url();
  await clickButton(page, 'Delete');
  await page.getByText('No chats yet').waitFor();
  await page.goto(detailsUrl);
  await page.getByText('This chat is not available').waitFor();
  await captureScreen(page, 'chats/unavailable');
});

test('a message among its neighbours', async ({ page, workspace }) => {
  const chat = await createPersonalChat(workspace);
  const messagesPath = `/chats/${chat.id}/messages`;
  const question = await workspace.colleague.fetchJson('POST', messagesPath, {
    text: 'Is the estimate ready?',
  });
  const answer = { text: 'Yes: www.example.com/estimate', replyToId: question.id };
  await workspace.member.fetchJson('POST', messagesPath, answer);
  await signIn(page, workspace.member);
  await page.goto(`/message-context?chatId=${chat.id}&messageId=${question.id}`);
  await page.getByText(answer.text).waitFor();
  await captureScreen(page, 'chats/message-context');
});

test('conversation states', async ({ context, page, workspace }) => {
  const chat = await createPersonalChat(workspace);
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await signIn(page, workspace.member);
  await page.goto(`/conversation?chatId=${chat.id}`);
  await page.getByText('No messages yet').waitFor();
  await captureScreen(page, 'chats/conversation-empty');
  await page.getByRole('button', { name: 'Attach' }).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Document' }).click();
  const file = { name: 'Estimate.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(240_000) };
  await (await chooserPromise).setFiles(file);
  await page.getByRole('img', { name: 'Sent' }).waitFor();
  await failRequests(page, /\/messages$/);
  await page.getByPlaceholder('Message').fill('I’m on the train, back at two');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByText('Not sent. Tap to retry').waitFor();
  await context.setOffline(true);
  await page
    .getByPlaceholder('Message')
    .fill('The signal is gone again, so I will finish this thought at the station');
  await captureScreen(page, 'chats/offline');
});
