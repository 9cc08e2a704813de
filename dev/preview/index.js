// The entry of the browser preview, which exists to look at screens and to drive end-to-end tests.
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { io } from 'socket.io-client';

import { App } from '../../src/App';
import { i18n } from '../../src/i18n';
import { filePicker } from '../../src/services/filePicker';
import { browserCallMedia, silentCallAudio } from '../standIns/browserCalls';
import { BrowserDatePicker } from '../standIns/BrowserDatePicker';
import { browserFileSystem } from '../standIns/browserFileSystem';
import { BrowserRichTextEditor } from '../standIns/BrowserRichTextEditor';
import { createScriptedPushGateway } from '../standIns/scriptedPushGateway';

// Try `pushGateway.emitScripted('message')` in the console. End-to-end tests read `pushGateway.tray` instead
// of seeing toasts.
window.pushGateway = createScriptedPushGateway({
  isTrayVisible: !window.CREWDAY_SERVER_URL,
  isGranted: !window.CREWDAY_REFUSES_NOTIFICATIONS,
});

window.callMedia = browserCallMedia;

// Screenshots redraw the open screen in another language through this.
window.i18n = i18n;

// A phone's multiline input starts at one line and grows with its text.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content; }</style>');

// Yoga sizes text in a row differently from CSS: it shrinks only with `flexShrink`, and then to any width.
document.head.insertAdjacentHTML(
  'afterbegin',
  '<style>:where(div[dir=auto], [role=heading], svg) { flex-shrink: 0; min-width: 0; max-width: 100%; }</style>',
);

// A browser scrolls even a clipped element to a focused input, which would shift a sheet that is opening.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (
      target.querySelector('[role=dialog]') &&
      target !== document &&
      getComputedStyle(target).overflowY === 'hidden'
    ) {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

const services = {
  callAudio: silentCallAudio,
  callMedia: window.callMedia,
  createSocket: io,
  DatePicker: BrowserDatePicker,
  // The end-to-end tests set CREWDAY_SERVER_URL to their own server.
  defaultServerUrl: window.CREWDAY_SERVER_URL ?? `http://${window.location.hostname}:8000`,
  filePicker,
  fileSystem: browserFileSystem,
  pushGateway: window.pushGateway,
  RichTextEditor: BrowserRichTextEditor,
  secureStorage: window.localStorage,
  setSystemColorScheme: (colorScheme) => {
    document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
  },
  SheetTextInput: TextInput,
};

registerRootComponent(() => <App services={services} />);
