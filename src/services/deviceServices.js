import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { io } from 'socket.io-client';

import { callAudio } from './callAudio';
import { callMedia } from './callMedia';
import { DatePicker } from './DatePicker';
import { filePicker } from './filePicker';
import { fileSystem } from './fileSystem';
import { pushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { setSystemColorScheme } from './systemAppearance';
import { TenTapEditor } from './TenTapEditor';

/** The adapters that the app reads through `useServices`. */
export const deviceServices = {
  callAudio,
  callMedia,
  createSocket: io,
  DatePicker,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  filePicker,
  fileSystem,
  pushGateway,
  RichTextEditor: TenTapEditor,
  secureStorage,
  setSystemColorScheme,
  SheetTextInput: BottomSheetTextInput,
};
