import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { setIsAppActive } from '../../store/connectivityStore';
import { getMessageList } from '../../store/conversationStore';
import { TYPING_TIMEOUT_MS } from '../../store/typingStore';
import { scrollToOldestRow, sendMessage, typeMessage } from '../../test-utils/chatControls';
import { startChat, type ChatServer, type Peer } from '../../test-utils/chatServer';
import { resetMockServer, socketServer } from '../../test-utils/mockServer';
import { renderScreen } from '../../test-utils/renderScreen';
import {
  advanceTime,
  emitServerEvent,
  goOffline,
  goOnline,
  restartApp,
  runAndSettle,
  setUpTestApp,
  signIn,
} from '../../test-utils/testApp';
import { ConversationScreen } from './ConversationScreen';
import * as messageContent from './MessageContent';

let server: ChatServer;
let grace: Peer;

const renderConversation = () => renderScreen(ConversationScreen, { userId: grace.userId });

setUpTestApp();
beforeEach(async () => {
  ({ server, grace } = await startChat());
});

describe('history', () => {
  function addMessages(count: number): Promise<void> {
    return runAndSettle(() => {
      for (let number = 1; number <= count; number += 1) server.addMessage(grace, `Message ${number}`);
    });
  }

  test('the newest message is the first row of an inverted FlashList', async () => {
    await addMessages(3);

    await renderConversation();

    expect(screen.UNSAFE_getByType(FlashList).props.inverted).toBe(true);
    expect(screen.getAllByText(/^Message \d$/)).toEqual(
      ['Message 3', 'Message 2', 'Message 1'].map((text) => screen.getByText(text)),
    );
  });

  test('scrolling to the oldest row loads the previous page', async () => {
    await goOffline();
    await addMessages(35);
    await goOnline();
    await renderConversation();
    expect(getMessageList(grace.userId).getState().items).toHaveLength(30);

    await scrollToOldestRow('Message 35', 30);
    await scrollToOldestRow('Message 6', 35);

    expect(screen.getByText('Message 1')).toBeOnTheScreen();
  });

  test('screen readers hear which messages are the member’s own', async () => {
    server.addMessage(grace, 'Hi', { senderId: 'viewer' });

    await renderConversation();

    expect(screen.getByLabelText('You: Hi')).toBeOnTheScreen();
  });

  test('a new message renders only its own row and the adjacent one', async () => {
    ['First', 'Second', 'Third'].forEach((body) => server.addMessage(grace, body));
    const renderContent = jest.spyOn(messageContent, 'MessageContent');
    await renderConversation();
    renderContent.mockClear();

    await runAndSettle(() => server.addMessage(grace, 'Fourth'));

    const renderedBodies = new Set(renderContent.mock.calls.map(([{ body }]) => body));
    renderContent.mockRestore();
    expect(renderedBodies).toEqual(new Set(['Third', 'Fourth']));
  });
});

describe('receipts and typing', () => {
  test('an upgraded sender sees the read tick arrive', async () => {
    await signIn({ userId: 'viewer', isUpgraded: true });
    const { id, conversationId, sequenceNumber, sentAt } = server.addMessage(grace, 'Hi', { senderId: 'viewer' });
    await renderConversation();
    expect(screen.getByRole('img', { name: 'Sent' })).toBeOnTheScreen();

    await emitServerEvent({ type: 'message.read', conversationId, messageId: id, sequenceNumber, readAt: sentAt });

    expect(screen.getByRole('img', { name: 'Read' })).toBeOnTheScreen();
  });

  test('a free sender sees no tick', async () => {
    await renderConversation();

    await sendMessage('Hi');

    expect(screen.queryByRole('img', { name: /^(Sent|Read)$/ })).toBeNull();
  });

  test('a message that arrives while the phone is locked is read only after it is unlocked', async () => {
    await renderConversation();
    await runAndSettle(() => setIsAppActive(false));

    await runAndSettle(() => server.addMessage(grace, 'Hello'));
    expect(grace.messages).toMatchObject([{ readAt: null }]);
    await runAndSettle(() => setIsAppActive(true));

    expect(grace.messages).toMatchObject([{ readAt: expect.any(String) }]);
  });

  test('the typing indicator expires', async () => {
    const { conversationId } = server.addMessage(grace, 'Hello');
    await renderConversation();

    await emitServerEvent({ type: 'message.typing', conversationId });
    expect(screen.getByLabelText('Typing')).toBeOnTheScreen();
    await advanceTime(TYPING_TIMEOUT_MS);

    expect(screen.queryByLabelText('Typing')).toBeNull();
  });

  test('quick keystrokes send one typing event', async () => {
    server.addMessage(grace, 'Hello');
    await renderConversation();

    ['H', 'He', 'Hey'].forEach(typeMessage);
    await advanceTime();

    expect(socketServer.getReceivedEvents('message.typing')).toHaveLength(1);
  });
});

describe('states', () => {
  test('a conversation with a member who is not visible is unavailable', async () => {
    server.addMessage(grace, 'Goodbye');
    grace.refusal = { status: 404, code: 'not_found' };

    await renderConversation();

    expect(screen.getByText('This conversation isn’t available')).toBeOnTheScreen();
  });

  test('an ended match has no composer', async () => {
    grace.summaryOverrides = { isReadOnly: true };
    server.addMessage(grace, 'Hello');

    await renderConversation();

    expect(screen.getByText(/This match has ended/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('the messages of a deleted member stay, under "Deleted member"', async () => {
    grace.profile = null;
    server.addMessage(grace, 'Hello');

    await renderConversation();

    expect(screen.getByText('Deleted member')).toBeOnTheScreen();
    expect(screen.getByText('Hello')).toBeOnTheScreen();
  });

  test('a cold start offline shows the cached messages', async () => {
    server.addMessage(grace, 'Hello');
    await renderConversation();
    screen.unmount();
    await goOffline();
    resetMockServer();
    await restartApp();

    await renderConversation();

    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByText('Grace')).toBeOnTheScreen();
  });

  test('60 messages that arrive in the background are all present, in order', async () => {
    await renderConversation();
    await runAndSettle(() => setIsAppActive(false));
    await runAndSettle(() => socketServer.disconnect());
    const bodies = Array.from({ length: 60 }, (_, index) => `Message ${index}`);
    bodies.forEach((body) => server.addMessage(grace, body));

    await runAndSettle(() => setIsAppActive(true));

    const { items } = getMessageList(grace.userId).getState();
    expect(items.map(({ body }) => body).reverse()).toEqual(bodies);
    expect(screen.getByText('Message 59')).toBeOnTheScreen();
  });
});
