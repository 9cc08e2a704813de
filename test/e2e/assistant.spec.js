const { clickButton, createTask, getCalendarDate, signIn } = require('./support/actions');
const { askAssistant } = require('./support/assistant');
const { expect, test } = require('./support/fixtures');

test('a requested meeting exists only after it is confirmed, and is in the calendar', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.member);
  await clickButton(page, 'Open the assistant');

  await askAssistant(page, 'Set up half an hour with Piotr on 6 May 2047 at 11 about launch dates');
  await expect(page.getByText('You are both free then.')).toBeVisible();
  expect((await workspace.member.fetchJson('GET', '/calendar-events')).items).toEqual([]);
  await clickButton(page, 'Confirm');
  await expect(page.getByText('Confirmed')).toBeVisible();

  await page.goto('/calendar?date=2047-05-06');
  await expect(page.getByRole('button', { name: 'Launch dates, 11:00–11:30' })).toBeVisible();
});

test('a confirmed timer runs on My Day without a reload', async ({ page, workspace }) => {
  await createTask(workspace, workspace.member, { title: 'Sales report' });
  await signIn(page, workspace.member);
  await clickButton(page, 'Open the assistant');
  await askAssistant(page, 'Start the timer on the sales report');

  await clickButton(page, 'Confirm');
  await page.getByText('Confirmed').waitFor();
  await clickButton(page, 'Back');

  await expect(page.getByText('Timer running')).toBeVisible();
});

test('a link in an answer opens its task', async ({ page, workspace }) => {
  const { member } = workspace;
  await createTask(workspace, member, {
    title: 'Sales report',
    performerId: member.id,
    deadline: getCalendarDate(-3),
  });
  await signIn(page, member);
  await clickButton(page, 'Open the assistant');
  await page.getByRole('button', { name: 'What is overdue?' }).click();

  await page.getByRole('link', { name: /Sales report/ }).click();

  await expect(page).toHaveURL(/\/task\?taskId=/);
});

test('offline, the assistant says so and sends nothing', async ({ page, context, workspace }) => {
  await signIn(page, workspace.member);
  await clickButton(page, 'Open the assistant');
  await page.getByText('How can I help?').waitFor();

  await context.setOffline(true);
  await page.getByPlaceholder('Offline').fill('What is overdue?');

  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
});
