import type { APIRequestContext, Page } from '@playwright/test';

import { clickButton } from '../support/buttons';
import { getBubble, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { createJpeg } from '../support/images';
import { openTab } from '../support/navigation';
import { advanceToPhotoStep, choosePhotos, DANIEL, waitForUpload, type Basics } from '../support/profileForm';
import { signInByEmail } from '../support/signIn';

const GRACE: Basics = { displayName: 'Grace', birthDate: '1996-07-04', gender: 'Woman', seeking: 'Men' };
/** The dimensions of a 12-megapixel phone camera. */
const CAMERA_PHOTO = { width: 3024, height: 4032, hasNoise: false };

async function signUp(page: Page, api: APIRequestContext, basics: Basics): Promise<void> {
  await signInByEmail(page, api, `${basics.displayName}@example.com`);
  await advanceToPhotoStep(page, basics);
  await choosePhotos(page, {
    name: 'IMG_0001.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(page, CAMERA_PHOTO),
  });
  await waitForUpload(page, 1);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Not now');
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
}

async function likeInSwipe(page: Page, displayName: string): Promise<void> {
  await openTab(page, 'Swipe');
  await expect(page.getByText(new RegExp(`^${displayName}, \\d+$`)).last()).toBeVisible();
  await clickButton(page, 'Hot');
}

test('two new members sign up, match and exchange messages live', async ({ api, openApp }) => {
  test.slow();
  const danielPage = await openApp();
  const gracePage = await openApp();
  await signUp(danielPage, api, DANIEL);
  await signUp(gracePage, api, GRACE);

  await likeInSwipe(danielPage, 'Grace');
  await likeInSwipe(gracePage, 'Daniel');
  await clickButton(danielPage, 'Message');
  await clickButton(gracePage, 'Message');

  await sendText(danielPage, 'Lake or mountains?');
  await expect(getBubble(gracePage, 'Lake or mountains?')).toBeVisible();
  await sendText(gracePage, 'Mountains, every time.');
  await expect(getBubble(danielPage, 'Mountains, every time.')).toBeVisible();
});
