import { readFile } from 'node:fs/promises';

import { openDeleteAccount, openSettings } from '../support/account';
import { clickButton } from '../support/buttons';
import { getBubble, openConversation, sendText, test } from '../support/chat';
import { expect } from '../support/fixtures';
import { openTab } from '../support/navigation';
import { openSignInPage, readCode, signInByEmail, submitAddress, submitCode } from '../support/signIn';

test('email sign-in explains each failure, keeps what was typed and resumes', async ({
  api,
  openApp,
  advanceClock,
}) => {
  const page = await openApp();
  let signInPage = await openSignInPage(page, 'email');

  await test.step('mail outage', async () => {
    await api.put('/dev/sign-in-availability', { data: { isMailAvailable: false } });
    await submitAddress(signInPage, 'ruth@example.com');
    await expect(signInPage.getByRole('alert')).toContainText('We couldn’t send the email');
    await api.put('/dev/sign-in-availability', { data: {} });
    await clickButton(signInPage, 'Send code');
  });
  const code = await readCode(signInPage, api);

  await test.step('closed page', async () => {
    await signInPage.close();
    signInPage = await openSignInPage(page, 'email');
    await expect(signInPage.getByText('ruth@example.com')).toBeVisible();
  });

  await test.step('wrong code', async () => {
    const wrongCode = code === '111111' ? '222222' : '111111';
    await submitCode(signInPage, wrongCode);
    await expect(signInPage.getByRole('alert')).toContainText('That code didn’t work');
    await expect(signInPage.getByLabel('Sign-in code')).toHaveValue(wrongCode);
  });

  await test.step('expired code', async () => {
    await advanceClock(600);
    await submitCode(signInPage, code);
    await expect(signInPage.getByRole('alert')).toContainText('That code has expired');
  });

  await clickButton(signInPage, 'Send a new code');
  await expect(signInPage.getByRole('alert')).toBeHidden();
  await submitCode(signInPage, await readCode(signInPage, api));
  await expect(page.getByLabel('Display name')).toBeVisible();
});

test('Google signs a new user up after a cancelled attempt', async ({ openApp }) => {
  const page = await openApp();
  await clickButton(await openSignInPage(page, 'Google'), 'Cancel');

  await clickButton(await openSignInPage(page, 'Google'), 'Allow');

  await expect(page.getByLabel('Display name')).toBeVisible();
});

test('Apple signs in the member who has its address', async ({ createMember, openApp }) => {
  await createMember({ email: 'ruth@example.com' });
  const page = await openApp();

  const providerPage = await openSignInPage(page, 'Apple');
  await providerPage.getByLabel('Account address').fill('ruth@example.com');
  await clickButton(providerPage, 'Allow');

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a member downloads their data and photos', async ({ createMember, openApp }) => {
  const member = await createMember();
  const { profile } = await (await member.api.get('/me')).json();
  const page = await openApp(member);
  await openSettings(page);

  const download = page.waitForEvent('download');
  await clickButton(page, 'Download my data');

  // A ZIP file stores the names of its entries uncompressed.
  const archive = await readFile(await (await download).path(), 'latin1');
  expect(archive.match(/data\.json|photos\/[\w-]+\.jpg/g)?.slice(0, 2)).toEqual([
    'data.json',
    `photos/${profile.photoKeys[0]}.jpg`,
  ]);
});

test('after a deletion, the open chat of a partner shows "Deleted member"', async ({
  createMember,
  openApp,
  openConnectedApp,
  sendMessages,
}) => {
  const [member, partner] = [await createMember({ displayName: 'Ruth' }), await createMember()];
  await sendMessages(member, partner, ['See you Sunday']);
  const [page, partnerPage] = await Promise.all([openApp(member), openConnectedApp(partner)]);
  await openConversation(partnerPage, 'Ruth');

  await openDeleteAccount(page);
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete forever');

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(sessionStorage))).not.toContain('Ruth');
  await expect(getBubble(partnerPage, 'Deleted member').first()).toBeVisible();
  await expect(getBubble(partnerPage, 'See you Sunday')).toBeVisible();
  await expect(partnerPage.getByText('Ruth')).toHaveCount(0);
});

test('a second member on the same phone sees nothing of the first', async ({
  api,
  createMember,
  openApp,
  sendMessages,
}) => {
  const [firstMember, partner] = [await createMember(), await createMember({ displayName: 'Ruth' })];
  await createMember({ email: 'second@example.com' });
  await sendMessages(partner, firstMember, ['A private remark']);
  const page = await openApp(firstMember);
  await openConversation(page, 'Ruth');
  await expect(getBubble(page, 'A private remark')).toBeVisible();
  await page.context().setOffline(true);
  await sendText(page, 'A private reply');
  await clickButton(page, 'Back');
  await openSettings(page);
  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Porchlight', exact: true })).toBeVisible();
  await page.context().setOffline(false);

  await signInByEmail(page, api, 'second@example.com');
  await openTab(page, 'Inbox');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await expect(page.getByText(/A private/)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify([sessionStorage, localStorage]))).not.toContain('A private');
  expect(await (await partner.api.get('/conversations')).text()).not.toContain('A private reply');
});
