import { ChatServer } from '../../test-utils/chatServer';
import { buildRows } from './messageRows';

function createHistory(entries: [sender: 'own' | 'other', sentAt: string][]) {
  const server = new ChatServer('viewer');
  const peer = server.addPeer('Grace');
  for (const [sender, sentAt] of entries) {
    server.addMessage(peer, 'Hello', { sentAt, senderId: sender === 'own' ? 'viewer' : peer.userId });
  }
  return { otherId: peer.userId, messages: [...peer.messages].reverse() };
}

test('the first message of each day has a separator', () => {
  const { messages, otherId } = createHistory([
    ['other', '2027-01-08T23:58:00'],
    ['other', '2027-01-08T23:59:00'],
    ['other', '2027-01-09T00:01:00'],
  ]);

  expect(buildRows(messages, [], otherId).map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('only the last message of a run has a footer', () => {
  const { messages, otherId } = createHistory([
    ['own', '2027-01-09T12:00:00'],
    ['own', '2027-01-09T12:01:00'],
    ['other', '2027-01-09T12:02:00'],
  ]);

  expect(buildRows(messages, [], otherId)).toMatchObject([
    { hasFooter: true },
    { hasFooter: true },
    { hasFooter: false },
  ]);
});

test('a message that is both queued and stored is listed once', () => {
  const { messages, otherId } = createHistory([['own', '2027-01-09T12:00:00']]);
  const queuedMessages = messages.map((message) => ({ ...message, refusal: null }));

  expect(buildRows(messages, queuedMessages, otherId)).toMatchObject([{ type: 'stored' }]);
});
