import { randomUUID } from 'expo-crypto';

import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS, RETRY_COUNT, runWithAccessToken, sendRequest } from './client';

const RETRY_DELAY_MS = 500;

function throwIfCancelled(signal) {
  if (signal?.aborted) {
    throw new ApiError({ code: 'cancelled', message: 'The transfer was cancelled' });
  }
}

/** Runs `transfer({signal, onProgress})`, and aborts it once it has made no progress for the timeout. */
async function runUntilInactive(transfer, { signal, onProgress }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer;

  function reportProgress(fraction) {
    clearTimeout(timer);
    timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  signal?.addEventListener('abort', abort);
  try {
    throwIfCancelled(signal);
    reportProgress(0);
    const result = await transfer({ signal: controller.signal, onProgress: reportProgress });
    throwIfCancelled(signal);
    return result;
  } catch (error) {
    throwIfCancelled(signal);
    if (controller.signal.aborted) {
      throw new ApiError({ code: 'timeout', message: `No progress for ${REQUEST_TIMEOUT_MS} ms` });
    }
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** A large file outlasts any fixed timeout on a weak signal, so only inactivity ends a transfer. */
async function runTransfer(transfer, { signal, onProgress, isRetryable }) {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await runUntilInactive(transfer, { signal, onProgress });
    } catch (error) {
      if (retryCount === RETRY_COUNT || !isRetryable(error)) {
        throw error;
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS * 2 ** retryCount));
    }
  }
}

/**
 * Sends a picked file as the multipart field `file`. `onProgress` receives a fraction from 0 to 1.
 * @returns {Promise<import('./schema').components['schemas']['FileRead']>} Or the response of `url`.
 */
export async function uploadFile(fileSystem, file, { url = '/files', params, signal, onProgress } = {}) {
  const data = new FormData();
  data.append('file', await fileSystem.createFormValue(file));
  const idempotencyKey = randomUUID();
  const sendFile = (attempt) =>
    sendRequest({
      method: 'POST',
      url,
      // React Native percent-encodes the part's filename, so the name travels as a parameter.
      params: { name: file.name, ...params },
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      idempotencyKey,
      timeout: 0,
      signal: attempt.signal,
      onUploadProgress: ({ progress = 0 }) => attempt.onProgress(progress),
    });
  // The API client itself retries network failures and 5xx.
  return runTransfer(sendFile, { signal, onProgress, isRetryable: (error) => error.code === 'timeout' });
}

const ERROR_CODES_BY_STATUS = { 401: 'unauthorized', 403: 'forbidden', 404: 'not_found' };

/** `status` is undefined if the server did not answer. */
export function createDownloadError(status, message) {
  const code = status ? (ERROR_CODES_BY_STATUS[status] ?? 'unavailable') : 'offline';
  return new ApiError({ code, status, message });
}

/** Downloads the API path `path` to the phone's cache as `name`, and returns its local URI. */
export async function downloadFile(fileSystem, { path, name }, { signal, onProgress } = {}) {
  // A stored file never changes; a generated document does.
  const cachedUri = path.startsWith('/files/') && fileSystem.findDownload({ path, name });
  if (cachedUri) {
    return cachedUri;
  }
  const receiveFile = (attempt) =>
    runWithAccessToken(({ baseURL, headers }) =>
      fileSystem.downloadFile({ url: baseURL + path, headers, path, name, ...attempt }),
    );
  const isRetryable = (error) => ['offline', 'timeout'].includes(error.code) || error.status >= 500;
  return runTransfer(receiveFile, { signal, onProgress, isRetryable });
}
