import { addDays, addMinutes } from 'date-fns';

import { mockRoute } from '../test-utils/mockServer';
import { createUpgrade } from '../test-utils/subscriptions';
import { advanceTime, goOffline, restartApp, setUpTestApp, signIn } from '../test-utils/testApp';
import { getMe } from './sessionStore';

const MINUTE_MS = 60_000;

setUpTestApp();

function signInWithOneMinuteLeft(serverTime = new Date()) {
  const periodEnd = addMinutes(serverTime, 1).toISOString();
  return signIn({ ...createUpgrade({ periodEnd }), serverTime: serverTime.toISOString() });
}

test('the upgrade ends at periodEnd without a connection', async () => {
  await signInWithOneMinuteLeft();
  await goOffline();

  await advanceTime(MINUTE_MS - 1);
  expect(getMe()?.isUpgraded).toBe(true);

  await advanceTime(1);
  expect(getMe()?.isUpgraded).toBe(false);
});

test('a renewal at periodEnd keeps the upgrade', async () => {
  const me = await signInWithOneMinuteLeft();
  const renewal = createUpgrade();
  mockRoute('post', '/subscriptions/refresh', () => ({ ...me, ...renewal, serverTime: new Date().toISOString() }));

  await advanceTime(MINUTE_MS);

  expect(getMe()).toMatchObject(renewal);
});

test('a phone whose clock is ahead does not end the upgrade early', async () => {
  await signInWithOneMinuteLeft(addDays(new Date(), -2));

  await advanceTime(MINUTE_MS / 2);

  expect(getMe()?.isUpgraded).toBe(true);
});

test('a restart does not extend the upgrade', async () => {
  await signInWithOneMinuteLeft();
  await goOffline();
  await advanceTime(MINUTE_MS / 2);

  await restartApp();
  await advanceTime(MINUTE_MS / 2);

  expect(getMe()?.isUpgraded).toBe(false);
});
