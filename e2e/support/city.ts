import { expect, type FrameLocator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { CityLocation } from '../../frontend/src/api/generated/schema';
import type { Member } from './member';
import { openTab } from './navigation';
import { connectSocket } from './socket';

/** Software rendering makes the first frame of a scene slow. */
export const SCENE_TIMEOUT_MS = 60_000;

export function getScene(page: Page): FrameLocator {
  return page.frameLocator('iframe >> visible=true');
}

export async function enterCity(page: Page, locationName: string): Promise<FrameLocator> {
  await openTab(page, 'Community');
  await page.getByRole('button', { name: new RegExp(`^${locationName}`) }).click();
  const scene = getScene(page);
  await expect(scene.getByText('You', { exact: true })).toBeVisible({ timeout: SCENE_TIMEOUT_MS });
  return scene;
}

/** Holds the joystick at an offset from its centre, in pixels, until `waitForArrival` resolves. */
export async function holdJoystick(
  page: Page,
  offset: { x: number; y: number },
  waitForArrival: () => Promise<void>,
): Promise<void> {
  const box = await getScene(page).getByRole('application', { name: 'Joystick' }).boundingBox();
  if (box === null) throw new Error('the joystick is not visible');
  await page.mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y);
  await page.mouse.down();
  await waitForArrival();
  await page.mouse.up();
}

interface SocketVisitor {
  sendBubble(body: string): Promise<void>;
  /** Returns the text of every bubble that the server has sent so far. */
  listBubbles(): Promise<string[]>;
}

/** Puts `member` into the city through a bare socket that `page` holds, which costs no rendering. */
export async function joinCityBySocket(
  page: Page,
  member: Member,
  location: CityLocation,
  position: { x: number; z: number },
): Promise<SocketVisitor> {
  const apiUrl = await page.evaluate(() => localStorage.getItem('apiUrl'));
  if (apiUrl === null) throw new Error('localStorage has no apiUrl: page was not opened by openApp');
  const socket = await connectSocket(page, apiUrl, member.token);
  await socket.sendAndWait({ type: 'city.join', location, position }, 'city.members');
  return {
    sendBubble: (body) => socket.sendAndWait({ type: 'city.say', clientId: randomUUID(), body }, 'city.bubble'),
    async listBubbles() {
      await socket.sendAndWait({ type: 'ping' }, 'pong');
      const events = await socket.listReceivedEvents();
      return events.flatMap((event) => (event.type === 'city.bubble' ? [event.body] : []));
    },
  };
}
