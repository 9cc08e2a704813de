import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';
import { translateError } from '../../../i18n';
import { cancelUpload, retryUpload } from '../lib/uploadQueue';
import { TransferRow } from './TransferRow';

/** One of `useUploads`' uploads, with its progress, Cancel and Retry. */
export function UploadRow({ upload, style }) {
  const { t } = useTranslation('files');
  const { file, progress, error } = upload;
  return (
    <TransferRow
      file={file}
      progress={progress}
      errorText={error && translateError(error)}
      onCancel={() => cancelUpload(upload)}
      style={style}
    >
      {error && (
        <IconButton
          icon={RotateCw}
          color="brandText"
          size={20}
          label={t('retryUpload', { name: file.name })}
          onPress={() => retryUpload(upload)}
        />
      )}
    </TransferRow>
  );
}
