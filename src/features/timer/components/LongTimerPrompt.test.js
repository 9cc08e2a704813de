import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { pressButton, renderApp, renderSignedInApp } from '../../../../test/support/renderApp';

const HOUR_MS = 3_600_000;
const PROMPT_TITLE = 'Still working on it?';

async function createServerWithTimer(elapsedHours) {
  const server = await createFakeServer();
  const task = await server.createTask({ title: 'Layout' });
  const startedAt = new Date(Date.now() - elapsedHours * HOUR_MS).toISOString();
  await server.fetchJson('POST', '/time-entries', { taskId: task.id, startedAt });
  return server;
}

test('a timer under 12 hours does not prompt', async () => {
  await renderSignedInApp(createPhone(await createServerWithTimer(11.9)));

  await screen.findByRole('button', { name: 'Stop timer: Layout' });

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('editing a long timer logs the typed time', async () => {
  const server = await createServerWithTimer(14);
  await renderSignedInApp(createPhone(server));

  fireEvent.changeText(await screen.findByLabelText('Time worked'), '2:15');
  await pressButton('Stop and log this time');

  await waitFor(async () =>
    expect((await server.fetchJson('GET', '/time-entries')).items).toMatchObject([{ minutes: 135 }]),
  );
});

test('a confirmed timer keeps running without a prompt after a restart', async () => {
  const server = await createServerWithTimer(14);
  const phone = createPhone(server);
  const view = await renderSignedInApp(phone);
  await pressButton('Keep it running');
  await server.listRequests();

  view.unmount();
  renderApp(phone);

  expect(await screen.findByRole('button', { name: 'Stop timer: Layout' })).toBeOnTheScreen();
  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('a dismissed prompt returns after 12 more hours', async () => {
  await renderSignedInApp(createPhone(await createServerWithTimer(14)));
  await screen.findByText(PROMPT_TITLE);
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).toBeNull());

  const readClock = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => readClock() + 12.1 * HOUR_MS);

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  Date.now.mockRestore();
});
