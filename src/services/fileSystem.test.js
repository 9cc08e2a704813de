import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileSystem } from './fileSystem';

// jest-expo backs expo-file-system with the library's own in-memory file system.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const SOURCE = { path: '/files/first', name: 'Offer.pdf' };

function downloadFile(overrides) {
  return fileSystem.downloadFile({
    url: 'https://crewday.test/files/first',
    onProgress: jest.fn(),
    ...SOURCE,
    ...overrides,
  });
}

/** Makes the next download write part of its file, and then fail with `message`. */
function failNextDownload(message) {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    file.write('partial');
    throw new Error(message);
  });
}

beforeEach(async () => {
  await fileSystem.clearDownloads();
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockReset()
    .mockImplementation(async (_url, file) => file.write('content'));
});

test('a downloaded file is found again under its own name', async () => {
  const uri = await downloadFile();

  expect(new File(uri).name).toBe('Offer.pdf');
  expect(fileSystem.findDownload(SOURCE)).toBe(uri);
});

test('downloading a document again replaces it', async () => {
  await downloadFile();
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => file.write('new content'));

  const uri = await downloadFile();

  expect(await new File(uri).text()).toBe('new content');
});

test('a failed download leaves no file', async () => {
  failNextDownload('The network connection was lost');

  await expect(downloadFile()).rejects.toMatchObject({ code: 'offline' });

  const [, partialFile] = File.downloadFileAsync.mock.lastCall;
  expect(partialFile.parentDirectory.list()).toEqual([]);
});

test.each([
  ['iOS', 'Unable to download a file: response has status 401'],
  ['Android', 'Unable to download a file: response has status: 401'],
])('the HTTP status is read from the error message of %s', async (_platform, message) => {
  failNextDownload(message);

  await expect(downloadFile()).rejects.toMatchObject({ code: 'unauthorized', status: 401 });
});

test('a name cannot leave its directory', async () => {
  const uri = await downloadFile({ name: '../../Offer.pdf' });

  expect(uri).toMatch(/\/downloads\/_files_first\/\.\._\.\._Offer\.pdf$/);
});

test('the name ".." does not replace the downloads directory', async () => {
  const uri = await downloadFile({ name: '..' });

  expect(uri).toMatch(/\/downloads\/_files_first\/_$/);
});

test("a name's URI has only characters that java.net.URI accepts", async () => {
  const uri = await downloadFile({ name: 'Звіт [v2] {a^b|c} `5%` #1.pdf' });

  expect(uri).toMatch(/^[\w\-.!~*'():@&=+$,;/%]+$/);
});

test('a download sends its headers and can be aborted', async () => {
  const options = { headers: { Authorization: 'Bearer token' }, signal: new AbortController().signal };

  await downloadFile(options);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    'https://crewday.test/files/first',
    expect.any(File),
    expect.objectContaining(options),
  );
});

test.each([
  [200, 0.25],
  [-1, 0],
])('50 of %i bytes are reported as the fraction %d', async (totalBytes, expectedFraction) => {
  const onProgress = jest.fn();
  await downloadFile({ onProgress });
  const [, , options] = File.downloadFileAsync.mock.lastCall;

  options.onProgress({ bytesWritten: 50, totalBytes });

  expect(onProgress).toHaveBeenCalledWith(expectedFraction);
});

test('a long name is shortened and keeps its extension', async () => {
  const uri = await downloadFile({ name: `${'a'.repeat(300)}.pdf` });

  expect(new File(uri).name).toBe(`${'a'.repeat(56)}.pdf`);
});

test('clearDownloads removes the cached files', async () => {
  await downloadFile();

  await fileSystem.clearDownloads();

  expect(fileSystem.findDownload(SOURCE)).toBeNull();
});

test('the share sheet receives the MIME type', async () => {
  await fileSystem.shareFile({ uri: 'file:///Offer.pdf', name: 'Offer.pdf', mime: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///Offer.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'Offer.pdf',
  });
});
