export const memberKeys = {
  all: ['members'],
  list: (filter) => ['members', 'list', filter],
  detail: (memberId) => ['members', 'detail', memberId],
  editing: (memberId) => ['members', 'editing', memberId],
};
