const logins = require('../../dev/logins.json');
const { createTask, signIn } = require('../e2e/support/actions');
const {
  createLoggedProject,
  createProject,
  logMinutes,
  openInvoicePreview,
} = require('../e2e/support/billing');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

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
  await pressButton(page, 'Edit contact');
  await captureScreen(page, 'clients/contact-form');
  await pressButton(page, 'Back');
  await pressTab(page, 'Tasks');
  await captureWithText(page, 'Order confirmation email', 'clients/tasks');
  await pressButton(page, 'Edit client');
  await captureScreen(page, 'clients/form');
  await reopenInLanguage(page, 'uk', '/clients');
  await pressButton(page, /Світанок/);
  await captureWithText(page, 'Євген Ткаченко', 'clients/card.uk');
});

test('projects', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/projects');
  await captureWithText(page, 'Booking site', 'projects/list');
  await pressButton(page, /Online shop/);
  await captureWithText(page, 'Hours by day', 'projects/report');
  await page.getByText('Checkout page layout').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'projects/breakdown');
  await pressButton(page, 'Edit project');
  await page.getByLabel('Hourly rate').fill('-5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'projects/form-error');
  await reopenInLanguage(page, 'pl', '/projects');
  await pressButton(page, /Panel kierowcy/);
  await captureWithText(page, 'Godziny według dni', 'projects/report.pl');
  await pressButton(page, 'Utwórz specyfikację / fakturę');
  await captureScreen(page, 'projects/generate.pl');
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
  await captureWithText(page, 'Legal name', 'invoices/settings');
  await reopenInLanguage(page, 'uk', '/invoices');
  await pressButton(page, /Фірмовий стиль/);
  await captureWithText(page, 'Логотип і кольори', 'invoices/preview.uk');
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
  await pressButton(page, 'Void');
  await page.getByText(/0001 issued/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'invoices/void-confirmation');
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
  await pressButton(page, 'Apply');
  await captureWithText(page, 'By project', 'reports/team');
  await reopenInLanguage(page, 'pl', '/reports');
  await captureWithText(page, 'Według zadań', 'reports/week.pl');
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

test('loading, error and empty states', async ({ page, workspace }) => {
  const clientsUrl = `${process.env.E2E_SERVER_URL}/clients*`;
  await signIn(page, workspace.admin);
  await stallRequests(page, clientsUrl);
  await page.goto('/clients');
  await captureWithText(page, 'Archive', 'clients/loading');
  await failRequests(page, clientsUrl);
  await page.reload();
  await captureWithText(page, 'Couldn’t load this', 'clients/error');
  await page.unrouteAll();
  await page.reload();
  await captureWithText(page, 'No clients yet', 'clients/empty');
  await page.goto('/projects');
  await captureWithText(page, 'No projects yet', 'projects/empty');
  await page.goto('/invoices');
  await captureWithText(page, 'No invoices yet', 'invoices/empty');
  await page.goto('/reports');
  await captureWithText(page, 'Nothing in this week', 'reports/empty');
});
