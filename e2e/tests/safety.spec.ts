import type { Page } from '@playwright/test';

import { suspendReportedMember, test } from '../support/backoffice';
import { getBubble, openConversation, sendText } from '../support/chat';
import { expect } from '../support/fixtures';
import { openTab } from '../support/navigation';
import { clickButton } from '../support/profileForm';

function getMemberButton(page: Page, displayName: string) {
  return page.getByRole('button', { name: new RegExp(`^${displayName}, `) });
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
  await anna.api.put(`/likes/${ben.userId}`, { data: { verdict: 'hot' } });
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
  const blockResponse = annaPage.waitForResponse((response) => response.request().method() === 'PUT');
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
  openApp,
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
  const [reporterPage, ownerPage] = await Promise.all([openApp(reporter), openApp(owner)]);
  await clickButton(ownerPage, 'My profile');

  await openConversation(reporterPage, 'Ben');
  await clickButton(reporterPage, 'Conversation options');
  await submitReport(reporterPage, 'Fake profile', '<b>Stock</b> photo');
  await expect(ownerPage.getByRole('heading', { name: 'Under review' })).toBeVisible();

  const backoffice = await openBackoffice();
  await backoffice.getByRole('link', { name: 'Sign in with email' }).click();
  await backoffice.getByLabel('Email address').fill('margaret@example.com');
  await backoffice.getByRole('button', { name: 'Send code' }).click();
  await expect(backoffice.getByRole('button', { name: 'Continue' })).toBeVisible();
  const { items: mail } = await (await api.get('/dev/mail')).json();
  await backoffice.getByRole('textbox').fill(mail[0].code);
  await backoffice.getByRole('button', { name: 'Continue' }).click();
  await expect(backoffice.getByRole('row', { name: /Ben Auto-hidden/ })).toBeVisible();
  await backoffice.getByRole('link', { name: 'Start reviewing' }).click();
  await expect(backoffice.getByText('<b>Stock</b> photo')).toBeVisible();
  await backoffice.getByRole('textbox', { name: 'Reason' }).fill('The photos are his own.');
  await backoffice.getByRole('button', { name: 'Dismiss and restore' }).click();

  await expect(backoffice.getByText('There are no open reports.')).toBeVisible();
  await expect(ownerPage.getByRole('heading', { name: 'Under review' })).toBeHidden();
});

test('a scam suspension signs the sender out and warns the recipient', async ({
  createMember,
  openApp,
  openBackoffice,
  sendMessages,
}) => {
  const recipient = await createMember({ displayName: 'Daniel' });
  const sender = await createMember({ displayName: 'Vanessa' });
  await sendMessages(sender, recipient, ['Wire me $400']);
  const [recipientPage, senderPage] = await Promise.all([openApp(recipient), openApp(sender)]);
  await openTab(senderPage, 'Inbox');
  await openConversation(recipientPage, 'Vanessa');
  await getBubble(recipientPage, 'Wire me $400').click({ delay: 700 });
  await submitReport(recipientPage, 'Spam or scam', '');

  const backoffice = await openBackoffice(await createMember({ isModerator: true }));
  await backoffice.getByRole('link', { name: 'Vanessa' }).click();
  await expect(backoffice.getByText('Wire me $400')).toBeVisible();
  await suspendReportedMember(backoffice, 'Scam');

  await expect(recipientPage.getByText(/We suspended Vanessa/)).toBeVisible();
  await expect(getBubble(recipientPage, 'Wire me $400')).toBeHidden();
  await expect(senderPage.getByRole('tab', { name: 'Discover' })).toBeHidden();
});
