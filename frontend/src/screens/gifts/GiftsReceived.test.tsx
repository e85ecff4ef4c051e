import { screen } from '@testing-library/react-native';

import type { ReceivedGift } from '../../api/generated/schema';
import { createProfileCard } from '../../test-utils/factories';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { GiftsReceived } from './GiftsReceived';

setUpTestApp();
beforeEach(() => signIn());

function mockGifts(items: ReceivedGift[]): void {
  mockRoute('get', '/gifts/received', () => ({ items, nextCursor: null, totalCount: items.length }));
}

test('a gift opens the profile of its sender', async () => {
  const profile = createProfileCard({ displayName: 'Caroline' });
  mockGifts([{ id: 'gift-1', catalogCode: 'honey', at: new Date().toISOString(), profile }]);
  const { onNavigate } = await renderScreen(GiftsReceived);

  await press('Jar of honey from Caroline');

  expect(onNavigate).toHaveBeenCalledWith('ProfileDetail', { userId: profile.userId });
});

test('a failed load can be retried', async () => {
  await renderScreen(GiftsReceived);
  mockGifts([]);

  await press('Try again');

  expect(screen.getByText(/No gifts yet/)).toBeOnTheScreen();
});
