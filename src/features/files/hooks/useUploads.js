import { useSyncExternalStore } from 'react';

import { uploadFile } from '../../../api';
import { useServices } from '../../../runtime';
import { enqueueUploads, getUploads, subscribeToUploads } from '../lib/uploadQueue';

/**
 * Returns the unfinished `uploads` of `scope`, and `startUploads(files, onUploaded)`.
 * `onUploaded(storedFile, uploadId)` attaches each file to its record. If it rejects, the upload shows as
 * failed, and Retry calls it again with the same `uploadId`, which suits as the record's client-made id.
 */
export function useUploads(scope) {
  const { fileSystem } = useServices();
  const allUploads = useSyncExternalStore(subscribeToUploads, getUploads);
  const sendFile = (file, options) => uploadFile(fileSystem, file, options);
  return {
    uploads: allUploads.filter((upload) => upload.scope === scope),
    startUploads: (files, onUploaded) => enqueueUploads({ scope, files, sendFile, onUploaded }),
  };
}
