import { useNavigation } from '@react-navigation/native';

import { getFileSource } from '../lib/fileSources';
import { useShareFile } from './useShareFile';

/** For a `FileRead`: `openFile` shows a picture full screen and shares anything else; `shareFile` shares it. */
export function useOpenFile(file) {
  const navigation = useNavigation();
  const { shareFile, download, cancelDownload } = useShareFile();
  const { fileKey, name, mime } = file;
  const source = getFileSource(file);

  return {
    openFile: () =>
      file.isImage ? navigation.navigate('ImageViewer', { fileKey, name, mime }) : shareFile(source),
    shareFile: () => shareFile(source),
    // A recycled list row may have started the download of another file.
    downloadProgress: download?.path === source.path ? download.progress : null,
    cancelDownload,
  };
}
