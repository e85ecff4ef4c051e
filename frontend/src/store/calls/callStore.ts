import type { CallMode, EndReason, MediaSignal, ProfileCard } from '../../api/generated/schema';
import { createMemberStore } from '../memberStore';

export type CallPhase = 'outgoing' | 'incoming' | 'connecting' | 'connected' | 'reconnecting' | 'ended';

export type MediaState = Omit<MediaSignal, 'kind'>;

export interface Call {
  id: string;
  mode: CallMode;
  isIncoming: boolean;
  /** The other member. */
  profile: ProfileCard;
  phase: CallPhase;
  connectedAtMs: number | null;
  localMedia: MediaState;
  remoteMedia: MediaState;
  localStreamId: string | null;
  remoteStreamId: string | null;
  isSpeakerOn: boolean;
  isFrontCamera: boolean;
  /** Set in the phase `ended`. `errorText` explains a call that could not be placed. */
  outcome: { reason: EndReason | null; seconds: number | null; errorText?: string } | null;
}

/** The call on this device's screen, from its first ring until the member closes its last page. */
export const useCallStore = createMemberStore<{ call: Call | null }>({ call: null });

export function getCall(): Call | null {
  return useCallStore.getState().call;
}

/** Returns the call, unless it has ended or, when `callId` is given, has another id. */
export function getActiveCall(callId?: string): Call | null {
  const call = getCall();
  return call !== null && call.phase !== 'ended' && (callId ?? call.id) === call.id ? call : null;
}

export function showCall(fields: Pick<Call, 'id' | 'mode' | 'isIncoming' | 'profile'>): void {
  const media = { isMuted: false, isCameraOn: fields.mode === 'video', isInBackground: false };
  useCallStore.setState({
    call: {
      ...fields,
      phase: fields.isIncoming ? 'incoming' : 'outgoing',
      connectedAtMs: null,
      localMedia: media,
      remoteMedia: media,
      localStreamId: null,
      remoteStreamId: null,
      isSpeakerOn: fields.mode === 'video',
      isFrontCamera: true,
      outcome: null,
    },
  });
}

/** Changes the call `callId` if it is still active. */
export function updateCall(callId: string, changes: Partial<Call>): void {
  const call = getActiveCall(callId);
  if (call) useCallStore.setState({ call: { ...call, ...changes } });
}

export function finishCall(callId: string, reason: EndReason | null, errorText?: string): void {
  const connectedAtMs = getCall()?.connectedAtMs ?? null;
  const seconds = connectedAtMs === null ? null : (Date.now() - connectedAtMs) / 1000;
  updateCall(callId, { phase: 'ended', outcome: { reason, seconds, errorText } });
}

export function dismissCall(): void {
  useCallStore.setState({ call: null });
}

/** Whether the Call screen is open, which nothing that arrives meanwhile may cover. */
export function useHasCall(): boolean {
  return useCallStore(({ call }) => call !== null);
}
