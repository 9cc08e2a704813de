const logins = require('../../dev/logins.json');
const { openSection, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen } = require('./support/capture');

const clickLastButton = (page, name) => page.getByRole('button', { name }).last().click();
const waitForText = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

async function openAdminSection(page, name) {
  await signIn(page, logins.admin);
  await openSection(page, name);
}

test('the goals dashboard', async ({ page }) => {
  await openAdminSection(page, 'Goals');
  await waitForText(page, 'New clients');
  await captureScreen(page, 'goals/company');
  await page.getByRole('tab', { name: 'Teams' }).click();
  await page.getByRole('tab', { name: 'Development' }).click();
  await waitForText(page, 'Open bugs');
  await captureScreen(page, 'goals/team');
  await clickLastButton(page, /^Q\d/);
  await captureScreen(page, 'goals/period');
  await clickLastButton(page, 'Close');
  await clickLastButton(page, 'Add a goal');
  await captureScreen(page, 'goals/add');
  await clickLastButton(page, 'New KPI');
  await clickLastButton(page, 'Save');
  await captureScreen(page, 'goals/kpi-form-errors');
});

test('an empty dashboard', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await openSection(page, 'Goals');
  await waitForText(page, 'Add the first KPI');
  await captureScreen(page, 'goals/empty');
});

test('KPIs', async ({ page }) => {
  await openAdminSection(page, 'Goals');
  await clickLastButton(page, /Hours logged/);
  await waitForText(page, 'History');
  await captureScreen(page, 'goals/kpi-computed');
  await clickLastButton(page, 'Back');
  await clickLastButton(page, /New clients/);
  await waitForText(page, 'History');
  await captureScreen(page, 'goals/kpi-manual');
  await clickLastButton(page, 'Actions: 14');
  await clickLastButton(page, 'Edit');
  await captureScreen(page, 'goals/kpi-value');
});

test('an objective', async ({ page }) => {
  await openAdminSection(page, 'Goals');
  await clickLastButton(page, /Become the first choice/);
  await waitForText(page, 'Key results');
  await captureScreen(page, 'goals/objective');
  await clickLastButton(page, 'Actions: Become');
  await clickLastButton(page, 'Edit');
  await captureScreen(page, 'goals/objective-form');
  await clickLastButton(page, 'Back');
  await page.getByRole('button', { name: 'History' }).first().click();
  await waitForText(page, 'Two bakeries');
  await captureScreen(page, 'goals/key-result');
  await clickLastButton(page, 'Actions: 6');
  await clickLastButton(page, 'Edit');
  await captureScreen(page, 'goals/check-in');
});

test('courses', async ({ page }) => {
  await openAdminSection(page, 'Courses');
  await waitForText(page, 'Continue where you stopped');
  await captureScreen(page, 'courses/list');
  await clickLastButton(page, 'Reorder courses');
  await captureScreen(page, 'courses/reorder');
  await clickLastButton(page, 'Close');
  await clickLastButton(page, /Estimates that hold.*of 3 lessons/);
  await waitForText(page, 'Give a range');
  await captureScreen(page, 'courses/course');
  await page.getByRole('tab', { name: 'Team progress' }).click();
  await waitForText(page, 'Anna Shevchuk');
  await captureScreen(page, 'courses/team');
  await clickLastButton(page, 'Actions: Estimates');
  await clickLastButton(page, 'Delete');
  await captureScreen(page, 'courses/delete');
});

test('lessons', async ({ page }) => {
  await openAdminSection(page, 'Courses');
  await clickLastButton(page, /Welcome to Northlight/);
  await clickLastButton(page, /Who we are/);
  await waitForText(page, 'Next lesson');
  await captureScreen(page, 'courses/lesson-table');
  await clickLastButton(page, 'Next lesson');
  await waitForText(page, 'By Friday');
  await captureScreen(page, 'courses/lesson-lists');
  await clickLastButton(page, 'Actions: Your first week');
  await clickLastButton(page, 'Edit');
  await captureScreen(page, 'courses/lesson-form');
});

test('development plan and assessments', async ({ page }) => {
  await signIn(page, logins.manager);
  await openSection(page, 'People');
  await clickLastButton(page, /Anna Shevchuk/);
  await page.getByText('Present the checkout work').scrollIntoViewIfNeeded();
  await captureScreen(page, 'growth/plan');
  await page.getByText('Visible only to').scrollIntoViewIfNeeded();
  await captureScreen(page, 'growth/assessments');
  await clickLastButton(page, /^Assess$/);
  await clickLastButton(page, 'Save');
  await captureScreen(page, 'growth/assessment-form-errors');
  await clickLastButton(page, 'Back');
  await clickLastButton(page, 'Add step');
  await captureScreen(page, 'growth/step');
});
