import fc from 'fast-check';

import type { ConversationPage } from '../api/generated/schema';
import { RESPONSE_TIMEOUT_MS } from '../api/socket';
import { startChat, type ChatServer, type Peer } from '../test-utils/chatServer';
import { createDeferred } from '../test-utils/createDeferred';
import { mockRoute, resetMockServer, socketServer } from '../test-utils/mockServer';
import {
  advanceTime,
  goOffline,
  goOnline,
  resetTestApp,
  restartApp,
  runAndSettle,
  setUpTestApp,
  signIn,
} from '../test-utils/testApp';
import { storedItems, testServices } from '../test-utils/testServices';
import { getMessageList, openConversation, syncConversation } from './conversationStore';
import { getInboxList } from './inboxStore';
import { messageOutbox, queuePhoto } from './messageOutbox';
import { signOut } from './sessionStore';

const PROPERTY_SEED = 20270110;
const MAX_RETRY_CYCLE_MS = 40_000;
const PHOTO = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg', width: 1600, height: 1200 };

let server: ChatServer;
let grace: Peer;

function sendText(peer: Peer, body: string): Promise<void> {
  return runAndSettle(() => messageOutbox.enqueue({ recipientId: peer.userId, kind: 'text', body }));
}

const getServerBodies = (peer: Peer) => peer.messages.map(({ body }) => body);

function getDeviceBodies(peer: Peer): string[] {
  const { items } = getMessageList(peer.userId).getState();
  return items.map(({ body }) => body).reverse();
}

setUpTestApp();
beforeEach(async () => {
  ({ server, grace } = await startChat());
});

test('a message whose acknowledgement is lost before a server restart is stored once', async () => {
  server.faults = ['loseAcknowledgement'];
  await sendText(grace, 'Hello');

  socketServer.disconnect();
  await advanceTime(2_000);

  expect(socketServer.getReceivedEvents('message.send')).toHaveLength(2);
  expect(getServerBodies(grace)).toEqual(['Hello']);
  expect(messageOutbox.getEntries()).toEqual([]);
});

test('a send without a response is repeated after the timeout', async () => {
  server.faults = ['loseEvent'];
  await sendText(grace, 'Hello');

  await advanceTime(RESPONSE_TIMEOUT_MS + 1_000);

  expect(getServerBodies(grace)).toEqual(['Hello']);
});

test('messages queued offline arrive in order after a restart', async () => {
  await goOffline();
  for (const body of ['1', '2', '3']) await sendText(grace, body);
  await restartApp();

  await goOnline();
  await openConversation(grace.userId);

  expect(getServerBodies(grace)).toEqual(['1', '2', '3']);
  expect(getDeviceBodies(grace)).toEqual(['1', '2', '3']);
});

test('a refused message to a blocker does not block a message to another recipient', async () => {
  const hannah = server.addPeer('Hannah');
  grace.refusal = { status: 404, code: 'not_found' };
  await goOffline();
  await sendText(grace, 'To Grace');
  await sendText(hannah, 'To Hannah');

  await goOnline();

  expect(messageOutbox.getEntries()).toMatchObject([{ payload: { body: 'To Grace' }, refusal: { code: 'not_found' } }]);
  expect(getServerBodies(hannah)).toEqual(['To Hannah']);
});

test('a resent image is not uploaded again', async () => {
  const uploads = mockRoute('post', '/media', () => ({ key: 'media-key', width: 1600, height: 1200 }));
  server.faults = ['loseEvent'];

  queuePhoto(grace.userId, PHOTO);
  await advanceTime(RESPONSE_TIMEOUT_MS + 1_000);

  expect(uploads).toHaveLength(1);
  expect(grace.messages).toMatchObject([{ kind: 'image', mediaKey: 'media-key' }]);
});

test('a photo queued before a restart is uploaded from the outbox directory, then deleted', async () => {
  mockRoute('post', '/media', () => ({ key: 'media-key', width: 1600, height: 1200 }));
  const createUploadBody = jest.spyOn(testServices, 'createUploadBody');
  await goOffline();
  queuePhoto(grace.userId, PHOTO);
  await advanceTime();
  await restartApp();
  expect(testServices.outboxFiles.deleteFile).not.toHaveBeenCalled();

  await goOnline();

  expect(createUploadBody).toHaveBeenCalledWith(expect.objectContaining({ uri: 'file:///outbox/file-id' }));
  expect(grace.messages).toMatchObject([{ kind: 'image' }]);
  expect(testServices.outboxFiles.deleteFile).toHaveBeenCalledWith('file-id');
});

