import { screen } from '@testing-library/react-native';

import { createOwnProfile } from '../../test-utils/factories';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, goOffline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { CityTiles, COUNT_REFRESH_INTERVAL_MS } from './CityTiles';

setUpTestApp();

function mockToyForestCount(memberCount: number): void {
  mockRoute('get', '/city/locations', () => ({
    items: [{ location: 'toy_forest' as const, memberCount }],
    nextCursor: null,
  }));
}

test('counts follow the server', async () => {
  await signIn();
  mockToyForestCount(3);
  await renderScreen(CityTiles);
  expect(screen.getByRole('button', { name: 'Toy Forest, 3 here' })).toBeOnTheScreen();

  mockToyForestCount(4);
  await advanceTime(COUNT_REFRESH_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'Toy Forest, 4 here' })).toBeOnTheScreen();
});

test('an upgraded member enters the chosen location', async () => {
  await signIn({ isUpgraded: true });
  const { onNavigate } = await renderScreen(CityTiles);

  await press('Superyacht in Storm');

  expect(onNavigate).toHaveBeenCalledWith('City', { location: 'superyacht' });
});

test('a free member is offered the upgrade', async () => {
  await signIn();
  const { onNavigate } = await renderScreen(CityTiles);

  await press('Endless City');

  expect(onNavigate.mock.calls).toEqual([['Upgrade', { feature: 'city' }]]);
});

test('a hidden member is told that they will be seen, and can cancel', async () => {
  await signIn({ isUpgraded: true, profile: createOwnProfile({ hideProfile: true }) });
  const { onNavigate } = await renderScreen(CityTiles);

  await press('Endless City');
  await press('Stay hidden');

  expect(onNavigate).not.toHaveBeenCalled();
});

test('the locations are disabled offline', async () => {
  await signIn({ isUpgraded: true });
  await renderScreen(CityTiles);

  await goOffline();

  expect(screen.getByRole('button', { name: 'Endless City' })).toBeDisabled();
});
