import { clickButton } from '../support/buttons';
import {
  choosePhotos,
  DANIEL,
  fillBackground,
  fillBasics,
  fillInterests,
  getSeedPhotoPath,
  waitForUpload,
} from '../support/profileForm';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

test('onboarding', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ hasProfile: false }));
  await clickButton(page, 'Back');
  await captureScreenshot(page, 'onboarding-1-leave');
  await clickButton(page, 'Close');
  await clickButton(page, 'Continue');
  await captureScreenshot(page, 'onboarding-1-incomplete');
  await page.reload();
  await fillBasics(page, { ...DANIEL, birthDate: `${new Date().getFullYear() - 17}-03-14` });
  await captureScreenshot(page, 'onboarding-1-underage');
  await page.getByRole('button', { name: 'Birth date' }).click();
  await page.getByLabel('Date picker').fill(DANIEL.birthDate);
  await clickButton(page, 'Continue');
  await captureScreenshot(page, 'onboarding-1-confirm-age');
  await clickButton(page, 'That’s right');
  await fillBackground(page);
  await captureScreenshot(page, 'onboarding-2');
  await clickButton(page, 'Continue');
  await fillInterests(page);
  await captureScreenshot(page, 'onboarding-3');
  await clickButton(page, 'Continue');
  await captureScreenshot(page, 'onboarding-4-empty');

  await choosePhotos(page, ['man-01', 'scene-01', 'scene-02'].map(getSeedPhotoPath));
  await waitForUpload(page, 3);
  await captureScreenshot(page, 'onboarding-4-photos');
  await page.context().grantPermissions(['camera']);
  await clickButton(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await captureScreenshot(page, 'onboarding-4-camera');
  await clickButton(page, 'Close camera');

  await page.route('**/media', (route) => route.abort());
  await choosePhotos(page, [getSeedPhotoPath('scene-03')]);
  await expect(page.getByRole('button', { name: 'Retry photo 4' })).toBeVisible();
  await captureScreenshot(page, 'onboarding-4-upload-failed');
  await page.route('**/media', () => undefined);
  await clickButton(page, 'Retry photo 4');
  await captureScreenshot(page, 'onboarding-4-uploading');
  await clickButton(page, 'Remove photo 4');
  await clickButton(page, 'Continue');
  await captureScreenshot(page, 'onboarding-5-location');
  await page.context().setOffline(true);
  await clickButton(page, 'Not now');
  await captureScreenshot(page, 'onboarding-5-offline');
});

test('profile and settings', async ({ loadSeed, openApp }) => {
  const page = await openApp((await loadSeed()).freeMember);
  await clickButton(page, 'My profile');
  await captureScreenshot(page, 'profile-mine');
  await clickButton(page, 'Preview my profile');
  await captureScreenshot(page, 'profile-preview');
  await clickButton(page, 'Back');

  await clickButton(page, 'Edit profile');
  await captureScreenshot(page, 'profile-edit');
  await clickButton(page, 'Photo 2');
  await captureScreenshot(page, 'profile-edit-photo-menu');
  await clickButton(page, 'Make main photo');
  await page.getByRole('switch', { name: 'Share my area' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'profile-edit-location');
  await clickButton(page, 'Back');
  await captureScreenshot(page, 'profile-edit-discard');
  await clickButton(page, 'Keep editing');
  await page.context().setOffline(true);
  await clickButton(page, 'Save');
  await captureScreenshot(page, 'profile-mine-offline');
  await page.context().setOffline(false);
  await page.getByRole('alert').click();

  await clickButton(page, 'Settings');
  await captureScreenshot(page, 'settings');
  for (const pageName of ['Safety tips', 'Community rules', 'Privacy', 'Support']) {
    await clickButton(page, pageName);
    await captureScreenshot(page, `settings-${pageName.toLowerCase().replace(' ', '-')}`);
    await clickButton(page, 'Back');
  }
  await clickButton(page, 'Sign out');
  await captureScreenshot(page, 'settings-sign-out');
});
