const { openSection, signIn } = require('./support/actions');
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

test('a company goes from an empty database to two people on the app', async ({
  page,
  openPage,
  emptyServer,
}) => {
  test.slow();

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
    const colleaguePage = await openPage();
    await colleaguePage.goto(await receiveLink(COLLEAGUE.email, emptyServer.mailPath));
    await colleaguePage.getByLabel('Your name').fill('Łucja Zielińska');
    await colleaguePage.getByLabel('New password').fill(COLLEAGUE.password);
    await colleaguePage.getByRole('button', { name: 'Join' }).click();
    await expect(colleaguePage.getByRole('heading', { name: 'Welcome to Kava & Co' })).toBeVisible();
    await signIn(colleaguePage, COLLEAGUE);
  });

  await expect(page.getByRole('heading', { name: 'Set up your workspace' })).toBeHidden();
  await openSection(page, 'People');
  await expect(page.getByRole('button', { name: 'Łucja Zielińska' })).toBeVisible();
});
