import { screen } from '@testing-library/react-native';

import type { Game, ScoreSubmission } from '../../api/generated/schema';
import { setIsAppActive } from '../../store/connectivityStore';
import { fakeScene } from '../../test-utils/fakeScene';
import { createHttpError, mockRoute, type MockRequest } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, goOffline, goOnline, runAndSettle, setUpTestApp, signIn } from '../../test-utils/testApp';
import { confirmAction } from '../../utils/dialog';
import { GameScreen } from './GameScreen';

setUpTestApp();

let scoreRequests: MockRequest<ScoreSubmission>[];

beforeEach(async () => {
  await signIn();
  mockRoute('post', '/games/{game}/runs', () => ({ id: 'run-id', seed: 77 }));
  scoreRequests = mockRoute('put', '/game-runs/{id}/score', ({ body: { score } }) => ({
    score,
    isPersonalBest: true,
    standing: { bestScore: score, rank: 3 },
  }));
});

async function renderGame(game: Game = 'busy_road'): Promise<void> {
  await renderScreen(GameScreen, { game });
  await fakeScene.emit({ type: 'scene.ready' });
}

async function startGame(game?: Game): Promise<void> {
  await renderGame(game);
  await press('Start');
}

async function endGame(score: number): Promise<void> {
  await fakeScene.emit({ type: 'game_over', score });
  await advanceTime();
}

function getSavedScores(): number[] {
  return scoreRequests.map(({ body }) => body.score);
}

test('starts the scene with the seed from the server', async () => {
  await startGame();

  expect(fakeScene.getCommands()).toContainEqual({ type: 'start', seed: 77 });
});

test('says why a run could not start', async () => {
  mockRoute('post', '/games/{game}/runs', () => Promise.reject(createHttpError(403, 'upgrade_required')));

  await startGame('horseshoes');

  expect(screen.getByText('This is part of Porchlight Gold.')).toBeOnTheScreen();
});

test('disables Start while offline', async () => {
  await renderGame();

  await goOffline();

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('pauses and resumes the scene', async () => {
  await startGame();

  await press('Pause');
  await press('Resume');

  expect(fakeScene.getCommands().slice(-2)).toEqual([{ type: 'pause' }, { type: 'resume' }]);
});

test('pauses when the app leaves the foreground', async () => {
  await startGame();

  await runAndSettle(() => setIsAppActive(false));

  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('pauses when a dialog or sheet covers it', async () => {
  await startGame();

  await runAndSettle(() => void confirmAction({ title: 'Notice', confirmLabel: 'OK' }));

  expect(fakeScene.getCommands().at(-1)).toEqual({ type: 'pause' });
});

test('shows the personal best and the rank after game over', async () => {
  await startGame();

  await endGame(12);

  expect(screen.getByText('New best!')).toBeOnTheScreen();
  expect(screen.getByText('Your best: 12 · Rank 3')).toBeOnTheScreen();
});

test('saves a score from an offline game over once the connection returns', async () => {
  await startGame();
  await goOffline();
  await endGame(12);
  expect(screen.getByText('We’ll save your score when you’re back online.')).toBeOnTheScreen();

  await goOnline();

  expect(getSavedScores()).toEqual([12]);
});

test('says that a refused score was not saved', async () => {
  mockRoute('put', '/game-runs/{id}/score', () => Promise.reject(createHttpError(422, 'impossible_score')));
  await startGame();

  await endGame(9000);

  expect(screen.getByText(/^Score not saved/)).toBeOnTheScreen();
});

test('saves the score so far when the member ends a paused game', async () => {
  await startGame();
  await fakeScene.emit({ type: 'score_changed', score: 5 });

  await press('Pause');
  await press('End game');

  expect(getSavedScores()).toEqual([5]);
});

test('saves the score so far when the scene loses its WebGL context', async () => {
  await startGame();
  await fakeScene.emit({ type: 'score_changed', score: 5 });

  await fakeScene.emit({ type: 'scene.context_lost' });
  await advanceTime();

  expect(getSavedScores()).toEqual([5]);
});

test('shows the wind and the result of a toss', async () => {
  await startGame('horseshoes');

  await fakeScene.emit({
    type: 'toss_changed',
    toss: { tossNumber: 2, tossCount: 8, windSpeed: -4, result: 'ringer' },
  });

  expect(screen.getByText('Wind 4 mph left')).toBeOnTheScreen();
  expect(screen.getByText('Ringer! 3 points')).toBeOnTheScreen();
});
