const logins = require('../../dev/logins.json');
const { createTask, signIn } = require('../e2e/support/actions');
const {
  createLoggedProject,
  createProject,
  logMinutes,
  openInvoicePreview,
} = require('../e2e/support/billing');
const { test } = require('../e2e/support/fixtures');
const { captureScreen } = require('./support/capture');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const pressTab = (page, name) => page.getByRole('tab', { name }).first().click();

/** Captures the screen once it shows `expectedText`. */
async function captureWithText(page, expectedText, name) {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

test('clients', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/clients');
  await captureWithText(page, 'Karpaty Travel', 'clients/list');
  await pressButton(page, /Baltic Foods/);
  await captureWithText(page, 'Alicja Sikora', 'clients/card');
  await page.getByText('Alicja Sikora').click();
  await captureScreen(page, 'clients/contact-actions');
  await pressButton(page, 'Delete contact');
  await captureWithText(page, 'Delete the contact', 'clients/contact-deletion');
  await pressButton(page, 'Cancel');
  await pressTab(page, 'Projects');
  await captureWithText(page, 'New project', 'clients/projects');
  await pressTab(page, 'Tasks');
  await captureWithText(page, 'Order confirmation email', 'clients/tasks');
});

test('a new client, from its form to the archive', async ({ page, workspace }) => {
  await signIn(page, workspace.admin);
  await page.goto('/client-form');
  await pressButton(page, 'Save');
  await captureScreen(page, 'clients/form-error');
  await page.goto('/clients');
  await pressButton(page, 'Add a client');
  await page.getByLabel('Name', { exact: true }).fill('Baltic Foods');
  await pressButton(page, 'Save');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'clients/actions');
  await pressButton(page, 'Archive client');
  await captureWithText(page, 'In the archive', 'clients/archived');
  await pressButton(page, 'Add contact');
  await page.getByLabel('Name', { exact: true }).fill('Alicja Sikora');
  await page.getByLabel('Email').fill('alicja@');
  await pressButton(page, 'Save');
  await captureScreen(page, 'clients/contact-form-error');
});

test('projects', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/projects');
  await captureWithText(page, 'Booking site', 'projects/list');
  await pressButton(page, /Online shop/);
  await captureWithText(page, 'Hours by day', 'projects/report');
  await page.getByText('Checkout page layout').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'projects/breakdown');
  await pressButton(page, 'Generate specification / invoice');
  await captureWithText(page, 'Period to bill', 'projects/generate');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'projects/actions');
  await pressButton(page, /^Close$/);
  await pressButton(page, 'Edit project');
  await page.getByLabel('Hourly rate').fill('-5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'projects/form-error');
  await pressButton(page, /^Currency/);
  await captureWithText(page, 'Polish Zloty', 'projects/currencies');
});

test('invoices of the demo company', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/invoices');
  await captureWithText(page, 'Panel kierowcy', 'invoices/list');
  await pressButton(page, /Overdue/);
  await captureWithText(page, 'Due date', 'invoices/overdue');
  await pressButton(page, 'Share PDF');
  await captureScreen(page, 'invoices/share');
  await page.goto('/invoices');
  await pressTab(page, 'Unbilled time');
  await captureWithText(page, 'Spring campaign', 'invoices/unbilled');
  await pressButton(page, 'Invoice settings');
  await page.getByLabel('Payment term, days').fill('400');
  await pressButton(page, 'Save');
  await captureScreen(page, 'invoices/settings-error');
});

test('an invoice from preview to nothing to bill', async ({ page, context, workspace }) => {
  const { admin, colleague } = workspace;
  const { project, task } = await createLoggedProject(workspace, [240, 150]);
  await logMinutes(
    colleague,
    await createTask(workspace, admin, { title: 'Kick-off call', projectId: project.id }),
    50,
  );
  const { updatedAt } = await admin.fetchJson('GET', '/billing-settings');
  await admin.fetchJson('PATCH', '/billing-settings', { taxRate: '23', updatedAt });
  await signIn(page, admin);
  await openInvoicePreview(page, project);
  await captureScreen(page, 'invoices/preview');
  await pressButton(page, 'Choose');
  await captureWithText(page, 'Tomasz Baran', 'invoices/entries');
  await logMinutes(colleague, task, 15);
  await pressButton(page, 'Back');
  await captureWithText(page, 'This preview is out of date', 'invoices/stale');
  await context.setOffline(true);
  await captureScreen(page, 'invoices/offline');
  await context.setOffline(false);
  await pressButton(page, 'Refresh preview');
  await pressButton(page, 'Issue invoice');
  await page.getByText(/0001 issued/).waitFor();
  await page.getByText(/0001 issued/).waitFor({ state: 'hidden' });
  await pressButton(page, 'More actions');
  await captureScreen(page, 'invoices/actions');
  await pressButton(page, 'Void');
  await captureScreen(page, 'invoices/void-confirmation');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark paid');
  await captureWithText(page, 'This invoice is paid', 'invoices/paid');
  await page.goto(`/project?projectId=${project.id}`);
  await pressButton(page, 'Generate specification / invoice');
  await pressButton(page, 'Preview');
  await captureWithText(page, 'Nothing to bill', 'invoices/nothing-to-bill');
});

test('reports', async ({ page }) => {
  await signIn(page, logins.manager);
  await page.goto('/reports');
  await pressButton(page, 'Previous week');
  await captureWithText(page, 'By task', 'reports/week');
  await pressTab(page, 'Team hours');
  await pressButton(page, /Period/);
  await pressButton(page, 'Last 30 days');
  await captureScreen(page, 'reports/period');
  await pressButton(page, 'Apply');
  await captureWithText(page, 'By project', 'reports/team');
});

test('a task’s client and project', async ({ page, workspace }) => {
  const { task } = await createLoggedProject(workspace, [30]);
  const client = await workspace.admin.fetchJson('POST', '/clients', { name: 'Baltic Foods' });
  await createProject(workspace, { name: 'Spring campaign', clientId: client.id });
  await signIn(page, workspace.member);
  await page.goto(`/task-form?taskId=${task.id}`);
  await pressButton(page, 'Project: Online shop');
  await page.getByRole('radio', { name: /Spring campaign/ }).click();
  await page.getByRole('button', { name: 'Client: Baltic Foods' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'projects/task-form');
  await pressButton(page, 'Save');
  await page.goto(`/task?taskId=${task.id}`);
  await captureWithText(page, 'Baltic Foods', 'projects/task-rows');
  await pressButton(page, /Spring campaign/);
  await captureWithText(page, 'Hours by day', 'projects/member-report');
});

test('who is working now', async ({ page, workspace }) => {
  const { task } = await createLoggedProject(workspace, []);
  await workspace.member.fetchJson('POST', '/time-entries', {
    taskId: task.id,
    startedAt: new Date(Date.now() - 42 * 60_000),
  });
  await signIn(page, workspace.admin);
  await page.goto('/reports');
  await pressTab(page, 'Working now');
  await captureWithText(page, 'Timers running', 'reports/activity');
});
