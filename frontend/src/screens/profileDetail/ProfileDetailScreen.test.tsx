import { fireEvent, screen } from '@testing-library/react-native';

import type { ProfileDetail } from '../../api/generated/schema';
import { useReportStore } from '../../store/reportStore';
import { createMatch, createProfileDetail } from '../../test-utils/discoveryServer';
import { createOwnProfile } from '../../test-utils/factories';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { setUpTestApp, signIn } from '../../test-utils/testApp';
import { ProfileDetailScreen } from './ProfileDetailScreen';

setUpTestApp();
beforeEach(() => signIn());

function renderProfile(detail: ProfileDetail): ReturnType<typeof renderScreen> {
  mockRoute('get', '/profiles/{userId}', () => detail);
  return renderScreen(ProfileDetailScreen, { userId: detail.profile.userId });
}

test('a profile loads by id with an empty cache, and says what the pair has in common', async () => {
  const inCommon: ProfileDetail['inCommon'] = {
    leaning: 'conservative',
    religion: 'catholic',
    hobbies: ['hiking', 'bible_study'],
  };

  await renderProfile(createProfileDetail({ inCommon }));

  expect(screen.getByText('Both conservative. Both Catholic.')).toBeOnTheScreen();
  expect(screen.getByText('You both like hiking and Bible study.')).toBeOnTheScreen();
});

test('a profile that is not found says that it is unavailable', async () => {
  mockRoute('get', '/profiles/{userId}', () => Promise.reject(createHttpError(404, 'not_found')));

  await renderScreen(ProfileDetailScreen, { userId: 'missing' });

  expect(screen.getByText('This profile isn’t available')).toBeOnTheScreen();
});

test('opening a profile records one visit', async () => {
  const requests = mockRoute('post', '/visits', () => undefined);
  const detail = createProfileDetail();

  await renderProfile(detail);

  expect(requests.map(({ body }) => body)).toEqual([{ visitedId: detail.profile.userId }]);
});

test('a member who hides their visits sends none', async () => {
  await signIn({ isUpgraded: true, profile: createOwnProfile({ hideVisits: true }) });
  const requests = mockRoute('post', '/visits', () => undefined);

  await renderProfile(createProfileDetail());

  expect(screen.getByText('Grace, 30')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a like shows before the server responds', async () => {
  await renderProfile(createProfileDetail());

  await press('Like');

  expect(screen.getByRole('button', { name: 'Liked' })).toBeOnTheScreen();
});

test('a like can be withdrawn', async () => {
  const requests = mockRoute('delete', '/likes/{userId}', () => undefined);
  await renderProfile(createProfileDetail({ verdict: 'hot' }));

  await press('Liked');
  await press('Take it back');

  expect(requests).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Like' })).toBeOnTheScreen();
});

test('unmatching asks first and names the match', async () => {
  const requests = mockRoute('delete', '/likes/{userId}', () => undefined);
  const detail = createProfileDetail({ verdict: 'hot' });
  const match = createMatch(detail.profile);
  await renderProfile({ ...detail, match });

  await press('Matched');
  expect(requests).toEqual([]);
  await press('Unmatch');

  expect(requests.map(({ query }) => query)).toEqual([{ matchId: match.id }]);
  expect(screen.getByRole('button', { name: 'Like' })).toBeOnTheScreen();
});

test('the menu reports the photo that is on screen', async () => {
  await renderProfile(createProfileDetail());
  const nativeEvent = { contentOffset: { x: 300 }, layoutMeasurement: { width: 300 } };
  fireEvent.scroll(screen.getByLabelText('Photo 1 of 2'), { nativeEvent });

  await press('More');
  await press(/Report this photo/);

  expect(useReportStore.getState().draft?.target).toMatchObject({ targetType: 'photo', targetId: 'second-photo' });
});
