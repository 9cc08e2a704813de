const logins = require('../../dev/logins.json');
const { clickButton, createTask, getCalendarDate, signIn } = require('../e2e/support/actions');
const { askAssistant } = require('../e2e/support/assistant');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const MESSAGES_REQUEST = /\/assistant\/messages/;

async function captureAnswer(page, name, text) {
  const response = page.waitForResponse(
    (item) => MESSAGES_REQUEST.test(item.url()) && item.request().method() === 'POST',
  );
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: /^(Send|Надіслати|Wyślij)$/ }).click();
  await response;
  await captureScreen(page, `assistant/${name}`);
}

test('answers and proposals', async ({ page }) => {
  await signIn(page, logins.member);
  await clickButton(page, 'Open the assistant');
  await page.getByText('What is due this week?').waitFor();
  await captureAnswer(page, 'meeting', 'Set up half an hour with Piotr tomorrow at 11 about the launch');
  await clickButton(page, 'Confirm');
  await page.getByText('Confirmed').waitFor();
  await captureAnswer(page, 'question', 'Start the timer');
  await captureAnswer(page, 'digest', 'What did I miss?');
});

test('proposals in Ukrainian and Polish', async ({ page, workspace }) => {
  const { member } = workspace;
  await createTask(workspace, member, {
    title: 'Макет головної сторінки для мобільного застосунку',
    performerId: member.id,
    estimateMin: 90,
    deadline: getCalendarDate(1),
  });
  await createTask(workspace, member, { title: 'Raport kwartalny', performerId: member.id, estimateMin: 45 });
  await signIn(page, member);

  await reopenInLanguage(page, 'uk', '/assistant');
  await member.fetchJson('PATCH', '/me', { locale: 'uk' });
  await captureAnswer(page, 'plan.uk', 'Сплануй мій день');
  await captureAnswer(
    page,
    'task.uk',
    'Створи завдання для Олени: перевірити оплату до п’ятниці на 2 години',
  );

  await reopenInLanguage(page, 'pl', '/assistant');
  await member.fetchJson('PATCH', '/me', { locale: 'pl' });
  await captureAnswer(page, 'slot.pl', 'Znajdź godzinę na spotkanie z Piotrem i Oleną');
  await captureAnswer(page, 'message.pl', 'Napisz do Piotra, że raport będzie gotowy jutro przed południem');
});

test('assistant states', async ({ page, context, workspace }) => {
  await signIn(page, workspace.member);
  await stallRequests(page, MESSAGES_REQUEST);
  await clickButton(page, 'Open the assistant');
  await captureScreen(page, 'assistant/loading');

  await page.unrouteAll();
  await page.reload();
  await page.getByText('How can I help?').waitFor();
  await captureScreen(page, 'assistant/empty');

  await failRequests(page, MESSAGES_REQUEST);
  await askAssistant(page, 'What is overdue?');
  await page.getByText('No answer').waitFor();
  await captureScreen(page, 'assistant/error');

  await stallRequests(page, MESSAGES_REQUEST);
  await clickButton(page, 'Retry');
  await captureScreen(page, 'assistant/thinking');

  await page.unrouteAll();
  await page.reload();
  await askAssistant(page, 'Request vacation next week');
  await page.getByRole('button', { name: 'Confirm' }).waitFor();
  await context.setOffline(true);
  await captureScreen(page, 'assistant/offline');
});
