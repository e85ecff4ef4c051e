import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { clickButton } from '../support/buttons';
import { getBubble, openConversation, sendText } from '../support/chat';
import { openTab } from '../support/navigation';
import { getSeedPhotoPath } from '../support/profileForm';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

test('the inbox and the picker', async ({ loadSeed, openApp }) => {
  const page = await openApp((await loadSeed()).freeMember);
  await openTab(page, 'Inbox');
  await expect(page.getByRole('button', { name: /^Grace, 2 unread/ })).toBeVisible();
  await captureScreenshot(page, 'inbox');

  await openConversation(page, 'Grace');
  await clickButton(page, 'Stickers, smileys and GIFs');
  await captureScreenshot(page, 'conversation-stickers');
  await page.getByRole('tab', { name: 'Smileys' }).click();
  await captureScreenshot(page, 'conversation-smileys');
  await page.getByRole('tab', { name: 'GIFs' }).click();
  await clickButton(page, 'Send GIF: Howdy!');
  await captureScreenshot(page, 'conversation-gifs');

  await clickButton(page, 'Close picker');
  await page.getByRole('textbox', { name: 'Message' }).fill('Mountains, of course. '.repeat(92));
  await captureScreenshot(page, 'conversation-too-long');
  await clickButton(page, 'Conversation options');
  await captureScreenshot(page, 'conversation-menu');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await page.context().setOffline(true);
  await captureScreenshot(page, 'inbox-offline');
});

test('the inbox without messages', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  await openTab(page, 'Inbox');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreenshot(page, 'inbox-empty');
});

test('a conversation of an upgraded member', async ({ createMember, openApp, sendMessages }) => {
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man', isUpgraded: true, geohash5: 'dn6m9' });
  const hannah = await createMember({ displayName: 'Hannah', geohash5: 'dn6m9' });
  await sendMessages(hannah, daniel, ['Any plans for next weekend?']);
  await sendMessages(daniel, hannah, ['I found a trail that ends at a bakery. It felt like a sign.']);
  await sendMessages(hannah, daniel, [{ kind: 'sticker', body: 'blushing-smile' }]);
  await hannah.api.post('/gifts', { data: { clientId: randomUUID(), toId: daniel.userId, catalogCode: 'sunflower' } });
  const [page, hannahPage] = await Promise.all([openApp(daniel), openApp(hannah)]);
  await openConversation(hannahPage, 'Daniel');
  await openConversation(page, 'Hannah');
  await sendText(hannahPage, 'That’s a yes to the trail.');
  await sendText(page, 'Saturday at ten, then?');
  await expect(page.getByRole('img', { name: 'Read', exact: true })).toHaveCount(2);
  const typing = hannahPage
    .getByRole('textbox', { name: 'Message' })
    .pressSequentially('Saturday is perfect', { delay: 400 });
  await expect(page.getByRole('status', { name: 'Typing' })).toBeInViewport();
  await captureScreenshot(page, 'conversation');
  await typing;

  await getBubble(page, 'That’s a yes to the trail.').click({ delay: 700 });
  await captureScreenshot(page, 'conversation-message-menu');
});

test('a conversation with a stranger', async ({ createMember, openApp, sendMessages }) => {
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
  const vanessa = await createMember({ displayName: 'Vanessa', photos: ['woman-07'], isUpgraded: true });
  const file = { name: 'trip.jpg', mimeType: 'image/jpeg', buffer: await readFile(getSeedPhotoPath('scene-02')) };
  const { key: mediaKey } = await (await vanessa.api.post('/media', { multipart: { file } })).json();
  await sendMessages(vanessa, daniel, [
    'Hello from my trip overseas!',
    { kind: 'image', mediaKey },
    'My card got frozen. Could you wire me $400 until Friday?',
  ]);
  const page = await openApp(daniel);
  await openConversation(page, 'Vanessa');
  await page.getByRole('button', { name: 'Tap to reveal' }).waitFor();
  await captureScreenshot(page, 'conversation-stranger');
  await page.getByRole('button', { name: 'Tap to reveal' }).click();
  await clickButton(page, 'Open photo');
  await captureScreenshot(page, 'conversation-image-viewer');
  await clickButton(page, 'Close photo');

  await vanessa.api.put(`/blocks/${daniel.userId}`);
  await sendText(page, 'Sorry, I don’t send money.');
  await expect(getBubble(page, 'Unable to send')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'Your bank can help with that.');
  await captureScreenshot(page, 'conversation-offline');
});

test('a conversation with a deleted member', async ({ createMember, openApp, sendMessages }) => {
  const daniel = await createMember({ displayName: 'Daniel', gender: 'man' });
  const leah = await createMember({ displayName: 'Leah' });
  await sendMessages(leah, daniel, ['I met someone at church. Good luck out there!']);
  await leah.api.delete('/me');
  const page = await openApp(daniel);
  await openConversation(page, 'Deleted member');
  await captureScreenshot(page, 'conversation-deleted-member');
});

test('a conversation without messages', async ({ createMember, openApp }) => {
  await createMember({ displayName: 'Grace', photos: ['woman-02'] });
  const page = await openApp(await createMember({ displayName: 'Daniel', gender: 'man' }));
  await page.getByRole('button', { name: /^Grace/ }).click();
  await clickButton(page, 'Message');
  await expect(page.getByText('Say hello to Grace')).toBeVisible();
  await captureScreenshot(page, 'conversation-empty');
});
