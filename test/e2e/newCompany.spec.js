const { clickButton, openSection, signIn } = require('./support/actions');
const { pressButton } = require('./support/boardActions');
const { connectCall, expectMediaToFlow } = require('./support/calls');
const { chooseImportFile, getSamplePath } = require('./support/dataTransfer');
const { expect, test: baseTest } = require('./support/fixtures');
const { receiveLink } = require('./support/mail');
const { startServer } = require('./support/server');

const FOUNDER = { email: 'iryna@kava.example', password: 'the founder’s password' };
const COLLEAGUE = { email: 'lucja@kava.example', password: 'the colleague’s password' };

const test = baseTest.extend({
  emptyServer: async ({ baseURL }, provide) => {
    const server = await startServer({ previewUrl: baseURL, isSeeded: false });
    await provide(server);
    await server.stopServer();
  },
  serverUrl: ({ emptyServer }, provide) => provide(emptyServer.url),
});

const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('a company goes from an empty database to its first invoice, using only screens', async ({
  page,
  openPage,
  emptyServer,
}) => {
  test.slow();
  const colleaguePage = await openPage();
  for (const memberPage of [page, colleaguePage]) {
    await memberPage.context().grantPermissions(['local-network-access', 'microphone']);
  }

  await test.step('the founder creates the space on the web', async () => {
    await page.goto(emptyServer.url);
    await page.getByLabel('Company name').fill('Kava & Co');
    await page.getByLabel('Your name').fill('Ірина Мельник');
    await page.getByLabel('Email').fill(FOUNDER.email);
    await expect(page.getByLabel('Time zone')).toHaveValue('Europe/Warsaw');
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.goto(await receiveLink(FOUNDER.email, emptyServer.mailPath));
    await page.getByLabel('New password').fill(FOUNDER.password);
    await page.getByRole('button', { name: 'Create the space' }).click();
    await expect(page.getByRole('heading', { name: 'Kava & Co is ready' })).toBeVisible();
  });

  await test.step('the founder signs in and invites a colleague', async () => {
    await signIn(page, FOUNDER);
    await page.getByRole('button', { name: 'Invite your team' }).click();
    await page.getByRole('textbox', { name: 'Email', exact: true }).fill(COLLEAGUE.email);
    await page.getByRole('button', { name: 'Send invitation' }).click();
  });

  await test.step('the colleague accepts and signs in', async () => {
    await colleaguePage.goto(await receiveLink(COLLEAGUE.email, emptyServer.mailPath));
    await colleaguePage.getByLabel('Your name').fill('Łucja Zielińska');
    await colleaguePage.getByLabel('New password').fill(COLLEAGUE.password);
    await colleaguePage.getByRole('button', { name: 'Join' }).click();
    await expect(colleaguePage.getByRole('heading', { name: 'Welcome to Kava & Co' })).toBeVisible();
    await signIn(colleaguePage, COLLEAGUE);
  });

  await test.step('the founder finds the colleague among People', async () => {
    await openSection(page, 'People');
    await expect(page.getByRole('button', { name: 'Łucja Zielińska' })).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('the founder imports clients', async () => {
    await openTab(page, 'Clients');
    await clickButton(page, 'Import from a spreadsheet');
    await chooseImportFile(page, getSamplePath('clients.csv'));
    await clickButton(page, 'Import clients');
    await clickButton(page, 'Open clients');
  });

  await test.step('the founder creates a project and assigns its first task', async () => {
    await pressButton(page, /Кав’ярня Зерно/);
    await openTab(page, 'Projects');
    await pressButton(page, 'New project');
    await page.getByLabel('Name', { exact: true }).fill('Autumn menu');
    await page.getByLabel('Hourly rate').fill('40');
    await clickButton(page, 'Save');
    await pressButton(page, /Autumn menu/);
    await openTab(page, 'Tasks');
    await pressButton(page, 'New task');
    await page.getByLabel('Title').fill('Menu layout');
    await pressButton(page, /Performer/);
    await page.getByRole('radio', { name: 'Łucja Zielińska' }).click();
    await clickButton(page, 'Create task');
    await expect(page.getByRole('button', { name: 'Start timer: Menu layout' })).toBeVisible();
  });

  await test.step('the colleague asks a question, and the founder calls back', async () => {
    await openTab(colleaguePage, 'Chats');
    await pressButton(colleaguePage, 'New chat');
    await pressButton(colleaguePage, /Ірина Мельник/);
    await colleaguePage.getByPlaceholder('Message').fill('Which format?');
    await clickButton(colleaguePage, 'Send');
    await openTab(page, 'Chats');
    await pressButton(page, /Łucja Zielińska/);
    await expect(page.getByTestId('message-list').getByText('Which format?')).toBeVisible();
    await connectCall(page, colleaguePage, 'Start an audio call');
    await expectMediaToFlow([page, colleaguePage], ['audio']);
    await clickButton(page, 'Hang up');
    await pressButton(page, 'Back');
    await pressButton(colleaguePage, 'Back');
  });

  await test.step('the colleague plans the task and works on it offline for 90 minutes', async () => {
    await openTab(colleaguePage, 'My Day');
    await clickButton(colleaguePage, 'Add from boards');
    await colleaguePage.getByRole('checkbox', { name: /Menu layout/ }).click();
    await clickButton(colleaguePage, 'Done');
    await colleaguePage.context().setOffline(true);
    const startTime = Date.now();
    await colleaguePage.clock.setFixedTime(startTime);
    await pressButton(colleaguePage, /Start/);
    await colleaguePage.clock.setFixedTime(startTime + 90 * 60_000);
    await pressButton(colleaguePage, /Stop/);
    await expect(colleaguePage.getByText('Waiting to sync', { exact: true })).toBeVisible();
    await colleaguePage.context().setOffline(false);
    await expect(colleaguePage.getByText(/waiting to sync/i)).toHaveCount(0);
  });

  await test.step('the founder invoices that time', async () => {
    await openSection(page, 'Invoices');
    await openTab(page, 'Unbilled time');
    await pressButton(page, /Generate invoice/);
    await clickButton(page, 'Preview');
    await clickButton(page, 'Issue invoice');
    await expect(page.getByRole('heading', { name: /^INV-\d{4}-0001$/ })).toBeVisible();
    await expect(page.getByText('1:30 × €40.00')).toBeVisible();
  });
});
