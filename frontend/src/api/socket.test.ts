import { setIsAppActive, useConnectivityStore } from '../store/connectivityStore';
import { socketServer } from '../test-utils/mockServer';
import { advanceTime, goOffline, goOnline, runAndSettle, setUpTestApp, signIn } from '../test-utils/testApp';
import { HEARTBEAT_INTERVAL_MS, RESPONSE_TIMEOUT_MS, send } from './socket';

const isConnected = () => useConnectivityStore.getState().isSocketConnected;

setUpTestApp();
beforeEach(() => signIn({ userId: 'member' }));

test('authenticates with the session token', () => {
  expect(socketServer.getReceivedEvents('auth')).toEqual([{ type: 'auth', token: 'token-member' }]);
});

test('keeps a connection whose heartbeats are answered', async () => {
  await advanceTime(3 * HEARTBEAT_INTERVAL_MS);

  expect(socketServer.getReceivedEvents('ping')).toHaveLength(3);
  expect(socketServer.connectionCount).toBe(1);
});

test('reconnects when a heartbeat is not answered', async () => {
  socketServer.on('ping', () => undefined);

  await advanceTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1_000);

  expect(socketServer.connectionCount).toBe(2);
});

test('backs off while the server is unreachable', async () => {
  socketServer.isReachable = false;
  socketServer.disconnect();

  await advanceTime(31_000);

  const attemptCount = socketServer.connectionCount - 1;
  expect(attemptCount).toBeGreaterThanOrEqual(5);
  expect(attemptCount).toBeLessThanOrEqual(6);
});

test('reconnects without delay when the network returns', async () => {
  await goOffline();

  await goOnline();

  expect(isConnected()).toBe(true);
});

test('reconnects without delay on return to the foreground', async () => {
  socketServer.disconnect();

  await runAndSettle(() => setIsAppActive(true));

  expect(isConnected()).toBe(true);
});

test('refuses to send while disconnected', async () => {
  await goOffline();

  expect(send({ type: 'ping' })).toBe(false);
});
