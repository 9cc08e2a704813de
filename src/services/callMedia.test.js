import { PermissionsAndroid, Platform } from 'react-native';
import { mediaDevices, MediaStream, RTCPeerConnection } from 'react-native-webrtc';

import { callMedia } from './callMedia';

jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(),
  RTCPeerConnection: jest.fn(),
}));

function scriptCapture() {
  const track = { stop: jest.fn() };
  const stream = { getTracks: () => [track], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  return stream;
}

afterEach(() => jest.restoreAllMocks());

test('releasing a track frees its device', async () => {
  const stream = scriptCapture();
  const track = await callMedia.captureTrack({ video: true });

  callMedia.releaseTrack(track);

  expect(stream.release).toHaveBeenCalledWith();
});

test('on Android 12, refusing Bluetooth still opens the microphone', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  const stream = scriptCapture();

  const track = await callMedia.captureTrack({ audio: true });

  expect(requestPermission).toHaveBeenCalledWith('android.permission.BLUETOOTH_CONNECT');
  expect(stream.getTracks()).toContain(track);
});

test('the stream of a received video is released before its connection closes', () => {
  const track = { kind: 'video' };
  const steps = [];
  MediaStream.mockImplementation(() => ({
    release: (releasesTracks) => steps.push(`release(${releasesTracks})`),
  }));
  RTCPeerConnection.mockImplementation(() => ({
    addEventListener: (_type, listener) => listener({ track }),
    getReceivers: () => [{ track }],
    close: () => steps.push('close'),
  }));

  callMedia.closePeerConnection(callMedia.createPeerConnection({}));

  expect(steps).toEqual(['release(false)', 'close']);
});
