import { fireEvent, screen } from '@testing-library/react-native';

import { buildInvoice, buildPage, buildProject } from '../../../../test/support/billingRecords';
import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const GENERATE_LABEL = 'Generate specification / invoice';
const ADMIN_FIELDS = { hourlyRate: '40.00', currency: 'EUR', unbilledMinutes: 90, canEdit: true };
const EMPTY_REPORT = { totalMinutes: 0, billableMinutes: 0, byMember: [], byTask: [], byDay: [] };

async function openProject(role) {
  const server = await createFakeServer({ role });
  const project = buildProject(role === 'admin' && ADMIN_FIELDS);
  await server.scriptResponse('GET /projects', { body: buildPage(project) });
  await server.scriptResponse('GET /projects/project-1', { body: project });
  await server.scriptResponse('GET /projects/project-1/report', { body: EMPTY_REPORT });
  await server.scriptResponse('GET /reports/unbilled', { body: { projects: [] } });
  await renderSignedInApp(createPhone(server));
  await openSection('Projects');
  await pressButton(/Online shop/);
  await screen.findByText('Total logged');
  return server;
}

test('a Manager is not offered an invoice', async () => {
  await openProject('manager');

  expect(screen.queryByRole('button', { name: GENERATE_LABEL })).toBeNull();
});

test('generating an invoice opens its preview', async () => {
  const server = await openProject('admin');
  await server.scriptResponse('POST /invoices', { body: buildInvoice() });
  await server.scriptResponse('GET /invoices/.+', { body: buildInvoice() });

  await pressButton(GENERATE_LABEL);
  await pressButton('Preview');

  expect(await screen.findByText('1:30 × €40.00')).toBeOnTheScreen();
  expect(screen.getAllByText('€60.00')).toHaveLength(3);
});

test('the proposed period includes time logged after the project was opened', async () => {
  const server = await openProject('admin');
  const unbilled = { projectId: 'project-1', firstDate: '2027-03-30', lastDate: '2027-05-12' };
  await server.clearScripts();
  await server.scriptResponse('GET /reports/unbilled', { body: { projects: [unbilled] } });
  await server.scriptResponse('POST /invoices', { status: 422, body: { code: 'nothing_to_bill' } });

  await pressButton(GENERATE_LABEL);
  await pressButton('Preview');
  await screen.findByText(/^Nothing to bill/);

  const request = (await server.listRequests()).find(({ line }) => line === 'POST /invoices');
  expect(request.body).toMatchObject({ periodFrom: '2027-03-30', periodTo: '2027-05-12' });
});

test('a period with no unbilled time says that there is nothing to bill', async () => {
  const server = await openProject('admin');
  await server.scriptResponse('POST /invoices', { status: 422, body: { code: 'nothing_to_bill' } });

  await pressButton(GENERATE_LABEL);
  await pressButton('Preview');

  expect(await screen.findByText(/^Nothing to bill/)).toBeOnTheScreen();
});

test('a reversed period is a field error', async () => {
  await openProject('admin');
  await pressButton(GENERATE_LABEL);

  await pressButton(/^To:/);
  fireEvent.changeText(await screen.findByLabelText('YYYY-MM-DD'), '2020-01-01');
  await pressButton('Done');
  await pressButton('Preview');

  expect(await screen.findByText('The end can’t be before the start.')).toBeOnTheScreen();
});

test('a rate with three decimals is refused instead of rounded', async () => {
  await openProject('admin');
  await pressButton('Edit project');

  fireEvent.changeText(await screen.findByLabelText('Hourly rate'), '40,005');
  await pressButton('Save');

  expect(await screen.findByText('Use at most 2 decimal places.')).toBeOnTheScreen();
});
