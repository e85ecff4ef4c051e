import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import type { ReactElement } from 'react';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import type { CallMode } from '../../api/generated/schema';
import type { CallDevice, CallPermission, LocalMedia, VideoViewProps } from '../callDevice';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
/** The manager vibrates once for an array, and not at all for a number. */
const NO_MANAGER_VIBRATION = 0;
const LOOP_UNTIL_STOPPED = -1;
/** In ascending order of priority. */
const HEADSET_ROUTES = ['WIRED_HEADSET', 'BLUETOOTH'];
const ANDROID_12_API_LEVEL = 31;

/** Without this permission, Android 12 and later hide Bluetooth headsets. A call also works without it. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

async function requestPermission(permission: CallPermission): Promise<boolean> {
  const request = permission === 'camera' ? Camera.requestCameraPermissionsAsync : requestRecordingPermissionsAsync;
  const { granted } = await request();
  if (granted && permission === 'microphone') await requestBluetoothPermission();
  return granted;
}

async function openMedia(mode: CallMode): Promise<LocalMedia> {
  const stream = await mediaDevices.getUserMedia({ audio: true, video: mode === 'video' && { facingMode: 'user' } });
  // This takes the audio focus and keeps the screen awake, without which Android would mute the microphone.
  InCallManager.start({ media: mode });

  return {
    streamId: stream.toURL(),
    setTrackEnabled(kind, isEnabled) {
      for (const track of stream.getTracks()) {
        if (track.kind === kind) track.enabled = isEnabled;
      }
    },
    async setFacingMode(facingMode) {
      await stream.getVideoTracks()[0]?.applyConstraints({ facingMode });
    },
    createPeerConnection(configuration, handlers) {
      const connection = new RTCPeerConnection(configuration);
      stream.getTracks().forEach((track) => connection.addTrack(track, stream));
      connection.addEventListener('icecandidate', ({ candidate }) => candidate && handlers.onCandidate(candidate));
      connection.addEventListener('connectionstatechange', handlers.onConnectionStateChange);
      connection.addEventListener('track', ({ streams: [remoteStream] }) => {
        if (remoteStream) handlers.onRemoteStream(remoteStream.toURL());
      });
      return connection;
    },
    release() {
      stream.getTracks().forEach((track) => track.stop());
      stream.release();
      InCallManager.stop();
    },
  };
}

function setRinging(direction: 'incoming' | 'outgoing' | null): void {
  InCallManager.stopRingtone();
  InCallManager.stopRingback();
  Vibration.cancel();
  if (direction === 'outgoing') InCallManager.startRingback('_DTMF_');
  if (direction === 'incoming') {
    InCallManager.startRingtone('_DEFAULT_', NO_MANAGER_VIBRATION, 'default', LOOP_UNTIL_STOPPED);
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  }
}

function setSpeakerOn(isSpeakerOn: boolean): void {
  InCallManager.setForceSpeakerphoneOn(isSpeakerOn);
  if (isSpeakerOn || Platform.OS !== 'android') return;
  // On Android the call above selects the earpiece even if a headset is connected. An unavailable route is ignored.
  for (const route of HEADSET_ROUTES) void InCallManager.chooseAudioRoute(route);
}

function VideoView({ streamId, isMirrored, isOverlay, style }: VideoViewProps): ReactElement {
  return (
    <RTCView streamURL={streamId} objectFit="cover" mirror={isMirrored} zOrder={isOverlay ? 1 : 0} style={style} />
  );
}

export const callDevice: CallDevice = {
  requestPermission,
  openMedia,
  setRinging,
  setSpeakerOn,
  VideoView,
};
