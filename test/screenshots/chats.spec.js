const logins = require('../../dev/logins.json');
const { signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const CHAT_LIST_URL = /\/chats\?/;

async function openChat(page, name) {
  await page.goto('/chats');
  await page.getByRole('button', { name }).first().click();
  await page.getByTestId('message-list').waitFor();
}

test('chats of the demo company', async ({ page }) => {
  await signIn(page, logins.member);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByText('Baltic Foods', { exact: true }).last().waitFor();
  await captureScreen(page, 'chats/list');
  await page.getByRole('button', { name: 'New chat' }).click();
  await captureScreen(page, 'chats/new');
  await page.getByRole('button', { name: 'New client chat' }).click();
  await page.getByRole('button', { name: 'Create chat' }).click();
  await captureScreen(page, 'chats/form');

  await openChat(page, 'Can you look at the payment step?');
  await captureScreen(page, 'chats/personal');
  await page.getByText('Got it.').click({ delay: 600 });
  await captureScreen(page, 'chats/actions');

  await openChat(page, 'New icons are on the drive');
  await captureScreen(page, 'chats/team');
  await page.getByTestId('message-list').getByText('New icons').click({ delay: 600 });
  await page.getByRole('button', { name: 'Reply' }).click();
  await page.getByPlaceholder('Message').fill('Thank you @');
  await captureScreen(page, 'chats/reply-and-mention');
  const conversationUrl = page.url();
  await page.getByRole('button', { name: 'Chat details' }).click();
  await captureScreen(page, 'chats/details');
  await page.getByRole('switch', { name: 'Mute' }).click();

  await reopenInLanguage(page, 'uk', conversationUrl);
  await page.getByTestId('message-list').waitFor();
  await captureScreen(page, 'chats/team-uk');
  await reopenInLanguage(page, 'pl', '/chats');
  await page.getByText('Wszystkie').waitFor();
  await captureScreen(page, 'chats/list-pl');
});

test('chat list states', async ({ page, workspace }) => {
  await stallRequests(page, CHAT_LIST_URL);
  await signIn(page, workspace.member);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await captureScreen(page, 'chats/loading');
  await failRequests(page, CHAT_LIST_URL);
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'chats/error');
  await page.unroute(CHAT_LIST_URL);
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByText('No chats yet').waitFor();
  await captureScreen(page, 'chats/empty');
});

test('conversation states', async ({ context, page, workspace }) => {
  const chat = await workspace.member.fetchJson('POST', '/chats', {
    kind: 'personal',
    memberIds: [workspace.colleague.id],
  });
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
