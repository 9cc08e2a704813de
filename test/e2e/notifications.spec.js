const { clickButton, createTask, getCalendarDate, signIn } = require('./support/actions');
const { createMeeting, requestAbsence } = require('./support/calendar');
const { expect, test } = require('./support/fixtures');

const listTrayTitles = (page) => page.evaluate(() => window.pushGateway.tray.map(({ title }) => title));

/** The app registers its device once its socket is connected. */
async function signInAndConnect(page, member) {
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/devices')),
    signIn(page, member),
  ]);
}

test('an assigned task arrives as a notification that opens it and clears the bell', async ({
  page,
  workspace,
}) => {
  await signInAndConnect(page, workspace.member);

  await createTask(workspace, workspace.manager, { title: 'Basket', performerId: workspace.member.id });
  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  expect(await listTrayTitles(page)).toEqual(['Piotr Nowak assigned you a task']);
  await page.evaluate(() => window.pushGateway.tap(window.pushGateway.tray[0]));

  await expect(page.getByRole('heading', { name: 'Basket' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a kind that is turned off in Settings is not sent', async ({ page, workspace }) => {
  const { member, manager } = workspace;
  await signInAndConnect(page, member);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'PUT'),
    page.getByRole('switch', { name: 'Tasks assigned to me' }).click(),
  ]);

  const task = await createTask(workspace, manager, { title: 'Basket', performerId: member.id });
  await manager.fetchJson('POST', `/tasks/${task.id}/comments`, { text: 'Start today' });

  await expect.poll(() => listTrayTitles(page)).toEqual(['Comment on “Basket”']);
});

test('meeting, absence, plan, assessment and comment notifications open their records', async ({
  page,
  workspace,
}) => {
  const { manager, member } = workspace;
  const date = getCalendarDate(7);
  const task = await createTask(workspace, member, { title: 'Basket' });
  const absence = await requestAbsence(member, date, date);
  await manager.fetchJson('POST', `/calendar-events/${absence.id}/approve`);
  await createMeeting(manager, { start: `${date}T10:00Z`, end: `${date}T11:00Z`, attendeeIds: [member.id] });
  await manager.fetchJson('POST', `/members/${member.id}/assessments`, { score: 4 });
  await manager.fetchJson('POST', `/members/${member.id}/development-plan/items`, {
    title: 'Demo',
    dueDate: date,
  });
  await manager.fetchJson('POST', `/tasks/${task.id}/comments`, { text: 'Start today' });
  const { items: notifications } = await member.fetchJson('GET', '/notifications');
  await signIn(page, member);
  await page.getByRole('button', { name: /^Notifications/ }).click();

  for (const [index, heading] of [
    'Basket',
    'Development plan',
    'Assessments',
    'Meeting',
    'Absence',
  ].entries()) {
    await page.getByRole('button', { name: notifications[index].title }).click();
    await expect(page.getByRole('heading', { name: heading, exact: true }).first()).toBeVisible();
    await clickButton(page, 'Back');
  }
});
