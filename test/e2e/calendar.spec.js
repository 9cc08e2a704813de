const { clickButton, createPlannedTask, createTask, getCalendarDate, signIn } = require('./support/actions');
const { createApprovedAbsence, createMeeting, pickValue, requestAbsence } = require('./support/calendar');
const { expect, test } = require('./support/fixtures');

/** Signs in and opens 13 May 2047 of a meeting that is on each Monday at 10:00 from 6 May. */
async function openSecondDateOfSeries(page, member) {
  await createMeeting(member, {
    start: '2047-05-06T10:00+02:00',
    end: '2047-05-06T10:30+02:00',
    repeat: 'weekly',
  });
  await signIn(page, member);
  await page.goto('/calendar?date=2047-05-13');
  await page.getByRole('button', { name: /^Sprint planning/ }).click();
}

async function listStarts(member) {
  const { meetings } = await member.fetchJson('GET', '/calendar?from=2047-05-06&to=2047-05-20');
  return meetings.map(({ start }) => start);
}

test('acceptance 9: a request inside an approved absence is refused with its dates', async ({
  page,
  workspace,
}) => {
  await createApprovedAbsence(workspace, workspace.member, '2047-05-03', '2047-05-05');
  await signIn(page, workspace.member);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('button', { name: 'New', exact: true }).click();
  await page.getByRole('button', { name: 'Request absence' }).click();

  await pickValue(page, 'First day', '2047-05-04');
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(
    page.getByText('These dates overlap an approved absence: 3 May 2047 – 5 May 2047'),
  ).toBeVisible();
  const { items } = await workspace.member.fetchJson('GET', '/calendar-events');
  expect(items).toHaveLength(1);
});

