import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { openSection, pressButton, renderSignedInApp } from '../../../../test/support/renderApp';

const KPI = {
  id: 'kpi',
  name: 'New clients',
  unit: '',
  source: 'manual',
  target: 1000,
  current: 999,
  attainment: 0.999,
  history: [],
};

async function openGoals({ role, kpis = [] }) {
  const server = await createFakeServer({ role });
  await server.scriptResponse('GET /kpis', { body: { items: kpis, nextCursor: null } });
  await server.scriptResponse('GET /objectives', { body: { items: [], nextCursor: null } });
  await renderSignedInApp(createPhone(server));
  await openSection('Goals');
}

test('a member is told who sets the goals of the company', async () => {
  await openGoals({ role: 'member' });

  expect(await screen.findByText('An Admin sets the company’s goals.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New objective' })).toBeNull();
});

test('an empty dashboard offers an Admin the first KPI', async () => {
  await openGoals({ role: 'admin' });

  await pressButton(/Add the first KPI/);

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a KPI just short of its target does not round up to 100%', async () => {
  await openGoals({ role: 'member', kpis: [KPI] });

  expect(await screen.findByText('99%')).toBeOnTheScreen();
});

test('a target equal to the start shows an error under the field', async () => {
  await openGoals({ role: 'admin' });
  await pressButton('New objective');
  fireEvent.changeText(await screen.findByLabelText('Target'), '0');

  await pressButton('Save');

  expect(await screen.findByText('The target must differ from the start.')).toBeOnTheScreen();
});
