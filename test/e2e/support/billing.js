const { createTask, getCalendarDate } = require('./actions');

function createProject(workspace, fields) {
  return workspace.admin.fetchJson('POST', '/projects', {
    name: 'Online shop',
    hourlyRate: '40',
    currency: 'EUR',
    ...fields,
  });
}

/** Logs `minutes` on `task`, starting today at noon UTC. */
function logMinutes(member, task, minutes) {
  const startedAt = new Date(`${getCalendarDate()}T12:00:00Z`);
  const stoppedAt = new Date(startedAt.getTime() + minutes * 60_000);
  return member.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt, stoppedAt });
}

/** Creates a project at 40 EUR with one task, and an entry of the member for each of `entryMinutes`. */
async function createLoggedProject(workspace, entryMinutes) {
  const project = await createProject(workspace);
  const task = await createTask(workspace, workspace.member, { title: 'Basket', projectId: project.id });
  for (const minutes of entryMinutes) {
    await logMinutes(workspace.member, task, minutes);
  }
  return { project, task };
}

async function openInvoicePreview(page, project) {
  await page.goto(`/project?projectId=${project.id}`);
  await page.getByRole('button', { name: 'Generate specification / invoice' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('heading', { name: 'Invoice preview' }).waitFor();
}

module.exports = { createLoggedProject, createProject, logMinutes, openInvoicePreview };
