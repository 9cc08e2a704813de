const { clickButton, signIn } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

function createPersonalChat({ member, colleague }) {
  return colleague.fetchJson('POST', '/chats', { kind: 'personal', memberIds: [member.id] });
}

function postMessage(sender, chat, text) {
  return sender.fetchJson('POST', `/chats/${chat.id}/messages`, { text });
}

async function listMessages(reader, chat) {
  return (await reader.fetchJson('GET', `/chats/${chat.id}/messages`)).items;
}

/** Signs in, and waits until the server has accepted the page's socket. */
async function signInAndConnect(page, login) {
  const connection = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')));
  await signIn(page, login);
  await connection;
}

async function openConversation(page, login, chat) {
  await signIn(page, login);
  await page.goto(`/conversation?chatId=${chat.id}`);
  await page.getByPlaceholder('Message').waitFor();
}

async function sendMessage(page, text) {
  await page.getByPlaceholder('Message').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

const getMessage = (page, text) => page.getByTestId('message-list').getByText(text, { exact: true });

async function holdUntilSheetOpens(page, locator) {
  await locator.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

async function chooseMessageAction(page, text, actionName) {
  await holdUntilSheetOpens(page, getMessage(page, text));
  await page.getByRole('dialog').getByRole('button', { name: actionName, exact: true }).click();
}

/** The preview maps the page's visibility to the app's background state. */
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('acceptance 10: a message in the background arrives as a push that opens the conversation', async ({
  page,
  openPage,
  workspace,
}) => {
  const colleaguePage = await openPage();
  await openConversation(colleaguePage, workspace.colleague, await createPersonalChat(workspace));
  await signInAndConnect(page, workspace.member);
  await setVisibility(page, 'hidden');

  await sendMessage(colleaguePage, 'Can you look at the payment step?');

  await expect
    .poll(() => page.evaluate(() => window.pushGateway.tray))
    .toMatchObject([{ title: 'Tomasz Baran', body: 'Can you look at the payment step?' }]);
  await page.evaluate(() => window.pushGateway.tap(window.pushGateway.tray[0]));
  await setVisibility(page, 'visible');
  await expect(getMessage(page, 'Can you look at the payment step?')).toBeVisible();
  await expect(colleaguePage.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a chat shows offline with its draft, and catches up on reconnecting', async ({
  context,
  page,
  workspace,
}) => {
  const chat = await createPersonalChat(workspace);
  await postMessage(workspace.colleague, chat, 'Before the tunnel');
  await openConversation(page, workspace.member, chat);
  await page.getByPlaceholder('Message').fill('Half a thought');
  await page.waitForFunction(() =>
    ['hasOlder', 'Half a thought'].every((text) => JSON.stringify(localStorage).includes(text)),
  );

  await context.setOffline(true);
  await page.reload();
  await postMessage(workspace.colleague, chat, 'In the tunnel');

  await expect(page.getByRole('status').getByText('Offline')).toBeVisible();
  await expect(getMessage(page, 'Before the tunnel')).toBeVisible();
  await expect(page.getByPlaceholder('Message')).toHaveValue('Half a thought');
  await context.setOffline(false);
  await expect(getMessage(page, 'In the tunnel')).toBeVisible();
});

test('a message is edited and then deleted', async ({ page, workspace }) => {
  const chat = await createPersonalChat(workspace);
  await postMessage(workspace.member, chat, 'See you at 10');
  await openConversation(page, workspace.member, chat);

  await chooseMessageAction(page, 'See you at 10', 'Edit');
  await page.getByPlaceholder('Message').fill('See you at 11');
  await page.getByRole('button', { name: 'Save' }).click();
  await chooseMessageAction(page, 'See you at 11', 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete this message?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getMessage(page, 'Message deleted')).toBeVisible();
  expect(await listMessages(workspace.colleague, chat)).toMatchObject([{ text: '' }]);
});

test('a document is sent as a message', async ({ page, workspace }) => {
  const chat = await createPersonalChat(workspace);
  await openConversation(page, workspace.member, chat);

  await page.getByRole('button', { name: 'Attach' }).click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Document' }).click();
  await (
    await chooserPromise
  ).setFiles({ name: 'Умови.txt', mimeType: 'text/plain', buffer: Buffer.from('Terms') });

  await expect(page.getByRole('img', { name: 'Sent' })).toBeVisible();
  expect(await listMessages(workspace.colleague, chat)).toMatchObject([{ file: { name: 'Умови.txt' } }]);
});

test('a quote leads to its original on an earlier page', async ({ page, workspace }) => {
  const chat = await createPersonalChat(workspace);
  const original = await postMessage(workspace.member, chat, 'The original');
  for (let number = 1; number <= 60; number += 1) {
    await postMessage(workspace.member, chat, `Update ${number}`);
  }
  await workspace.member.fetchJson('POST', `/chats/${chat.id}/messages`, {
    text: 'As I said',
    replyToId: original.id,
  });
  await openConversation(page, workspace.member, chat);

  await page.getByRole('button', { name: 'The original' }).click();

  await expect(getMessage(page, 'Update 1')).toBeInViewport();
});

test('a message in a new client chat becomes a task for that client', async ({ page, workspace }) => {
  const client = await workspace.admin.fetchJson('POST', '/clients', { name: 'Baltic Foods' });
  await signIn(page, workspace.member);
  await page.goto(`/client?clientId=${client.id}`);
  await page.getByRole('button', { name: 'Start a chat' }).click();
  await page.getByRole('button', { name: 'Create chat' }).click();
  await sendMessage(page, 'Add parcel lockers');

  await chooseMessageAction(page, 'Add parcel lockers', 'Create task');
  await page.getByRole('button', { name: 'Create task' }).click();

  await expect
    .poll(async () => (await workspace.member.fetchJson('GET', '/tasks')).items)
    .toMatchObject([{ title: 'Add parcel lockers', clientId: client.id }]);
});

test('a chat opened from a profile starts at its first unread message', async ({ page, workspace }) => {
  const chat = await createPersonalChat(workspace);
  for (let number = 1; number <= 30; number += 1) {
    await postMessage(workspace.colleague, chat, `Update ${number}`);
  }
  await signIn(page, workspace.member);
  await page.goto(`/profile?memberId=${workspace.colleague.id}`);

  await page.getByRole('button', { name: 'Message', exact: true }).click();

  await expect(getMessage(page, 'Unread messages')).toBeInViewport();
  await expect(getMessage(page, 'Update 1')).toBeInViewport();
});

test('colleagues see a team chat being renamed, joined and left', async ({ page, workspace }) => {
  const chat = await workspace.member.fetchJson('POST', '/chats', { kind: 'team', title: 'Launch' });
  await signIn(page, workspace.member);
  await page.goto(`/chat-details?chatId=${chat.id}`);

  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Spring launch');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('radio', { name: 'Tomasz Baran' }).click();
  await page.getByText('2 members').waitFor();
  await page.getByRole('button', { name: 'Leave chat' }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByText('No chats yet')).toBeVisible();
  const lines = await listMessages(workspace.colleague, chat);
  expect(lines.map((line) => line.details.action)).toEqual(['renamed', 'added', 'left']);
});

test('a new team chat gets a mention', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await page.goto('/chat-form');
  await page.getByLabel('Name', { exact: true }).fill('Launch');
  await clickButton(page, 'Members');
  await page.getByRole('checkbox', { name: 'Tomasz Baran' }).click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Create chat');

  await page.getByRole('textbox', { name: 'Message' }).pressSequentially('Hi @to');
  await page.getByRole('button', { name: 'Tomasz Baran' }).click();
  await clickButton(page, 'Send');

  await expect
    .poll(async () => (await workspace.colleague.fetchJson('GET', '/notifications')).items)
    .toMatchObject([{ kind: 'mention' }]);
});

test('a member is removed from a team chat', async ({ page, workspace }) => {
  const { member, colleague } = workspace;
  const chat = await member.fetchJson('POST', '/chats', {
    kind: 'team',
    title: 'Launch',
    memberIds: [colleague.id],
  });
  await signIn(page, member);
  await page.goto(`/chat-details?chatId=${chat.id}`);

  await clickButton(page, 'Remove Tomasz Baran');
  await clickButton(page, 'Remove');

  await expect(page.getByText('1 member')).toBeVisible();
});

test('deleting a team chat closes it for a colleague who is reading it', async ({
  page,
  openPage,
  workspace,
}) => {
  const { member, colleague } = workspace;
  const chat = await member.fetchJson('POST', '/chats', {
    kind: 'team',
    title: 'Launch',
    memberIds: [colleague.id],
  });
  await postMessage(member, chat, 'See you at 10');
  const colleaguePage = await openPage();
  await openConversation(colleaguePage, colleague, chat);
  await openConversation(page, member, chat);

  await clickButton(page, 'Chat details: Launch');
  await clickButton(page, 'Delete chat');
  await clickButton(page, 'Delete');

  await expect(page.getByText('No chats yet')).toBeVisible();
  await expect(colleaguePage.getByText('This chat is not available')).toBeVisible();
});

test.describe('a personal chat removed from the list', () => {
  const getChatRow = (page) => page.getByRole('button', { name: /^Tomasz Baran/ });
  let chat;

  test.beforeEach(async ({ page, workspace }) => {
    chat = await createPersonalChat(workspace);
    await postMessage(workspace.colleague, chat, 'Lunch?');
    await signIn(page, workspace.member);
    await page.getByRole('tab', { name: /Chats/ }).click();
    await holdUntilSheetOpens(page, getChatRow(page));
    await clickButton(page, 'Remove from my list');
    await page.getByText('No chats yet').waitFor();
  });

  test('comes back on Undo', async ({ page }) => {
    await clickButton(page, 'Undo');

    await expect(getChatRow(page)).toBeVisible();
  });

  test('comes back with its history at the next message', async ({ page, workspace }) => {
    await postMessage(workspace.colleague, chat, 'Or coffee?');

    await getChatRow(page).click();

    await expect(getMessage(page, 'Lunch?')).toBeVisible();
  });
});
