import { act, screen, waitFor } from '@testing-library/react-native';

import { buildCall, buildParticipant } from '../../../test/support/fakeCalls';
import { createFakeServer } from '../../../test/support/fakeServer';
import { createPhone } from '../../../test/support/phone';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { startSignedInRuntime, stopRuntime } from '../../../test/support/startRuntime';
import { workspaceSelected } from '../../store';

const PIOTR = buildParticipant('piotr', 'joined', 'remote-peer');

test('opening another workspace hangs up before the socket closes, and frees the devices', async () => {
  const server = await createFakeServer({ workspaceCount: 2 });
  const phone = createPhone(server);
  const { callAudio, callMedia, pushGateway } = phone.services;
  const [{ id: workspaceId, memberId }, otherWorkspace] = server.memberships;
  await server.scriptResponse('GET /calls/ice-configuration', { body: { iceServers: [] } });
  const runtime = await startSignedInRuntime(phone);
  runtime.store.dispatch(workspaceSelected(workspaceId));
  await stopRuntime(runtime);
  renderApp(phone);
  await screen.findAllByText('My Day');
  const steps = [];
  async function emitWithAck(event, { peerId }) {
    steps.push(event);
    return {
      ok: true,
      data: buildCall([PIOTR, buildParticipant(memberId, 'joined', peerId)], { revision: 2 }),
    };
  }
  Object.assign(phone.socket, {
    connected: true,
    timeout: () => ({ emitWithAck }),
    disconnect: () => steps.push('disconnect'),
  });
  act(() =>
    phone.socket.receiveEvent('call:invite', buildCall([PIOTR, buildParticipant(memberId, 'ringing')])),
  );
  await pressButton('Accept');
  await waitFor(() => expect(callMedia.connections).toHaveLength(1));

  act(() => pushGateway.tap({ id: 'push', workspaceId: otherWorkspace.id, target: { screen: 'Settings' } }));

  await waitFor(() => expect(steps.slice(-2)).toEqual(['call:end', 'disconnect']));
  expect([...callMedia.openTracks, ...callAudio.running]).toEqual([]);
});
