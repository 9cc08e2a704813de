const logins = require('../../dev/logins.json');
const { openSection, signIn } = require('../e2e/support/actions');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const SEARCH_REQUEST = /\/search\?query=unanswered/;

test('search with the demo company', async ({ page, context }) => {
  const field = page.getByLabel('Search the workspace');
  await signIn(page, logins.admin);
  await openSection(page, 'Search');
  await captureScreen(page, 'search/start');
  await field.fill('design');
  await page.getByRole('heading', { name: 'People' }).waitFor();
  await captureScreen(page, 'search/groups');
  await field.fill('the');
  await page.getByRole('tab', { name: 'Messages' }).click();
  const firstHit = page.getByRole('button', { name: / the / }).first();
  await firstHit.waitFor();
  await captureScreen(page, 'search/messages');
  await firstHit.click();
  await page.getByRole('button', { name: 'Open chat' }).waitFor();
  await captureScreen(page, 'search/message-context');
  await page.goto('/search');
  await captureScreen(page, 'search/recent');
  await field.fill('qx');
  await page.getByText('Type three letters').waitFor();
  await captureScreen(page, 'search/no-match');

  await stallRequests(page, SEARCH_REQUEST);
  await field.fill('');
  await page.getByText('Recent searches').waitFor();
  await page.waitForTimeout(500);
  await field.fill('unanswered');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'search/loading');
  await failRequests(page, SEARCH_REQUEST);
  await field.fill('unanswered again');
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'search/error');
  await context.setOffline(true);
  await field.fill('invoice');
  await page.getByRole('heading', { name: 'Offline' }).waitFor();
  await captureScreen(page, 'search/offline');
  await context.setOffline(false);

  await reopenInLanguage(page, 'uk', '/search?query=pdf');
  await page.getByRole('heading', { name: 'Файли' }).waitFor();
  await captureScreen(page, 'search/files.uk');
  await reopenInLanguage(page, 'pl', '/search?query=an');
  await page.getByRole('heading', { name: 'Osoby' }).waitFor();
  await captureScreen(page, 'search/short-query.pl');
});
