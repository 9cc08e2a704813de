const logins = require('../../dev/logins.json');
const { clickButton, createTask, getCalendarDate, signIn } = require('../e2e/support/actions');
const { askAssistant } = require('../e2e/support/assistant');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, stallRequests } = require('./support/capture');

const MESSAGES_REQUEST = /\/assistant\/messages/;

async function captureAnswer(page, name, text) {
  const response = page.waitForResponse(
    (item) => MESSAGES_REQUEST.test(item.url()) && item.request().method() === 'POST',
  );
  await askAssistant(page, text);
  await response;
  await captureScreen(page, `assistant/${name}`);
}

test('answers with the demo company', async ({ page }) => {
  await signIn(page, logins.member);
  await clickButton(page, 'Open the assistant');
  await page.getByText('What is due this week?').waitFor();
  await captureAnswer(page, 'digest', 'What did I miss?');
  await captureAnswer(page, 'question', 'Start the timer');
  await clickButton(page, 'Clear the conversation');
  await captureScreen(page, 'assistant/clear');
});

test('proposals', async ({ page, workspace }) => {
  const { member } = workspace;
  const title = 'Home page layout for the mobile app, with the spring campaign';
  await createTask(workspace, member, { title, performerId: member.id, deadline: getCalendarDate(1) });
  await signIn(page, member);
  await clickButton(page, 'Open the assistant');
  await captureAnswer(page, 'meeting', 'Set up half an hour with Piotr tomorrow at 11 about the launch');
  await clickButton(page, 'Confirm');
  await page.getByText('Confirmed').waitFor();
  await captureScreen(page, 'assistant/confirmed');
  await captureAnswer(page, 'task', 'Add a task for Olena: check the payment by Friday for 2 hours');
  await captureAnswer(page, 'deadline', 'Postpone home page layout by a week');
  await captureAnswer(page, 'message', 'Tell Piotr that the report will be ready tomorrow before noon');
});

test('unanswered and offline requests', async ({ page, context, workspace }) => {
  await signIn(page, workspace.member);
  await clickButton(page, 'Open the assistant');
  await page.getByText('How can I help?').waitFor();
  await captureScreen(page, 'assistant/introduction');

  await failRequests(page, MESSAGES_REQUEST);
  await askAssistant(page, 'What is overdue?');
  await page.getByText('No answer').waitFor();
  await captureScreen(page, 'assistant/no-answer');

  await stallRequests(page, MESSAGES_REQUEST);
  await clickButton(page, 'Retry');
  await captureScreen(page, 'assistant/thinking');

  await page.unrouteAll();
  await page.reload();
  await askAssistant(page, 'Request vacation next week');
  await page.getByRole('button', { name: 'Confirm' }).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'assistant/proposal-offline');
});
