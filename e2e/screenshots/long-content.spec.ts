import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { hobbyValues } from '../../frontend/src/api/generated/schema';
import { clickButton, getButton } from '../support/buttons';
import { openConversation, sendText } from '../support/chat';
import { openRoom } from '../support/community';
import { getMemberCard, likeMember, openLikesSegment } from '../support/discovery';
import { ROOT_DIRECTORY } from '../support/environment';
import type { Member, MemberFields } from '../support/member';
import { openTab } from '../support/navigation';
import { captureScreenshot } from '../support/screenshot';
import { expect, test as baseTest } from './fixtures';

const VIEWER_NAME = 'Bartholomew Montgomery-Windham';
const MEMBER_NAME = 'Wilhelmina Vandersteenhovensen';
const LANDSCAPE_PHOTO_PATH = path.join(ROOT_DIRECTORY, 'frontend/assets/banners/great-outdoors.webp');
const LONGEST_FIELDS = {
  birthDate: '1958-02-11',
  seeking: ['man', 'woman'],
  leaning: 'conservative',
  religion: 'latter_day_saint',
  education: 'associate',
  hobbies: hobbyValues.slice(0, 10),
  bio: 'Retired teacher, early riser and keeper of Grandma’s pie recipes. '.repeat(8).slice(0, 500),
} satisfies MemberFields;

async function uploadLandscapePhoto(member: Member): Promise<string> {
  const file = { name: 'lake.webp', mimeType: 'image/webp', buffer: await readFile(LANDSCAPE_PHOTO_PATH) };
  return (await (await member.api.post('/media', { multipart: { file } })).json()).key;
}

async function overrideResponseFields(page: Page, urlPattern: RegExp, fields: object): Promise<void> {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

const test = baseTest.extend<{ longPair: { viewer: Member; member: Member } }>({
  longPair: async ({ createMember }, use) => {
    async function createLongMember(fields: MemberFields): Promise<Member> {
      const member = await createMember({ ...LONGEST_FIELDS, isUpgraded: true, geohash5: 'dn6m9' });
      const photoKeys = [await uploadLandscapePhoto(member)];
      await member.api.put('/me/profile', { data: { ...LONGEST_FIELDS, ...fields, photoKeys } });
      return member;
    }
    await use({
      viewer: await createLongMember({ displayName: VIEWER_NAME, gender: 'man' }),
      member: await createLongMember({ displayName: MEMBER_NAME, gender: 'woman' }),
    });
  },
});

test('discovery', async ({ longPair: { viewer, member }, openApp }) => {
  await likeMember(member, viewer);
  await member.api.post('/visits', { data: { visitedId: viewer.userId } });
  await member.api.post('/promotions', { data: { kind: 'spotlight' } });
  const page = await openApp(viewer);
  await expect(getMemberCard(page, MEMBER_NAME)).toBeVisible();
  await captureScreenshot(page, 'long-discover');
  await openTab(page, 'Swipe');
  await captureScreenshot(page, 'long-swipe');
  await openTab(page, 'Likes');
  await openLikesSegment(page, 'Visitors');
  await captureScreenshot(page, 'long-visitors');

  await getMemberCard(page, MEMBER_NAME).click();
  await expect(getButton(page, 'Like')).toBeVisible();
  await captureScreenshot(page, 'long-profile-detail');
  await page.getByText(`About ${MEMBER_NAME}`).evaluate((element) => element.scrollIntoView());
  await captureScreenshot(page, 'long-profile-detail-bio');
  await getButton(page, 'Block').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'long-profile-detail-scrolled');
  await clickButton(page, 'Send a gift');
  await captureScreenshot(page, 'long-gifts');
  await clickButton(page, 'Back');
  await clickButton(page, 'Like');
  await expect(getButton(page, 'Maybe later')).toBeVisible();
  await captureScreenshot(page, 'long-match-sheet');
  await clickButton(page, 'Maybe later');
  await clickButton(page, 'Report');
  await captureScreenshot(page, 'long-report-sheet');
});

test('messaging', async ({ longPair: { viewer, member }, openApp, sendMessages }) => {
  const mediaKey = await uploadLandscapePhoto(member);
  await sendMessages(viewer, member, ['Good evening!']);
  await member.api.post('/gifts', { data: { clientId: randomUUID(), toId: viewer.userId, catalogCode: 'honey' } });
  await sendMessages(member, viewer, [{ kind: 'image', mediaKey }, `Y${'e'.repeat(80)}s!`]);
  const [page, memberPage] = await Promise.all([openApp(viewer), openApp(member)]);
  await clickButton(page, 'My profile');
  await captureScreenshot(page, 'long-profile-mine');
  await clickButton(page, 'Back');
  await openTab(page, 'Inbox');
  await captureScreenshot(page, 'long-inbox');
  await openConversation(page, MEMBER_NAME);
  await captureScreenshot(page, 'long-conversation');

  await openRoom(memberPage, 'Faith & Family');
  await clickButton(page, 'Video call');
  await expect(getButton(memberPage, 'Decline')).toBeVisible();
  await captureScreenshot(memberPage, 'long-call-incoming');
  await captureScreenshot(page, 'long-call-outgoing');
  await clickButton(memberPage, 'Decline');

  await sendText(memberPage, LONGEST_FIELDS.bio.slice(0, 130));
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');
  await openRoom(page, 'Faith & Family');
  await captureScreenshot(page, 'long-chatroom');
});

test('large counts', async ({ createMember, openApp }) => {
  const page = await openApp(await createMember(), async (newPage) => {
    await overrideResponseFields(newPage, /\/(likes\/received|visits)/, { totalCount: 12_345 });
    await overrideResponseFields(newPage, /\/conversations\?/, { totalUnreadCount: 1234 });
  });
  await openTab(page, 'Likes');
  await openLikesSegment(page, 'Likes you');
  await captureScreenshot(page, 'long-likes-you-locked');
  await openLikesSegment(page, 'Visitors');
  await captureScreenshot(page, 'long-visitors-locked');
  await openTab(page, 'Inbox');
  await captureScreenshot(page, 'long-inbox-count');
});
