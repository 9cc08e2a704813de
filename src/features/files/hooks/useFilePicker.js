import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '../../../components';
import { useServices } from '../../../runtime';

const MAX_FILE_MEGABYTES = 100;

const isTooLarge = (file) => file.size > MAX_FILE_MEGABYTES * 1024 * 1024;

/**
 * Returns `pickDocuments`, `pickPhotos` and `takePhoto`. Each takes `{isMultiple, isSquare, mimes}`, tells
 * the user about any refusal, and resolves to the files that may be uploaded, which can be none.
 */
export function useFilePicker() {
  const { t } = useTranslation('files');
  const { filePicker } = useServices();

  async function pickFiles(openPicker, { isMultiple = false, isSquare = false, mimes } = {}) {
    let files;
    try {
      files = await openPicker({ isMultiple, isSquare, mimes });
    } catch {
      showToast(t('pickFailed'), { isError: true });
      return [];
    }
    if (files === null) {
      const action = { label: t('openSettings'), onPress: () => Linking.openSettings() };
      showToast(t('cameraRefused'), { isError: true, action });
      return [];
    }
    const refusedNames = files.filter(isTooLarge).map((file) => file.name);
    if (refusedNames.length > 0) {
      showToast(t('tooLarge', { names: refusedNames.join(', '), limit: MAX_FILE_MEGABYTES }), {
        isError: true,
      });
    }
    return files.filter((file) => !isTooLarge(file));
  }

  return {
    pickDocuments: (options) => pickFiles(filePicker.pickDocuments, options),
    pickPhotos: (options) => pickFiles(filePicker.pickPhotos, options),
    takePhoto: (options) => pickFiles(filePicker.takePhoto, options),
  };
}