test('a photo whose file is unreadable does not block the next message', async () => {
  jest.spyOn(testServices, 'createUploadBody').mockRejectedValueOnce(new Error('the file does not exist'));

  queuePhoto(grace.userId, PHOTO);
  messageOutbox.enqueue({ recipientId: grace.userId, kind: 'text', body: 'Hello' });
  await advanceTime();

  expect(messageOutbox.getEntries()).toMatchObject([{ payload: { kind: 'image' }, refusal: { code: null } }]);
  expect(getServerBodies(grace)).toEqual(['Hello']);
});

test('synchronization fills a gap behind a live message', async () => {
  server.addMessage(grace, 'Before');
  await openConversation(grace.userId);
  await goOffline();
  const missedBodies = Array.from({ length: 60 }, (_, index) => `Missed ${index}`);
  missedBodies.forEach((body) => server.addMessage(grace, body));
  await goOnline();
  server.addMessage(grace, 'Live');

  await syncConversation(grace.userId);

  expect(getDeviceBodies(grace)).toEqual(['Before', ...missedBodies, 'Live']);
});

test('nothing of a member who signed out is kept or sent for the next one', async () => {
  server.addMessage(grace, 'Private reply');
  const inboxPage = { items: getInboxList('all').getState().items, nextCursor: null, totalUnreadCount: 1 };
  const slowResponse = createDeferred<ConversationPage>();
  mockRoute('get', '/conversations', () => slowResponse.promise);
  mockRoute('delete', '/auth/sessions/current', () => undefined);
  server.faults = ['loseEvent'];
  await sendText(grace, 'Private message');
  void getInboxList('all').refresh();

  await runAndSettle(signOut);
  resetMockServer();
  await signIn({ userId: 'next-member' });
  slowResponse.resolve(inboxPage);
  await advanceTime(MAX_RETRY_CYCLE_MS);

  expect(getInboxList('all').getState().items).toEqual([]);
  expect(socketServer.getReceivedEvents('message.send')).toEqual([]);
  expect([...storedItems.values()].join()).not.toMatch(/Private|Grace|viewer/);
});

test('random sends, disconnects, lost frames and restarts deliver each message once and in order', async () => {
  const step = fc.record({
    peerIndex: fc.nat(1),
    action: fc.oneof(
      { weight: 3, arbitrary: fc.constant('send') },
      {
        weight: 6,
        arbitrary: fc.constantFrom(
          ...(['receive', 'loseEvent', 'loseAcknowledgement', 'disconnect'] as const),
          ...(['goOffline', 'goOnline', 'restart', 'wait', 'sync'] as const),
        ),
      },
    ),
  });

  const stepList = fc.array(step, { minLength: 10, maxLength: 40, size: 'max' });
  // The jitter of the backoff is part of the generated input, so that PROPERTY_SEED reproduces every run.
  const random = jest.spyOn(Math, 'random');

  const property = fc.asyncProperty(stepList, fc.constantFrom(0, 0.3, 0.6, 0.99), async (steps, jitter) => {
    await resetTestApp();
    ({ server, grace } = await startChat());
    random.mockReturnValue(jitter);
    const hannah = server.addPeer('Hannah');
    const sentMessages: { peer: Peer; body: string }[] = [];

    for (const [index, { action, peerIndex }] of steps.entries()) {
      const peer = peerIndex === 0 ? grace : hannah;
      const actions: Record<typeof action, () => unknown> = {
        send() {
          sentMessages.push({ peer, body: `sent ${index}` });
          return sendText(peer, `sent ${index}`);
        },
        receive: () => server.addMessage(peer, `received ${index}`),
        loseEvent: () => server.faults.push('loseEvent'),
        loseAcknowledgement: () => server.faults.push('loseAcknowledgement'),
        disconnect: () => socketServer.disconnect(),
        goOffline,
        goOnline,
        restart: restartApp,
        wait: () => advanceTime(RESPONSE_TIMEOUT_MS + 1_000),
        sync: () => syncConversation(peer.userId),
      };
      await actions[action]();
    }
    await goOnline();
    await advanceTime((server.faults.length + 2) * MAX_RETRY_CYCLE_MS);

    expect(messageOutbox.getEntries()).toEqual([]);
    for (const peer of [grace, hannah]) {
      await syncConversation(peer.userId);
      await getMessageList(peer.userId).loadMore();
      const expectedBodies = sentMessages.filter((message) => message.peer === peer).map(({ body }) => body);
      expect(getServerBodies(peer).filter((body) => body.startsWith('sent'))).toEqual(expectedBodies);
      expect(getDeviceBodies(peer)).toEqual(getServerBodies(peer));
    }
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 100 }).finally(() => random.mockRestore());
}, 120_000);
