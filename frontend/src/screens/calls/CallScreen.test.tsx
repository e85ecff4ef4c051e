import { screen } from '@testing-library/react-native';

import type { CallSummary, ServerEvent } from '../../api/generated/schema';
import { startCall } from '../../store/calls/callActions';
import { CONNECT_TIMEOUT_MS, KEEP_ALIVE_INTERVAL_MS } from '../../store/calls/callResources';
import { getCall } from '../../store/calls/callStore';
import { pauseSession } from '../../store/sessionStore';
import { createProfileCard } from '../../test-utils/factories';
import { fakeCallDevice, fakeMedia, getPeerConnection } from '../../test-utils/fakeCallDevice';
import { socketServer } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, emitServerEvent, goOffline, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { testServices } from '../../test-utils/testServices';
import { CallButtons } from './CallButtons';
import { CallScreen } from './CallScreen';

setUpTestApp();

const profile = createProfileCard({ displayName: 'Caroline' });
const callId = 'call-1';
const iceConfiguration = { iceServers: [], iceTransportPolicy: 'relay' as const };

beforeEach(async () => {
  fakeCallDevice.requestPermission.mockResolvedValue(true);
  await signIn({ isUpgraded: true });
  for (const type of ['call.accept', 'call.decline', 'call.end', 'call.keep_alive', 'call.signal'] as const) {
    socketServer.on(type, () => undefined);
  }
});

function createUpdate(overrides: Partial<CallSummary> = {}): ServerEvent {
  const defaults = { id: callId, isIncoming: true, endReason: null, seconds: 0, profile };
  return { type: 'call.updated', call: { mode: 'video', state: 'ringing', ...defaults, ...overrides } };
}

async function receiveCall(): Promise<void> {
  await emitServerEvent(createUpdate());
  await renderScreen(CallScreen);
}

async function acceptCall(): Promise<void> {
  await receiveCall();
  await press('Accept');
  await emitServerEvent({ type: 'call.started', callId, iceConfiguration });
}

async function connectCall(): Promise<void> {
  await acceptCall();
  await runAndSettle(() => getPeerConnection().setConnectionState('connected'));
}

async function placeCall(): Promise<string> {
  socketServer.on('call.invite', ({ clientId }) =>
    socketServer.emit(createUpdate({ id: clientId, isIncoming: false })),
  );
  await runAndSettle(() => void startCall(profile, 'video'));
  await renderScreen(CallScreen);
  const call = getCall();
  if (call === null) throw new Error('startCall created no call');
  return call.id;
}

function getSentSignals() {
  return socketServer.getReceivedEvents('call.signal').map(({ signal }) => signal);
}

test('an incoming call rings without opening the microphone', async () => {
  await receiveCall();

  expect(screen.getByText('Incoming video call')).toBeOnTheScreen();
  expect(fakeCallDevice.setRinging).toHaveBeenLastCalledWith('incoming');
  expect(fakeCallDevice.openMedia).not.toHaveBeenCalled();
});

test('a call that another device accepts stops ringing', async () => {
  await receiveCall();

  await emitServerEvent(createUpdate({ state: 'connected' }));

  expect(getCall()).toBeNull();
  expect(fakeCallDevice.setRinging).toHaveBeenLastCalledWith(null);
});

test.each(['microphone', 'camera'])(
  'a denied %s is explained, with a button that opens Settings',
  async (deniedPermission) => {
    fakeCallDevice.requestPermission.mockImplementation(async (permission) => permission !== deniedPermission);
    await renderScreen(() => <CallButtons profile={profile} />);

    await press('Video call');
    expect(screen.getByText(`Allow the ${deniedPermission}`)).toBeOnTheScreen();
    await press('Open Settings');

    expect(testServices.openSettings).toHaveBeenCalled();
    expect(socketServer.getReceivedEvents('call.invite')).toEqual([]);
  },
);

test('call buttons are disabled offline', async () => {
  await renderScreen(() => <CallButtons profile={profile} />);

  await goOffline();

  expect(screen.getByRole('button', { name: 'Audio call' })).toBeDisabled();
});

test('the caller offers only after the callee accepts', async () => {
  const placedCallId = await placeCall();
  expect(getSentSignals()).toEqual([]);

  await emitServerEvent({ type: 'call.started', callId: placedCallId, iceConfiguration });

  expect(getSentSignals()).toContainEqual({ kind: 'offer', sdp: 'offer-sdp' });
});

test('a busy callee is named as the reason', async () => {
  const placedCallId = await placeCall();

  await emitServerEvent(createUpdate({ id: placedCallId, isIncoming: false, state: 'missed', endReason: 'busy' }));

  expect(screen.getByText('On another call')).toBeOnTheScreen();
});

test('a call from the other member at the same moment replaces the outgoing one', async () => {
  await placeCall();

  await emitServerEvent(createUpdate());

  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  expect(fakeMedia.release).toHaveBeenCalledTimes(1);
});

test('a candidate that precedes the offer is applied after it', async () => {
  await acceptCall();
  const candidate = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

  await emitServerEvent({ type: 'call.signal', callId, signal: { kind: 'candidate', ...candidate } });
  expect(getPeerConnection().addIceCandidate).not.toHaveBeenCalled();
  await emitServerEvent({ type: 'call.signal', callId, signal: { kind: 'offer', sdp: 'offer-sdp' } });

  expect(getPeerConnection().addIceCandidate).toHaveBeenCalledWith(candidate);
});

test('a connected call shows its duration', async () => {
  await connectCall();

  await advanceTime(12_000);

  expect(screen.getByText('0:12')).toBeOnTheScreen();
});

test('a connected call is kept alive', async () => {
  await connectCall();

  await advanceTime(2 * KEEP_ALIVE_INTERVAL_MS);

  expect(socketServer.getReceivedEvents('call.keep_alive')).toHaveLength(2);
});

test('muting disables the microphone and notifies the other member', async () => {
  await connectCall();

  await press('Mute', 'switch');

  expect(fakeMedia.setTrackEnabled).toHaveBeenCalledWith('audio', false);
  expect(getSentSignals().at(-1)).toMatchObject({ kind: 'media', isMuted: true });
});

test('the self view flips the camera', async () => {
  await connectCall();

  await press('Flip camera');

  expect(fakeMedia.setFacingMode).toHaveBeenCalledWith('environment');
});

test('a peer connection that stays disconnected ends the call', async () => {
  await connectCall();

  await runAndSettle(() => getPeerConnection().setConnectionState('disconnected'));
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await advanceTime(CONNECT_TIMEOUT_MS);

  expect(screen.getByText(/^Connection lost/)).toBeOnTheScreen();
});

test.each([
  ['hanging up', () => press('End')],
  ['the other member hanging up', () => emitServerEvent(createUpdate({ state: 'ended', endReason: 'hung_up' }))],
  ['an expired session', () => runAndSettle(pauseSession)],
])('%s releases the camera and microphone', async (_cause, endConnectedCall) => {
  await connectCall();

  await endConnectedCall();

  expect(fakeMedia.release).toHaveBeenCalledTimes(1);
  expect(getPeerConnection().close).toHaveBeenCalled();
});

test('Report and Block are offered after the call', async () => {
  await connectCall();

  await press('End');

  expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

test('a call starts on the default audio route, so that a headset is used', async () => {
  await connectCall();

  expect(fakeCallDevice.setSpeakerOn).not.toHaveBeenCalled();
});
