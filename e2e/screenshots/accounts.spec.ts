import { openDeleteAccount } from '../support/account';
import { clickButton } from '../support/buttons';
import { captureScreenshot } from '../support/screenshot';
import { openSignInPage, readCode, submitAddress, submitCode } from '../support/signIn';
import { expect, test } from './fixtures';

test('Welcome', async ({ openApp, server }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await captureScreenshot(page, 'welcome');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot(page, 'welcome-offline');

  await page.context().setOffline(false);
  await page.route(`${server.url}/auth/providers`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreenshot(page, 'welcome-error');
});

test('email pages', async ({ api, openApp }) => {
  const page = await openApp();
  const signInPage = await openSignInPage(page, 'email');
  await signInPage.setViewportSize(page.viewportSize() ?? { width: 390, height: 844 });
  await submitAddress(signInPage, 'daniel@example');
  await expect(signInPage.getByRole('alert')).toBeVisible();
  await captureScreenshot(signInPage, 'sign-in-address-error');

  await submitAddress(signInPage, 'daniel@example.com');
  await readCode(signInPage, api);
  await signInPage.getByLabel('Sign-in code').pressSequentially('482');
  await captureScreenshot(signInPage, 'sign-in-code');

  await submitCode(signInPage, '482916');
  await expect(signInPage.getByRole('alert')).toBeVisible();
  await captureScreenshot(signInPage, 'sign-in-code-error');
});

test('Delete account', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ isUpgraded: true }));
  await openDeleteAccount(page);
  await captureScreenshot(page, 'delete-account');

  await clickButton(page, 'Delete my account');
  await captureScreenshot(page, 'delete-account-confirmation');
});
