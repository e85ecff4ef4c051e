import { randomUUID } from 'node:crypto';

import { openSettings } from '../support/account';
import { applyStoreAction, openUpgrade, PURCHASE_LABEL, setStoreOption } from '../support/billing';
import { getButton } from '../support/buttons';
import { getMemberCard } from '../support/discovery';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

test('Upgrade', async ({ createMember, openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openUpgrade(page);
  await captureScreenshot(page, 'upgrade-plans');

  await page.context().setOffline(true);
  await expect(getButton(page, PURCHASE_LABEL)).toBeDisabled();
  await captureScreenshot(page, 'upgrade-offline');
  await page.context().setOffline(false);

  await setStoreOption(page, 'Is refused');
  await getButton(page, PURCHASE_LABEL).click();
  await expect(page.getByText('you weren’t charged')).toBeVisible();
  await captureScreenshot(page, 'upgrade-refused');

  await setStoreOption(page, 'Succeeds');
  await page.route('**/subscriptions', (route) => route.abort());
  await getButton(page, PURCHASE_LABEL).click();
  await captureScreenshot(page, 'upgrade-finishing', { isAnimated: true });
  await page.unroute('**/subscriptions');
  await expect(page.getByText('3 months of Gold')).toBeVisible();
  await page.getByText('Welcome to Porchlight Gold.').click();
  await captureScreenshot(page, 'upgrade-active');

  await applyStoreAction(member, 'fail_renewal');
  await expect(page.getByText('Payment needed')).toBeVisible();
  await captureScreenshot(page, 'upgrade-grace');

  await applyStoreAction(member, 'cancel');
  await expect(page.getByText('3 months, canceled')).toBeVisible();
  await captureScreenshot(page, 'upgrade-canceled');
});

test('Upgrade without plans', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember());
  await getButton(page, 'My profile').click();
  for (const [option, name] of [
    ['Never load', 'loading'],
    ['Fail to load', 'error'],
    ['Are unavailable', 'unavailable'],
  ] as const) {
    await setStoreOption(page, option);
    await page.getByRole('button', { name: /^Porchlight Gold, / }).click();
    await captureScreenshot(page, `upgrade-${name}`);
    await getButton(page, 'Close').click();
  }
});

test('invisible browsing and notifications', async ({ createMember, openApp }) => {
  const member = await createMember({ isUpgraded: true });
  const page = await openApp(member);
  await openSettings(page);
  await page.getByRole('switch', { name: 'Hide my profile' }).click();
  await expect(getButton(page, 'Not now')).toBeVisible();
  await captureScreenshot(page, 'privacy-hidden-profile');
  await getButton(page, 'Not now').click();

  await getButton(page, 'Notifications').click();
  await page.getByRole('switch', { name: 'Likes' }).click();
  const sender = await createMember({ displayName: 'Hannah' });
  // A hidden member can be reached only by someone they have liked.
  await member.api.put(`/likes/${sender.userId}`, { data: { verdict: 'hot' } });
  await sender.api.post('/gifts', { data: { clientId: randomUUID(), toId: member.userId, catalogCode: 'pie' } });
  await expect(page.getByText('Hannah sent you a gift.')).toBeVisible();
  await captureScreenshot(page, 'notifications-with-banner');

  await applyStoreAction(member, 'expire');
  await page.reload();
  await expect(getButton(page, 'Renew')).toBeVisible();
  await captureScreenshot(page, 'privacy-lapsed');
});

test('promotions and gifts', async ({ loadSeed, openApp, advanceClock }) => {
  const { freeMember, upgradedMember } = await loadSeed();
  await freeMember.api.post('/promotions', { data: { kind: 'boost' } });
  await advanceClock(360);
  const page = await openApp(freeMember);
  await getButton(page, 'My profile').click();
  await expect(getButton(page, 'Jar of honey from Caroline')).toBeVisible();
  await captureScreenshot(page, 'promotions-and-gifts');
  await page.getByRole('button', { name: /^Boost, / }).click();
  await captureScreenshot(page, 'promotions-next-date');

  await page.reload();
  await getMemberCard(page, 'Hannah').click();
  await getButton(page, 'Send a gift').click();
  await expect(page.getByText('2 of 3 free gifts left today')).toBeVisible();
  await captureScreenshot(page, 'gifts-catalog');

  await getButton(page, 'Send Coffee').click();
  await expect(page.getByText('Coffee sent.')).toBeVisible();
  await captureScreenshot(page, 'gifts-sent');
  const gift = { clientId: randomUUID(), toId: upgradedMember.userId, catalogCode: 'pie' };
  await freeMember.api.post('/gifts', { data: gift });
  await getButton(page, 'Send a gift').click();
  await expect(page.getByText('0 of 3 free gifts left today')).toBeVisible();
  await expect(page.getByText('Coffee sent.')).toBeHidden();
  await captureScreenshot(page, 'gifts-used-up');
  await page.context().setOffline(true);
  await captureScreenshot(page, 'gifts-offline');
});
