const logins = require('../../dev/logins.json');
const { createPlannedTask, getCalendarDate, signIn } = require('../e2e/support/actions');
const { createApprovedAbsence, createMeeting, pickValue } = require('../e2e/support/calendar');
const { test } = require('../e2e/support/fixtures');
const { captureScreen, failRequests, reopenInLanguage, stallRequests } = require('./support/capture');

const CALENDAR_REQUEST = /\/calendar\?from=/;

const pressTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

test('calendar views and a meeting', async ({ page }) => {
  await signIn(page, logins.manager);
  await pressTab(page, 'Calendar');
  await pressTab(page, 'Development');
  await page
    .getByRole('button', { name: /Away until/ })
    .first()
    .waitFor();
  await captureScreen(page, 'calendar/day');
  await pressTab(page, 'Week');
  await captureScreen(page, 'calendar/week');
  await pressTab(page, 'Month');
  await captureScreen(page, 'calendar/month');

  await page.getByRole('button', { name: /One-to-one/ }).click();
  await page.getByText('Organiser').waitFor();
  await captureScreen(page, 'calendar/meeting');
  await page.getByRole('button', { name: 'Cancel meeting' }).click();
  await captureScreen(page, 'calendar/meeting-cancel');

  await page.goto(`/meeting-form?date=${getCalendarDate()}&hour=11`);
  await page.getByRole('button', { name: 'Attendees' }).click();
  await page.getByRole('checkbox', { name: /Marta/ }).click();
  await page.getByRole('checkbox', { name: /Tomasz/ }).click();
  await captureScreen(page, 'calendar/meeting-attendees');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'calendar/meeting-form');

  await reopenInLanguage(page, 'uk', '/calendar');
  await pressTab(page, 'День');
  await captureScreen(page, 'calendar/day.uk');
  await reopenInLanguage(page, 'pl', `/meeting-form?date=${getCalendarDate()}&hour=11`);
  await page.getByRole('button', { name: 'Uczestnicy' }).click();
  await captureScreen(page, 'calendar/meeting-attendees.pl');
});

test('absences', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/absences');
  await page.getByText('Moving flat').waitFor();
  await captureScreen(page, 'calendar/approvals');
  await page.getByRole('button', { name: 'Reject' }).first().click();
  await captureScreen(page, 'calendar/reject');

  await page.goto('/people');
  await page.getByText('Marta Wójcik').click();
  await page.getByText('marta@northlight.example').waitFor();
  await captureScreen(page, 'calendar/profile-away');

  await reopenInLanguage(page, 'pl', '/absences');
  await pressTab(page, 'Zespół');
  await page.getByText('Conference in Kraków').click();
  await page.getByText('Wycofaj').waitFor();
  await captureScreen(page, 'calendar/absence.pl');
});

test('calendar states', async ({ page, context, workspace }) => {
  const { member } = workspace;
  await stallRequests(page, CALENDAR_REQUEST);
  await signIn(page, member);
  await pressTab(page, 'Calendar');
  await captureScreen(page, 'calendar/loading');

  await failRequests(page, CALENDAR_REQUEST);
  await page.reload();
  await page.getByText('Couldn’t load this').waitFor();
  await captureScreen(page, 'calendar/error');

  await page.unrouteAll();
  await page.reload();
  await pressTab(page, 'Month');
  await page.getByText('Nothing on this day').waitFor();
  await captureScreen(page, 'calendar/empty');
  await context.setOffline(true);
  await captureScreen(page, 'calendar/offline');
  await context.setOffline(false);
  await page.goto('/absences');
  await page.getByText('No absences yet').waitFor();
  await captureScreen(page, 'calendar/absences-empty');

  await createApprovedAbsence(workspace, member, getCalendarDate(7), getCalendarDate(9));
  await page.goto('/absence-form');
  await pickValue(page, 'Last day', getCalendarDate(8));
  await page.getByRole('button', { name: 'Send request' }).click();
  await page.getByText('These dates overlap').waitFor();
  await captureScreen(page, 'calendar/absence-overlap');

  await createPlannedTask(workspace, member, { title: 'Checkout page layout', plannedMin: 7 * 60 });
  await createMeeting(member, { start: `${getCalendarDate()}T10:00Z`, end: `${getCalendarDate()}T11:30Z` });
  await page.goto('/my-day');
  await page.getByText('Today is overbooked').waitFor();
  await captureScreen(page, 'calendar/my-day');
});
