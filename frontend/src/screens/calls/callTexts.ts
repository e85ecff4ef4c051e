import type { EndReason } from '../../api/generated/schema';
import type { Call } from '../../store/calls/callStore';
import { formatDuration } from '../../utils/dates';

const END_TEXTS: Record<EndReason, string> = {
  hung_up: 'Call ended',
  declined: 'Call declined',
  no_answer: 'No answer',
  busy: 'On another call',
  connection_lost: 'Connection lost',
  time_limit: 'Call ended at the time limit',
};

export function getCallTitle({ mode, phase }: Call): string {
  return phase === 'incoming' ? `Incoming ${mode} call` : `${mode === 'audio' ? 'Audio' : 'Video'} call`;
}

export function getOutcomeText({ outcome }: Call): string {
  if (!outcome?.reason) return outcome?.errorText ?? END_TEXTS.hung_up;
  const text = END_TEXTS[outcome.reason];
  return outcome.seconds === null ? text : `${text} · ${formatDuration(outcome.seconds)}`;
}

/** Returns why the other member cannot be heard, if there is a reason. */
export function getRemoteNotice({ phase, profile, remoteMedia }: Call): string | null {
  if (phase !== 'connected') return null;
  if (remoteMedia.isInBackground) return `${profile.displayName} left the app, so sound may pause`;
  return remoteMedia.isMuted ? `${profile.displayName} is muted` : null;
}
