import { getButton } from '../support/buttons';
import { getMemberCard, openFilters, openLikesSegment, startDrag } from '../support/discovery';
import { openTab } from '../support/navigation';
import { captureScreenshot } from '../support/screenshot';
import { expect, test } from './fixtures';

test('discovery as a free member', async ({ loadSeed, openApp }) => {
  const page = await openApp((await loadSeed()).freeMember);
  await expect(getMemberCard(page, 'Hannah')).toBeVisible();
  await captureScreenshot(page, 'discover');
  await getMemberCard(page, 'Hannah').hover();
  await page.mouse.wheel(0, 560);
  await captureScreenshot(page, 'discover-ad');
  await page.mouse.wheel(0, -560);

  await openFilters(page);
  await captureScreenshot(page, 'filters-locked');
  await getButton(page, 'Show members').click();

  await getMemberCard(page, 'Hannah').click();
  await expect(page.getByText('In common')).toBeVisible();
  await captureScreenshot(page, 'profile-detail');
  await getButton(page, 'Block').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'profile-detail-scrolled');
  await getButton(page, 'More').click();
  await captureScreenshot(page, 'profile-detail-menu');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await openTab(page, 'Likes');
  await expect(getMemberCard(page, 'Claire')).toBeVisible();
  await captureScreenshot(page, 'likes-matches');
  await openLikesSegment(page, 'Likes you');
  await captureScreenshot(page, 'likes-you-locked');
  await openLikesSegment(page, 'Visitors');
  await expect(getButton(page, 'Upgrade to Gold')).toBeVisible();
  await captureScreenshot(page, 'visitors-locked');

  await openTab(page, 'Swipe');
  await expect(getMemberCard(page, 'Caroline')).toBeVisible();
  await captureScreenshot(page, 'swipe');
  await startDrag(getMemberCard(page, 'Caroline'), 80);
  await captureScreenshot(page, 'swipe-dragged');
  await page.context().setOffline(true);
  await page.mouse.up();
  await captureScreenshot(page, 'swipe-offline');
  await openTab(page, 'Discover');
  await captureScreenshot(page, 'discover-offline');
});

test('discovery as an upgraded member', async ({ loadSeed, openApp }) => {
  const page = await openApp((await loadSeed()).upgradedMember);
  await openFilters(page);
  await getButton(page, 'Religion').click();
  await captureScreenshot(page, 'filters-religion');
  await page.getByRole('checkbox', { name: 'Catholic' }).click();
  await page.mouse.wheel(0, 2000);
  await captureScreenshot(page, 'filters-advanced');
  await getButton(page, 'Show members').click();

  await openTab(page, 'Likes');
  await openLikesSegment(page, 'Visitors');
  await expect(getMemberCard(page, 'Wyatt')).toBeVisible();
  await captureScreenshot(page, 'visitors');
  await openLikesSegment(page, 'Likes you');
  await captureScreenshot(page, 'likes-you');
  await getMemberCard(page, 'Wyatt').click();
  await expect(getButton(page, 'Like')).toBeVisible();
  await captureScreenshot(page, 'profile-detail-likes-you');
  await getButton(page, 'Like').click();
  await expect(page.getByRole('heading', { name: 'Wyatt likes you too' })).toBeVisible();
  await captureScreenshot(page, 'match-sheet');
});

test('a member who has become unavailable', async ({ createMember, openApp }) => {
  const hannah = await createMember({ displayName: 'Hannah' });
  const viewer = await createMember();
  const [giftPage, messagePage] = await Promise.all([openApp(viewer), openApp(viewer)]);
  for (const page of [giftPage, messagePage]) {
    await getMemberCard(page, 'Hannah').click();
    await expect(getButton(page, 'Like')).toBeVisible();
  }
  await hannah.api.put(`/blocks/${viewer.userId}`);

  await getButton(giftPage, 'Send a gift').click();
  await expect(giftPage.getByText('You can’t send a gift here')).toBeVisible();
  await captureScreenshot(giftPage, 'gifts-unavailable');
  await getButton(giftPage, 'Go back').click();
  await expect(giftPage.getByText('This profile isn’t available')).toBeVisible();
  await captureScreenshot(giftPage, 'profile-detail-unavailable');

  await getButton(messagePage, 'Message').click();
  await expect(messagePage.getByText('This conversation isn’t available')).toBeVisible();
  await captureScreenshot(messagePage, 'conversation-unavailable');
});

test('discovery without content', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember({ geohash5: 'dn6m9' }));
  await openFilters(page);
  await page.getByRole('radio', { name: 'Under 50 km' }).click();
  await getButton(page, 'Show members').click();
  await expect(getButton(page, 'Widen distance')).toBeVisible();
  await captureScreenshot(page, 'discover-empty');

  await openTab(page, 'Swipe');
  await captureScreenshot(page, 'swipe-empty');
  await openTab(page, 'Likes');
  await captureScreenshot(page, 'likes-matches-empty');
  await openLikesSegment(page, 'Likes you');
  await captureScreenshot(page, 'likes-you-empty');
  await openLikesSegment(page, 'Visitors');
  await captureScreenshot(page, 'visitors-empty');
  await page.context().setOffline(true);
  await captureScreenshot(page, 'visitors-empty-offline');
});
