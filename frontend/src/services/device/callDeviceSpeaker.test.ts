import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { callDevice } from './callDevice';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: async () => ({ granted: true }) }));
jest.mock('expo-camera', () => ({}));
jest.mock('react-native-incall-manager');
jest.mock('react-native-webrtc', () => ({}));

function getChosenRoutes(): string[] {
  return jest.mocked(InCallManager.chooseAudioRoute).mock.calls.map(([route]) => route);
}

beforeEach(() => jest.clearAllMocks());

test('turning the speaker off chooses a headset on Android only, with Bluetooth last', () => {
  callDevice.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
  expect(getChosenRoutes()).toEqual(Platform.OS === 'android' ? ['WIRED_HEADSET', 'BLUETOOTH'] : []);
});

test('turning the speaker on chooses no headset', () => {
  callDevice.setSpeakerOn(true);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(true);
  expect(getChosenRoutes()).toEqual([]);
});

describe('the microphone permission on a recent system', () => {
  beforeEach(() => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  });

  test('comes with the Bluetooth permission on Android only', async () => {
    await callDevice.requestPermission('microphone');

    const expectedCalls = Platform.OS === 'android' ? [['android.permission.BLUETOOTH_CONNECT']] : [];
    expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual(expectedCalls);
  });

  test('is granted although Bluetooth is refused', async () => {
    expect(await callDevice.requestPermission('microphone')).toBe(true);
  });
});
