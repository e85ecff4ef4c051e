import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

test('the browser preview in a wide window', async ({ loadSeed, openApp }) => {
  const { freeMember } = await loadSeed();
  const page = await openApp(freeMember);

  await page.setViewportSize({ width: 1280, height: 900 });
  await expect(page.getByRole('button', { name: 'Daniel (free)' })).toBeVisible();

  await captureScreenshot(page, 'preview');
});

test('start-up without a cache or a server', async ({ openApp, server }) => {
  const page = await openApp();
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.evaluate(() => sessionStorage.setItem('sessionToken', 'token'));

  await page.reload();
  await expect(page.getByText('We couldn’t sign you in')).toBeVisible();

  await captureScreenshot(page, 'startup-unreachable');
});
