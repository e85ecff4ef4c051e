import { expect, test } from '../support/fixtures';

test('a session survives a restart while the server is unreachable', async ({ createMember, openApp, server }) => {
  const page = await openApp(await createMember());
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a test login of the dev menu signs in', async ({ loadSeed, openApp }) => {
  // The timeout of `loadSeed` exceeds the default timeout of a test.
  test.slow();
  await loadSeed();
  const page = await openApp();

  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('button', { name: 'Daniel (free)' }).click();
  await page.getByRole('button', { name: 'Close dev menu' }).click();

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});
