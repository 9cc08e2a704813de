const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const LINK_PATTERN = /^crewday:\/\/\/?([a-z-]+)(?:\?(.*))?$/;

/** The paths that another app may open, each with its id parameters. Forms and calls are left out. */
export const ID_PARAMS_BY_PATH = new Map(
  Object.entries({
    absence: ['eventId'],
    board: ['boardId'],
    boards: [],
    calendar: [],
    chats: [],
    client: ['clientId'],
    clients: [],
    conversation: ['chatId'],
    course: ['courseId'],
    courses: [],
    drives: [],
    goals: [],
    invoice: ['invoiceId'],
    kpi: ['kpiId'],
    meeting: ['eventId'],
    'my-day': [],
    notifications: [],
    objective: ['objectiveId'],
    people: [],
    profile: ['memberId'],
    project: ['projectId'],
    projects: [],
    settings: [],
    task: ['taskId'],
    wiki: [],
    'wiki-page': ['pageId'],
  }),
);

/** Screens trust their params, so `url` must have exactly the parameters of its path, each a UUID. */
export function isSupportedLink(url) {
  const [, path, query = ''] = LINK_PATTERN.exec(url) ?? [];
  const paramNames = ID_PARAMS_BY_PATH.get(path);
  const params = new URLSearchParams(query);
  return (
    paramNames?.length === [...params].length &&
    paramNames.every((name) => UUID_PATTERN.test(params.get(name)))
  );
}
