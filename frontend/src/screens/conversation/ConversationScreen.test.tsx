import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { setIsAppActive } from '../../store/connectivityStore';
import { getMessageList } from '../../store/conversationStore';
import { giftOutbox } from '../../store/giftStore';
import { useReportStore } from '../../store/reportStore';
import { TYPING_TIMEOUT_MS } from '../../store/typingStore';
import { ChatServer, type Peer } from '../../test-utils/chatServer';
import { resetMockServer, socketServer } from '../../test-utils/mockServer';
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
import { ConversationScreen } from './ConversationScreen';
import * as messageContent from './MessageContent';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let server: ChatServer;
let grace: Peer;

const renderConversation = () => renderScreen(ConversationScreen, { userId: grace.userId });
const typeMessage = (text: string) => fireEvent.changeText(screen.getByLabelText('Message'), text);

async function sendText(text: string): Promise<void> {
  typeMessage(text);
  await press('Send');
}

async function openMessageMenu(text: string): Promise<void> {
  fireEvent(screen.getByText(text), 'longPress');
  await advanceTime();
}

setUpTestApp();
beforeEach(async () => {
  server = new ChatServer('viewer');
  grace = server.addPeer('Grace');
  await signIn({ userId: 'viewer' });
});

describe('sending', () => {
  test('the first message replaces the prompt and clears the input', async () => {
    await renderConversation();

    await sendText('  Hello <b>Grace</b> ');

    expect(screen.getByText('Hello <b>Grace</b>')).toBeOnTheScreen();
    expect(screen.queryByText('Say hello to Grace')).toBeNull();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('a message sent offline has a clock until it is delivered', async () => {
    await renderConversation();
    await goOffline();

    await sendText('Hello');
    expect(screen.getByRole('img', { name: 'Not sent yet' })).toBeOnTheScreen();
    await goOnline();

    expect(screen.queryByRole('img', { name: 'Not sent yet' })).toBeNull();
    expect(grace.messages).toMatchObject([{ body: 'Hello' }]);
  });

  test('a gift sent offline waits in the conversation', async () => {
    await renderConversation();
    await goOffline();

    await runAndSettle(() => giftOutbox.enqueue({ toId: grace.userId, catalogCode: 'sunflower' }));

    expect(screen.getByText('Sunflower')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  test('2,000 emoji can be sent', async () => {
    await renderConversation();

    await sendText('🌻'.repeat(2000));

    expect(grace.messages).toHaveLength(1);
  });

  test('text over the limit is kept, explained and not sendable', async () => {
    await renderConversation();

    typeMessage('a'.repeat(2001));

    expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(2001));
  });

  test.each([
    ['message_limit_reached', /today’s message limit\. Try again tomorrow at/],
    ['contact_limit_reached', /as many new people .* Try again tomorrow at/],
  ] as const)('%s keeps the text and says when it lifts', async (code, expectedText) => {
    grace.refusal = { status: 429, code, availableAt: new Date(Date.now() + 86_400_000).toISOString() };
    await renderConversation();

    await sendText('One more');

    expect(screen.getByText('One more')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a refused message is retried with the same client id and delivered once', async () => {
    grace.refusal = { status: 429, code: 'message_limit_reached' };
    await renderConversation();
    await sendText('Number 301');
    grace.refusal = null;

    await press(/Tap to retry/);

    const [refusedEvent] = socketServer.getReceivedEvents('message.send');
    expect(grace.messages).toMatchObject([{ body: 'Number 301', clientId: refusedEvent?.clientId }]);
  });

  test('a draft survives a restart', async () => {
    await renderConversation();
    typeMessage('Half a thought');
    screen.unmount();

    await restartApp();
    await renderConversation();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('a free member who taps the photo button gets the upsell', async () => {
    const { onNavigate } = await renderConversation();

    await press('Send a photo');

    expect(onNavigate).toHaveBeenCalledWith('Upgrade', { feature: 'images' });
  });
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

describe('the picker', () => {
  beforeEach(async () => {
    await renderConversation();
    await press('Stickers, smileys and GIFs');
  });

  test('sends a sticker', async () => {
    await press('Send sticker: Waving hand');

    expect(grace.messages).toMatchObject([{ kind: 'sticker', body: 'waving-hand' }]);
  });

  test('adds a smiley to the draft', async () => {
    await press('Smileys', 'tab');
    await press('🌻');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('🌻');
  });

  test('sends a GIF found by search', async () => {
    await press('GIFs', 'tab');
    fireEvent.changeText(screen.getByLabelText('Search GIFs'), 'cowboy');

    await press(/^Send GIF/);

    expect(grace.messages).toMatchObject([{ kind: 'gif', body: 'howdy' }]);
  });
});

describe('receipts and typing', () => {
  test('an upgraded sender sees the read tick arrive', async () => {
    await signIn({ userId: 'viewer', isUpgraded: true });
    const { id, conversationId, sequenceNumber, sentAt } = server.addMessage(grace, 'Hi', { senderId: 'viewer' });
    await renderConversation();
    expect(screen.getByRole('img', { name: 'Sent' })).toBeOnTheScreen();

    await runAndSettle(() =>
      socketServer.emit({ type: 'message.read', conversationId, messageId: id, sequenceNumber, readAt: sentAt }),
    );

    expect(screen.getByRole('img', { name: 'Read' })).toBeOnTheScreen();
  });

  test('a free sender sees no tick', async () => {
    await renderConversation();

    await sendText('Hi');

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

    await runAndSettle(() => socketServer.emit({ type: 'message.typing', conversationId }));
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

describe('safety', () => {
  test('a long press copies a message', async () => {
    server.addMessage(grace, 'Saturday at ten');
    await renderConversation();

    await openMessageMenu('Saturday at ten');
    await press('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('Saturday at ten');
  });

  test('a long press reports a received message', async () => {
    const message = server.addMessage(grace, 'Rude');
    await renderConversation();

    await openMessageMenu('Rude');
    await press('Report');

    expect(useReportStore.getState().draft?.target).toMatchObject({ targetType: 'message', targetId: message.id });
  });

  test('blocking from the scam warning closes the conversation', async () => {
    server.addMessage(grace, 'Wire me $400', { hasScamWarning: true });
    await renderConversation();

    await press('Block');
    fireEvent.press(within(screen.getByLabelText('Block Grace?')).getByRole('button', { name: 'Block' }));
    await advanceTime();

    expect(screen.getByText('This conversation isn’t available')).toBeOnTheScreen();
  });

  test('an image from a new contact opens only after it is revealed', async () => {
    server.addMessage(grace, '', { kind: 'image', mediaKey: 'media-key' });
    await renderConversation();
    expect(screen.queryByRole('button', { name: 'Open photo' })).toBeNull();

    await press(/Tap to reveal/);
    await press('Open photo');

    expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
  });

  test('a message that a moderator removes loses its text', async () => {
    const message = server.addMessage(grace, 'Rude');
    await renderConversation();

    await runAndSettle(() =>
      socketServer.emit({ type: 'message.updated', message: { ...message, body: '', isHidden: true } }),
    );

    expect(screen.getByText('A moderator removed this message.')).toBeOnTheScreen();
  });

  test('a blocked member keeps the open conversation and sees only "Unable to send"', async () => {
    server.addMessage(grace, 'Goodbye');
    await renderConversation();
    grace.refusal = { status: 404, code: 'not_found' };
    await goOffline();
    await goOnline();

    await sendText('Hello?');

    expect(screen.getByText('Goodbye')).toBeOnTheScreen();
    expect(screen.getByText('Unable to send')).toBeOnTheScreen();
    expect(screen.queryByText(/available|connect/)).toBeNull();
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
