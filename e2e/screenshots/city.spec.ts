import { enterCity, joinCityBySocket } from '../support/city';
import { openTab } from '../support/navigation';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

// Reduced motion skips the camera's opening move, which takes long in software rendering.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const LOCATIONS = [
  ['endless_city', 'Endless City'],
  ['toy_forest', 'Toy Forest'],
  ['superyacht', 'Superyacht in Storm'],
] as const;
const VISITORS = [
  { displayName: 'Caroline', gender: 'woman', photos: ['woman-01'], position: { x: -2.2, z: -0.6 } },
  { displayName: 'Wyatt', gender: 'man', photos: ['man-02'], position: { x: 2.4, z: 1.8 } },
  { displayName: 'Elena', gender: 'woman', photos: ['woman-03'], position: { x: 2.2, z: -3.4 } },
] as const;

for (const [location, name] of LOCATIONS) {
  test(name, async ({ createMember, openApp }) => {
    test.slow();
    const page = await openApp(await createMember({ gender: 'man', isUpgraded: true }));
    const scene = await enterCity(page, name);
    const visitors = [];
    for (const { position, photos, ...fields } of VISITORS) {
      const member = await createMember({ ...fields, photos: [...photos], isUpgraded: true });
      visitors.push(await joinCityBySocket(page, member, location, position));
    }
    await expect(scene.getByRole('button', { name: 'Elena' })).toBeVisible();
    await visitors[0]?.sendBubble('Evening! First time here?');
    await expect(scene.getByText('Evening! First time here?')).toBeVisible();
    await captureScreenshot(page, `city-${location}`, { isAnimated: true });
  });
}

test('sheets and notices', async ({ createMember, openApp }) => {
  test.slow();
  const viewer = await createMember({ isUpgraded: true });
  const page = await openApp(viewer);
  const caroline = await createMember({ displayName: 'Caroline', photos: ['woman-01'], isUpgraded: true });
  const visitor = await joinCityBySocket(page, caroline, 'superyacht', { x: 2, z: -2 });
  await openTab(page, 'Community');
  await expect(page.getByRole('button', { name: 'Superyacht in Storm, 1 here' })).toBeVisible();
  await captureScreenshot(page, 'city-picker');

  const scene = await enterCity(page, 'Superyacht');
  await expect(scene.getByRole('button', { name: 'Caroline' })).toBeVisible();
  await page.getByRole('button', { name: 'Nearby · 1' }).click();
  await visitor.sendBubble('Some weather for a first date!');
  await expect(page.getByRole('button', { name: /^Caroline said/ })).toBeVisible();
  await captureScreenshot(page, 'city-nearby');
  await page.getByRole('button', { name: /^Caroline said/ }).click();
  await expect(page.getByRole('button', { name: 'Report message' })).toBeVisible();
  await captureScreenshot(page, 'city-bubble-menu');

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureScreenshot(page, 'city-offline');
  await page.context().setOffline(false);
  await expect(page.getByText('Lowering the gangway…')).toBeVisible();
  await captureScreenshot(page, 'city-loading', { isAnimated: true });

  await expect(page.getByText(/^\d here$/).last()).toBeVisible();
  await joinCityBySocket(page, viewer, 'toy_forest', { x: 0, z: 0 });
  await expect(page.getByRole('button', { name: 'Continue here' })).toBeVisible();
  await captureScreenshot(page, 'city-other-device');

  await viewer.api.post('/dev/store/actions', { data: { action: 'expire' } });
  await expect(page.getByRole('heading', { name: 'The city is part of Gold' })).toBeVisible();
  await captureScreenshot(page, 'city-locked');
});
