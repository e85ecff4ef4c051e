import { openSettings } from '../support/account';
import { DAY_SECONDS, openUpgrade, PURCHASE_LABEL, setStoreOption } from '../support/billing';
import { getButton } from '../support/buttons';
import { getBubble, openConversation, sendText, test } from '../support/chat';
import { getMemberCard, likeMember, openLikesSegment } from '../support/discovery';
import { expect } from '../support/fixtures';
import { openTab } from '../support/navigation';

test('acceptance check 4: a visit with hidden visits adds no row to Visitors', async ({ createMember, openApp }) => {
  const visitedMember = await createMember({ displayName: 'Grace', isUpgraded: true });
  const visibleVisitor = await createMember({ displayName: 'Wyatt' });
  const page = await openApp(await createMember({ displayName: 'Daniel', isUpgraded: true }));
  await openSettings(page);
  await page.getByRole('switch', { name: 'Hide my visits' }).click();
  await expect(page.getByRole('switch', { name: 'Hide my visits' })).toBeChecked();
  await page.reload();

  await getMemberCard(page, 'Grace').click();
  await expect(getButton(page, 'Send a gift')).toBeVisible();
  await visibleVisitor.api.post('/visits', { data: { visitedId: visitedMember.userId } });

  const visitedPage = await openApp(visitedMember);
  await openTab(visitedPage, 'Likes');
  await openLikesSegment(visitedPage, 'Visitors');
  await expect(getMemberCard(visitedPage, 'Wyatt')).toBeVisible();
  await expect(getMemberCard(visitedPage, 'Daniel')).toBeHidden();
  expect((await (await visitedMember.api.get('/visits')).json()).totalCount).toBe(1);
});

test('acceptance check 5: a hidden profile leaves Discover and search, and its chat still works', async ({
  createMember,
  openApp,
  openConnectedApp,
  sendMessages,
}) => {
  const hiddenMember = await createMember({ displayName: 'Daniel', leaning: 'libertarian', isUpgraded: true });
  const viewer = await createMember({ displayName: 'Grace', isUpgraded: true });
  const listedMember = await createMember({ displayName: 'Wyatt', leaning: 'libertarian' });
  await sendMessages(hiddenMember, viewer, ['Good evening']);
  const hiddenPage = await openConnectedApp(hiddenMember);

  await openSettings(hiddenPage);
  await hiddenPage.getByRole('switch', { name: 'Hide my profile' }).click();
  await getButton(hiddenPage, 'Not now').click();

  const page = await openApp(viewer);
  await expect(getMemberCard(page, 'Wyatt')).toBeVisible();
  await expect(getMemberCard(page, 'Daniel')).toBeHidden();
  const search = await viewer.api.post('/discover/search', { data: { leanings: ['libertarian'] } });
  expect((await search.json()).items).toMatchObject([{ profile: { userId: listedMember.userId } }]);

  await openConversation(page, 'Daniel');
  await sendText(page, 'Are you still there?');
  await hiddenPage.getByText('Grace sent you a message.').click();
  await sendText(hiddenPage, 'Right here');
  await expect(getBubble(page, 'Right here')).toBeVisible();
});

test('acceptance check 9: a used Boost states the next free date', async ({ createMember, openApp, advanceClock }) => {
  const member = await createMember();
  const page = await openApp(member);
  await getButton(page, 'My profile').click();
  await getButton(page, 'Start Boost').click();
  await expect(page.getByRole('button', { name: /^Boost, \d+ min left$/ })).toBeVisible();
  const { boost } = await (await member.api.get('/promotions')).json();
  await advanceClock(2 * DAY_SECONDS);
  await page.reload();

  await getButton(page, 'My profile').click();
  await getButton(page, 'Boost, Used').click();

  const expectedDate = new Date(boost.availableAt).toLocaleDateString('en-US', { month: 'short', day: 'numeric' });
  await expect(page.getByText(`Your next free Boost is ready on ${expectedDate}`)).toBeVisible();
});

test('acceptance check 11: a plan cancelled with 5 days left lasts 5 days and then locks', async ({
  createMember,
  openApp,
  advanceClock,
}) => {
  const member = await createMember({ isUpgraded: true });
  await likeMember(await createMember({ displayName: 'Grace' }), member);
  await advanceClock(25 * DAY_SECONDS);
  const page = await openApp(member);
  await openUpgrade(page);
  await getButton(page, 'Manage or cancel').click();
  await getButton(page, 'Cancel subscription').click();
  await expect(page.getByRole('heading', { name: '1 month, canceled' })).toBeVisible();

  await advanceClock(5 * DAY_SECONDS - 600);
  await page.reload();
  await openTab(page, 'Likes');
  await openLikesSegment(page, 'Likes you');
  await expect(getMemberCard(page, 'Grace')).toBeVisible();

  await advanceClock(600);
  await expect(getButton(page, 'Upgrade to Gold')).toBeVisible();
  await expect(getMemberCard(page, 'Grace')).toBeHidden();
});

test('a refused purchase changes nothing, and the next one completes the locked action', async ({
  createMember,
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp(member);
  await setStoreOption(page, 'Is refused');
  await openSettings(page);
  await page.getByRole('switch', { name: 'Hide my visits' }).click();

  await getButton(page, PURCHASE_LABEL).click();
  await expect(page.getByText('you weren’t charged')).toBeVisible();
  expect((await (await member.api.get('/me')).json()).subscription).toBeNull();

  await setStoreOption(page, 'Succeeds');
  await getButton(page, PURCHASE_LABEL).click();
  await expect(page.getByRole('switch', { name: 'Hide my visits' })).toBeChecked();
});

test('a receipt that missed the server is recovered after a restart without paying twice', async ({
  api,
  createMember,
  openApp,
}) => {
  const page = await openApp(await createMember());
  await page.route('**/subscriptions', (route) => route.abort());
  await openUpgrade(page);
  await Promise.all([page.waitForRequest('**/subscriptions'), getButton(page, PURCHASE_LABEL).click()]);
  await page.reload();
  await openUpgrade(page);
  await expect(getButton(page, 'Finishing your purchase')).toBeDisabled();

  await page.unroute('**/subscriptions');

  await expect(page.getByRole('heading', { name: '3 months of Gold' })).toBeVisible({ timeout: 40_000 });
  expect(await (await api.get('/dev/store/purchases')).json()).toEqual({ count: 1 });
});
