const { clickButton, getCalendarDate, signIn } = require('./support/actions');
const { expect, test } = require('./support/fixtures');

const findText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function editRecord(page, name, label, text) {
  await page.getByRole('button', { name: `Actions: ${name}` }).click();
  await clickButton(page, 'Edit');
  await page.getByLabel(label, { exact: true }).fill(text);
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
}

async function deleteRecord(page, name) {
  await page.getByRole('button', { name: `Actions: ${name}` }).click();
  await clickButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: /^Delete “/ })
    .getByRole('button', { name: 'Delete' })
    .click();
}

test('a KPI is renamed and then deleted', async ({ page, workspace }) => {
  await workspace.admin.fetchJson('POST', '/kpis', { name: 'Leads', target: 10, current: 4 });
  await signIn(page, workspace.admin);
  await page.goto('/goals');
  await page.getByRole('button', { name: /Leads/ }).click();

  await editRecord(page, 'Leads', 'Name', 'New clients');
  await deleteRecord(page, 'New clients');

  await expect(page.getByRole('heading', { name: 'Goals' })).toBeVisible();
  await expect(page.getByText('New clients')).toHaveCount(0);
});

test('an objective is renamed and then deleted', async ({ page, workspace }) => {
  const [year, month] = getCalendarDate().split('-');
  await workspace.admin.fetchJson('POST', '/objectives', {
    scope: 'company',
    title: 'Grow',
    period: `${year}-Q${Math.ceil(month / 3)}`,
    keyResults: [{ title: 'Clients', start: 0, target: 5 }],
  });
  await signIn(page, workspace.admin);
  await page.goto('/goals');
  await page.getByRole('button', { name: /Grow/ }).click();

  await editRecord(page, 'Grow', 'Objective', 'Grow abroad');
  await deleteRecord(page, 'Grow abroad');

  await expect(page.getByText(/^No objectives for/)).toBeVisible();
});

test('a mistyped check-in is corrected', async ({ page, workspace }) => {
  const objective = await workspace.admin.fetchJson('POST', '/objectives', {
    scope: 'company',
    title: 'Grow',
    period: '2027',
    keyResults: [{ title: 'Clients', start: 0, target: 5, current: 40 }],
  });
  await signIn(page, workspace.admin);
  await page.goto(`/key-result?objectiveId=${objective.id}&keyResultId=${objective.keyResults[0].id}`);

  await editRecord(page, '40', 'Value', '4');

  await expect(findText(page, '4 of 5')).toBeVisible();
});

test('a KPI value is moved to another date', async ({ page, workspace }) => {
  const kpi = await workspace.admin.fetchJson('POST', '/kpis', { name: 'Leads', target: 10, current: 4 });
  await signIn(page, workspace.admin);
  await page.goto(`/kpi?kpiId=${kpi.id}`);

  await page.getByRole('button', { name: 'Actions: 4' }).click();
  await clickButton(page, 'Edit');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByLabel('YYYY-MM-DD').fill('2024-05-03');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Actions: 4' })).toHaveAccessibleName(/3 May 2024/);
});

test('a course is renamed and then deleted', async ({ page, workspace }) => {
  await workspace.admin.fetchJson('POST', '/courses', { title: 'Safety' });
  await signIn(page, workspace.admin);
  await page.goto('/courses');
  await page.getByRole('button', { name: /Safety/ }).click();

  await editRecord(page, 'Safety', 'Title', 'Security');
  await deleteRecord(page, 'Security');

  await expect(page.getByText('No courses yet')).toBeVisible();
});

test('an edited lesson shows its new text', async ({ page, workspace }) => {
  const { admin } = workspace;
  const course = await admin.fetchJson('POST', '/courses', { title: 'Safety' });
  const lesson = await admin.fetchJson('POST', `/courses/${course.id}/lessons`, { title: 'Passwords' });
  await signIn(page, admin);
  await page.goto(`/lesson?lessonId=${lesson.id}`);

  await editRecord(page, 'Passwords', 'Text', 'Use a **manager**.');

  await expect(findText(page, 'Use a manager.')).toBeVisible();
});

test('courses are reordered', async ({ page, workspace }) => {
  for (const title of ['Safety', 'Sales']) {
    await workspace.admin.fetchJson('POST', '/courses', { title });
  }
  await signIn(page, workspace.admin);
  await page.goto('/courses');

  await clickButton(page, 'Reorder courses');
  await clickButton(page, 'Move up: Sales');
  await clickButton(page, 'Save');

  // The list recycles its rows, so their order in the DOM is not their order on screen.
  const getTop = async (title) => (await findText(page, title).boundingBox()).y;
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(async () => (await getTop('Sales')) < (await getTop('Safety'))).toBe(true);
});

test('a plan step is renamed and then deleted', async ({ page, workspace }) => {
  const { manager, member } = workspace;
  const step = { title: 'Lead a demo', dueDate: getCalendarDate(30) };
  await manager.fetchJson('POST', `/members/${member.id}/development-plan/items`, step);
  await signIn(page, manager);
  await page.goto(`/profile?memberId=${member.id}`);

  await editRecord(page, step.title, 'What to do', 'Lead a workshop');
  await deleteRecord(page, 'Lead a workshop');

  await expect(page.getByText('No plan yet')).toBeVisible();
});

test('an assessment is edited and then deleted', async ({ page, workspace }) => {
  const { manager, member } = workspace;
  await manager.fetchJson('POST', `/members/${member.id}/assessments`, { score: 3, date: '2024-05-03' });
  await signIn(page, manager);
  await page.goto(`/profile?memberId=${member.id}`);

  await editRecord(page, 'Assessment of 3 May 2024', 'Comment', 'A steady quarter');
  await expect(findText(page, 'A steady quarter')).toBeVisible();
  await deleteRecord(page, 'Assessment of');

  await expect(page.getByText('No assessments yet')).toBeVisible();
});
