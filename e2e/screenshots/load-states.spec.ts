import type { Page, Route } from '@playwright/test';

import { openSettings } from '../support/account';
import { clickButton } from '../support/buttons';
import { openConversation } from '../support/chat';
import { openBusyRoad, openRoom } from '../support/community';
import { getMemberCard, openLikesSegment } from '../support/discovery';
import { openTab } from '../support/navigation';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

interface LoadingScreen {
  name: string;
  /** Matches the requests whose responses the screen waits for. */
  urlPattern: RegExp;
  open(page: Page): Promise<void>;
}

function createLikesOpener(segment: Parameters<typeof openLikesSegment>[1]): LoadingScreen['open'] {
  return async (page) => {
    await openTab(page, 'Likes');
    await openLikesSegment(page, segment);
  };
}

function createSettingsOpener(rowName: string): LoadingScreen['open'] {
  return async (page) => {
    await openSettings(page);
    await page.getByRole('button', { name: rowName }).click();
  };
}

async function openLeaderboard(page: Page): Promise<void> {
  await openBusyRoad(page);
  await clickButton(page, 'Leaderboard');
}

const SCREENS: LoadingScreen[] = [
  { name: 'discover', urlPattern: /\/discover\/search/, open: (page) => openTab(page, 'Discover') },
  { name: 'profile-detail', urlPattern: /\/profiles\//, open: (page) => getMemberCard(page, 'Hannah').click() },
  { name: 'swipe', urlPattern: /\/swipe\//, open: (page) => openTab(page, 'Swipe') },
  { name: 'likes-matches', urlPattern: /\/matches/, open: createLikesOpener('Matches') },
  { name: 'likes-you', urlPattern: /\/likes\/received/, open: createLikesOpener('Likes you') },
  { name: 'visitors', urlPattern: /\/visits/, open: createLikesOpener('Visitors') },
  { name: 'inbox', urlPattern: /\/conversations\?/, open: (page) => openTab(page, 'Inbox') },
  { name: 'conversation', urlPattern: /\/messages/, open: (page) => openConversation(page, 'Hannah') },
  { name: 'community', urlPattern: /\/chatrooms$/, open: (page) => openTab(page, 'Community') },
  { name: 'chatroom', urlPattern: /\/messages/, open: (page) => openRoom(page, 'Front Porch') },
  { name: 'leaderboard', urlPattern: /\/leaderboard/, open: openLeaderboard },
  {
    name: 'profile-mine',
    urlPattern: /\/(promotions|gifts\/received)/,
    open: (page) => clickButton(page, 'My profile'),
  },
  { name: 'notifications', urlPattern: /\/me\/notifications/, open: createSettingsOpener('Notifications') },
  { name: 'safety-blocked-members', urlPattern: /\/blocks/, open: createSettingsOpener('Blocked members') },
  { name: 'safety-recent-senders', urlPattern: /\/recent-senders/, open: createSettingsOpener('Recent senders') },
];

for (const { name, urlPattern, open } of SCREENS) {
  test(`${name} without a cache`, async ({ createMember, openApp, sendMessages }) => {
    const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
    await sendMessages(await createMember({ displayName: 'Hannah' }), daniel, ['Hello!']);
    const pendingRoutes: Route[] = [];
    const page = await openApp(daniel, (newPage) => newPage.route(urlPattern, (route) => pendingRoutes.push(route)));
    await open(page);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await captureScreenshot(page, `${name}-loading`);

    await page.route(urlPattern, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible();
    await captureScreenshot(page, `${name}-error`);

    await page.context().setOffline(true);
    await captureScreenshot(page, `${name}-offline-uncached`);
  });
}
