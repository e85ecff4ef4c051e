import { clickButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { advanceToPhotoStep, choosePhotos, DANIEL, fillBasics, waitForUpload } from '../support/profileForm';

const OVERSIZED_BYTE_COUNT = 11 * 1024 * 1024;
/** A value of `HTMLMediaElement.readyState`. */
const HAVE_ENOUGH_DATA = 4;

test('acceptance check 1: a birth date 17 years ago blocks sign-up', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ hasProfile: false }));
  const birthDate = new Date();
  birthDate.setFullYear(birthDate.getFullYear() - 17);

  await fillBasics(page, { ...DANIEL, birthDate: birthDate.toLocaleDateString('en-CA') });

  await expect(page.getByRole('alert')).toContainText('You must be 18 or older to join Porchlight.');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a draft with a camera photo survives a restart and becomes the profile', async ({ createMember, openApp }) => {
  const member = await createMember({ hasProfile: false });
  const page = await openApp(member);
  await page.context().grantPermissions(['camera', 'geolocation']);
  await page.context().setGeolocation({ latitude: 36.1627, longitude: -86.7816 });
  await advanceToPhotoStep(page, DANIEL);
  await clickButton(page, 'Take a photo');
  // In a browser, expo-camera reports that it is ready before its video has a frame to capture.
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Use photo');
  await waitForUpload(page, 1);

  await page.reload();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Share my area');

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  await expect
    .poll(async () => (await (await member.api.get('/me')).json()).profile)
    .toMatchObject({
      displayName: 'Daniel',
      birthDate: '1994-03-14',
      gender: 'man',
      seeking: ['woman'],
      leaning: 'conservative',
      religion: 'catholic',
      education: 'trade_school',
      hobbies: ['camping'],
      bio: 'Carpenter by trade, fly fisherman by Saturday.',
      photoKeys: [expect.any(String)],
      geohash5: 'dn6m9',
    });
});

test('a non-image and an oversized file each get their own error', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ hasProfile: false }));
  await advanceToPhotoStep(page, DANIEL);

  await choosePhotos(page, { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await expect(page.getByRole('alert')).toContainText('JPEG');
  await clickButton(page, 'Remove photo 1');

  await choosePhotos(page, { name: 'large.heic', mimeType: 'image/heic', buffer: Buffer.alloc(OVERSIZED_BYTE_COUNT) });
  await expect(page.getByRole('alert')).toContainText('too large');
});
