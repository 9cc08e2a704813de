const logins = require('../../dev/logins.json');
const { clickButton, createPlannedTask, getCalendarDate, signIn } = require('../e2e/support/actions');
const { createApprovedAbsence, createMeeting, pickValue } = require('../e2e/support/calendar');
const { test } = require('../e2e/support/fixtures');
const { captureScreen } = require('./support/capture');

const clickTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const clickFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

test('calendar views', async ({ page }) => {
  await signIn(page, logins.manager);
  await clickTab(page, 'Calendar');
  await clickTab(page, 'Development');
  await page
    .getByRole('button', { name: /Away until/ })
    .first()
    .waitFor();
  await captureScreen(page, 'calendar/day');
  await clickTab(page, 'Month');
  await captureScreen(page, 'calendar/month');
  await clickTab(page, 'Week');
  await captureScreen(page, 'calendar/week');
  await clickFirstButton(page, /^\d+ meetings:/);
  await captureScreen(page, 'calendar/overlapping-meetings');
  await clickButton(page, 'Close');
  await clickButton(page, 'New');
  await captureScreen(page, 'calendar/new');
});

test('a series', async ({ page, workspace }) => {
  await createMeeting(workspace.member, {
    start: `${getCalendarDate(-7)}T10:00Z`,
    end: `${getCalendarDate(-7)}T11:00Z`,
    repeat: 'weekly',
    notes: 'Agree the scope of the next two weeks.\nhttps://meet.example/sprint',
    attendeeIds: [workspace.colleague.id],
  });
  await signIn(page, workspace.member);
  await clickFirstButton(page, 'Sprint planning');
  await page.getByText('Organiser').waitFor();
  await captureScreen(page, 'calendar/meeting');
  await clickButton(page, 'Cancel meeting');
  await captureScreen(page, 'calendar/meeting-cancel');
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit');
  await captureScreen(page, 'calendar/meeting-edit-scope');
  await clickFirstButton(page, 'Only this date');
  await page.getByLabel('Title').fill('Release planning');
  await captureScreen(page, 'calendar/meeting-edit-occurrence');
  await clickButton(page, 'Save');
  await clickFirstButton(page, /^Release planning,/);
  await page.getByText('Part of a series').last().waitFor();
  await captureScreen(page, 'calendar/meeting-edited-occurrence');
});

test('a new meeting', async ({ page }) => {
  await signIn(page, logins.manager);
  await page.goto(`/meeting-form?date=${getCalendarDate()}&hour=11`);
  await clickFirstButton(page, 'Attendees');
  await page.getByRole('checkbox', { name: /Marta/ }).click();
  await page.getByRole('checkbox', { name: /Tomasz/ }).click();
  await captureScreen(page, 'calendar/meeting-attendees');
  await clickButton(page, 'Done');
  await pickValue(page, 'Ends, time', '10:00');
  await clickButton(page, 'Create meeting');
  await captureScreen(page, 'calendar/meeting-form-errors');
});

test('absences of a team', async ({ page }) => {
  await signIn(page, logins.admin);
  await page.goto('/absences');
  await page.getByText('Moving flat').waitFor();
  await captureScreen(page, 'calendar/approvals');
  await clickFirstButton(page, 'Reject');
  await captureScreen(page, 'calendar/reject');
  await clickButton(page, 'Close');
  await clickTab(page, 'Team');
  await page.getByText('Conference in Kraków').click();
  await page.getByText('Revoke approval').waitFor();
  await captureScreen(page, 'calendar/absence');
  await clickButton(page, 'Delete');
  await captureScreen(page, 'calendar/absence-delete');
});

test('absences of a member', async ({ page, workspace }) => {
  const { member } = workspace;
  const absence = await createApprovedAbsence(workspace, member, getCalendarDate(7), getCalendarDate(9));
  await signIn(page, member);
  await page.goto(`/absence-form?eventId=${absence.id}`);
  await page.getByText('needs approval again').waitFor();
  await captureScreen(page, 'calendar/absence-edit-approved');

  await page.goto('/absence-form');
  await pickValue(page, 'Last day', getCalendarDate(8));
  await clickButton(page, 'Send request');
  await page.getByText('These dates overlap').waitFor();
  await captureScreen(page, 'calendar/absence-overlap');
});

test('an overbooked day', async ({ page, workspace }) => {
  const { member } = workspace;
  await createPlannedTask(workspace, member, { title: 'Checkout page layout', plannedMin: 7 * 60 });
  await createMeeting(member, { start: `${getCalendarDate()}T10:00Z`, end: `${getCalendarDate()}T11:30Z` });
  await signIn(page, member);
  await page.getByText('Today is overbooked').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar/my-day');
});
