import { useEffect } from 'react';

import { cancelAllUploads } from '../lib/uploadQueue';

/** Ends the uploads with their workspace: at sign-out, and when the member switches to another. */
export function UploadLifetime() {
  useEffect(() => cancelAllUploads, []);
  return null;
}
