import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components';
import { useIsOnline } from '../../../store';
import { useFilePicker } from '../hooks/useFilePicker';

/** Offers the photo library, the camera and documents, and calls `onPick(files)` with at least one file. */
export function AttachSheet({
  title,
  isMultiple = true,
  isSquare = false,
  hasDocuments = true,
  extraActions = [],
  onPick,
  onClose,
}) {
  const { t } = useTranslation('files');
  const isOnline = useIsOnline();
  const { pickDocuments, pickPhotos, takePhoto } = useFilePicker();

  const buildAction = (icon, label, pickFiles) => ({
    icon,
    label,
    disabled: !isOnline,
    async onPress() {
      const files = await pickFiles({ isMultiple, isSquare });
      if (files.length > 0) {
        onPick(files);
      }
    },
  });

  return (
    <ActionSheet
      title={title ?? t('attach')}
      subtitle={isOnline ? hasDocuments && t('sizeLimit') : t('offline')}
      actions={[
        buildAction(Images, t('photoLibrary'), pickPhotos),
        buildAction(Camera, t('takePhoto'), takePhoto),
        hasDocuments && buildAction(FileText, t('document'), pickDocuments),
        ...extraActions,
      ]}
      onClose={onClose}
    />
  );
}
