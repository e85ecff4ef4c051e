import { revokeSession } from '../api/account';
import { ApiError } from '../api/ApiError';
import { getServices } from '../services/services';
import { useConnectivityStore } from './connectivityStore';

async function sendRevocation(token: string): Promise<void> {
  try {
    await revokeSession(token);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.isRetryable) return;
  }
  const { tokenStorage } = getServices();
  await tokenStorage.setUnrevokedTokens((await tokenStorage.getUnrevokedTokens()).filter((item) => item !== token));
}

async function flushRevocations(): Promise<void> {
  const { isOnline, isAppActive } = useConnectivityStore.getState();
  // The keychain is unreadable while the phone is locked.
  if (!isOnline || !isAppActive) return;
  for (const token of await getServices().tokenStorage.getUnrevokedTokens()) await sendRevocation(token);
}

/** Revokes `token` now or when the server is reachable. Until then, its session's pushes still reach this device. */
export async function queueRevocation(token: string): Promise<void> {
  const { tokenStorage } = getServices();
  await tokenStorage.setUnrevokedTokens([...(await tokenStorage.getUnrevokedTokens()), token]);
  await flushRevocations();
}

export function subscribeRevocationsToConnectivity(): void {
  useConnectivityStore.subscribe(() => void flushRevocations());
  void flushRevocations();
}
