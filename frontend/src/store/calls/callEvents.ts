import { Platform } from 'react-native';

import type { CallSignalEvent, CallStartedEvent, CallUpdatedEvent, ErrorEvent } from '../../api/generated/schema';
import { send, subscribe } from '../../api/socket';
import { showToast } from '../../utils/toast';
import { onResync, useConnectivityStore } from '../connectivityStore';
import { useSessionStore } from '../sessionStore';
import { endCall, updateLocalMedia } from './callActions';
import { resources, sendKeepAlive, subscribeResourcesToCall } from './callResources';
import { dismissCall, finishCall, getActiveCall, getCall, showCall, updateCall, type Call } from './callStore';
import { Negotiation } from './Negotiation';

function handleCallUpdated({ call: summary }: CallUpdatedEvent): void {
  const call = getActiveCall(summary.id);
  const { id, mode, isIncoming, profile, state } = summary;
  if (call === null) {
    // The server rings only a member who is in no call, so whatever this device still shows is stale.
    const isNewIncomingCall = isIncoming && state === 'ringing' && getCall()?.id !== id;
    if (isNewIncomingCall && profile) showCall({ id, mode, isIncoming, profile });
  } else if (state === 'ringing') {
    const isAcceptLost = call.isIncoming && call.phase === 'connecting' && resources.media !== null;
    if (isAcceptLost) send({ type: 'call.accept', callId: id });
  } else if (call.phase === 'incoming') {
    dismissCall();
  } else if (state !== 'connected') {
    finishCall(id, summary.endReason);
  }
}

function handleConnectedChange(callId: string, isConnected: boolean): void {
  const connectedAtMs = getActiveCall(callId)?.connectedAtMs ?? null;
  if (isConnected) {
    updateCall(callId, { phase: 'connected', connectedAtMs: connectedAtMs ?? Date.now() });
  } else if (connectedAtMs !== null) {
    updateCall(callId, { phase: 'reconnecting' });
  }
}

function handleCallStarted({ callId, iceConfiguration }: CallStartedEvent): void {
  const call = getActiveCall(callId);
  if (call === null || resources.media === null) return;
  if (resources.negotiation) {
    resources.negotiation.resume(iceConfiguration);
  } else {
    updateCall(callId, { phase: 'connecting' });
    resources.negotiation = new Negotiation({
      media: resources.media,
      configuration: iceConfiguration,
      isCaller: !call.isIncoming,
      sendSignal: (signal) => send({ type: 'call.signal', callId, signal }),
      onRemoteStream: (remoteStreamId) => updateCall(callId, { remoteStreamId }),
      onConnectedChange: (isConnected) => handleConnectedChange(callId, isConnected),
      onFailure: () => getActiveCall(callId) && endCall('connection_lost'),
    });
  }
  updateLocalMedia({});
}

function handleCallSignal({ callId, signal }: CallSignalEvent): void {
  if (getActiveCall(callId) === null) return;
  if (signal.kind === 'media') {
    updateCall(callId, { remoteMedia: signal });
  } else {
    resources.negotiation?.receiveSignal(signal);
  }
}

function handleError({ eventType, error }: ErrorEvent): void {
  const call = getActiveCall();
  if (call === null) return;
  if (eventType === 'call.accept' && error.code === 'conflict') dismissCall();
  if (eventType === 'call.keep_alive' && error.code === 'not_found') finishCall(call.id, 'hung_up');
}

function handleTimeout(call: Call): void {
  if (call.phase === 'incoming') {
    dismissCall();
  } else if (call.phase === 'outgoing') {
    finishCall(call.id, 'no_answer');
  } else {
    endCall('connection_lost');
  }
}

function handleAppActiveChange(isAppActive: boolean): void {
  if (getActiveCall()?.phase !== 'connected' && !getActiveCall()?.localMedia.isInBackground) return;
  updateLocalMedia({ isInBackground: !isAppActive });
  if (isAppActive && Platform.OS === 'android') {
    showToast('Your microphone was off while you were away.', {
      tone: 'info',
      detail: 'Keep Porchlight open to be heard.',
    });
  }
}

export function subscribeToCallEvents(): void {
  subscribeResourcesToCall(handleTimeout);
  subscribe('call.updated', handleCallUpdated);
  subscribe('call.started', handleCallStarted);
  subscribe('call.signal', handleCallSignal);
  subscribe('error', handleError);
  onResync(() => {
    sendKeepAlive();
    send({ type: 'call.sync' });
  });
  useConnectivityStore.subscribe(({ isAppActive }, previousState) => {
    if (isAppActive !== previousState.isAppActive) handleAppActiveChange(isAppActive);
  });
  // A 401 keeps the member stores, but must still release the microphone and camera.
  useSessionStore.subscribe(({ token }) => token === null && getCall() && dismissCall());
}
