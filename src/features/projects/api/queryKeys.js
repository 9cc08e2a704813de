export const projectKeys = {
  all: ['projects'],
  lists: ['projects', 'list'],
  list: (filter) => ['projects', 'list', filter],
  detail: (projectId) => ['projects', 'detail', projectId],
  taskLists: ['projects', 'tasks'],
  tasks: (filter) => ['projects', 'tasks', filter],
  currencies: (language) => ['currencies', language],
};
