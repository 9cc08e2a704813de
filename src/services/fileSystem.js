import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDownloadError } from '../api/transfers';

// expo-file-system reports an HTTP status only in its error's message.
const STATUS_PATTERN = /response has status:? (\d{3})/;
// File systems allow 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;
// The library leaves brackets and `^` unescaped in a URI, which Android then refuses. ".." is a directory.
const UNSAFE_NAME_PATTERN = /[/\\:*?"<>|%#[\]^]|^\.+$/g;

const getDownloadsDirectory = () => new Directory(Paths.cache, 'downloads');

function buildFileName(name) {
  const characters = Array.from(name.replace(UNSAFE_NAME_PATTERN, '_'));
  const isTooLong = characters.length > MAX_NAME_LENGTH;
  return (
    isTooLong ? [...characters.slice(0, MAX_NAME_LENGTH - 10), ...characters.slice(-10)] : characters
  ).join('');
}

/** Each API path has a directory, so that the share sheet shows the file's own name. */
function getDestination({ path, name }) {
  return new File(getDownloadsDirectory(), path.replace(/\W/g, '_'), buildFileName(name));
}

export const fileSystem = {
  /** React Native reads a FormData value of this shape from disk. */
  createFormValue: async ({ uri, name, mime }) => ({ uri, name, type: mime }),

  findDownload(source) {
    const destination = getDestination(source);
    return destination.exists ? destination.uri : null;
  },

  async downloadFile({ url, headers, path, name, signal, onProgress }) {
    const destination = getDestination({ path, name });
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    // Renamed once complete, so that `findDownload` never returns part of a file.
    const partialFile = new File(destination.parentDirectory, `${randomUUID()}.part`);
    try {
      await File.downloadFileAsync(url, partialFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
    } catch (error) {
      if (partialFile.exists) {
        partialFile.delete();
      }
      throw createDownloadError(Number(STATUS_PATTERN.exec(error.message)?.[1]) || undefined, error.message);
    }
    await partialFile.move(destination, { overwrite: true });
    return destination.uri;
  },

  shareFile: ({ uri, name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name }),

  async clearDownloads() {
    const directory = getDownloadsDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
