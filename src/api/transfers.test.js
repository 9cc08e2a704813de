import { createFakeFileSystem, buildPickedFile, buildStoredFile } from '../../test/support/fakeFiles';
import { createFakeServer } from '../../test/support/fakeServer';
import { createPhone } from '../../test/support/phone';
import { startSignedInRuntime } from '../../test/support/startRuntime';
import { createDownloadError, downloadFile, uploadFile } from './transfers';

const STORED_FILE = { path: '/files/key', name: 'brief.pdf' };

let server;
let fileSystem;

beforeEach(async () => {
  server = await createFakeServer();
  fileSystem = createFakeFileSystem();
  await startSignedInRuntime(createPhone(server));
});

afterEach(() => jest.useRealTimers());

/** Returns a download that takes `stepCount` steps of `stepMs` and reports its progress after each. */
function createSlowDownload({ stepCount, stepMs }) {
  return async ({ signal, onProgress }) => {
    for (let step = 1; step <= stepCount; step += 1) {
      await new Promise((resolve, reject) => {
        setTimeout(resolve, stepMs);
        signal.addEventListener('abort', () => reject(createDownloadError(undefined, 'Aborted')));
      });
      onProgress(step / stepCount);
    }
    return 'file:///brief.pdf';
  };
}

async function settleWithFakeTimers(startTransfer) {
  jest.useFakeTimers();
  const result = startTransfer().catch((error) => error);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  return result;
}

test('a slow transfer goes on for as long as it makes progress', async () => {
  fileSystem.downloadFile.mockImplementation(createSlowDownload({ stepCount: 10, stepMs: 14_000 }));

  const result = await settleWithFakeTimers(() => downloadFile(fileSystem, STORED_FILE));

  expect(result).toBe('file:///brief.pdf');
  expect(fileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

test('a transfer that stalls for 15 seconds is retried twice and then times out', async () => {
  fileSystem.downloadFile.mockImplementation(createSlowDownload({ stepCount: 1, stepMs: 15_001 }));

  const result = await settleWithFakeTimers(() => downloadFile(fileSystem, STORED_FILE));

  expect(result.code).toBe('timeout');
  expect(fileSystem.downloadFile).toHaveBeenCalledTimes(3);
});

test('a cancelled transfer is not retried', async () => {
  fileSystem.downloadFile.mockImplementation(createSlowDownload({ stepCount: 3, stepMs: 1000 }));
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: (progress) => progress > 0 && controller.abort() };

  const result = await settleWithFakeTimers(() => downloadFile(fileSystem, STORED_FILE, options));

  expect(result.code).toBe('cancelled');
  expect(fileSystem.downloadFile).toHaveBeenCalledTimes(1);
});

test('a download that gets 401 is repeated after one token refresh', async () => {
  fileSystem.downloadFile.mockRejectedValueOnce(createDownloadError(401, 'Expired'));

  const uri = await downloadFile(fileSystem, STORED_FILE);

  const lines = (await server.listRequests()).map((request) => request.line);
  expect(uri).toBe('file:///downloads/files/key/brief.pdf');
  expect(lines.filter((line) => line === 'POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['/files/key', 'file:///cached'],
  ['/invoices/id/pdf', 'file:///downloads/invoices/id/pdf/brief.pdf'],
])('with a cached copy, %s resolves to %s', async (path, expectedUri) => {
  fileSystem.findDownload.mockReturnValue('file:///cached');

  expect(await downloadFile(fileSystem, { path, name: 'brief.pdf' })).toBe(expectedUri);
});

test('an upload sends a non-ASCII name intact', async () => {
  await server.scriptResponse('POST /files', { body: buildStoredFile() });

  await uploadFile(fileSystem, buildPickedFile({ name: 'Кошторис + żółć.pdf' }));

  const request = (await server.listRequests()).find(({ line }) => line === 'POST /files');
  expect(request.query.name).toBe('Кошторис + żółć.pdf');
});
