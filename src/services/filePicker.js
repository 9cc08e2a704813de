import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

/** @typedef {{uri: string, name: string, mime: string, size?: number}} PickedFile */

const PHOTO_OPTIONS = {
  mediaTypes: 'images',
  quality: 0.85,
  // JPEG instead of HEIC, which the server and many Android phones cannot show.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

const JPEG_EXTENSION_PATTERN = /\.jpe?g$/i;

function convertPhotos({ assets }) {
  return (assets ?? []).map(({ uri, fileName, fileSize, mimeType }) => {
    // Android converts HEIC and AVIF to a JPEG file, and still reports the original's type and name.
    const isJpeg = !mimeType || JPEG_EXTENSION_PATTERN.test(uri);
    const name = fileName ?? uri.split('/').pop();
    return {
      uri,
      name: isJpeg ? name.replace(/\.(hei[cf]|avif)$/i, '.jpg') : name,
      mime: isJpeg ? 'image/jpeg' : mimeType,
      size: fileSize,
    };
  });
}

/** Each function resolves to a `PickedFile[]`, which is empty if the user cancels. */
export const filePicker = {
  async pickDocuments({ isMultiple, mimes = '*/*' }) {
    const { assets } = await getDocumentAsync({ multiple: isMultiple, type: mimes, base64: false });
    return (assets ?? []).map(({ uri, name, size, mimeType }) => ({
      uri,
      name,
      size,
      mime: mimeType || 'application/octet-stream',
    }));
  },

  async pickPhotos({ isMultiple, isSquare }) {
    const options = { allowsMultipleSelection: isMultiple, allowsEditing: isSquare, aspect: [1, 1] };
    return convertPhotos(await ImagePicker.launchImageLibraryAsync({ ...PHOTO_OPTIONS, ...options }));
  },

  /** Resolves to null if camera access is refused. */
  async takePhoto({ isSquare }) {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    const options = { ...PHOTO_OPTIONS, allowsEditing: isSquare, aspect: [1, 1] };
    return granted ? convertPhotos(await ImagePicker.launchCameraAsync(options)) : null;
  },
};
