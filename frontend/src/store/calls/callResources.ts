import { send } from '../../api/socket';
import type { LocalMedia } from '../../services/callDevice';
import { getServices } from '../../services/services';
import { getActiveCall, useCallStore, type Call, type CallPhase } from './callStore';
import type { Negotiation } from './Negotiation';

export const KEEP_ALIVE_INTERVAL_MS = 10_000;
export const CONNECT_TIMEOUT_MS = 30_000;
/** Longer than the server's ringing time. It ends a call whose last event this device never received. */
const RING_FALLBACK_TIMEOUT_MS = 50_000;

const PHASE_TIMEOUTS_MS: Partial<Record<CallPhase, number>> = {
  outgoing: RING_FALLBACK_TIMEOUT_MS,
  incoming: RING_FALLBACK_TIMEOUT_MS,
  connecting: CONNECT_TIMEOUT_MS,
  reconnecting: CONNECT_TIMEOUT_MS,
};

/** What the active call holds. All of it is released in one place, when the store stops showing that call. */
export const resources: { media: LocalMedia | null; negotiation: Negotiation | null } = {
  media: null,
  negotiation: null,
};

let phaseTimer: ReturnType<typeof setTimeout> | undefined;
let keepAliveTimer: ReturnType<typeof setInterval> | undefined;

/** Also moves the call to this device's current socket. A device that only rings has no claim on the call. */
export function sendKeepAlive(): void {
  const call = getActiveCall();
  if (call && call.phase !== 'incoming') send({ type: 'call.keep_alive', callId: call.id });
}

function releaseResources(): void {
  clearInterval(keepAliveTimer);
  resources.negotiation?.close();
  resources.media?.release();
  resources.negotiation = null;
  resources.media = null;
}

/** Keeps the media, the ringing and the timers in step with the store. `onTimeout` receives a call that is stuck. */
export function subscribeResourcesToCall(onTimeout: (call: Call) => void): void {
  let previousCall: Call | null = null;

  useCallStore.subscribe(() => {
    const call = getActiveCall();
    const hasCallChanged = call?.id !== previousCall?.id;
    const hasPhaseChanged = hasCallChanged || call?.phase !== previousCall?.phase;
    previousCall = call;

    if (hasCallChanged) {
      releaseResources();
      if (call) keepAliveTimer = setInterval(sendKeepAlive, KEEP_ALIVE_INTERVAL_MS);
    }
    if (hasPhaseChanged) {
      clearTimeout(phaseTimer);
      const phase = call?.phase ?? 'ended';
      const timeoutMs = PHASE_TIMEOUTS_MS[phase];
      if (call && timeoutMs) phaseTimer = setTimeout(() => onTimeout(call), timeoutMs);
      getServices().callDevice.setRinging(phase === 'incoming' || phase === 'outgoing' ? phase : null);
    }
  });
}
