import { PURCHASE_LABEL } from '../support/billing';
import { getButton } from '../support/buttons';
import { dragElement, getMemberCard, likeMember, openFilters, openLikesSegment } from '../support/discovery';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/navigation';

const SWIPE_DISTANCE_PIXELS = 160;

test('acceptance check 2: a mutual like shows both members the Match sheet and lists the match', async ({
  createMember,
  openApp,
}) => {
  const danielPage = await openApp(await createMember({ displayName: 'Daniel' }));
  const gracePage = await openApp(await createMember({ displayName: 'Grace' }));

  await openTab(danielPage, 'Swipe');
  await dragElement(getMemberCard(danielPage, 'Grace'), SWIPE_DISTANCE_PIXELS);
  await expect(danielPage.getByText('You’re all caught up')).toBeVisible();
  await openTab(gracePage, 'Swipe');
  await getButton(gracePage, 'Hot').click();

  for (const [page, otherName] of [
    [danielPage, 'Grace'],
    [gracePage, 'Daniel'],
  ] as const) {
    await expect(page.getByRole('heading', { name: `${otherName} likes you too` })).toBeVisible();
    await getButton(page, 'Keep swiping').click();
    await openTab(page, 'Likes');
    await expect(getMemberCard(page, otherName)).toContainText('Matched today');
  }
});

test('a member who was offline sees the Match sheet on opening the app', async ({ createMember, openApp }) => {
  const [viewer, member] = await Promise.all([createMember(), createMember({ displayName: 'Grace' })]);
  await likeMember(viewer, member);
  await likeMember(member, viewer);

  const page = await openApp(viewer);
  await page.getByRole('dialog', { name: 'It’s a match' }).getByRole('button', { name: 'Message' }).click();

  await expect(page.getByRole('textbox', { name: /Message/ })).toBeVisible();
  await expect.poll(async () => (await (await viewer.api.get('/matches?isUnseen=true')).json()).items).toEqual([]);
});

test('acceptance check 3: Likes you shows a free member the count, and the names after upgrading', async ({
  createMember,
  openApp,
}) => {
  const names = ['Caroline', 'Simone', 'June', 'Savannah'];
  const viewer = await createMember();
  await Promise.all(names.map(async (displayName) => likeMember(await createMember({ displayName }), viewer)));
  const page = await openApp(viewer);

  await openTab(page, 'Likes');
  await openLikesSegment(page, 'Likes you');

  await expect(page.getByRole('heading', { name: '4 people like you' })).toBeVisible();
  await expect(page.getByTestId('like-placeholder')).toHaveCount(4);
  for (const name of names) await expect(getMemberCard(page, name)).toBeHidden();

  await getButton(page, 'Upgrade to Gold').click();
  await getButton(page, PURCHASE_LABEL).click();

  for (const name of names) await expect(getMemberCard(page, name)).toBeVisible();
});

test('filters apply to Discover and Swipe, survive a restart and widen with one tap', async ({
  createMember,
  openApp,
}) => {
  await createMember({ displayName: 'Young', birthDate: '2004-01-01', geohash5: 'dn6m9' });
  await createMember({ displayName: 'Distant', birthDate: '1970-01-01', geohash5: 'dn6hr' });
  const page = await openApp(await createMember({ geohash5: 'dn6m9' }));
  await expect(getMemberCard(page, 'Young')).toBeVisible();

  await openFilters(page);
  await dragElement(page.getByRole('slider', { name: 'Youngest age' }), 110);
  await page.getByRole('radio', { name: 'Under 10 km' }).click();
  await getButton(page, 'Show members').click();
  await expect(page.getByRole('heading', { name: 'It’s quiet close to home' })).toBeVisible();

  await page.reload();
  await getButton(page, 'Widen distance').click();
  await expect(getMemberCard(page, 'Distant')).toBeVisible();
  await expect(getMemberCard(page, 'Young')).toBeHidden();
  await openTab(page, 'Swipe');
  await expect(getMemberCard(page, 'Distant')).toBeVisible();
});

test('the 8th cell of Discover is an ad until the member upgrades', async ({ createMember, openApp }) => {
  await Promise.all(Array.from({ length: 8 }, () => createMember()));
  const page = await openApp(await createMember());
  const adCell = page.getByRole('button', { name: /, Ad$/ });

  await getMemberCard(page, 'Alex').nth(5).scrollIntoViewIfNeeded();
  await adCell.scrollIntoViewIfNeeded();
  // FlashList positions a cell by an estimate until it has measured it.
  await expect(async () => {
    const seventhBox = await getMemberCard(page, 'Alex').nth(6).boundingBox();
    expect(await adCell.boundingBox()).toMatchObject({ y: seventhBox?.y });
  }).toPass({ timeout: 15_000 });

  await adCell.click();
  await getButton(page, PURCHASE_LABEL).click();

  await expect(getMemberCard(page, 'Alex').last()).toBeVisible();
  await expect(adCell).toBeHidden();
});
