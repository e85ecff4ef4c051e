import { ApiError } from '../api/ApiError';
import { createDeferred } from '../test-utils/createDeferred';
import { createHttpError } from '../test-utils/mockServer';
import { advanceTime, goOffline, goOnline, restartApp, setUpTestApp, signIn } from '../test-utils/testApp';
import { storedItems } from '../test-utils/testServices';
import { defineOutboxKind } from './outbox';
import { pauseSession } from './sessionStore';

const send = jest.fn<Promise<void>, [string, string]>();
const onRefused = jest.fn();
// The first letter of a payload is its queue key.
const getQueueKey = (payload: string) => payload.charAt(0);
const outbox = defineOutboxKind<string>({ kind: 'ordinary', getQueueKey, send, onRefused });
const priorityOutbox = defineOutboxKind<string>({ kind: 'priority', getQueueKey, send, isPriority: true });

const getSentPayloads = () => send.mock.calls.map(([payload]) => payload);

setUpTestApp();
beforeEach(async () => {
  send.mockReset().mockResolvedValue();
  await signIn({ userId: 'first-member' });
});

test('stores an entry before sending it', async () => {
  let storedOutbox: string | undefined;
  send.mockImplementationOnce(async () => {
    storedOutbox = storedItems.get('member:outbox');
  });

  outbox.enqueue('a1');
  await advanceTime();

  expect(storedOutbox).toContain('"payload":"a1"');
});

test('removes an acknowledged entry', async () => {
  outbox.enqueue('a1');
  await advanceTime();

  expect(outbox.getEntries()).toEqual([]);
});

test('delays only the queue whose entry is in flight', async () => {
  send.mockReturnValueOnce(createDeferred().promise);

  ['a1', 'a2', 'b1'].forEach((payload) => outbox.enqueue(payload));
  await advanceTime();

  expect(getSentPayloads()).toEqual(['a1', 'b1']);
});

test('sends priority entries first', async () => {
  await goOffline();
  outbox.enqueue('a1');
  priorityOutbox.enqueue('p1');

  await goOnline();

  expect(getSentPayloads()).toEqual(['p1', 'a1']);
});

test.each([
  ['a transport failure', ApiError.createUnreachable('timeout')],
  ['a server error', createHttpError(500, 'internal_error')],
  ['a request-rate limit', createHttpError(429, 'rate_limited')],
])('retries with the same id after %s', async (_, error) => {
  send.mockRejectedValueOnce(error);

  const entryId = outbox.enqueue('a1');
  await advanceTime(1_000);

  expect(send.mock.calls).toEqual([
    ['a1', entryId],
    ['a1', entryId],
  ]);
});

test('keeps a refused entry and sends the next one', async () => {
  send.mockRejectedValueOnce(createHttpError(404, 'not_found'));

  ['a1', 'a2'].forEach((payload) => outbox.enqueue(payload));
  await advanceTime(60_000);

  expect(getSentPayloads()).toEqual(['a1', 'a2']);
  expect(outbox.getEntries()).toMatchObject([{ payload: 'a1', refusal: { code: 'not_found' } }]);
  expect(onRefused).toHaveBeenCalledTimes(1);
});

test('sends stored entries in order after a restart', async () => {
  await goOffline();
  ['a1', 'a2', 'a3'].forEach((payload) => outbox.enqueue(payload));
  await restartApp();

  await goOnline();

  expect(getSentPayloads()).toEqual(['a1', 'a2', 'a3']);
});

test.each([
  ['resumes after a 401 for the same member', 'first-member', ['a1']],
  ['sends nothing after a 401 for another member', 'second-member', []],
])('%s', async (_, userId, expectedPayloads) => {
  await goOffline();
  outbox.enqueue('a1');
  await pauseSession();
  await goOnline();

  await signIn({ userId });

  expect(getSentPayloads()).toEqual(expectedPayloads);
});
