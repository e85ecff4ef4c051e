import { expect } from '@playwright/test';

import type { ChatMessage } from '../../frontend/src/api/generated/schema';
import { getBubble, openConversation, sendText, test } from '../support/chat';
import { createJpeg } from '../support/images';
import type { Member } from '../support/member';

const FIVE_MEGABYTES = 5_000_000;

async function listMessages(viewer: Member, peer: Member): Promise<ChatMessage[]> {
  const { conversation } = await (await viewer.api.get(`/conversations/with/${peer.userId}`)).json();
  const { items } = await (await viewer.api.get(`/conversations/${conversation.id}/messages`)).json();
  return items.reverse();
}

test('acceptance check 6: only an upgraded sender sees read ticks', async ({ createMember, openApp, sendMessages }) => {
  const hannah = await createMember({ displayName: 'Hannah', isUpgraded: true });
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
  await sendMessages(hannah, daniel, ['Any plans for the weekend?']);
  const [hannahPage, danielPage] = await Promise.all([openApp(hannah), openApp(daniel)]);
  await openConversation(hannahPage, 'Daniel');
  await expect(hannahPage.getByRole('img', { name: 'Sent', exact: true })).toBeVisible();

  await expect(danielPage.getByRole('tab', { name: 'Inbox, 1 new' })).toBeVisible();
  await openConversation(danielPage, 'Hannah');
  await expect(hannahPage.getByRole('img', { name: 'Read', exact: true })).toBeVisible();

  await sendText(danielPage, 'A long hike');
  await expect(getBubble(hannahPage, 'A long hike')).toBeVisible();
  await expect.poll(async () => (await listMessages(hannah, daniel)).at(-1)?.readAt).not.toBeNull();
  await expect(danielPage.getByRole('img', { name: /^(Sent|Read|Not sent yet)$/ })).toHaveCount(0);
});

test('acceptance check 7: image sharing needs the upgrade', async ({ createMember, openApp, sendMessages }) => {
  const hannah = await createMember({ displayName: 'Hannah', isUpgraded: true });
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
  await sendMessages(daniel, hannah, ['Show me the garden']);
  const [hannahPage, danielPage] = await Promise.all([openApp(hannah), openApp(daniel)]);

  await openConversation(danielPage, 'Hannah');
  await danielPage.getByRole('button', { name: 'Send a photo' }).click();
  await expect(danielPage.getByRole('heading', { name: 'Porchlight Gold' })).toBeVisible();
  await danielPage.getByRole('button', { name: 'Close', exact: true }).click();

  await openConversation(hannahPage, 'Daniel');
  const buffer = await createJpeg(hannahPage, { width: 3000, height: 2000, hasNoise: true });
  expect(buffer.length).toBeGreaterThan(FIVE_MEGABYTES);
  await hannahPage.getByRole('button', { name: 'Send a photo' }).click();
  const fileChooser = hannahPage.waitForEvent('filechooser');
  await hannahPage.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles({ name: 'garden.jpg', mimeType: 'image/jpeg', buffer });

  const receivedImage = danielPage.getByRole('button', { name: 'Open photo' }).locator('img');
  await expect(receivedImage).toHaveJSProperty('naturalWidth', 1600, { timeout: 40_000 });
});

test('acceptance check 12: a text sent offline is delivered later', async ({ createMember, openApp, sendMessages }) => {
  const hannah = await createMember({ displayName: 'Hannah' });
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
  await sendMessages(hannah, daniel, ['Safe travels']);
  const page = await openApp(daniel);
  await openConversation(page, 'Hannah');
  await page.context().setOffline(true);
  await expect(page.getByText('Messages send when you reconnect.')).toBeVisible();

  await sendText(page, 'Landing soon');
  await expect(page.getByRole('img', { name: 'Not sent yet' })).toBeVisible();
  expect(await listMessages(hannah, daniel)).toHaveLength(1);
  await page.context().setOffline(false);

  await expect(page.getByRole('img', { name: 'Not sent yet' })).toHaveCount(0);
  expect(await listMessages(hannah, daniel)).toMatchObject([{ body: 'Safe travels' }, { body: 'Landing soon' }]);
});

test('messages queued before a restart arrive once and in order', async ({ createMember, openApp, sendMessages }) => {
  const hannah = await createMember({ displayName: 'Hannah' });
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
  await sendMessages(hannah, daniel, ['Count to three']);
  const page = await openApp(daniel);
  await openConversation(page, 'Hannah');
  await page.context().setOffline(true);
  for (const text of ['1', '2', '3']) await sendText(page, text);
  await expect(page.getByRole('img', { name: 'Not sent yet' })).toHaveCount(3);

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');

  const getBodies = async () => (await listMessages(hannah, daniel)).map(({ body }) => body);
  await expect.poll(getBodies).toEqual(['Count to three', '1', '2', '3']);
});

test('history loads while scrolling back to the first message', async ({ createMember, openApp, sendMessages }) => {
  const hannah = await createMember({ displayName: 'Hannah' });
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
  const texts = Array.from({ length: 45 }, (_, index) => `Line ${index + 1}`);
  await sendMessages(hannah, daniel, texts);
  const page = await openApp(daniel);
  await openConversation(page, 'Hannah');
  await expect(getBubble(page, 'Line 45')).toBeInViewport();

  await getBubble(page, 'Line 40').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getBubble(page, 'Line 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});
