import { Image } from 'expo-image';
import { create } from 'zustand';

import { fetchMe } from '../api/account';
import { ApiError } from '../api/ApiError';
import { abortRequests } from '../api/client';
import type { Me } from '../api/generated/schema';
import { startSocket, stopSocket, subscribe } from '../api/socket';
import { getServices } from '../services/services';
import { closeDialog } from '../utils/dialog';
import { hideToast } from '../utils/toast';
import { onResync } from './connectivityStore';
import { clearMemberStores, createMemberStore, hydrateMemberStores, waitForPersistence } from './memberStore';
import { queueRevocation } from './sessionRevocation';

interface SessionState {
  /** `unreachable`: a token is stored, but no account is cached and the server does not answer. */
  status: 'restoring' | 'unreachable' | 'signedOut' | 'signedIn';
  token: string | null;
}

export const useSessionStore = create<SessionState>()(() => ({ status: 'restoring', token: null }));

/** `me.userId` records whose data the member stores hold. It outlives a 401, so that the same member can resume. */
export const useAccountStore = createMemberStore<{ me: Me | null }>({ me: null }, { name: 'account' });

export function getToken(): string | null {
  return useSessionStore.getState().token;
}

export function getMe(): Me | null {
  return useAccountStore.getState().me;
}

/** Returns the signed-in account. Only for components that are mounted while a member is signed in. */
export function useMe(): Me {
  const me = useAccountStore((state) => state.me);
  if (me === null) throw new Error('useMe was called without a signed-in account');
  return me;
}

function updateSocketConnection(): void {
  const me = getMe();
  if (getToken() !== null && me?.status === 'active' && me.profile !== null) {
    startSocket();
  } else {
    stopSocket();
  }
}

export function setMe(me: Me): void {
  if (me.userId !== getMe()?.userId) return;
  useAccountStore.setState({ me });
  updateSocketConnection();
}

/** Fetches the account again. The cached one stays in use if the request fails. */
export async function refreshMe(): Promise<void> {
  try {
    setMe(await fetchMe());
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

function beginSession(token: string): void {
  useSessionStore.setState({ status: 'signedIn', token });
  updateSocketConnection();
}

/** Returns to Welcome and keeps the caches and the outbox, which resume if the same member signs in again. */
export async function pauseSession(): Promise<void> {
  useSessionStore.setState({ status: 'signedOut', token: null });
  stopSocket();
  abortRequests();
  closeDialog();
  hideToast();
  await getServices().tokenStorage.removeToken();
}

/** Ends the session on this device and removes everything stored about the member. */
export async function clearSession(): Promise<void> {
  getServices().deletePhotoFiles();
  await Promise.all([
    pauseSession(),
    clearMemberStores(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
    getServices().fileSharing.deleteDownloads(),
  ]);
}

/** Starts the session of `token`. Rejects with an `ApiError`, and changes nothing, if its account cannot be fetched. */
export async function completeSignIn(token: string): Promise<void> {
  const me = await fetchMe(token);
  await (me.userId === getMe()?.userId ? pauseSession() : clearSession());
  useAccountStore.setState({ me });
  await waitForPersistence();
  await getServices().tokenStorage.setToken(token);
  beginSession(token);
}

/** Signs out at once, also offline. */
export async function signOut(): Promise<void> {
  const token = getToken();
  await clearSession();
  if (token !== null) await queueRevocation(token);
}

/** Resumes the stored session, from the cache when there is one, so that a cold start needs no network. */
export async function restoreSession(): Promise<void> {
  await hydrateMemberStores();
  try {
    const token = await getServices().tokenStorage.getToken();
    if (token === null) {
      useSessionStore.setState({ status: 'signedOut' });
    } else if (getMe() === null) {
      await completeSignIn(token);
    } else {
      beginSession(token);
      void refreshMe();
    }
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      await pauseSession();
    } else {
      useSessionStore.setState({ status: 'unreachable' });
    }
  }
}

export function subscribeToAccountEvents(): void {
  subscribe('me.updated', () => void refreshMe());
  onResync(() => void refreshMe());
}
