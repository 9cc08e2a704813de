import { useEffect, useRef, useState } from 'react';

import { downloadFile } from '../../../api';
import { showErrorToast } from '../../../components';
import { useServices } from '../../../runtime';

/**
 * `shareFile({path, name, mime})` downloads an API path, opens the share sheet and shows any error itself.
 * `download` is `{path, progress}` meanwhile, and otherwise null.
 */
export function useShareFile() {
  const { fileSystem } = useServices();
  const [download, setDownload] = useState(null);
  const controllerRef = useRef(null);

  // The share sheet must not open over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelDownload() {
    controllerRef.current?.abort();
    setDownload(null);
  }

  async function shareFile({ path, name, mime }) {
    cancelDownload();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress) => !signal.aborted && setDownload({ path, progress });
    try {
      const uri = await downloadFile(fileSystem, { path, name }, { signal, onProgress });
      if (!signal.aborted) {
        setDownload(null);
        await fileSystem.shareFile({ uri, name, mime });
      }
    } catch (error) {
      if (!signal.aborted) {
        setDownload(null);
        showErrorToast(error);
      }
    }
  }

  return { shareFile, download, cancelDownload };
}
