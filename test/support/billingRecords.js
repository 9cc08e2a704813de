/** @typedef {import('../../src/api/schema').components['schemas']} Schemas */

const UPDATED_AT = '2027-05-31T10:00:00Z';

export const buildPage = (...items) => ({ items, nextCursor: null });

/** @returns {Schemas['ProjectRead']} The project as a Member receives it. */
export function buildProject(fields) {
  return {
    id: 'project-1',
    name: 'Online shop',
    clientId: null,
    clientName: null,
    status: 'active',
    taskCount: 1,
    doneTaskCount: 0,
    loggedMinutes: 90,
    updatedAt: UPDATED_AT,
    canEdit: false,
    ...fields,
  };
}

/** @returns {Schemas['InvoiceRead']} A draft for three entries of 30 minutes at 40 EUR. */
export function buildInvoice(fields) {
  return {
    id: 'invoice-1',
    projectName: 'Online shop',
    number: null,
    status: 'draft',
    isStale: false,
    periodFrom: '2027-05-01',
    periodTo: '2027-05-31',
    currency: 'EUR',
    hourlyRate: '40.00',
    minutes: 90,
    lines: [
      { taskId: 'task-1', taskTitle: 'Basket', entryCount: 3, minutes: 90, rate: '40.00', amount: '60.00' },
    ],
    total: '60.00',
    taxRate: null,
    grossTotal: '60.00',
    seller: { legalName: 'Test Studio', bankAccount: '' },
    buyer: null,
    updatedAt: UPDATED_AT,
    ...fields,
  };
}
