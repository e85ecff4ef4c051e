import { screen } from '@testing-library/react-native';

import { setMe } from '../../store/sessionStore';
import { createMatch } from '../../test-utils/discoveryServer';
import { createProfileCard } from '../../test-utils/factories';
import { mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { emitServerEvent, goOffline, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { LikesScreen } from './LikesScreen';

setUpTestApp();

function mockLikeCount(totalCount: number): void {
  mockRoute('get', '/likes/received', () => ({ items: [], nextCursor: null, totalCount }));
}

test('a match can be messaged from its cell', async () => {
  await signIn();
  const match = createMatch();
  mockRoute('get', '/matches', () => ({ items: [match], nextCursor: null }));
  const { onNavigate } = await renderScreen(LikesScreen);

  await press('Message Grace');

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { userId: match.profile.userId });
});

test('a match that the other member ends leaves the list', async () => {
  await signIn();
  const match = createMatch();
  mockRoute('get', '/matches', () => ({ items: [match], nextCursor: null }));
  await renderScreen(LikesScreen);

  await emitServerEvent({ type: 'match.removed', matchId: match.id, userId: match.profile.userId });

  expect(screen.getByText('No matches yet')).toBeOnTheScreen();
});

test('a free member sees the count of likes over six placeholders at most', async () => {
  await signIn();
  mockLikeCount(9);

  await renderScreen(LikesScreen, { segment: 'likesYou' });

  expect(screen.getByText('9 people like you')).toBeOnTheScreen();
  expect(screen.getAllByTestId('like-placeholder', { includeHiddenElements: true })).toHaveLength(6);
});

test('a new like updates the count', async () => {
  await signIn();
  mockLikeCount(0);
  await renderScreen(LikesScreen, { segment: 'likesYou' });
  mockLikeCount(1);

  await emitServerEvent({ type: 'like.received', profile: null });

  expect(screen.getByText('1 person likes you')).toBeOnTheScreen();
});

test('a blocked liker leaves the count', async () => {
  await signIn();
  mockLikeCount(2);
  await renderScreen(LikesScreen, { segment: 'likesYou' });
  mockLikeCount(1);

  await emitServerEvent({ type: 'member.removed', userId: 'liker', scope: 'everywhere' });

  expect(screen.getByText('1 person likes you')).toBeOnTheScreen();
});

test('a lapse removes the names of likers, even offline', async () => {
  const me = await signIn({ isUpgraded: true });
  const like = { profile: createProfileCard(), createdAt: new Date().toISOString() };
  mockRoute('get', '/likes/received', () => ({ items: [like], nextCursor: null, totalCount: 1 }));
  await renderScreen(LikesScreen, { segment: 'likesYou' });
  expect(screen.getByText(/^Grace/)).toBeOnTheScreen();
  await goOffline();

  await runAndSettle(() => setMe({ ...me, isUpgraded: false }));

  expect(screen.queryByText(/^Grace/)).toBeNull();
});

test('a visitor who likes the member is marked', async () => {
  await signIn({ isUpgraded: true });
  const at = new Date().toISOString();
  const items = [
    { id: 'first', at, likesYou: true, profile: createProfileCard({ displayName: 'Caroline' }) },
    { id: 'second', at, likesYou: false, profile: createProfileCard({ displayName: 'Elena' }) },
  ];
  mockRoute('get', '/visits', () => ({ items, nextCursor: null, totalCount: 2 }));

  await renderScreen(LikesScreen, { segment: 'visitors' });

  expect(screen.getByLabelText('Caroline, 30, Conservative, Just now, Likes you')).toBeOnTheScreen();
  expect(screen.getByLabelText('Elena, 30, Conservative, Just now')).toBeOnTheScreen();
});

test('the locked visitors list opens Upgrade', async () => {
  await signIn();
  mockRoute('get', '/visits', () => ({ items: [], nextCursor: null, totalCount: 3 }));
  const { onNavigate } = await renderScreen(LikesScreen, { segment: 'visitors' });

  await press('Upgrade to Gold');

  expect(screen.getByText('3 profile visits')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith('Upgrade', { feature: 'visitors' });
});
