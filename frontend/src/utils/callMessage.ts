import { formatDuration } from './dates';

export interface CallDescription {
  text: string;
  isVideo: boolean;
  /** The viewer was called and did not answer. */
  isMissed: boolean;
}

/** Describes the body of a call message, `<mode>:<outcome>[:<seconds>]`. The caller is its sender. */
export function describeCallMessage(body: string, isOwn: boolean): CallDescription {
  const [mode, outcome, seconds = '0'] = body.split(':');
  const isVideo = mode === 'video';
  const name = isVideo ? 'Video call' : 'Audio call';
  if (outcome === 'ended') return { text: `${name} · ${formatDuration(Number(seconds))}`, isVideo, isMissed: false };
  if (outcome === 'declined') return { text: `${name} declined`, isVideo, isMissed: false };
  return { text: isOwn ? `${name}, no answer` : `Missed ${name.toLowerCase()}`, isVideo, isMissed: !isOwn };
}
