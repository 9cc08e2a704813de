import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServer } from '../../../../test/support/fakeServer';
import { createPhone } from '../../../../test/support/phone';
import { renderSignedInApp } from '../../../../test/support/renderApp';
import { convertToCalendarDate } from '../../../domain/dates';

async function waitForTick() {
  const getClockText = () => screen.getByRole('timer').props.children;
  const previousText = getClockText();
  await waitFor(() => expect(getClockText()).not.toBe(previousText));
}

test('a timer tick re-renders only what shows time', async () => {
  const server = await createFakeServer();
  for (const title of ['Running', 'Idle']) {
    const task = await server.createTask({ title });
    await server.fetchJson('PUT', `/day-plan/${convertToCalendarDate(Date.now())}/tasks/${task.id}`, {
      plannedMin: 60,
    });
    if (title === 'Running') {
      await server.fetchJson('POST', '/time-entries', {
        taskId: task.id,
        startedAt: new Date().toISOString(),
      });
    }
  }
  await renderSignedInApp(createPhone(server));
  await waitForTick();
  // A component that renders again gives its elements new props objects.
  const listStaticProps = () =>
    screen.getAllByText(/^(Running|Idle|My Day|Add task)$/).map((element) => element.props);
  const propsBeforeTick = listStaticProps();

  await waitForTick();

  expect(listStaticProps().filter((props) => !propsBeforeTick.includes(props))).toEqual([]);
});
