import { createMemberStore } from './memberStore';
import { getMe, useAccountStore, useSessionStore } from './sessionStore';

interface ServerClockState {
  /** The `Me.serverTime` that `offsetMs` was measured from. */
  serverTime: string | null;
  offsetMs: number;
}

export const useServerClockStore = createMemberStore<ServerClockState>(
  { serverTime: null, offsetMs: 0 },
  { name: 'serverClock' },
);

/** Returns the server's time in epoch milliseconds, so that deadlines hold on a phone whose clock is wrong. */
export function getServerNowMs(): number {
  return Date.now() + useServerClockStore.getState().offsetMs;
}

function measureOffset(): void {
  const serverTime = getMe()?.serverTime;
  // The cached account of an earlier run has an old `serverTime`, which was measured in that run.
  const isNew = serverTime !== undefined && serverTime !== useServerClockStore.getState().serverTime;
  if (isNew && useSessionStore.getState().status === 'signedIn') {
    useServerClockStore.setState({ serverTime, offsetMs: Date.parse(serverTime) - Date.now() });
  }
}

export function subscribeToServerClock(): void {
  useAccountStore.subscribe(measureOffset);
  useSessionStore.subscribe(measureOffset);
}
