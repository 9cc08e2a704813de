import { waitFor } from '@testing-library/react-native';

import { cancelAllUploads, cancelUpload, enqueueUploads, getUploads, retryUpload } from './uploadQueue';

const sendAtOnce = async (file) => ({ fileKey: file.name });
const sendUntilAborted = (_file, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

const listStatuses = () => getUploads().map((upload) => upload.status);

function enqueue(names, { scope = 'chat', sendFile = sendAtOnce, onUploaded = jest.fn() } = {}) {
  enqueueUploads({ scope, files: names.map((name) => ({ name })), sendFile, onUploaded });
  return onUploaded;
}

afterEach(cancelAllUploads);

test('files of one scope are attached in the order in which they were picked', async () => {
  const onUploaded = enqueue(['first', 'second']);

  await waitFor(() => expect(getUploads()).toEqual([]));

  expect(onUploaded.mock.calls.map(([file]) => file.fileKey)).toEqual(['first', 'second']);
});

test('a long upload holds back only its own scope', () => {
  enqueue(['video', 'note'], { scope: 'drive', sendFile: sendUntilAborted });

  enqueue(['photo'], { scope: 'chat', sendFile: sendUntilAborted });

  expect(listStatuses()).toEqual(['running', 'waiting', 'running']);
});

test('cancelling an upload attaches nothing and starts the next', async () => {
  const onUploaded = enqueue(['first', 'second'], { sendFile: sendUntilAborted });

  cancelUpload(getUploads()[0]);

  await waitFor(() => expect(listStatuses()).toEqual(['running']));
  expect(onUploaded).not.toHaveBeenCalled();
});

test('a failed upload stays for a retry and does not hold back the next', async () => {
  const sendFile = jest.fn(sendAtOnce).mockRejectedValueOnce(new Error('Offline'));

  enqueue(['first', 'second'], { sendFile });

  await waitFor(() => expect(getUploads()).toMatchObject([{ file: { name: 'first' }, status: 'failed' }]));
});

test('a retry after a failed attachment repeats it with the same id and sends no bytes', async () => {
  const sendFile = jest.fn(sendAtOnce);
  const onUploaded = enqueue(['first'], {
    sendFile,
    onUploaded: jest.fn().mockRejectedValueOnce(new Error('Offline')),
  });
  await waitFor(() => expect(listStatuses()).toEqual(['failed']));

  retryUpload(getUploads()[0]);

  await waitFor(() => expect(getUploads()).toEqual([]));
  expect(sendFile).toHaveBeenCalledTimes(1);
  expect(onUploaded.mock.calls[1]).toEqual(onUploaded.mock.calls[0]);
});
