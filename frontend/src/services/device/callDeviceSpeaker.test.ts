import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { callDevice } from './callDevice';

jest.mock('expo-audio', () => ({}));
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
