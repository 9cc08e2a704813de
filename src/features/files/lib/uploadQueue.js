import { randomUUID } from 'expo-crypto';

/**
 * Uploads live outside React, so that they go on when their screen closes. Each belongs to a `scope`,
 * such as one chat, whose uploads run one at a time and in order.
 *
 * @typedef {object} Upload
 * @property {string} id
 * @property {string} scope
 * @property {import('../../../services/filePicker').PickedFile} file
 * @property {'waiting' | 'running' | 'failed'} status
 * @property {number} progress From 0 to 1.
 * @property {Error} [error]
 */

/** @type {Upload[]} */
let uploads = [];
const listeners = new Set();

function setUploads(newUploads) {
  uploads = newUploads;
  listeners.forEach((listener) => listener());
}

function updateUpload(id, changes) {
  setUploads(uploads.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
}

function removeUpload(id) {
  setUploads(uploads.filter((upload) => upload.id !== id));
}

async function runUpload({
  id,
  file,
  storedFile: earlierResult,
  controller: { signal },
  sendFile,
  onUploaded,
}) {
  updateUpload(id, { status: 'running' });
  try {
    const onProgress = (progress) => updateUpload(id, { progress });
    // If only `onUploaded` failed, a retry does not send the bytes again.
    const storedFile = earlierResult ?? (await sendFile(file, { signal, onProgress }));
    if (!signal.aborted) {
      updateUpload(id, { storedFile, progress: 1 });
      await onUploaded(storedFile, id);
    }
    removeUpload(id);
  } catch (error) {
    updateUpload(id, { status: 'failed', error });
  }
}

function startNextUpload(scope) {
  const findByStatus = (status) =>
    uploads.find((upload) => upload.scope === scope && upload.status === status);
  const nextUpload = findByStatus('waiting');
  if (nextUpload && !findByStatus('running')) {
    runUpload(nextUpload).then(() => startNextUpload(scope));
  }
}

export function enqueueUploads({ scope, files, sendFile, onUploaded }) {
  const newUploads = files.map((file) => ({
    id: randomUUID(),
    scope,
    file,
    status: 'waiting',
    progress: 0,
    controller: new AbortController(),
    sendFile,
    onUploaded,
  }));
  setUploads([...uploads, ...newUploads]);
  startNextUpload(scope);
}

export function retryUpload({ id, scope }) {
  updateUpload(id, { status: 'waiting', error: undefined });
  startNextUpload(scope);
}

export function cancelUpload({ id, controller }) {
  controller.abort();
  removeUpload(id);
}

export function cancelAllUploads() {
  uploads.forEach(cancelUpload);
}

export function getUploads() {
  return uploads;
}

export function subscribeToUploads(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
