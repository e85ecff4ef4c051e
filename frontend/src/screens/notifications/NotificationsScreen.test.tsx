import { screen } from '@testing-library/react-native';

import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, goOnline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { testServices } from '../../test-utils/testServices';
import { NotificationsScreen } from './NotificationsScreen';

setUpTestApp();
beforeEach(() => mockRoute('get', '/me/notifications', () => ({ disabledKinds: [] })));
afterEach(() => jest.restoreAllMocks());

test('turns one kind off', async () => {
  const requests = mockRoute('put', '/me/notifications/{kind}', () => ({ disabledKinds: ['like' as const] }));
  await signIn();
  await renderScreen(NotificationsScreen);

  await press('Likes', 'switch');

  expect(requests).toMatchObject([{ path: { kind: 'like' }, body: { isEnabled: false } }]);
  expect(screen.getByRole('switch', { name: 'Likes' })).not.toBeChecked();
});

test('a failed save is shown and leaves the switch on', async () => {
  await signIn();
  await renderScreen(NotificationsScreen);

  await press('Likes', 'switch');

  expect(screen.getByText('That setting didn’t change.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Likes' })).toBeChecked();
});

test('a phone without push is told that notifications need the open app', async () => {
  jest.spyOn(testServices.push, 'register').mockResolvedValue(null);
  await signIn();

  await renderScreen(NotificationsScreen);

  expect(screen.getByText(/only while Porchlight is open/)).toBeOnTheScreen();
});

test('the push token is registered once for each session', async () => {
  const requests = mockRoute('put', '/me/push-token', () => undefined);
  await signIn({ userId: 'first' });
  await goOffline();
  await goOnline();

  await signIn({ userId: 'second' });

  expect(requests.map(({ token }) => token)).toEqual(['token-first', 'token-second']);
});
