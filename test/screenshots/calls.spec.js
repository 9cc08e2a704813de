const { clickButton } = require('../e2e/support/actions');
const { connectCall, getCallScreen, openChat } = require('../e2e/support/calls');
const { expect, test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests } = require('./support/capture');
const { lengthenNames } = require('./support/layoutStress');

const createPersonalChat = (member, otherMember) =>
  member.fetchJson('POST', '/chats', { kind: 'personal', memberIds: [otherMember.id] });

async function captureWhenShown(page, text, name) {
  await page.getByText(text, { exact: true }).last().waitFor();
  await captureScreen(page, `calls/${name}`);
}

// Calls are made in a workspace of their own, so that no demo login of another test rings.
// The last page of each test shows long names.
test('a personal call', async ({ page, openPage, serverUrl, workspace: { member, manager } }) => {
  const chat = await createPersonalChat(member, manager);
  const otherPage = await openPage();
  await lengthenNames(otherPage, serverUrl);
  await Promise.all([openChat(page, member, chat), openChat(otherPage, manager, chat, ['microphone'])]);

  await clickButton(page, 'Start a video call');
  await page.getByRole('img', { name: 'Your camera' }).waitFor();
  await captureWhenShown(page, 'Calling…', 'outgoing');
  await captureWhenShown(otherPage, 'Incoming video call', 'incoming');
  await clickButton(otherPage, 'Decline');
  await captureWhenShown(page, 'Send a message, or call again later.', 'declined');

  await connectCall(page, otherPage, 'Call again');
  await page.getByRole('switch', { name: 'Mute' }).click();
  await captureWhenShown(otherPage, /is muted$/, 'video-camera-refused');
  await page.getByRole('switch', { name: 'Camera' }).click();
  await captureScreen(otherPage, 'calls/audio-camera-refused');
  await captureScreen(page, 'calls/audio');
  await clickButton(otherPage, 'Minimise the call');
  await captureScreen(otherPage, 'calls/strip');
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

test('a group call', async ({ page, openPage, serverUrl, workspace: { member, manager, colleague } }) => {
  const memberIds = [manager.id, colleague.id];
  const chat = await member.fetchJson('POST', '/chats', { kind: 'team', title: 'Design', memberIds });
  const personalChat = await createPersonalChat(colleague, member);
  const [secondPage, thirdPage] = [await openPage(), await openPage()];
  await lengthenNames(thirdPage, serverUrl);
  await Promise.all([
    openChat(page, member, chat),
    openChat(secondPage, manager, chat),
    openChat(thirdPage, colleague, chat, []),
  ]);

  await connectCall(page, secondPage, 'Start a video call');
  await captureWhenShown(thirdPage, 'Incoming video call', 'incoming-group');
  await clickButton(thirdPage, 'Decline');
  await captureWhenShown(thirdPage, 'Join', 'join');

  await thirdPage.goto(`/conversation?chatId=${personalChat.id}`);
  await clickButton(thirdPage, 'Start an audio call');
  await captureWhenShown(thirdPage, 'Call again', 'busy');

  await thirdPage.goto(`/conversation?chatId=${chat.id}`);
  await clickButton(thirdPage, 'Join');
  await expect(getCallScreen(thirdPage).getByRole('timer')).toBeVisible();
  await captureScreen(thirdPage, 'calls/grid-devices-refused');
  await captureScreen(page, 'calls/grid');
});
