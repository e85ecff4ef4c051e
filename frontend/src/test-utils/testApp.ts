import { act } from '@testing-library/react-native/pure';

import type { Me, ServerEvent } from '../api/generated/schema';
import { initializeApp } from '../initializeApp';
import { setIsAppActive, setIsOnline } from '../store/connectivityStore';
import { clearSession, completeSignIn, restoreSession } from '../store/sessionStore';
import { createMe } from './factories';
import { mockRoute, resetMockServer, socketServer } from './mockServer';
import { storedItems, testServices } from './testServices';

/** Local noon, so that no test depends on the date or the hour at which it runs. */
const START_TIME = new Date(2027, 0, 9, 12);

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action` as React's `act` does, then everything that it causes without a delay. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function emitServerEvent(event: ServerEvent): Promise<void> {
  return runAndSettle(() => socketServer.emit(event));
}

export async function resetTestApp(): Promise<void> {
  await runAndSettle(async () => {
    await clearSession();
    setIsOnline(true);
    setIsAppActive(true);
  });
  resetMockServer();
  storedItems.clear();
}

/**
 * Call once at the top of a test file. Each test then starts signed out, online and with empty storage, on fake
 * timers, against the real stores and API clients and a mock server.
 */
export function setUpTestApp(): void {
  beforeAll(async () => {
    jest.useFakeTimers({ now: START_TIME });
    await initializeApp(testServices);
  });
  beforeEach(resetTestApp);
}

export async function signIn(overrides: Partial<Me> = {}): Promise<Me> {
  const me = createMe(overrides);
  mockRoute('get', '/me', () => me);
  await runAndSettle(() => completeSignIn(`token-${me.userId}`));
  return me;
}

export function goOffline(): Promise<void> {
  return runAndSettle(() => setIsOnline(false));
}

export function goOnline(): Promise<void> {
  return runAndSettle(() => setIsOnline(true));
}

/** Drops everything in memory and starts again from what is on disk. Unmount any screen first. */
export async function restartApp(): Promise<void> {
  const savedItems = [...storedItems];
  await runAndSettle(async () => {
    await clearSession();
    savedItems.forEach(([key, value]) => storedItems.set(key, value));
    await restoreSession();
  });
}
