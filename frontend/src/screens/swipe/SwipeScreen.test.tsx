import { screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMemberId } from '../../store/memberLists';
import { createMatch, createSearchResult, createSearchResults, mockSearch } from '../../test-utils/discoveryServer';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import {
  advanceTime,
  goOffline,
  goOnline,
  restartApp,
  runAndSettle,
  setUpTestApp,
  signIn,
} from '../../test-utils/testApp';
import { MatchSheet } from '../likes/MatchSheet';
import { ReportSheet } from '../safety/ReportSheet';
import { SwipeScreen } from './SwipeScreen';

const EXIT_ANIMATION_TIMEOUT_MS = 1_000;

setUpTestApp();
beforeEach(() => signIn());

function SwipeWithSheets(): ReactElement {
  return (
    <>
      <SwipeScreen />
      <MatchSheet />
      <ReportSheet />
    </>
  );
}

function mockVerdicts() {
  return mockRoute('put', '/likes/{userId}', () => ({ match: null }));
}

function expectTopCard(displayName: string): void {
  expect(screen.getByRole('button', { name: `${displayName}, 30, Conservative` })).toBeOnTheScreen();
}

test('a drag to the left saves a not verdict', async () => {
  mockSearch('/swipe/candidates', createSearchResults(2));
  const requests = mockVerdicts();
  await renderScreen(SwipeScreen);

  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId('swipe-top'), [{ state: State.END, translationX: -200, velocityX: 0 }]),
  );

  expect(requests.map(({ body }) => body.verdict)).toEqual(['not']);
  expectTopCard('Member 2');
});

test('25 fast swipes across page boundaries rate each member once, in order', async () => {
  const results = createSearchResults(26);
  mockSearch('/swipe/candidates', results, 10);
  const requests = mockVerdicts();
  await renderScreen(SwipeScreen);
  const expectedVerdicts = results
    .slice(0, 25)
    .map((result, index) => [getMemberId(result), index % 3 ? 'hot' : 'not']);

  for (const [, verdict] of expectedVerdicts) await press(verdict === 'hot' ? 'Hot' : 'Not');

  expect(requests.map(({ path, body }) => [path.userId, body.verdict])).toEqual(expectedVerdicts);
  expectTopCard('Member 26');
});

test('reporting and blocking the fourth card shows a confirmation, then the fifth card', async () => {
  mockSearch('/swipe/candidates', createSearchResults(6));
  mockVerdicts();
  await renderScreen(SwipeWithSheets);
  for (let index = 0; index < 3; index += 1) await press('Not');

  await press('Report Member 4');
  await press('Fake profile', 'radio');
  await press('Submit report');
  await press('Block');

  expect(screen.getByText('You blocked Member 4.')).toBeOnTheScreen();
  expectTopCard('Member 5');
});

test('undo restores the last card and withdraws its verdict', async () => {
  const result = createSearchResult('Grace');
  mockSearch('/swipe/candidates', [result]);
  mockVerdicts();
  const requests = mockRoute('delete', '/likes/{userId}', () => undefined);
  await renderScreen(SwipeScreen);
  await press('Hot');
  await advanceTime(EXIT_ANIMATION_TIMEOUT_MS);

  await press('Undo');

  expectTopCard('Grace');
  expect(requests).toMatchObject([{ path: { userId: result.profile.userId }, query: { matchId: undefined } }]);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a like that makes a match opens the Match sheet and cannot be undone', async () => {
  const result = createSearchResult('Grace');
  mockSearch('/swipe/candidates', [result, createSearchResult('June')]);
  mockRoute('put', '/likes/{userId}', () => ({ match: createMatch(result.profile) }));
  await renderScreen(SwipeWithSheets);

  await press('Hot');
  expect(screen.getByText('Grace likes you too')).toBeOnTheScreen();
  await press('Maybe later');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a verdict given offline survives a restart, and its card does not return', async () => {
  mockSearch('/swipe/candidates', createSearchResults(2));
  const requests = mockVerdicts();
  await renderScreen(SwipeScreen);
  await goOffline();
  await press('Hot');
  screen.unmount();
  await restartApp();

  await renderScreen(SwipeScreen);
  expectTopCard('Member 2');
  await goOnline();

  expect(requests.map(({ body }) => body.verdict)).toEqual(['hot']);
});

test('a like that is undone offline is never sent', async () => {
  mockSearch('/swipe/candidates', createSearchResults(2));
  const requests = mockVerdicts();
  await renderScreen(SwipeScreen);
  await goOffline();

  await press('Hot');
  await press('Undo');
  await goOnline();

  expect(requests).toEqual([]);
});

test('a refused like is reported', async () => {
  mockSearch('/swipe/candidates', [createSearchResult('Grace')]);
  mockRoute('put', '/likes/{userId}', () => Promise.reject(createHttpError(404, 'not_found')));
  await renderScreen(SwipeScreen);

  await press('Hot');

  expect(screen.getByText('We couldn’t send your like to Grace.')).toBeOnTheScreen();
});

test('a page that fails to load is an error and not the end of the deck', async () => {
  mockRoute('post', '/swipe/candidates', ({ body }) => {
    if (body?.cursor) throw createHttpError(500, 'internal_error');
    return { items: [createSearchResult('Grace')], nextCursor: 'next' };
  });
  mockVerdicts();
  await renderScreen(SwipeScreen);

  await press('Not');
  await advanceTime(EXIT_ANIMATION_TIMEOUT_MS);

  expect(screen.getByText('We couldn’t load profiles')).toBeOnTheScreen();
});