test('a Manager approves a request from the approval list', async ({ page, workspace }) => {
  const absence = await requestAbsence(workspace.member, '2047-05-03', '2047-05-05');
  await signIn(page, workspace.manager);
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByRole('button', { name: 'Absences, 1 request to review' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('No requests to review')).toBeVisible();
  const stored = await workspace.member.fetchJson('GET', `/calendar-events/${absence.id}`);
  expect(stored.absenceStatus).toBe('approved');
});

test('a meeting is created from an empty hour, showing who is busy', async ({ page, workspace }) => {
  await createMeeting(workspace.colleague, {
    start: '2047-05-06T11:00+02:00',
    end: '2047-05-06T11:30+02:00',
  });
  await signIn(page, workspace.member);
  await page.goto('/calendar?date=2047-05-06');

  await page.getByRole('button', { name: 'New meeting on 6 May 2047 at 11:00' }).click();
  await page.getByLabel('Title').fill('Design review');
  await page.getByRole('button', { name: 'Attendees' }).click();
  await page.getByRole('checkbox', { name: /Tomasz Baran.*Busy 11:00–11:30/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Create meeting' }).click();

  await expect(page.getByRole('button', { name: 'Design review, 11:00–12:00 · 2 people' })).toBeVisible();
});

test('a series is moved from a later date, and that date is then cancelled alone', async ({
  page,
  workspace,
}) => {
  const { member } = workspace;
  await openSecondDateOfSeries(page, member);

  await clickButton(page, 'Edit');
  await clickButton(page, 'All dates');
  await pickValue(page, 'Starts, time', '12:00');
  await clickButton(page, 'Save');
  await clickButton(page, 'Sprint planning, 12:00–12:30');
  await page.getByRole('button', { name: 'Cancel meeting' }).click();
  await page.getByRole('button', { name: /Only this date/ }).click();

  await expect(page.getByText('Meeting cancelled')).toBeVisible();
  expect(await listStarts(member)).toEqual(['2047-05-06T10:00:00Z', '2047-05-20T10:00:00Z']);
});

for (const { scopeLabel, expectedStarts } of [
  {
    scopeLabel: 'Only this date',
    expectedStarts: ['2047-05-06T08:00:00Z', '2047-05-13T10:00:00Z', '2047-05-20T08:00:00Z'],
  },
  {
    scopeLabel: 'This and all later dates',
    expectedStarts: ['2047-05-06T08:00:00Z', '2047-05-13T10:00:00Z', '2047-05-20T10:00:00Z'],
  },
]) {
  test(`"${scopeLabel}" moves no other date of a series`, async ({ page, workspace }) => {
    await openSecondDateOfSeries(page, workspace.member);

    await clickButton(page, 'Edit');
    await page.getByRole('button', { name: scopeLabel }).click();
    await pickValue(page, 'Starts, time', '12:00');
    await clickButton(page, 'Save');

    await expect(page.getByRole('button', { name: 'Sprint planning, 12:00–12:30' })).toBeVisible();
    expect(await listStarts(workspace.member)).toEqual(expectedStarts);
  });
}

test('a series is cancelled from one of its dates on', async ({ page, workspace }) => {
  await openSecondDateOfSeries(page, workspace.member);

  await clickButton(page, 'Cancel meeting');
  await clickButton(page, 'This and all later dates');

  await expect(page.getByText('Meeting cancelled')).toBeVisible();
  expect(await listStarts(workspace.member)).toEqual(['2047-05-06T08:00:00Z']);
});

test('overlapping meetings in the week open from a list', async ({ page, workspace }) => {
  const times = { start: '2047-05-06T10:00+02:00', end: '2047-05-06T11:00+02:00' };
  await createMeeting(workspace.member, times);
  await createMeeting(workspace.member, { ...times, title: 'Interview', notes: 'Ask for a portfolio' });
  await signIn(page, workspace.member);
  await page.goto('/calendar?date=2047-05-06');
  await page.getByRole('tab', { name: 'Week' }).click();

  await page.getByRole('button', { name: /^2 meetings/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Interview' }).click();

  await expect(page.getByText('Ask for a portfolio')).toBeVisible();
});

test('a swipe to the left shows the next period', async ({ page, workspace }) => {
  await signIn(page, workspace.member);
  await page.goto('/calendar?date=2047-05-31');
  await page.getByRole('button', { name: /at 11:00/ }).waitFor();

  await page.mouse.move(330, 450);
  await page.mouse.down();
  await page.mouse.move(90, 450, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'June 2047' })).toBeVisible();
});

test('My Day warns as soon as an invitation overbooks the day', async ({ page, workspace }) => {
  const { member, manager } = workspace;
  await createPlannedTask(workspace, member, { title: 'Checkout page layout', plannedMin: 7 * 60 });
  await signIn(page, member);

  await createMeeting(manager, {
    start: `${getCalendarDate()}T10:00Z`,
    end: `${getCalendarDate()}T11:30Z`,
    attendeeIds: [member.id],
  });

  await expect(page.getByText('Today is overbooked by 30 min')).toBeVisible();
});

test('a deadline opens its task', async ({ page, workspace }) => {
  const { member } = workspace;
  await createTask(workspace, member, {
    title: 'Send the estimate',
    description: 'Include the photo shoot',
    performerId: member.id,
    deadline: '2047-05-06',
  });
  await signIn(page, member);
  await page.goto('/calendar?date=2047-05-06');

  await page.getByRole('button', { name: 'Send the estimate' }).click();

  await expect(page.getByText('Include the photo shoot')).toBeVisible();
});

test('the performer picker marks a colleague who is away', async ({ page, workspace }) => {
  await createApprovedAbsence(workspace, workspace.colleague, getCalendarDate(), getCalendarDate(2));
  await signIn(page, workspace.member);
  await page.goto(`/task-form?boardId=${workspace.boardId}`);

  await page.getByRole('button', { name: /^Performer/ }).click();

  await expect(page.getByRole('radio', { name: /Tomasz Baran.*Away until/ })).toBeVisible();
});

test('a member extends their pending request', async ({ page, workspace }) => {
  const absence = await requestAbsence(workspace.member, '2047-05-03', '2047-05-05');
  await signIn(page, workspace.member);
  await page.goto(`/absence?eventId=${absence.id}`);

  await clickButton(page, 'Edit request');
  await pickValue(page, 'Last day', '2047-05-07');
  await clickButton(page, 'Save');

  await expect(page.getByText('· 5 days')).toBeVisible();
});

test('extending an approved absence sends it for review again', async ({ page, workspace }) => {
  const absence = await createApprovedAbsence(workspace, workspace.member, '2047-05-03', '2047-05-05');
  await signIn(page, workspace.member);
  await page.goto(`/absence?eventId=${absence.id}`);

  await clickButton(page, 'Edit request');
  await pickValue(page, 'Last day', '2047-05-07');
  await clickButton(page, 'Save');

  await expect(page.getByText('Pending')).toBeVisible();
});

test('a Manager revokes an approval', async ({ page, workspace }) => {
  const absence = await createApprovedAbsence(workspace, workspace.member, '2047-05-03', '2047-05-05');
  await signIn(page, workspace.manager);
  await page.goto(`/absence?eventId=${absence.id}`);

  await clickButton(page, 'Revoke approval');
  await clickButton(page, 'Reject');

  await expect(page.getByText('Rejected', { exact: true })).toBeVisible();
});

test('dates that change while the approval sheet is open are not approved', async ({ page, workspace }) => {
  const { id, updatedAt } = await requestAbsence(workspace.member, '2047-05-03', '2047-05-05');
  await signIn(page, workspace.manager);
  await page.goto(`/absence?eventId=${id}`);
  await clickButton(page, 'Approve');
  await workspace.member.fetchJson('PATCH', `/calendar-events/${id}/request`, {
    endDate: '2047-05-20',
    updatedAt,
  });
  await page.getByText('· 18 days').waitFor();

  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('Someone else changed this first')).toBeVisible();
});
