import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const OBJECTIVE = {
  id: 'objective',
  departmentId: null,
  title: 'Win retail',
  period: '2027-Q2',
  progress: 0.6,
  keyResults: [{ id: 'stored', title: 'Clients', unit: '', start: 0, target: 10, current: 6, progress: 0.6 }],
  updatedAt: '2027-05-03T09:00:00Z',
  canEdit: true,
};

test('adding a key result keeps the id of the stored one', async () => {
  const server = await createFakeServer({ role: 'admin' });
  await server.scriptResponse('GET /kpis', { body: { items: [], nextCursor: null } });
  await server.scriptResponse('GET /objectives$', { body: { items: [OBJECTIVE], nextCursor: null } });
  await server.scriptResponse('(GET|PATCH) /objectives/objective', { body: OBJECTIVE });
  await renderSignedInApp(createPhone(server));
  await openSection('Goals');
  await pressButton(/Win retail/);
  await pressButton('Actions: Win retail');
  await pressButton('Edit');

  await pressButton('Add key result');
  fireEvent.changeText(screen.getAllByLabelText('What to measure')[1], 'Leads');
  fireEvent.changeText(screen.getAllByLabelText('Target')[1], '20');
  await pressButton('Save');

  await waitFor(async () => {
    const request = (await server.listRequests()).find(({ line }) => line === 'PATCH /objectives/objective');
    expect(request.body.keyResults.map(({ id }) => id)).toEqual(['stored', undefined]);
  });
});
