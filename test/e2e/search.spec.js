const { clickButton, createTask, openSection, signIn } = require('./support/actions');
const { createProject } = require('./support/billing');
const { expect, test } = require('./support/fixtures');

async function searchFor(page, member, text) {
  await signIn(page, member);
  await openSection(page, 'Search');
  await page.getByLabel('Search the workspace').fill(text);
}

test('a message beyond the newest page opens between its neighbours', async ({ page, workspace }) => {
  const { member, colleague } = workspace;
  const chat = await colleague.fetchJson('POST', '/chats', { kind: 'personal', memberIds: [member.id] });
  for (let index = 0; index < 80; index += 1) {
    const text = index === 22 ? 'Договір підписано' : `Update ${index}`;
    await colleague.fetchJson('POST', `/chats/${chat.id}/messages`, { text });
  }

  await searchFor(page, member, 'договір');
  await page.getByRole('button', { name: 'Договір підписано' }).click();

  await expect(page.getByText('Update 21')).toBeInViewport();
  await expect(page.getByText('Update 23')).toBeInViewport();
});

test('a search that led to a record is offered again', async ({ page, workspace }) => {
  await createTask(workspace, workspace.member, { title: 'Łucja’s contract' });
  await searchFor(page, workspace.member, 'lucja');
  await page.getByRole('button', { name: 'Łucja’s contract' }).click();
  await expect(page).toHaveURL(/taskId/);

  await page.goto('/search');
  await clickButton(page, 'lucja');

  await expect(page.getByRole('button', { name: 'Łucja’s contract' })).toBeVisible();
});

test('a project hit opens the project', async ({ page, workspace }) => {
  await createProject(workspace, { name: 'Spring campaign' });
  await searchFor(page, workspace.member, 'spring');

  await page.getByRole('button', { name: /Spring campaign/ }).click();

  await expect(page.getByText('Total logged')).toBeVisible();
});
