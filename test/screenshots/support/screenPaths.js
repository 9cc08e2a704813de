const { getCalendarDate } = require('../../e2e/support/actions');
const { createApiClient } = require('../../e2e/support/fixtures');

const PATHS_WITHOUT_PARAMS = `
  my-day boards board-form task-form task-templates task-template-form chats chat-form calendar meeting-form
  absences absence-form clients client-form projects project-form invoices billing-settings reports goals
  objective-form kpi-form people edit-profile courses course-form drives manage-drives wiki wiki-trash
  administration members invitations invite departments edit-workspace notifications notification-settings
  settings change-password import client-import trello-import export assistant search`
  .trim()
  .split(/\s+/)
  .map((name) => `/${name}`);

/** Returns a link to each screen of the workspace, with the ids of records that `login` can open. */
async function listScreenPaths(login) {
  const { accessToken } = await createApiClient()('POST', '/auth/login', login);
  const fetchJson = createApiClient(accessToken);
  async function fetchFirst(apiPath, isMatch = () => true) {
    const body = await fetchJson('GET', apiPath);
    return (body.items ?? body).find(isMatch);
  }

  const absence = (await fetchJson('GET', '/calendar-events?kind=absence')).items[0];
  const calendar = await fetchJson('GET', `/calendar?from=${getCalendarDate()}&to=${getCalendarDate(14)}`);
  const task = await fetchFirst('/tasks', ({ projectId, checklist }) => projectId && checklist.length > 0);
  const member = await fetchFirst('/members', ({ name }) => name.startsWith('Anna'));
  const chat = await fetchFirst('/chats', ({ kind }) => kind === 'team');
  const invoice = await fetchFirst('/invoices', ({ status }) => status === 'issued');
  const objective = await fetchFirst('/objectives');
  const course = await fetchJson('GET', `/courses/${(await fetchFirst('/courses')).id}`);
  const wikiPage = await fetchFirst('/wiki-pages/tree');

  const pathsWithParams = [
    `board?boardId=${task.boardId}`,
    `task?taskId=${task.id}`,
    `time-entry-form?taskId=${task.id}`,
    `conversation?chatId=${chat.id}`,
    `chat-details?chatId=${chat.id}`,
    `meeting?eventId=${calendar.meetings[0].eventId}`,
    `absence?eventId=${absence.id}`,
    `client?clientId=${task.clientId}`,
    `contact-form?clientId=${task.clientId}`,
    `project?projectId=${task.projectId}`,
    `invoice?invoiceId=${invoice.id}`,
    `invoice-entries?invoiceId=${invoice.id}`,
    `objective?objectiveId=${objective.id}`,
    `key-result?objectiveId=${objective.id}&keyResultId=${objective.keyResults[0].id}`,
    `kpi?kpiId=${(await fetchFirst('/kpis')).id}`,
    `profile?memberId=${member.id}`,
    `manage-member?memberId=${member.id}`,
    `development-plan?memberId=${member.id}`,
    `assessments?memberId=${member.id}`,
    `assessment-form?memberId=${member.id}`,
    `course?courseId=${course.id}`,
    `lesson?lessonId=${course.lessons[0].id}`,
    `lesson-form?lessonId=${course.lessons[0].id}`,
    `wiki-page?pageId=${wikiPage.id}`,
    `wiki-history?pageId=${wikiPage.id}`,
    `wiki-version?pageId=${wikiPage.id}&number=1`,
    `wiki-editor?pageId=${wikiPage.id}`,
    `drive-trash?driveId=${(await fetchFirst('/drives')).id}`,
  ].map((path) => `/${path}`);
  return [...PATHS_WITHOUT_PARAMS, ...pathsWithParams];
}

module.exports = { listScreenPaths, PATHS_WITHOUT_PARAMS };
