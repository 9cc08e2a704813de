const logins = require('../../dev/logins.json');
const { clickButton, signIn } = require('../e2e/support/actions');
const { connectCall, getCallScreen, openChat } = require('../e2e/support/calls');
const { expect, test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage } = require('./support/capture');

const createPersonalChat = (member, otherMember) =>
  member.fetchJson('POST', '/chats', { kind: 'personal', memberIds: [otherMember.id] });

async function captureWhenShown(page, text, name) {
  await page.getByText(text, { exact: true }).last().waitFor();
  await captureScreen(page, `calls/${name}`);
}

test('the demo call lines', async ({ page }) => {
  await signIn(page, logins.member);
  await page.getByRole('tab', { name: /Chats/ }).click();
  await page.getByRole('button', { name: /^Piotr Nowak/ }).click();
  await captureWhenShown(page, 'Audio call', 'lines');
});

// Calls are made in a workspace of their own, so that no demo login of another test rings.
test('a personal call', async ({ page, openPage, workspace: { member, manager } }) => {
  const chat = await createPersonalChat(member, manager);
  const otherPage = await openPage();
  await Promise.all([openChat(page, member, chat), openChat(otherPage, manager, chat, ['microphone'])]);

  await clickButton(page, 'Start a video call');
  await page.getByRole('img', { name: 'Your camera' }).waitFor();
  await captureWhenShown(page, 'Calling…', 'outgoing');
  await captureWhenShown(otherPage, 'Incoming video call', 'incoming');
  await clickButton(otherPage, 'Decline');
  await captureWhenShown(page, 'Send a message, or call again later.', 'declined');

  await connectCall(page, otherPage, 'Call again');
  await page.getByRole('switch', { name: 'Mute' }).click();
  await captureWhenShown(otherPage, 'Anna Shevchuk is muted', 'video-camera-refused');
  await page.getByRole('switch', { name: 'Camera' }).click();
  await captureScreen(page, 'calls/audio');
  await clickButton(page, 'Minimise the call');
  await captureScreen(page, 'calls/strip');
  await page.getByRole('timer').click();
  await page.context().setOffline(true);
  await captureWhenShown(page, 'Offline. Reconnecting…', 'reconnecting');
  await clickButton(page, 'Hang up');
  await clickButton(page, 'Start an audio call');
  await captureWhenShown(page, 'Calls need an internet connection.', 'offline');

  await failRequests(page, '**/calls/ice-configuration');
  await page.context().setOffline(false);
  await clickButton(page, 'Call again');
  await captureWhenShown(page, 'Call failed', 'failed');
});

test('a group call', async ({ page, openPage, workspace: { member, manager, colleague } }) => {
  const memberIds = [manager.id, colleague.id];
  const chat = await member.fetchJson('POST', '/chats', { kind: 'team', title: 'Design', memberIds });
  const personalChat = await createPersonalChat(colleague, member);
  const [secondPage, thirdPage] = [await openPage(), await openPage()];
  await Promise.all([
    openChat(page, member, chat),
    openChat(secondPage, manager, chat),
    openChat(thirdPage, colleague, chat, []),
  ]);
  await reopenInLanguage(thirdPage, 'uk', `/conversation?chatId=${chat.id}`);

  await connectCall(page, secondPage, 'Start a video call');
  await captureWhenShown(thirdPage, 'Вхідний відеодзвінок', 'incoming-group.uk');
  await clickButton(thirdPage, 'Відхилити');
  await captureWhenShown(thirdPage, 'Приєднатися', 'join.uk');

  await reopenInLanguage(thirdPage, 'pl', `/conversation?chatId=${personalChat.id}`);
  await clickButton(thirdPage, 'Rozpocznij połączenie głosowe');
  await captureWhenShown(thirdPage, 'Zadzwoń ponownie', 'busy.pl');

  await thirdPage.goto(`/conversation?chatId=${chat.id}`);
  await clickButton(thirdPage, 'Dołącz');
  await expect(getCallScreen(thirdPage).getByRole('timer')).toBeVisible();
  await captureScreen(thirdPage, 'calls/grid-devices-refused.pl');
  await captureScreen(page, 'calls/grid');
});
