import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { filePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const buildResult = (asset) => ({ canceled: false, assets: [asset] });

beforeEach(() => jest.clearAllMocks());

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocuments({ isMultiple: true })).toEqual([]);
});

test('a document of unknown type gets the generic MIME type', async () => {
  getDocumentAsync.mockResolvedValue(buildResult({ uri: 'file:///cache/1', name: 'plan.dwg', size: 12 }));

  expect(await filePicker.pickDocuments({ isMultiple: false })).toEqual([
    { uri: 'file:///cache/1', name: 'plan.dwg', size: 12, mime: 'application/octet-stream' },
  ]);
});

test('the document picker receives the choice of types and of several files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await filePicker.pickDocuments({ isMultiple: true, mimes: ['text/csv'] });

  expect(getDocumentAsync.mock.lastCall).toMatchObject([{ multiple: true, type: ['text/csv'] }]);
});

test('a square photo is cropped in the picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await filePicker.pickPhotos({ isMultiple: false, isSquare: true });

  expect(ImagePicker.launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { mediaTypes: 'images', allowsMultipleSelection: false, allowsEditing: true, aspect: [1, 1] },
  ]);
});

test('a HEIC photo that Android converted becomes a JPEG', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    buildResult({ uri: 'file:///cache/1.jpeg', fileName: '1000.heic', mimeType: 'image/heic' }),
  );

  expect(await filePicker.pickPhotos({ isMultiple: true })).toMatchObject([
    { name: '1000.jpg', mime: 'image/jpeg' },
  ]);
});

test('a PNG keeps its name and type', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    buildResult({ uri: 'file:///cache/1.png', fileName: 'Logo.png', mimeType: 'image/png' }),
  );

  expect(await filePicker.pickPhotos({ isMultiple: true })).toMatchObject([
    { name: 'Logo.png', mime: 'image/png' },
  ]);
});

test('a HEIC photo that iOS converted is renamed to .jpg', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    buildResult({ uri: 'file:///cache/1.jpg', fileName: 'IMG_1.HEIC', mimeType: 'image/jpeg' }),
  );

  expect(await filePicker.pickPhotos({ isMultiple: true })).toMatchObject([{ name: 'IMG_1.jpg' }]);
});

test('a camera photo without a name or type is a JPEG named after its file', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(
    buildResult({ uri: 'file:///cache/1.jpg', fileName: null, mimeType: null }),
  );

  expect(await filePicker.takePhoto({})).toMatchObject([{ name: '1.jpg', mime: 'image/jpeg' }]);
});

test('takePhoto resolves to null if camera access is refused', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await filePicker.takePhoto({})).toBeNull();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
