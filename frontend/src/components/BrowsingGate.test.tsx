import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createOwnProfile } from '../test-utils/factories';
import { mockRoute } from '../test-utils/mockServer';
import { press } from '../test-utils/press';
import { renderScreen } from '../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../test-utils/testApp';
import { AppText } from './AppText';
import { BrowsingGate } from './BrowsingGate';

const HIDDEN_PROFILE = createOwnProfile({ hideProfile: true });

setUpTestApp();

function GatedProfiles(): ReactElement {
  return (
    <BrowsingGate>
      <AppText>Profiles</AppText>
    </BrowsingGate>
  );
}

test('an upgraded member browses while hidden', async () => {
  await signIn({ isUpgraded: true, profile: HIDDEN_PROFILE });

  await renderScreen(GatedProfiles);

  expect(screen.getByText('Profiles')).toBeOnTheScreen();
});

test('a lapsed member browses only after turning privacy off', async () => {
  const me = await signIn({ profile: HIDDEN_PROFILE });
  mockRoute('put', '/me/privacy', ({ body }) => ({ ...me, profile: createOwnProfile(body) }));
  await renderScreen(GatedProfiles);
  expect(screen.queryByText('Profiles')).not.toBeOnTheScreen();

  await press('Turn off and continue');

  expect(screen.getByText('Profiles')).toBeOnTheScreen();
});

test('Renew opens Upgrade', async () => {
  await signIn({ profile: HIDDEN_PROFILE });
  const { onNavigate } = await renderScreen(GatedProfiles);

  await press('Renew');

  expect(onNavigate).toHaveBeenCalledWith('Upgrade', { feature: 'hideProfile' });
});
