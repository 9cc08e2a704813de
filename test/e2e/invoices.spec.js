const { readFileSync } = require('node:fs');

const { signIn } = require('./support/actions');
const { createLoggedProject, logMinutes, openInvoicePreview } = require('./support/billing');
const { expect, test } = require('./support/fixtures');

const listInvoices = async ({ admin }) => (await admin.fetchJson('GET', '/invoices')).items;
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('acceptance 7: three half hours at 40 are invoiced for 60.00, and only once', async ({
  page,
  workspace,
}) => {
  const { project, task } = await createLoggedProject(workspace, [30, 30, 30]);
  await signIn(page, workspace.admin);

  await openInvoicePreview(page, project);
  await expect(page.getByText('1:30 × €40.00')).toBeVisible();
  await expect(page.getByText('€60.00').first()).toBeVisible();
  await pressButton(page, 'Issue invoice');
  await expect(page.getByRole('heading', { name: /^INV-\d{4}-0001$/ })).toBeVisible();

  const { items: entries } = await workspace.admin.fetchJson('GET', `/time-entries?taskId=${task.id}`);
  expect(entries.map((entry) => entry.billed)).toEqual([true, true, true]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Generate specification / invoice');
  await pressButton(page, 'Preview');
  await expect(page.getByText('Nothing to bill')).toBeVisible();
});

test('time logged after the preview is issued only after a fresh preview', async ({ page, workspace }) => {
  const { project, task } = await createLoggedProject(workspace, [30]);
  await signIn(page, workspace.admin);
  await openInvoicePreview(page, project);
  const logTimeFirst = (route) => logMinutes(workspace.colleague, task, 15).then(() => route.fallback());
  await page.route('**/issue', logTimeFirst, { times: 1 });

  await pressButton(page, 'Issue invoice');
  await pressButton(page, 'Refresh preview');
  await pressButton(page, 'Issue invoice');

  await expect.poll(() => listInvoices(workspace)).toMatchObject([{ status: 'issued', total: '30.00' }]);
});

test('an unticked entry is left out of the draft', async ({ page, workspace }) => {
  const { project } = await createLoggedProject(workspace, [30, 45]);
  await signIn(page, workspace.admin);
  await openInvoicePreview(page, project);

  await pressButton(page, 'Choose');
  await page.getByRole('checkbox', { name: /0:45/ }).click();

  await expect(page.getByRole('checkbox', { name: /0:45/ })).not.toBeChecked();
  expect(await listInvoices(workspace)).toMatchObject([{ total: '20.00' }]);
});

test('cancelling a preview deletes the draft', async ({ page, workspace }) => {
  const { project } = await createLoggedProject(workspace, [30]);
  await signIn(page, workspace.admin);
  await openInvoicePreview(page, project);

  await pressButton(page, 'Cancel');

  await expect(page.getByRole('heading', { name: 'Online shop' })).toBeVisible();
  expect(await listInvoices(workspace)).toEqual([]);
});

test('a specification is shared as a PDF in the chosen language', async ({ page, workspace }) => {
  const { project } = await createLoggedProject(workspace, [30]);
  await signIn(page, workspace.admin);
  await openInvoicePreview(page, project);

  await pressButton(page, 'Share PDF');
  await page.getByRole('tab', { name: 'Polski' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Specification/ }).click();

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Specyfikacja Robocza.pdf');
  expect(readFileSync(await download.path(), 'latin1')).toMatch(/^%PDF-[^]*\/Lang \(pl\)/);
});

test('a tax rate set from the preview is added once the preview is refreshed', async ({
  page,
  workspace,
}) => {
  const { project } = await createLoggedProject(workspace, [90]);
  await signIn(page, workspace.admin);
  await openInvoicePreview(page, project);

  await page.getByRole('button', { name: /no bank account yet/ }).click();
  await page.getByLabel('Tax rate, %').fill('7,5');
  await pressButton(page, 'Save');
  await pressButton(page, 'Refresh preview');

  await expect(page.getByText('€64.50').first()).toBeVisible();
});

test('an invoice that was marked paid by mistake is voided', async ({ page, workspace }) => {
  const { project } = await createLoggedProject(workspace, [30]);
  await signIn(page, workspace.admin);
  await openInvoicePreview(page, project);
  await pressButton(page, 'Issue invoice');
  await pressButton(page, 'Mark paid');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Mark unpaid');
  await page.getByRole('button', { name: 'Mark paid' }).waitFor();
  await pressButton(page, 'More actions');
  await pressButton(page, 'Void');
  await pressButton(page, 'Void invoice');

  await expect.poll(() => listInvoices(workspace)).toMatchObject([{ status: 'void', paidAt: null }]);
});
