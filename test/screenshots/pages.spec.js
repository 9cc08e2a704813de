const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../dev/backend');
const { clickButton } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { receiveLink } = require('../e2e/support/mail');

const LONG_NAME = 'Konstantynopolitańczykowianeczka-Вернигоренко Międzynarodowa';

/** The server renders one language per request, so `captureScreen`'s variants do not apply to its pages. */
async function capturePage(page, name, colorScheme = 'light') {
  await page.emulateMedia({ colorScheme });
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, `screenshots/pages/${name}.png`), fullPage: true });
}

test.use({ viewport: { width: 360, height: 640 } });

test('sign-up pages', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/sign-up`);
  await capturePage(page, 'sign-up.light');
  await page.goto(`${serverUrl}/sign-up?lang=pl`);
  await clickButton(page, 'Dalej');
  await page.getByRole('alert').first().waitFor();
  await capturePage(page, 'sign-up-errors.pl', 'dark');
  await page.goto(`${serverUrl}/forgot-password?lang=uk`);
  await capturePage(page, 'forgot-password.uk');
  await page.goto(`${serverUrl}/reset-password/unknown?lang=pl`);
  await capturePage(page, 'invalid-link.pl');
});

test('invitation pages', async ({ page, workspace }) => {
  const email = `${workspace.id}@northlight.example`;
  const { updatedAt } = await workspace.admin.fetchJson('GET', '/workspace');
  await workspace.admin.fetchJson('PATCH', '/workspace', { name: LONG_NAME, updatedAt });
  await workspace.admin.fetchJson('POST', '/invitations', { email, locale: 'uk' });
  await page.goto(await receiveLink(email));
  await capturePage(page, 'accept-invitation.uk');
  await page.getByLabel('Ваше ім’я та прізвище').fill('Ірина Бойко');
  await page.getByLabel('Новий пароль').fill('a password chosen later');
  await clickButton(page, 'Приєднатися');
  await page.getByText('Адреса сервера').waitFor();
  await capturePage(page, 'invitation-accepted.uk', 'dark');
});
