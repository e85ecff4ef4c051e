import { screen } from '@testing-library/react-native';

import { createOwnProfile } from '../../test-utils/factories';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { frontPorch } from '../../test-utils/roomFactories';
import { advanceTime, goOffline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { CommunityScreen } from './CommunityScreen';
import { COUNT_REFRESH_INTERVAL_MS } from './RoomSection';

setUpTestApp();

beforeEach(() => {
  mockRoute('get', '/chatrooms', () => ({ items: [frontPorch], nextCursor: null }));
  mockRoute('get', '/games/{game}/standing', () => ({ bestScore: 42, rank: 6 }));
});

test('opens a room', async () => {
  await signIn();
  const { onNavigate } = await renderScreen(CommunityScreen);

  await press(/^Front Porch/);

  expect(onNavigate).toHaveBeenCalledWith('Chatroom', { roomId: frontPorch.id });
});

test('keeps the member counts current', async () => {
  await signIn();
  await renderScreen(CommunityScreen);
  mockRoute('get', '/chatrooms', () => ({ items: [{ ...frontPorch, memberCount: 49 }], nextCursor: null }));

  await advanceTime(COUNT_REFRESH_INTERVAL_MS);

  expect(screen.getByText('49 here')).toBeOnTheScreen();
});

test('shows the cached rooms without their counts while offline', async () => {
  await signIn();
  await renderScreen(CommunityScreen);

  await goOffline();

  expect(screen.getByText('Front Porch')).toBeOnTheScreen();
  expect(screen.queryByText('48 here')).toBeNull();
});

test.each([
  ['Go in', 1],
  ['Stay hidden', 0],
])('a hidden member who chooses "%s" enters %i rooms', async (choice, expectedCount) => {
  await signIn({ isUpgraded: true, profile: createOwnProfile({ hideProfile: true }) });
  const { onNavigate } = await renderScreen(CommunityScreen);

  await press(/^Front Porch/);
  await press(choice);

  expect(onNavigate).toHaveBeenCalledTimes(expectedCount);
});

test('shows the personal best in Busy Road', async () => {
  await signIn();

  await renderScreen(CommunityScreen);

  expect(screen.getByText('Your best: 42')).toBeOnTheScreen();
});
