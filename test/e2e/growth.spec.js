const { clickButton, getCalendarDate, openSection, signIn } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

test('a Manager sets a team objective and checks in', async ({ page, workspace }) => {
  await signIn(page, workspace.manager);
  await openSection(page, 'Goals');
  await page.getByRole('tab', { name: 'Teams' }).click();
  await clickButton(page, 'New objective');
  await page.getByLabel('Objective', { exact: true }).fill('Answer clients faster');
  await page.getByLabel('What to measure').fill('Days to an estimate');
  await page.getByLabel('Start', { exact: true }).fill('6');
  await page.getByLabel('Target', { exact: true }).fill('2');
  await clickButton(page, 'Save');

  await page.getByRole('button', { name: /Answer clients faster/ }).click();
  await clickButton(page, 'Check in');
  await page.getByLabel('Current value').fill('3');
  await page.getByLabel('Note', { exact: true }).fill('We now use a template');
  await clickButton(page, 'Save');

  await expect(page.getByText('75%').filter({ visible: true })).toBeVisible();
  await clickButton(page, 'History');
  await expect(page.getByText('We now use a template')).toBeVisible();
});

test('an Admin creates a KPI and enters a value with a decimal comma', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await openSection(page, 'Goals');
  await clickButton(page, 'Add a goal');
  await clickButton(page, 'New KPI');
  await page.getByLabel('Name', { exact: true }).fill('Reply time');
  await page.getByLabel('Target', { exact: true }).fill('2');
  await page.getByRole('switch', { name: 'Lower is better' }).click();
  await clickButton(page, 'Save');

  await clickButton(page, 'Add value');
  await page.getByLabel('Value', { exact: true }).fill('2,5');
  await clickButton(page, 'Save');

  await expect(page.getByText('80%').filter({ visible: true })).toBeVisible();
});

test('a Manager writes an assessment that the person then reads', async ({ page, openPage, workspace }) => {
  const profilePath = `/profile?memberId=${workspace.member.id}`;
  await signIn(page, workspace.manager);
  await page.goto(profilePath);

  await clickButton(page, 'Assess');
  await page.getByRole('radio', { name: '4 · Very good' }).click();
  await page.getByLabel('Comment', { exact: true }).fill('Led the checkout work with care');
  await clickButton(page, 'Save');

  await expect(page.getByRole('img', { name: '4 of 5' })).toBeVisible();
  const memberPage = await openPage();
  await signIn(memberPage, workspace.member);
  await memberPage.goto(profilePath);
  await expect(memberPage.getByText('Led the checkout work with care')).toBeVisible();
});

test('a Manager can retry a plan that failed to load', async ({ page, workspace }) => {
  await signIn(page, workspace.manager);
  await page.route('**/development-plan', (route) => route.abort());
  await page.goto(`/profile?memberId=${workspace.member.id}`);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await page.unrouteAll();

  await clickButton(page, 'Retry');

  await expect(page.getByText('No plan yet')).toBeVisible();
});

test('a member ticks off a step of their development plan', async ({ page, workspace }) => {
  const { manager, member } = workspace;
  const step = { title: 'Lead a client demo', dueDate: getCalendarDate(30) };
  await manager.fetchJson('POST', `/members/${member.id}/development-plan/items`, step);
  await signIn(page, member);
  await page.goto(`/development-plan?memberId=${member.id}`);

  await page.getByRole('checkbox', { name: step.title }).click();

  await expect(page.getByText('1 of 1 done')).toBeVisible();
});

test('a member finishes a course', async ({ page, workspace }) => {
  const course = await workspace.admin.fetchJson('POST', '/courses', { title: 'Welcome' });
  for (const title of ['Who we are', 'Time off']) {
    await workspace.admin.fetchJson('POST', `/courses/${course.id}/lessons`, {
      title,
      body: 'Say **hello**.',
    });
  }
  await signIn(page, workspace.member);
  await openSection(page, 'Courses');
  await page.getByRole('button', { name: /Welcome/ }).click();

  await clickButton(page, 'Start course');
  await clickButton(page, 'Mark complete');
  await clickButton(page, 'Next lesson');
  await clickButton(page, 'Mark complete');
  await clickButton(page, 'Back to course');

  await expect(page.getByText('2 of 2 lessons').filter({ visible: true })).toBeVisible();
});

test('an Admin writes, reorders and deletes lessons', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await openSection(page, 'Courses');
  await clickButton(page, 'Create a course');
  await page.getByLabel('Title', { exact: true }).fill('Safety');
  await clickButton(page, 'Save');
  for (const title of ['Passwords', 'Laptops']) {
    await clickButton(page, 'Add lesson');
    await page.getByLabel('Title', { exact: true }).fill(title);
    await clickButton(page, 'Save');
    await page.getByRole('button', { name: new RegExp(title) }).waitFor();
  }

  await clickButton(page, 'Actions: Safety');
  await clickButton(page, 'Reorder lessons');
  await clickButton(page, 'Move up: Laptops');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: /^2 Passwords/ }).click();
  await clickButton(page, 'Actions: Passwords');
  await clickButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete “Passwords”?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('0 of 1 lesson', { exact: true }).filter({ visible: true })).toBeVisible();
});
