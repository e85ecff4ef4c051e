import type { Page } from '@playwright/test';

import { openSettings } from '../support/account';
import { suspendReportedMember } from '../support/backoffice';
import { clickButton } from '../support/buttons';
import { openConversation } from '../support/chat';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

async function openSettingsPage(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

test('reporting, blocking and suspension', async ({ api, connectMember, loadSeed, openApp, openBackoffice }) => {
  const { freeMember, moderator } = await loadSeed();
  const page = await openApp(freeMember);
  await openConversation(page, 'Vanessa');
  await clickButton(page, 'Conversation options');
  await page.getByRole('dialog').getByRole('button', { name: 'Report', exact: true }).click();
  await captureScreenshot(page, 'safety-report-sheet-empty');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('textbox', { name: 'Tell us more' }).fill('Asked me to wire her money.');
  await captureScreenshot(page, 'safety-report-sheet');
  await clickButton(page, 'Submit report');
  await captureScreenshot(page, 'safety-block-offer');
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await page.getByText('You blocked Vanessa').click();

  await clickButton(page, 'Go back');
  await openSettings(page);
  await openSettingsPage(page, 'Recent senders');
  await captureScreenshot(page, 'safety-recent-senders');
  await clickButton(page, 'Back');
  await openSettingsPage(page, 'Blocked members');
  await captureScreenshot(page, 'safety-blocked-members');
  const { items } = await (await freeMember.api.get('/blocks')).json();
  await clickButton(page, 'Unblock Vanessa');
  await clickButton(page, 'Unblock');
  await page.getByText('You unblocked Vanessa').click();
  await captureScreenshot(page, 'safety-blocked-members-empty');

  const signInBlockedMember = async () =>
    connectMember(await (await api.post('/dev/sessions', { data: { userId: items[0].userId } })).json());
  const ownerPage = await openApp(await signInBlockedMember());
  await clickButton(ownerPage, 'My profile');
  await captureScreenshot(ownerPage, 'safety-under-review');

  const backoffice = await openBackoffice(moderator);
  await backoffice.getByRole('link', { name: 'Vanessa' }).click();
  await suspendReportedMember(backoffice, 'Scam');
  await expect(page.getByText(/We suspended Vanessa/)).toBeVisible();
  await captureScreenshot(page, 'safety-scam-warning');
  const suspendedPage = await openApp(await signInBlockedMember());
  await expect(suspendedPage.getByText('Your account is suspended')).toBeVisible();
  await captureScreenshot(suspendedPage, 'safety-suspended');
});

test('no recent senders', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  await openSettings(page);
  await openSettingsPage(page, 'Recent senders');
  await captureScreenshot(page, 'safety-recent-senders-empty');
});

test('back office', async ({ loadSeed, openBackoffice }) => {
  const { moderator } = await loadSeed();
  await captureScreenshot(await openBackoffice(), 'backoffice-sign-in');
  const page = await openBackoffice(moderator);

  async function captureLink(name: string | RegExp, screenshotName: string): Promise<void> {
    await page.getByRole('link', { name, exact: true }).first().click();
    await captureScreenshot(page, `backoffice-${screenshotName}`);
  }

  await captureLink('Reports', 'queue');
  await captureLink('Start reviewing', 'profile-report');
  await page.getByRole('textbox', { name: 'Reason' }).fill('His bio and photos are those of an adult.');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await captureScreenshot(page, 'backoffice-photo-report');
  await captureLink('Boone', 'member');
  await page.getByRole('link', { name: 'Reports' }).click();
  await page.getByRole('link', { name: 'Vanessa' }).click();
  await page.getByText('Suspend the account').click();
  await captureScreenshot(page, 'backoffice-message-report');
  await captureLink('Members', 'members');
  await captureLink('Audit log', 'audit');
  await captureLink('Ads', 'ads');
  await captureLink(/Running/, 'ad-editor');
  await captureLink('Chatrooms', 'chatrooms');
  await captureLink('Front Porch', 'chatroom-editor');
});
