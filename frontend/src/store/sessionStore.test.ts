import { fetchMe } from '../api/account';
import type { Me } from '../api/generated/schema';
import { createDeferred } from '../test-utils/createDeferred';
import { createHttpError, mockRoute, resetMockServer, socketServer } from '../test-utils/mockServer';
import {
  advanceTime,
  goOffline,
  goOnline,
  restartApp,
  runAndSettle,
  setUpTestApp,
  signIn,
} from '../test-utils/testApp';
import { storedItems, testServices } from '../test-utils/testServices';
import { getMe, refreshMe, restoreSession, signOut, useSessionStore } from './sessionStore';

const getStatus = () => useSessionStore.getState().status;

setUpTestApp();

test('resumes from the cache when the server is unreachable', async () => {
  const me = await signIn();
  resetMockServer();

  await restartApp();

  expect(getStatus()).toBe('signedIn');
  expect(getMe()).toEqual(me);
});

test('fetches the account again when its cache is corrupt', async () => {
  const me = await signIn();
  storedItems.set('member:account', '{');

  await restartApp();

  expect(getMe()).toEqual(me);
});

test('keeps the token when nothing is cached and the server is unreachable', async () => {
  await testServices.tokenStorage.setToken('token');

  await restoreSession();

  expect(getStatus()).toBe('unreachable');
  expect(await testServices.tokenStorage.getToken()).toBe('token');
});

test('a 401 signs out and removes the token', async () => {
  await signIn();
  mockRoute('get', '/me', () => Promise.reject(createHttpError(401, 'unauthorized')));

  await runAndSettle(refreshMe);

  expect(getStatus()).toBe('signedOut');
  expect(await testServices.tokenStorage.getToken()).toBeNull();
});

test('socket close code 4401 signs out', async () => {
  await signIn();

  await runAndSettle(() => socketServer.disconnect(4401));

  expect(getStatus()).toBe('signedOut');
});

test('sign-out revokes the token and leaves nothing on disk', async () => {
  const me = await signIn();
  const requests = mockRoute('delete', '/auth/sessions/current', () => undefined);

  await signOut();

  expect(requests).toMatchObject([{ token: `token-${me.userId}` }]);
  expect([...storedItems.keys()]).toEqual([]);
});

test('sign-out deletes the local copies of picked photos', async () => {
  await signIn();
  jest.mocked(testServices.deletePhotoFiles).mockClear();

  await runAndSettle(signOut);

  expect(testServices.deletePhotoFiles).toHaveBeenCalledTimes(1);
});

test('a sign-out while offline is revoked when the connection returns', async () => {
  const me = await signIn();
  const requests = mockRoute('delete', '/auth/sessions/current', () => undefined);
  await goOffline();
  await signOut();

  await goOnline();

  expect(requests).toMatchObject([{ token: `token-${me.userId}` }]);
  expect([...storedItems.keys()]).toEqual([]);
});

test('sign-out aborts a request in flight', async () => {
  await signIn();
  mockRoute('get', '/me', () => createDeferred<Me>().promise);
  const rejection = fetchMe().catch((error: unknown) => error);
  await advanceTime();

  await signOut();

  expect(await rejection).toMatchObject({ code: 'unreachable' });
});
