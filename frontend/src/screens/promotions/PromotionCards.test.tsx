import { screen } from '@testing-library/react-native';
import { addDays, addHours, addMinutes } from 'date-fns';

import type { PromotionOverview, PromotionStatus } from '../../api/generated/schema';
import { createHttpError, mockRoute } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, goOffline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { formatShortDate } from '../../utils/dates';
import { PromotionCards } from './PromotionCards';

const MINUTE_MS = 60_000;

setUpTestApp();
beforeEach(() => signIn());

function createOverview(boost: Partial<PromotionStatus> = {}, spotlight: Partial<PromotionStatus> = {}) {
  const unused = { endsAt: null, availableAt: null, intervalDays: 7 };
  return {
    boost: { ...unused, durationMinutes: 30, ...boost },
    spotlight: { ...unused, durationMinutes: 1440, ...spotlight },
  };
}

function createRunningStatus(endsAt: Date): Partial<PromotionStatus> {
  return { endsAt: endsAt.toISOString(), availableAt: addDays(new Date(), 7).toISOString() };
}

async function renderCards(overview: PromotionOverview): Promise<void> {
  mockRoute('get', '/promotions', () => overview);
  await renderScreen(PromotionCards);
}

test('a started Boost shows its remaining time', async () => {
  mockRoute('post', '/promotions', () => createOverview(createRunningStatus(addMinutes(new Date(), 30))));
  await renderCards(createOverview());

  await press('Start Boost');

  expect(screen.getByRole('button', { name: 'Boost, 30 min left' })).toBeOnTheScreen();
});

test('the countdown runs to its end without a request', async () => {
  await renderCards(createOverview(createRunningStatus(addMinutes(new Date(), 2))));

  await advanceTime(MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Boost, 1 min left' })).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Boost, Used' })).toBeOnTheScreen();
});

test('a used Boost states its next date when tapped', async () => {
  const availableAt = addDays(new Date(), 4);
  await renderCards(createOverview({ availableAt: availableAt.toISOString() }));

  await press('Boost, Used');

  expect(screen.getByText(new RegExp(`next free Boost is ready on ${formatShortDate(availableAt)}`))).toBeOnTheScreen();
});

test('a Boost used on another device states its next date', async () => {
  const availableAt = addDays(new Date(), 4).toISOString();
  const error = createHttpError(429, 'promotion_limit_reached', { availableAt });
  mockRoute('post', '/promotions', () => Promise.reject(error));
  await renderCards(createOverview());

  await press('Start Boost');

  expect(screen.getByText(new RegExp(`ready on ${formatShortDate(availableAt)}`))).toBeOnTheScreen();
});

test('a Boost during a Spotlight can be saved for later', async () => {
  const requests = mockRoute('post', '/promotions', () => createOverview());
  await renderCards(createOverview({}, createRunningStatus(addHours(new Date(), 5))));
  await press('Start Boost');

  await press('Save it');

  expect(requests).toEqual([]);
});

test('a hidden profile is told why it cannot be promoted', async () => {
  mockRoute('post', '/promotions', () => Promise.reject(createHttpError(409, 'profile_hidden')));
  await renderCards(createOverview());

  await press('Start Spotlight');

  expect(screen.getByText(/Your profile is hidden/)).toBeOnTheScreen();
});

test('starting is disabled offline', async () => {
  await renderCards(createOverview());

  await goOffline();

  expect(screen.getByRole('button', { name: 'Start Boost' })).toBeDisabled();
});

test('a failed load can be retried', async () => {
  await renderScreen(PromotionCards);
  mockRoute('get', '/promotions', () => createOverview());

  await press('Try again');

  expect(screen.getByRole('button', { name: 'Start Boost' })).toBeOnTheScreen();
});
