import { screen } from '@testing-library/react-native';

import type { Me } from '../../api/generated/schema';
import { createOwnProfile } from '../../test-utils/factories';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { PrivacyRows } from './PrivacyRows';

setUpTestApp();

async function renderRows(overrides: Partial<Me> = {}) {
  const me = await signIn(overrides);
  const requests = mockRoute('put', '/me/privacy', ({ body }) => ({ ...me, profile: createOwnProfile(body) }));
  return { requests, ...(await renderScreen(PrivacyRows)) };
}

test('a free member is offered the upgrade', async () => {
  const { onNavigate, requests } = await renderRows();

  await press('Hide my visits', 'switch');

  expect(onNavigate).toHaveBeenCalledWith('Upgrade', { feature: 'hideVisits' });
  expect(requests).toEqual([]);
});

test('hiding the profile offers to hide visits too', async () => {
  const { requests } = await renderRows({ isUpgraded: true });
  await press('Hide my profile', 'switch');

  await press('Hide my visits');

  expect(requests.at(-1)?.body).toEqual({ hideProfile: true, hideVisits: true });
});

test('a lapsed member can turn a flag off', async () => {
  await renderRows({ profile: createOwnProfile({ hideProfile: true }) });

  await press('Hide my profile', 'switch');

  expect(screen.getByRole('switch', { name: 'Hide my profile' })).not.toBeChecked();
});

test('a failed save is shown and leaves the switch off', async () => {
  await signIn({ isUpgraded: true });
  await renderScreen(PrivacyRows);

  await press('Hide my profile', 'switch');

  expect(screen.getByText('Your privacy settings didn’t change.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Hide my profile' })).not.toBeChecked();
});
