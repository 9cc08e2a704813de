const {
  clickButton,
  createPlannedTask,
  createTask,
  getCalendarDate,
  openSection,
  signIn,
} = require('./support/actions');
const { expect, test } = require('./support/fixtures');

const MINUTE_MS = 60_000;

const getPlanItem = (page, title) => page.getByTestId('plan-item').filter({ hasText: title });
const listEntries = async (member) => (await member.fetchJson('GET', '/time-entries')).items;

function formatCarriedLabel(calendarDate) {
  return `from ${new Date(calendarDate).toLocaleDateString('en-GB', { day: 'numeric', month: 'short', timeZone: 'UTC' })}`;
}

test("acceptance 2: yesterday's unfinished task is carried over", async ({ page, workspace }) => {
  await createPlannedTask(workspace, workspace.member, { title: 'Review the contract', dayOffset: -1 });

  await signIn(page, workspace.member);

  await expect(getPlanItem(page, 'Review the contract')).toContainText(
    formatCarriedLabel(getCalendarDate(-1)),
  );
});

test('acceptance 3: starting task B stops task A and saves its minutes', async ({ page, workspace }) => {
  const { member } = workspace;
  await createPlannedTask(workspace, member, { title: 'Task A' });
  await createPlannedTask(workspace, member, { title: 'Task B' });
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await signIn(page, member);
  await getPlanItem(page, 'Task A').getByRole('button', { name: 'Start timer' }).click();
  await page.clock.setFixedTime(startTime + 3 * MINUTE_MS);

  await getPlanItem(page, 'Task B').getByRole('button', { name: 'Start timer' }).click();

  await expect(getPlanItem(page, 'Task B').getByRole('button', { name: 'Stop timer' })).toBeVisible();
  await expect
    .poll(() => listEntries(member))
    .toMatchObject([
      { taskTitle: 'Task B', stoppedAt: null },
      { taskTitle: 'Task A', minutes: 3 },
    ]);
});

test('acceptance 4: 90 logged minutes against a 60-minute plan is over plan', async ({ page, workspace }) => {
  const { member } = workspace;
  const task = await createPlannedTask(workspace, member, { title: 'Layout', plannedMin: 60 });
  const [startedAt, stoppedAt] = ['08:00', '09:30'].map((time) => `${getCalendarDate()}T${time}:00Z`);
  await member.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt, stoppedAt });

  await signIn(page, member);

  await expect(page.getByText('Over plan')).toBeVisible();
});

test('a cold start in airplane mode carries over and runs the timer', async ({
  page,
  context,
  workspace,
}) => {
  const { member } = workspace;
  await createPlannedTask(workspace, member, { title: 'Layout' });
  await page.clock.install();
  await signIn(page, member);
  await getPlanItem(page, 'Layout').waitFor();
  await context.setOffline(true);
  const tomorrowNoon = Date.parse(`${getCalendarDate(1)}T11:00:00Z`);
  await page.clock.setFixedTime(tomorrowNoon);

  await page.reload();
  await expect(getPlanItem(page, 'Layout')).toContainText(formatCarriedLabel(getCalendarDate()));
  await getPlanItem(page, 'Layout').getByRole('button', { name: 'Start timer' }).click();
  await page.getByText('Offline · 1 change waiting to sync').waitFor();
  await page.clock.setFixedTime(tomorrowNoon + 25 * MINUTE_MS);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText('0:25:00');
  await getPlanItem(page, 'Layout').getByRole('button', { name: 'Stop timer' }).click();
  await context.setOffline(false);

  await expect.poll(() => listEntries(member)).toMatchObject([{ minutes: 25 }]);
});

test('midnight carries the plan over while the app is open', async ({ page, workspace }) => {
  await createPlannedTask(workspace, workspace.member, { title: 'Layout' });
  await page.clock.install();
  await signIn(page, workspace.member);
  await getPlanItem(page, 'Layout').waitFor();

  await page.clock.fastForward('24:00:00');

  await expect(getPlanItem(page, 'Layout')).toContainText(formatCarriedLabel(getCalendarDate()));
});

test('signing out with queued changes warns with their count', async ({ page, context, workspace }) => {
  await createPlannedTask(workspace, workspace.member, { title: 'Layout' });
  await signIn(page, workspace.member);
  await getPlanItem(page, 'Layout').waitFor();
  await context.setOffline(true);
  await page.getByRole('checkbox', { name: 'Done: Layout' }).click();

  await openSection(page, 'Sign out');

  await expect(page.getByRole('heading', { name: '1 change has not synced' })).toBeVisible();
});

test('a task without a performer is offered for today with no search', async ({ page, workspace }) => {
  await createTask(workspace, workspace.manager, { title: 'Basket' });
  await signIn(page, workspace.member);

  await page.getByRole('button', { name: 'Add from boards' }).click();
  await page.getByRole('checkbox', { name: /^Basket/ }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();

  await expect(page.getByText('Today · 0 of 1 done')).toBeVisible();
});

test("a member deletes one of today's entries from My Day", async ({ page, workspace }) => {
  const { member } = workspace;
  const task = await createTask(workspace, member, { title: 'Layout' });
  const [startedAt, stoppedAt] = ['08:00', '08:45'].map((time) => `${getCalendarDate()}T${time}:00Z`);
  await member.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt, stoppedAt });
  await signIn(page, member);

  await page.getByRole('button', { name: /^Logged/ }).click();
  await page.getByRole('button', { name: /^Layout/ }).click();
  await clickButton(page, 'Delete this time');
  await clickButton(page, 'Delete');

  await expect.poll(() => listEntries(member)).toEqual([]);
  await expect(page.getByText('Plan vs fact')).toBeHidden();
});

test('a task that a Manager restores returns to My Day', async ({ page, workspace }) => {
  const { member, manager } = workspace;
  const task = await createPlannedTask(workspace, member, { title: 'Layout' });
  await manager.fetchJson('DELETE', `/tasks/${task.id}`);
  await signIn(page, member);
  await page.getByText('No tasks planned today').waitFor();

  await manager.fetchJson('POST', `/tasks/${task.id}/restore`);

  await expect(getPlanItem(page, 'Layout')).toBeVisible();
});
