import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';

import { callAudio } from './callAudio';

jest.mock('react-native-background-actions', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-incall-manager', () => ({ setForceSpeakerphoneOn: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test.each([
  { isOn: true, isVideo: false, expectedFlag: true },
  { isOn: false, isVideo: false, expectedFlag: null },
  { isOn: true, isVideo: true, expectedFlag: null },
  { isOn: false, isVideo: true, expectedFlag: false },
])('isOn $isOn with isVideo $isVideo sets the speaker flag to $expectedFlag', (row) => {
  callAudio.setSpeakerOn(row.isOn, { isVideo: row.isVideo });

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(row.expectedFlag);
});

test('the foreground service does not declare a microphone that was refused', async () => {
  callAudio.startBackgroundService({ hasMicrophone: false });

  await waitFor(() => expect(BackgroundService.start).toHaveBeenCalled());
  const [, options] = BackgroundService.start.mock.lastCall;
  expect(options.foregroundServiceType).toEqual(['mediaPlayback']);
});

test('the foreground service is stopped only once it has started', async () => {
  let finishStart;
  BackgroundService.start.mockReturnValueOnce(new Promise((resolve) => (finishStart = resolve)));
  callAudio.startBackgroundService({ hasMicrophone: true })();
  await waitFor(() => expect(BackgroundService.start).toHaveBeenCalled());
  expect(BackgroundService.stop).not.toHaveBeenCalled();

  finishStart();

  await waitFor(() => expect(BackgroundService.stop).toHaveBeenCalled());
});
