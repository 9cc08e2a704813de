export const invoiceKeys = {
  all: ['invoices'],
  lists: ['invoices', 'list'],
  list: (filter) => ['invoices', 'list', filter],
  detail: (invoiceId) => ['invoices', 'detail', invoiceId],
  entries: (invoiceId) => ['invoices', 'entries', invoiceId],
  unbilled: ['invoices', 'unbilled'],
  settings: ['invoices', 'settings'],
};
