import { ApiError } from '../api/ApiError';
import { postSubscriptionRefresh } from '../api/subscriptions';
import { useConnectivityStore } from './connectivityStore';
import { getServerNowMs } from './serverClock';
import { getMe, getToken, setMe, useAccountStore, useSessionStore } from './sessionStore';

/** `setTimeout` overflows above 24 days, so a longer wait is made of several. */
const MAX_TIMEOUT_MS = 24 * 60 * 60 * 1000;

let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/** Returns the time until the member's upgrade ends, or null if they have none. */
function getRemainingMs(): number | null {
  const me = getMe();
  if (getToken() === null || !me?.isUpgraded || me.subscription === null) return null;
  return Date.parse(me.subscription.periodEnd) - getServerNowMs();
}

function isOverdue(): boolean {
  const remainingMs = getRemainingMs();
  return remainingMs !== null && remainingMs <= 0;
}

/** The server is asked first, so that a renewal causes no interruption. Without an answer the app locks. */
async function checkExpiry(): Promise<void> {
  if (!isOverdue()) return scheduleExpiryCheck();
  try {
    setMe(await postSubscriptionRefresh());
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    const me = getMe();
    if (me !== null && isOverdue()) setMe({ ...me, isUpgraded: false });
  }
}

function scheduleExpiryCheck(): void {
  clearTimeout(expiryTimer);
  const remainingMs = getRemainingMs();
  if (remainingMs === null) return;
  expiryTimer = setTimeout(() => void checkExpiry(), Math.min(Math.max(remainingMs, 0), MAX_TIMEOUT_MS));
}

/** Locks upgraded features at `periodEnd`. Call it after `subscribeToServerClock`. */
export function subscribeToEntitlementExpiry(): void {
  useAccountStore.subscribe(scheduleExpiryCheck);
  useSessionStore.subscribe(scheduleExpiryCheck);
  // Timers stop in the background.
  useConnectivityStore.subscribe(scheduleExpiryCheck);
}
