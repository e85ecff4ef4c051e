import type { Locator, Page } from '@playwright/test';

import { suspendReportedMember, test } from '../support/backoffice';
import { clickButton } from '../support/buttons';
import { getBubble, openConversation, sendText } from '../support/chat';
import { likeMember } from '../support/discovery';
import { expect } from '../support/fixtures';
import { openTab } from '../support/navigation';
import { readCode, submitAddress, submitCode } from '../support/signIn';

function getMemberButton(page: Page, displayName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${displayName}, `) });
}

/** Holds the press until its menu opens, so that a busy page cannot mistake it for a tap. */
async function openLongPressMenu(element: Locator): Promise<void> {
  const page = element.page();
  await element.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

async function submitReport(page: Page, reason: string, note: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('textbox', { name: 'Tell us more' }).fill(note);
  await clickButton(page, 'Submit report');
  await expect(page.getByText('Thank you for your report')).toBeVisible();
  await clickButton(page, 'Not now');
}

test('acceptance check 10: a blocked member leaves the lists and cannot send', async ({
  createMember,
  openApp,
  sendMessages,
}) => {
  const anna = await createMember({ displayName: 'Anna' });
  const ben = await createMember({ displayName: 'Ben' });
  await likeMember(anna, ben);
  const { match } = await (await ben.api.put(`/likes/${anna.userId}`, { data: { verdict: 'hot' } })).json();
  await Promise.all([anna, ben].map(({ api }) => api.put(`/matches/${match.id}/seen`)));
  await sendMessages(ben, anna, ['Hello Anna']);
  const [annaPage, benPage] = await Promise.all([openApp(anna), openApp(ben)]);
  for (const tabName of ['Discover', 'Likes'] as const) {
    await openTab(annaPage, tabName);
    await expect(getMemberButton(annaPage, 'Ben')).toBeVisible();
  }
  await openConversation(benPage, 'Anna');
  await openConversation(annaPage, 'Ben');

  await clickButton(annaPage, 'Conversation options');
  await annaPage.getByRole('dialog').getByRole('button', { name: 'Block', exact: true }).click();
  const blockResponse = annaPage.waitForResponse(
    (response) => response.url().endsWith(`/blocks/${ben.userId}`) && response.request().method() === 'PUT',
  );
  await annaPage.getByRole('alertdialog').getByRole('button', { name: 'Block' }).click();
  await blockResponse;
  await clickButton(annaPage, 'Go back');

  for (const tabName of ['Inbox', 'Likes', 'Discover'] as const) {
    await openTab(annaPage, tabName);
    await expect(getMemberButton(annaPage, 'Ben')).toHaveCount(0);
  }
  await sendText(benPage, 'Are you there?');
  await expect(benPage.getByText('Unable to send').filter({ visible: true })).toBeVisible();
  await expect(getBubble(benPage, 'Hello Anna')).toBeVisible();
});

test('a third report hides a profile until a moderator dismisses it', async ({
  api,
  createMember,
  openConnectedApp,
  openBackoffice,
  sendMessages,
}) => {
  const reporter = await createMember({ displayName: 'Anna' });
  const owner = await createMember({ displayName: 'Ben' });
  await createMember({ email: 'margaret@example.com', isModerator: true, hasProfile: false });
  for (const member of [await createMember(), await createMember()]) {
    await member.api.post('/reports', { data: { targetType: 'profile', targetId: owner.userId, reason: 'other' } });
  }
  await sendMessages(owner, reporter, ['Hello']);
  const [reporterPage, ownerPage] = await Promise.all([openConnectedApp(reporter), openConnectedApp(owner)]);
  await clickButton(ownerPage, 'My profile');

  await openConversation(reporterPage, 'Ben');
  await clickButton(reporterPage, 'Conversation options');
  await submitReport(reporterPage, 'Fake profile', '<b>Stock</b> photo');
  await expect(ownerPage.getByRole('heading', { name: 'Under review' })).toBeVisible();

  const backofficePage = await openBackoffice();
  await backofficePage.getByRole('link', { name: 'Sign in with email' }).click();
  await submitAddress(backofficePage, 'margaret@example.com');
  await submitCode(backofficePage, await readCode(backofficePage, api));
  await expect(backofficePage.getByRole('row', { name: /Ben Auto-hidden/ })).toBeVisible();
  await backofficePage.getByRole('link', { name: 'Start reviewing' }).click();
  await expect(backofficePage.getByText('<b>Stock</b> photo')).toBeVisible();
  await backofficePage.getByRole('textbox', { name: 'Reason' }).fill('The photos are his own.');
  await backofficePage.getByRole('button', { name: 'Dismiss and restore' }).click();

  await expect(backofficePage.getByText('There are no open reports.')).toBeVisible();
  await expect(ownerPage.getByRole('heading', { name: 'Under review' })).toBeHidden();
});

test('a scam suspension signs the sender out and warns the recipient', async ({
  createMember,
  openConnectedApp,
  openBackoffice,
  sendMessages,
}) => {
  const recipient = await createMember({ displayName: 'Daniel' });
  const sender = await createMember({ displayName: 'Vanessa' });
  await sendMessages(sender, recipient, ['Wire me $400']);
  const [recipientPage, senderPage] = await Promise.all([openConnectedApp(recipient), openConnectedApp(sender)]);
  await openTab(senderPage, 'Inbox');
  await openConversation(recipientPage, 'Vanessa');
  await openLongPressMenu(getBubble(recipientPage, 'Wire me $400'));
  await submitReport(recipientPage, 'Spam or scam', '');

  const backofficePage = await openBackoffice(await createMember({ isModerator: true }));
  await backofficePage.getByRole('link', { name: 'Vanessa' }).click();
  await expect(backofficePage.getByText('Wire me $400')).toBeVisible();
  await suspendReportedMember(backofficePage, 'Scam');

  await expect(recipientPage.getByText(/We suspended Vanessa/)).toBeVisible();
  await expect(getBubble(recipientPage, 'Wire me $400')).toBeHidden();
  await expect(senderPage.getByRole('tab', { name: 'Discover' })).toBeHidden();
});
