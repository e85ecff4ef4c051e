import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { getMe, getToken, pauseSession, useSessionStore } from '../../store/sessionStore';
import { createDeferred } from '../../test-utils/createDeferred';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { DeleteAccountScreen } from './DeleteAccountScreen';

setUpTestApp();

/** Removes the screen when the session ends, as the navigator does. */
function SignedInScreen(): ReactElement | null {
  return useSessionStore((state) => state.status === 'signedIn') ? <DeleteAccountScreen /> : null;
}

test('a confirmed deletion ends the session and removes the cached account', async () => {
  await signIn();
  const requests = mockRoute('delete', '/me', () => undefined);
  await renderScreen(SignedInScreen);

  await press('Delete my account');
  await press('Delete forever');

  expect(requests).toHaveLength(1);
  expect(getToken()).toBeNull();
  expect(getMe()).toBeNull();
});

test('the cached account is removed when the session ends before the response arrives', async () => {
  await signIn();
  const response = createDeferred<void>();
  mockRoute('delete', '/me', () => response.promise);
  await renderScreen(SignedInScreen);
  await press('Delete my account');
  await press('Delete forever');

  await runAndSettle(pauseSession);
  await runAndSettle(() => response.resolve());

  expect(getMe()).toBeNull();
});

test('the cached account is removed when the response is lost and the session then ends', async () => {
  await signIn();
  await renderScreen(SignedInScreen);
  await press('Delete my account');
  await press('Delete forever');

  await runAndSettle(pauseSession);

  expect(getMe()).toBeNull();
});

test('a cancelled deletion sends nothing', async () => {
  await signIn();
  const requests = mockRoute('delete', '/me', () => undefined);
  await renderScreen(SignedInScreen);

  await press('Delete my account');
  await press('Keep my account');

  expect(requests).toEqual([]);
});

test('a failed deletion is shown and can be repeated', async () => {
  await signIn();
  mockRoute('delete', '/me', () => Promise.reject(createHttpError(503, 'service_unavailable')));
  await renderScreen(SignedInScreen);

  await press('Delete my account');
  await press('Delete forever');

  expect(screen.getByRole('alert')).toHaveTextContent(/try again/);
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('a subscriber is warned to cancel in the store', async () => {
  await signIn({ isUpgraded: true, subscription: { plan: 'm1', status: 'active', periodEnd: '2099-01-01T00:00:00Z' } });

  await renderScreen(SignedInScreen);

  expect(screen.getByRole('heading', { name: 'Cancel your subscription first' })).toBeOnTheScreen();
});

test('deletion is disabled while offline', async () => {
  await signIn();
  await renderScreen(SignedInScreen);

  await goOffline();

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
