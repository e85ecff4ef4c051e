import { randomUUID } from 'expo-crypto';

import { hasErrorCode } from '../../api/ApiError';
import { sendInvitation } from '../../api/calls';
import { getErrorText } from '../../api/errorText';
import type { CallMode, ProfileCard } from '../../api/generated/schema';
import { send } from '../../api/socket';
import type { CallPermission } from '../../services/callDevice';
import { getServices } from '../../services/services';
import { confirmAction } from '../../utils/dialog';
import { showToast } from '../../utils/toast';
import { resources } from './callResources';
import { dismissCall, finishCall, getActiveCall, showCall, updateCall, type MediaState } from './callStore';

const REQUIRED_PERMISSIONS: Record<CallMode, CallPermission[]> = {
  audio: ['microphone'],
  video: ['microphone', 'camera'],
};

/** Each permission is requested on its own, because `getUserMedia` succeeds with only one of the two. */
async function requestPermissions(mode: CallMode): Promise<boolean> {
  const { callDevice, openSettings } = getServices();
  for (const permission of REQUIRED_PERMISSIONS[mode]) {
    if (await callDevice.requestPermission(permission)) continue;
    const shouldOpenSettings = await confirmAction({
      title: `Allow the ${permission}`,
      body: `Porchlight needs your ${permission} for ${mode} calls. You can turn it on in Settings.`,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (shouldOpenSettings) await openSettings();
    return false;
  }
  return true;
}

/** Opens the microphone and camera for `callId`, and returns whether that call is still active and has them. */
async function openCallMedia(callId: string, mode: CallMode): Promise<boolean> {
  const { callDevice } = getServices();
  const media = await callDevice.openMedia(mode).catch(() => null);
  const call = getActiveCall(callId);
  if (call === null) {
    media?.release();
    return false;
  }
  if (media === null) {
    if (call.isIncoming) send({ type: 'call.end', callId, isConnectionLost: true });
    finishCall(callId, null, 'We couldn’t start your microphone or camera. Another app may be using it.');
    return false;
  }
  resources.media = media;
  applyLocalMedia(call.localMedia);
  // The default route prefers a headset, which forcing a route would override.
  const isRouteChanged = call.isSpeakerOn !== (mode === 'video');
  if (isRouteChanged) callDevice.setSpeakerOn(call.isSpeakerOn);
  updateCall(callId, { localStreamId: media.streamId });
  return true;
}

export async function startCall(profile: ProfileCard, mode: CallMode): Promise<void> {
  if (!(await requestPermissions(mode)) || getActiveCall() !== null) return;
  const callId = randomUUID();
  showCall({ id: callId, mode, isIncoming: false, profile });
  if (!(await openCallMedia(callId, mode))) return;
  try {
    await sendInvitation({ clientId: callId, calleeId: profile.userId, mode });
  } catch (error) {
    const isUnreachable = hasErrorCode(error, 'not_found') || hasErrorCode(error, 'conversation_read_only');
    finishCall(callId, null, isUnreachable ? `${profile.displayName} can’t be reached.` : getErrorText(error));
    // The other member may have called at the same moment.
    if (hasErrorCode(error, 'call_in_progress')) send({ type: 'call.sync' });
  }
}

export async function acceptCall(): Promise<void> {
  const call = getActiveCall();
  if (call === null || !(await requestPermissions(call.mode))) return;
  if (getActiveCall(call.id)?.phase !== 'incoming') return;
  updateCall(call.id, { phase: 'connecting' });
  if (await openCallMedia(call.id, call.mode)) send({ type: 'call.accept', callId: call.id });
}

export function declineCall(): void {
  const call = getActiveCall();
  if (call) send({ type: 'call.decline', callId: call.id });
  dismissCall();
}

/** Ends the call on this device at once. If the event is lost, the server ends it for lack of keep-alives. */
export function endCall(reason: 'hung_up' | 'connection_lost'): void {
  const call = getActiveCall();
  if (call === null) return;
  send({ type: 'call.end', callId: call.id, isConnectionLost: reason === 'connection_lost' });
  finishCall(call.id, reason);
}

function applyLocalMedia({ isMuted, isCameraOn }: MediaState): void {
  resources.media?.setTrackEnabled('audio', !isMuted);
  resources.media?.setTrackEnabled('video', isCameraOn);
}

/** Applies `changes` to this device's tracks and tells the other device the result. */
export function updateLocalMedia(changes: Partial<MediaState>): void {
  const call = getActiveCall();
  if (call === null) return;
  const localMedia = { ...call.localMedia, ...changes };
  applyLocalMedia(localMedia);
  updateCall(call.id, { localMedia });
  if (resources.negotiation) send({ type: 'call.signal', callId: call.id, signal: { kind: 'media', ...localMedia } });
}

export function toggleSpeaker(): void {
  const call = getActiveCall();
  if (call === null) return;
  getServices().callDevice.setSpeakerOn(!call.isSpeakerOn);
  updateCall(call.id, { isSpeakerOn: !call.isSpeakerOn });
}

export async function flipCamera(): Promise<void> {
  const call = getActiveCall();
  if (call === null) return;
  try {
    await resources.media?.setFacingMode(call.isFrontCamera ? 'environment' : 'user');
    updateCall(call.id, { isFrontCamera: !call.isFrontCamera });
  } catch {
    showToast('We couldn’t switch cameras.', { tone: 'error' });
  }
}
