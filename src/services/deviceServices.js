import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { io } from 'socket.io-client';

import { DatePicker } from './DatePicker';
import { secureStorage } from './secureStorage';

/** The adapters that the app reads through `useServices`. */
export const deviceServices = {
  createSocket: io,
  DatePicker,
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  secureStorage,
  SheetTextInput: BottomSheetTextInput,
};
