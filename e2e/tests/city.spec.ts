import type { Locator } from '@playwright/test';

import { enterCity, getScene, holdJoystick, joinCityBySocket, SCENE_TIMEOUT_MS } from '../support/city';
import { expect, test } from '../support/fixtures';

// The smallest phone renders fastest in software, and reduced motion keeps the camera still.
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

const MAX_DRAW_CALL_COUNT = 150;
const TAG_TO_AVATAR_PIXELS = 42;
/** Two layouts of one view can differ by a fraction of a pixel. A metre in the scene is about 35 pixels. */
const MAX_TAG_DRIFT_PIXELS = 1;

interface Point {
  x: number;
  y: number;
}

async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator} is not rendered`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test('two members see each other move', async ({ createMember, openApp }) => {
  // Two scenes render in software at the same time.
  test.slow();
  const gracePage = await openApp(await createMember({ displayName: 'Grace', isUpgraded: true }));
  const wyattPage = await openApp(await createMember({ displayName: 'Wyatt', gender: 'man', isUpgraded: true }));
  const wyattTag = (await enterCity(gracePage, 'Superyacht')).getByRole('button', { name: 'Wyatt' });
  const graceTag = (await enterCity(wyattPage, 'Superyacht')).getByRole('button', { name: 'Grace' });

  for (const { walkerPage, observedTag } of [
    { walkerPage: gracePage, observedTag: graceTag },
    { walkerPage: wyattPage, observedTag: wyattTag },
  ]) {
    await expect(observedTag).toBeVisible();
    const start = await getCenter(observedTag);
    await holdJoystick(walkerPage, { x: 10, y: 0 }, () =>
      expect.poll(async () => (await getCenter(observedTag)).x).toBeGreaterThan(start.x + 20),
    );
  }
});

test('a bubble reaches a near member and not a far one', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ isUpgraded: true }));
  const scene = await enterCity(page, 'Toy Forest');
  const nearMember = await joinCityBySocket(page, await createMember({ isUpgraded: true }), 'toy_forest', {
    x: 2,
    z: -2,
  });
  const farMember = await joinCityBySocket(page, await createMember({ isUpgraded: true }), 'toy_forest', {
    x: 0,
    z: -18,
  });
  await expect(page.getByText('3 here').last()).toBeVisible();

  await page.getByRole('textbox', { name: 'Message' }).fill('Evening, all');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEmpty();
  await expect.poll(() => nearMember.listBubbles()).toEqual(['Evening, all']);
  expect(await farMember.listBubbles()).toEqual([]);

  await nearMember.sendBubble('<b>Howdy</b>');
  await expect(scene.getByRole('button', { name: '<b>Howdy</b>' })).toBeVisible();
});

test('a tap on an avatar opens the profile, and Back returns to the same position', async ({
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember({ isUpgraded: true }));
  const grace = await createMember({ displayName: 'Grace', bio: 'Biscuits from scratch.', isUpgraded: true });
  const tag = (await enterCity(page, 'Toy Forest')).getByRole('button', { name: 'Grace' });
  await joinCityBySocket(page, grace, 'toy_forest', { x: 2.8, z: 0 });
  await expect(tag).toBeVisible();
  const tagCenter = await getCenter(tag);

  await page.mouse.click(tagCenter.x, tagCenter.y + TAG_TO_AVATAR_PIXELS);
  await expect(page.getByText('Biscuits from scratch.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await expect(tag).toBeVisible();
  await expect.poll(async () => getDistance(await getCenter(tag), tagCenter)).toBeLessThan(MAX_TAG_DRIFT_PIXELS);
});

test('the city recovers from a lost WebGL context', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ isUpgraded: true }));
  const scene = await enterCity(page, 'Superyacht');
  await joinCityBySocket(page, await createMember({ displayName: 'Grace', isUpgraded: true }), 'superyacht', {
    x: 2,
    z: -2,
  });

  const frameDetached = page.waitForEvent('framedetached');
  await scene.locator('canvas').evaluate((canvas: HTMLCanvasElement) => {
    // The frame is removed on the loss, so `evaluate` must return first.
    setTimeout(() => canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext());
  });
  await frameDetached;

  await expect(getScene(page).getByRole('button', { name: 'Grace' })).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
});

test('fifty avatars stay within the draw call budget', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ isUpgraded: true }));
  await Promise.all(
    Array.from({ length: 49 }, async (_, index) => {
      const member = await createMember({ gender: index % 2 === 0 ? 'man' : 'woman', isUpgraded: true });
      await joinCityBySocket(page, member, 'endless_city', { x: (index % 7) - 3, z: Math.floor(index / 7) - 5 });
    }),
  );
  const scene = await enterCity(page, 'Endless City');
  await expect(scene.locator('button.city-tag:not(.city-tag-kiosk)')).toHaveCount(49);

  const drawCallCount = await scene.locator('canvas').evaluate(async () => {
    const { prototype } = WebGL2RenderingContext;
    let count = 0;
    await new Promise(requestAnimationFrame);
    for (const name of ['drawArrays', 'drawElements', 'drawArraysInstanced', 'drawElementsInstanced']) {
      Object.assign(prototype, { [name]: () => (count += 1) });
    }
    await new Promise(requestAnimationFrame);
    return count;
  });

  expect(drawCallCount).toBeGreaterThan(0);
  expect(drawCallCount).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
});
