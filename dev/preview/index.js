// The entry of the browser preview, which exists to look at screens and to drive end-to-end tests.
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { io } from 'socket.io-client';

import { App } from '../../src/App';
import { BrowserDatePicker } from '../standIns/BrowserDatePicker';

const services = {
  createSocket: io,
  DatePicker: BrowserDatePicker,
  // The end-to-end tests set CREWDAY_SERVER_URL to their own server.
  defaultServerUrl: window.CREWDAY_SERVER_URL ?? `http://${window.location.hostname}:8000`,
  secureStorage: window.localStorage,
  SheetTextInput: TextInput,
};

registerRootComponent(() => <App services={services} />);
