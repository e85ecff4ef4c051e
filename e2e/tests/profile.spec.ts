import type { OwnProfile } from '../../frontend/src/api/generated/schema';
import { clickButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import type { Member } from '../support/member';
import { choosePhotos, getSeedPhotoPath, openEditProfile, waitForUpload } from '../support/profileForm';

const NASHVILLE_GEOHASH = 'dn6m9';
const DALLAS_GEOHASH = '9vg4m';
const DALLAS_POSITION = { latitude: 32.7767, longitude: -96.797 };

async function fetchProfile(member: Member): Promise<OwnProfile> {
  return (await (await member.api.get('/me')).json()).profile;
}

test('edited fields and reordered photos are saved', async ({ createMember, openApp }) => {
  const member = await createMember({ displayName: 'Daniel', photos: ['man-01', 'scene-01'] });
  const [firstKey] = (await fetchProfile(member)).photoKeys;
  const page = await openApp(member);
  await openEditProfile(page);

  await clickButton(page, 'Remove photo 2');
  await choosePhotos(page, [getSeedPhotoPath('man-02')]);
  await waitForUpload(page, 2);
  await clickButton(page, 'Photo 2');
  await clickButton(page, 'Make main photo');
  await page.getByLabel('Display name').fill('Dan');
  await page.getByLabel('Religion').selectOption('Orthodox');
  await clickButton(page, 'Save');

  await expect(page.getByRole('heading', { name: /^Dan, \d+$/ })).toBeVisible();
  expect(await fetchProfile(member)).toMatchObject({ religion: 'orthodox', photoKeys: [expect.any(String), firstKey] });
});

test('leaving the editor asks before it discards a change', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ displayName: 'Daniel' }));
  await openEditProfile(page);
  await page.getByLabel('Display name').fill('Dan');

  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(page.getByLabel('Display name')).toHaveValue('Dan');
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Edit profile');
  await expect(page.getByLabel('Display name')).toHaveValue('Daniel');
});

test('an edit made offline is saved on reconnection', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openEditProfile(page);
  await page.context().setOffline(true);
  await page.getByLabel('Bio').fill('Written on a mountain.');
  await clickButton(page, 'Save');
  await expect(page.getByText('Your changes are waiting to be saved.')).toBeVisible();

  await page.context().setOffline(false);

  await expect.poll(async () => (await fetchProfile(member)).bio).toBe('Written on a mountain.');
});

test('the location follows a move and is removed with the permission', async ({ createMember, openApp }) => {
  const member = await createMember({ geohash5: NASHVILLE_GEOHASH });
  const page = await openApp(member);
  const fetchGeohash = async () => (await fetchProfile(member)).geohash5;

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(DALLAS_POSITION);
  await page.reload();
  await expect.poll(fetchGeohash).toBe(DALLAS_GEOHASH);

  // Chromium denies every permission that a grant does not list.
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await page.reload();
  await expect.poll(fetchGeohash).toBeNull();
});

test('the location switch shares and removes the area', async ({ createMember, openApp }) => {
  const member = await createMember({ geohash5: NASHVILLE_GEOHASH });
  const page = await openApp(member);
  const locationSwitch = page.getByRole('switch', { name: 'Share my area' });
  await openEditProfile(page);

  await locationSwitch.click();
  await expect.poll(async () => (await fetchProfile(member)).geohash5).toBeNull();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(DALLAS_POSITION);
  await locationSwitch.click();
  await expect(locationSwitch).toBeChecked();
  expect((await fetchProfile(member)).geohash5).toBe(DALLAS_GEOHASH);
});
