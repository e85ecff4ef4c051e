import { render } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import { callDevice } from './callDevice';

const mockAudioTrack = { kind: 'audio', enabled: true, stop: jest.fn() };
const mockVideoTrack = { kind: 'video', enabled: true, stop: jest.fn(), applyConstraints: jest.fn() };
const mockStream = {
  toURL: () => 'stream-url',
  getTracks: () => [mockAudioTrack, mockVideoTrack],
  getVideoTracks: () => [mockVideoTrack],
  release: jest.fn(),
};
const mockAddTrack = jest.fn();

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: false })) }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
}));
jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn(async () => mockStream) },
  RTCPeerConnection: jest.fn(() => ({ addTrack: mockAddTrack, addEventListener: jest.fn() })),
  RTCView: jest.fn(() => null),
}));

test('the microphone permission comes from expo-audio', async () => {
  expect(await callDevice.requestPermission('microphone')).toBe(false);
  expect(requestRecordingPermissionsAsync).toHaveBeenCalled();
});

test('the camera permission comes from expo-camera', async () => {
  expect(await callDevice.requestPermission('camera')).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalled();
});

test('an audio call leaves the camera closed', async () => {
  await callDevice.openMedia('audio');

  expect(mediaDevices.getUserMedia).toHaveBeenCalledWith({ audio: true, video: false });
});

test('the peer connection sends both tracks with the configuration from the server', async () => {
  const configuration = { iceServers: [], iceTransportPolicy: 'relay' as const };
  const handlers = { onCandidate: jest.fn(), onRemoteStream: jest.fn(), onConnectionStateChange: jest.fn() };

  (await callDevice.openMedia('video')).createPeerConnection(configuration, handlers);

  expect(RTCPeerConnection).toHaveBeenCalledWith(configuration);
  expect(mockAddTrack).toHaveBeenCalledTimes(2);
});

test('muting leaves the video track enabled', async () => {
  (await callDevice.openMedia('video')).setTrackEnabled('audio', false);

  expect(mockAudioTrack.enabled).toBe(false);
  expect(mockVideoTrack.enabled).toBe(true);
});

test('releasing frees the native stream and the audio session', async () => {
  (await callDevice.openMedia('video')).release();

  expect(mockStream.release).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
});

test('an incoming call rings with a repeating vibration', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  callDevice.setRinging('incoming');

  expect(InCallManager.startRingtone).toHaveBeenCalled();
  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('an overlay video is drawn above the remote one', () => {
  const { UNSAFE_getByType } = render(<callDevice.VideoView streamId="stream-url" isOverlay style={null} />);

  expect(UNSAFE_getByType(RTCView).props).toMatchObject({ streamURL: 'stream-url', zOrder: 1 });
});
