import { screen, waitFor } from '@testing-library/react-native';

import { buildPickedFile, buildStoredFile } from '../../../test/support/fakeFiles';
import { createFakeServer } from '../../../test/support/fakeServer';
import { createPhone } from '../../../test/support/phone';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { startSignedInRuntime, stopRuntime } from '../../../test/support/startRuntime';

const MAX_FILE_BYTES = 100 * 1024 * 1024;

const buildAttachment = () => ({ id: crypto.randomUUID(), file: buildStoredFile(), canDelete: false });

async function openTask(attachments = []) {
  const server = await createFakeServer();
  const phone = createPhone(server);
  const task = await server.createTask({ title: 'Basket' });
  await server.scriptResponse('GET /tasks/.*/attachments', {
    body: { items: attachments, nextCursor: null },
  });
  await server.scriptResponse('POST /tasks/.*/attachments', { body: buildAttachment() });
  await server.scriptResponse('POST /files', { body: buildStoredFile() });
  await stopRuntime(await startSignedInRuntime(phone));
  const target = { screen: 'Task', params: { taskId: task.id } };
  phone.services.pushGateway.tap({ id: task.id, workspaceId: server.memberships[0].id, target });
  renderApp(phone);
  return { server, ...phone.services };
}

async function attachDocuments(filePicker, files) {
  filePicker.pickDocuments.mockResolvedValue(files);
  await pressButton('Attach');
  await pressButton('Document');
}

test('a file past 100 MB is refused by name before it is sent, and the others are uploaded', async () => {
  const { server, filePicker } = await openTask();

  await attachDocuments(filePicker, [
    buildPickedFile({ name: 'film.mov', size: MAX_FILE_BYTES + 1 }),
    buildPickedFile({ name: 'brief.pdf', size: MAX_FILE_BYTES }),
  ]);

  expect(await screen.findByText('Over the 100 MB limit: film.mov')).toBeOnTheScreen();
  await screen.findByRole('button', { name: /^brief.pdf/ });
  const uploads = (await server.listRequests()).filter(({ line }) => line === 'POST /files');
  expect(uploads.map(({ query }) => query.name)).toEqual(['brief.pdf']);
});

test('a failed upload shows its cause and succeeds on Retry', async () => {
  const { server, filePicker } = await openTask();
  await server.scriptResponse('POST /files', { status: 503, body: { code: 'unavailable' }, count: 3 });
  await attachDocuments(filePicker, [buildPickedFile()]);
  await screen.findByText(/The server is unavailable/);

  await pressButton('Retry: brief.pdf');

  expect(await screen.findByRole('button', { name: /^brief.pdf/ })).toBeOnTheScreen();
});

test('refused camera access is explained', async () => {
  const { filePicker } = await openTask();
  filePicker.takePhoto.mockResolvedValue(null);

  await pressButton('Attach');
  await pressButton('Take a photo');

  expect(await screen.findByText('Crewday has no access to the camera.')).toBeOnTheScreen();
});

test('pressing a document opens it in the share sheet', async () => {
  const attachment = buildAttachment();
  const { fileSystem } = await openTask([attachment]);

  await pressButton(/^brief.pdf/);

  const uri = `file:///downloads/files/${attachment.file.fileKey}/brief.pdf`;
  await waitFor(() =>
    expect(fileSystem.shareFile).toHaveBeenCalledWith({ uri, name: 'brief.pdf', mime: 'application/pdf' }),
  );
});
