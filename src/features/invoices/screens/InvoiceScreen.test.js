import { screen, waitFor } from '@testing-library/react-native';

import { buildInvoice, buildPage } from '../../../../test/support/billingRecords';
import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const ISSUED_FIELDS = { status: 'issued', number: 'INV-2027-0001', dueDate: '2027-06-14' };

let server;
let phone;

async function openInvoice(invoice) {
  server = await createFakeServer({ role: 'admin' });
  phone = createPhone(server);
  await server.scriptResponse('GET /invoices', { body: buildPage(invoice) });
  await server.scriptResponse('GET /invoices/invoice-1', { body: invoice });
  await server.scriptResponse('POST /invoices/invoice-1/.+', { body: invoice });
  await renderSignedInApp(phone);
  await openSection('Invoices');
  await pressButton(/Online shop/);
  await screen.findByText('Basket');
}

const listActions = async () =>
  (await server.listRequests()).filter(({ line }) => line.startsWith('POST /invoices'));

test('issuing sends the version that was previewed', async () => {
  const draft = buildInvoice();
  await openInvoice(draft);

  await pressButton('Issue invoice');

  await waitFor(async () =>
    expect(await listActions()).toMatchObject([
      { line: 'POST /invoices/invoice-1/issue', body: { updatedAt: draft.updatedAt } },
    ]),
  );
});

test('a draft cannot be issued offline', async () => {
  await openInvoice(buildInvoice());

  await phone.setOnline(false);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Issue invoice' })).toBeDisabled());
});

test('voiding is sent once it is confirmed', async () => {
  await openInvoice(buildInvoice(ISSUED_FIELDS));

  await pressButton('More actions');
  await pressButton('Void');
  await pressButton('Void invoice');

  await waitFor(async () =>
    expect(await listActions()).toMatchObject([{ line: 'POST /invoices/invoice-1/void' }]),
  );
});

test('marking an invoice paid can be undone', async () => {
  await openInvoice(buildInvoice(ISSUED_FIELDS));

  await pressButton('Mark paid');
  await pressButton('Undo');

  await waitFor(async () =>
    expect(await listActions()).toMatchObject([
      { line: 'POST /invoices/invoice-1/pay' },
      { line: 'POST /invoices/invoice-1/reopen' },
    ]),
  );
});

test('a paid invoice can be marked unpaid', async () => {
  await openInvoice(buildInvoice({ ...ISSUED_FIELDS, status: 'paid' }));

  await pressButton('More actions');
  await pressButton('Mark unpaid');

  await waitFor(async () =>
    expect(await listActions()).toMatchObject([{ line: 'POST /invoices/invoice-1/reopen' }]),
  );
});
