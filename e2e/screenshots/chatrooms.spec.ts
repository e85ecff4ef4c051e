import type { Page } from '@playwright/test';

import { sendText } from '../support/chat';
import { openRoom } from '../support/community';
import type { Member } from '../support/member';
import { openTab } from '../support/navigation';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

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
  await sendText(page, 'Save me a seat!');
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

test('a refused message and a closed room', async ({ createMember, openApp, openBackoffice }) => {
  const member = await createMember();
  // Three reports put a profile under review, which stops its room messages.
  for (const reporter of await Promise.all([createMember(), createMember(), createMember()])) {
    await reporter.api.post('/reports', { data: { targetType: 'profile', targetId: member.userId, reason: 'other' } });
  }
  const page = await openApp(member);
  await openRoom(page, 'Book Club');
  await sendText(page, 'What is everyone reading?');
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await captureScreenshot(page, 'chatroom-refused');

  const backoffice = await openBackoffice(await createMember({ isModerator: true }));
  await backoffice.getByRole('link', { name: 'Chatrooms' }).click();
  await backoffice.getByRole('link', { name: 'Book Club' }).click();
  await backoffice.getByRole('checkbox', { name: 'Open to members' }).uncheck();
  await backoffice.getByRole('textbox', { name: 'Reason' }).fill('Closed for the summer.');
  await backoffice.getByRole('button', { name: 'Save chatroom' }).click();
  await expect(page.getByText('This room has closed')).toBeVisible();
  await captureScreenshot(page, 'chatroom-closed');
});
