import axios from 'axios';

export const CREDENTIALS = { email: 'anna@example.com', password: 'correct password' };

/** Returns a client of a new, empty instance of the fake in test/fake_server. */
export async function createFakeServer({ role = 'member', workspaceCount = 1 } = {}) {
  const { data } = await axios.post(`${process.env.FAKE_SERVER_URL}/instances`, { role, workspaceCount });
  const url = `${process.env.FAKE_SERVER_URL}/${data.id}`;
  const { memberships, directory } = data;
  const client = axios.create({
    baseURL: url,
    headers: { Authorization: `Bearer control:${memberships[0]?.id}` },
  });

  /** Calls the API as another device would: unlogged, and untouched by faults. */
  const fetchJson = async (method, path, body) =>
    (await client.request({ method, url: path, data: body })).data;

  return {
    url,
    memberships,
    directory,
    memberId: memberships[0]?.memberId,
    fetchJson,
    createTask: (fields) => fetchJson('POST', '/tasks', { boardId: directory.boards[0].id, ...fields }),
    /** Edits the task's current version, as a colleague would. */
    async updateTask(taskId, fields) {
      const { updatedAt } = await fetchJson('GET', `/tasks/${taskId}`);
      return fetchJson('PATCH', `/tasks/${taskId}`, { ...fields, updatedAt });
    },
    listTasks: async () => (await fetchJson('GET', '/tasks')).items,
    /** Resolves to the app's requests so far, each `{line: "GET /tasks", query, body}`. */
    listRequests: () => fetchJson('GET', '/control/requests'),
    expireAccessTokens: () => fetchJson('POST', '/control/expire-access-tokens'),
    /**
     * Answers the requests whose "METHOD /path" matches the regular expression `pattern` with `status` and
     * `body`, `count` times or forever. With `isApplied` the request takes effect first: a lost response.
     */
    scriptResponse: (pattern, { status = 200, body = null, count = null, isApplied = false }) =>
      fetchJson('POST', '/control/scripts', { pattern, status, body, count, isApplied }),
    clearScripts: () => fetchJson('DELETE', '/control/scripts'),
  };
}
