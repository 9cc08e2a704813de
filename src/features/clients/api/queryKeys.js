export const clientKeys = {
  all: ['clients'],
  lists: ['clients', 'list'],
  list: (filter) => ['clients', 'list', filter],
  detail: (clientId) => ['clients', 'detail', clientId],
  contacts: (clientId) => ['clients', 'contacts', clientId],
};
