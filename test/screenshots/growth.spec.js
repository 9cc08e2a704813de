const logins = require('../../dev/logins.json');
const { openSection, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const waitForText = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

test('goals', async ({ page }) => {
  await signIn(page, logins.admin);
  await openSection(page, 'Goals');
  await waitForText(page, 'New clients');
  await captureScreen(page, 'goals/company');
  await pressButton(page, /Hours logged/);
  await waitForText(page, 'History');
  await captureScreen(page, 'goals/kpi-computed');
  await pressButton(page, 'Back');
  await pressButton(page, /New clients/);
  await waitForText(page, 'History');
  await captureScreen(page, 'goals/kpi-manual');
  await pressButton(page, 'Back');
  await pressButton(page, /Become the first choice/);
  await waitForText(page, 'Key results');
  await captureScreen(page, 'goals/objective');
  await pressButton(page, 'Actions: Become');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'goals/objective-form');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'History' }).first().click();
  await waitForText(page, 'Two bakeries');
  await captureScreen(page, 'goals/key-result');
  await pressButton(page, 'Check in');
  await captureScreen(page, 'goals/check-in');
  await page.goto('/kpi-form');
  await pressButton(page, 'Save');
  await captureScreen(page, 'goals/kpi-form');
  await reopenInLanguage(page, 'uk', '/goals');
  await page.getByRole('tab', { name: 'Команди' }).click();
  await page.getByRole('tab', { name: 'Development' }).click();
  await waitForText(page, 'Open bugs');
  await captureScreen(page, 'goals/team.uk');
});

test('courses', async ({ page }) => {
  await signIn(page, logins.admin);
  await openSection(page, 'Courses');
  await waitForText(page, 'Continue where you stopped');
  await captureScreen(page, 'courses/list');
  await pressButton(page, 'Reorder courses');
  await captureScreen(page, 'courses/reorder');
  await page.goto('/courses');
  await pressButton(page, /Estimates that hold/);
  await waitForText(page, 'Give a range');
  await captureScreen(page, 'courses/course');
  await page.getByRole('tab', { name: 'Team progress' }).click();
  await waitForText(page, 'Tomasz Baran');
  await captureScreen(page, 'courses/team');
  await pressButton(page, 'Continue');
  await waitForText(page, 'Mark complete');
  await captureScreen(page, 'courses/lesson');
  await pressButton(page, 'Actions: Give a range');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'courses/lesson-form');
  await reopenInLanguage(page, 'pl', '/courses');
  await pressButton(page, /Welcome to Northlight/);
  await pressButton(page, /Who we are/);
  await waitForText(page, 'Następna lekcja');
  await captureScreen(page, 'courses/lesson-table.pl');
  await pressButton(page, 'Następna lekcja');
  await waitForText(page, 'By Friday');
  await captureScreen(page, 'courses/lesson-lists.pl');
});

test('development plan and assessments', async ({ page }) => {
  await signIn(page, logins.manager);
  await openSection(page, 'People');
  await pressButton(page, /Anna Shevchuk/);
  await page.getByText('Present the checkout work').scrollIntoViewIfNeeded();
  await captureScreen(page, 'growth/plan');
  await page.getByText('Visible only to').scrollIntoViewIfNeeded();
  await captureScreen(page, 'growth/assessments');
  await pressButton(page, /^Assess$/);
  await page.getByRole('radio', { name: '4 · Very good' }).click();
  await captureScreen(page, 'growth/assessment-form');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Add step');
  await captureScreen(page, 'growth/step');
});

for (const { name, path, urlPattern, emptyText } of [
  { name: 'goals', path: '/goals', urlPattern: '**/kpis?*', emptyText: 'No objectives' },
  { name: 'courses', path: '/courses', urlPattern: '**/courses?*', emptyText: 'No courses yet' },
  {
    name: 'growth',
    path: '/development-plan',
    urlPattern: '**/members/*/development-plan',
    emptyText: 'No plan yet',
  },
]) {
  test(`${name} states`, async ({ page, context, workspace }) => {
    await stallRequests(page, urlPattern);
    await signIn(page, workspace.admin);
    await page.goto(name === 'growth' ? `${path}?memberId=${workspace.member.id}` : path);
    await captureScreen(page, `${name}/loading`);
    await failRequests(page, urlPattern);
    await page.reload();
    await waitForText(page, 'Couldn’t load this');
    await captureScreen(page, `${name}/error`);
    await page.unrouteAll();
    await page.reload();
    await waitForText(page, emptyText);
    await captureScreen(page, `${name}/empty`);
    await context.setOffline(true);
    await captureScreen(page, `${name}/offline`);
  });
}
