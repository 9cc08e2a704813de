import { UploadLifetime } from './components/UploadLifetime';
import { ImageViewerScreen } from './screens/ImageViewerScreen';

export { AttachSheet } from './components/AttachSheet';
export { FileIcon } from './components/FileIcon';
export { FileRow } from './components/FileRow';
export { FileThumbnail } from './components/FileThumbnail';
export { UploadRow } from './components/UploadRow';
export { useFilePicker } from './hooks/useFilePicker';
export { useFormatFileSize } from './hooks/useFormatFileSize';
export { useOpenFile } from './hooks/useOpenFile';
export { useShareFile } from './hooks/useShareFile';
export { useUploads } from './hooks/useUploads';

export const filesFeature = {
  fullScreens: { ImageViewer: ImageViewerScreen },
  slots: { workspaceOverlay: UploadLifetime },
};
