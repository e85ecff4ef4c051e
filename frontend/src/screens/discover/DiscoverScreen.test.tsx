import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { Me } from '../../api/generated/schema';
import { FilterSheet } from '../../components/filters/FilterSheet';
import { saveFilters } from '../../store/filterStore';
import { setMe } from '../../store/sessionStore';
import { createSearchResult, mockSearch } from '../../test-utils/discoveryServer';
import { createOwnProfile } from '../../test-utils/factories';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, restartApp, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { DiscoverScreen } from './DiscoverScreen';

setUpTestApp();

/** The location is set after sign-in, when the app no longer compares it with the device's. */
async function signInWithLocation(overrides: Partial<Me> = {}): Promise<Me> {
  const me = { ...(await signIn(overrides)), profile: createOwnProfile({ geohash5: 'dn6m9' }) };
  await runAndSettle(() => setMe(me));
  return me;
}

function DiscoverWithFilters(): ReactElement {
  return (
    <>
      <DiscoverScreen />
      <FilterSheet />
    </>
  );
}

test('a cell opens the profile', async () => {
  await signIn();
  const result = createSearchResult('Hannah');
  mockSearch('/discover/search', [result]);
  const { onNavigate } = await renderScreen(DiscoverScreen);

  await press(/^Hannah, 30/);

  expect(onNavigate).toHaveBeenCalledWith('ProfileDetail', { userId: result.profile.userId });
});

test('a failed load can be tried again', async () => {
  await signIn();
  await renderScreen(DiscoverScreen);
  mockSearch('/discover/search', [createSearchResult('Hannah')]);

  await press('Try again');

  expect(screen.getByText(/^Hannah/)).toBeOnTheScreen();
});

test('saved results show offline after a restart', async () => {
  await signIn();
  mockSearch('/discover/search', [createSearchResult('Hannah')]);
  await renderScreen(DiscoverScreen);
  screen.unmount();
  await goOffline();
  await restartApp();

  await renderScreen(DiscoverScreen);

  expect(screen.getByText(/^Hannah/)).toBeOnTheScreen();
  expect(screen.getByText('Offline.')).toBeOnTheScreen();
});

test('the sheet searches again with the chosen filters', async () => {
  await signInWithLocation({ isUpgraded: true });
  const requests = mockSearch('/discover/search', []);
  await renderScreen(DiscoverWithFilters);

  await press('Filters');
  fireEvent(screen.getByLabelText('Youngest age'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await press('Under 50 km', 'radio');
  await press('Religion');
  await press('Catholic', 'checkbox');
  await press('Show members');

  expect(requests.at(-1)?.body).toEqual({
    minAge: 19,
    distanceBand: 'under_50_km',
    religions: ['catholic'],
    cursor: null,
  });
});

test('an advanced filter opens Upgrade for a free member', async () => {
  await signIn();
  const { onNavigate } = await renderScreen(DiscoverWithFilters);

  await press('Filters');
  await press('Religion, locked');

  expect(onNavigate).toHaveBeenCalledWith('Upgrade', { feature: 'advancedSearch' });
});

test('empty results offer the next distance band', async () => {
  await signInWithLocation();
  saveFilters({ distanceBand: 'under_10_km' });
  const requests = mockSearch('/discover/search', []);
  await renderScreen(DiscoverScreen);

  await press('Widen distance');

  expect(requests.map(({ body }) => body?.distanceBand)).toEqual(['under_10_km', 'under_50_km']);
});

test('revoking location removes the distance filter', async () => {
  const me = await signInWithLocation();
  saveFilters({ distanceBand: 'under_10_km' });
  const requests = mockSearch('/discover/search', []);
  await renderScreen(DiscoverWithFilters);

  await runAndSettle(() => setMe({ ...me, profile: createOwnProfile({ geohash5: null }) }));
  await press('Filters');

  expect(requests.at(-1)?.body).toEqual({ cursor: null });
  expect(screen.queryByText('Distance')).toBeNull();
});

test('a lapse pauses the advanced filters and says so', async () => {
  const me = await signIn({ isUpgraded: true });
  saveFilters({ hobbies: ['golf'] });
  const requests = mockSearch('/discover/search', []);
  await renderScreen(DiscoverScreen);

  await runAndSettle(() => setMe({ ...me, isUpgraded: false }));

  expect(requests.at(-1)?.body).toEqual({ cursor: null });
  expect(screen.getByText(/advanced filters are paused/)).toBeOnTheScreen();
});
