import type { Page } from '@playwright/test';

import { enterCity, SCENE_TIMEOUT_MS } from '../support/city';
import { hopIntoTraffic, hopToScore, openBusyRoad, openRoom, sendRoomMessage } from '../support/community';
import { expect, test } from '../support/fixtures';
import type { Member } from '../support/member';
import { openTab } from '../support/navigation';
import { captureScreenshot } from '../support/screenshot';

/** Puts `members` in the first room, on sockets of their own that live as long as `page`. */
async function fillFirstRoom(page: Page, serverUrl: string, members: Member[]): Promise<void> {
  for (const { token, api } of members) {
    const { items } = await (await api.get('/chatrooms')).json();
    await page.evaluate(
      ([url, frames]) => {
        const socket = new WebSocket(url);
        socket.onopen = () => frames.forEach((frame) => socket.send(JSON.stringify(frame)));
      },
      [
        `${serverUrl.replace('http', 'ws')}/ws`,
        [
          { type: 'auth', token },
          { type: 'room.join', roomId: items[0].id },
        ],
      ] as const,
    );
  }
}

test('Community and a chatroom', async ({ loadSeed, createMember, openApp, server }) => {
  const { freeMember, upgradedMember } = await loadSeed();
  const page = await openApp(freeMember);
  const guests = await Promise.all([
    createMember({ displayName: 'Maximiliana Vandersteenhoven', photos: ['woman-07'] }),
    createMember({ displayName: 'Cole', gender: 'man', photos: ['man-04'], leaning: 'libertarian' }),
    createMember({ displayName: 'Faith', photos: ['woman-03'], leaning: 'republican' }),
  ]);
  await fillFirstRoom(page, server.url, [upgradedMember, ...guests]);

  await openTab(page, 'Community');
  await expect(page.getByRole('button', { name: /^Front Porch.*4 here/ })).toBeVisible();
  await captureScreenshot(page, 'community');

  await openRoom(page, 'Front Porch');
  await captureScreenshot(page, 'chatroom');

  await page.getByRole('button', { name: /^Members/ }).click();
  await captureScreenshot(page, 'chatroom-members');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByLabel(/^Abigail: /).click();
  await captureScreenshot(page, 'chatroom-message-menu');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.context().setOffline(true);
  await sendRoomMessage(page, 'Save me a seat!');
  await captureScreenshot(page, 'chatroom-offline');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreenshot(page, 'community-offline');
});

test('a hidden member enters an empty room', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ isUpgraded: true, hideProfile: true }));
  await openTab(page, 'Community');

  await page.getByRole('button', { name: /^Book Club,/ }).click();
  await captureScreenshot(page, 'chatroom-hidden-notice');

  await page.getByRole('button', { name: 'Go in' }).click();
  await expect(page.getByText('It’s quiet in here')).toBeVisible();
  await captureScreenshot(page, 'chatroom-empty');
});

test('Community without a server', async ({ createMember, openApp, server }) => {
  const page = await openApp(await createMember());
  await page.route(`${server.url}/chatrooms`, (route) => route.abort());

  await openTab(page, 'Community');
  await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();

  await captureScreenshot(page, 'community-error');
});

test('Busy Road and its leaderboard', async ({ loadSeed, openApp }) => {
  test.slow();
  const page = await openApp((await loadSeed()).freeMember);
  await openBusyRoad(page);
  await captureScreenshot(page, 'busy-road-start');

  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByLabel('Score 0', { exact: true })).toBeVisible();
  await hopToScore(page, 2);
  await captureScreenshot(page, 'busy-road-playing');

  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreenshot(page, 'busy-road-paused');

  await page.getByRole('button', { name: 'Resume' }).click();
  await hopIntoTraffic(page);
  await captureScreenshot(page, 'busy-road-game-over');

  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await captureScreenshot(page, 'leaderboard');
});

test('Horseshoes', async ({ loadSeed, openApp }) => {
  test.slow();
  const page = await openApp((await loadSeed()).upgradedMember);
  await enterCity(page, 'Toy Forest');
  await page.getByRole('button', { name: /^Nearby/ }).click();
  await page.getByRole('button', { name: 'Play Horseshoes' }).click();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
  await captureScreenshot(page, 'horseshoes-start');

  await page.getByRole('button', { name: 'Start' }).click();
  for (let tossNumber = 1; tossNumber <= 8; tossNumber += 1) {
    await expect(page.getByText(`Toss ${tossNumber} of 8`)).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
    await page.mouse.move(160, 300);
    await page.mouse.down();
    await page.mouse.move(165, 405);
    if (tossNumber === 3) await captureScreenshot(page, 'horseshoes-aiming');
    await page.mouse.up();
  }
  await expect(page.getByText(/^Your best.*Rank/)).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
  await captureScreenshot(page, 'horseshoes-game-over');
});
