import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { giftOutbox } from '../../store/giftStore';
import { sendMessage, typeMessage } from '../../test-utils/chatControls';
import { startChat, type Peer } from '../../test-utils/chatServer';
import { socketServer } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { goOffline, goOnline, restartApp, runAndSettle, setUpTestApp } from '../../test-utils/testApp';
import { ConversationScreen } from './ConversationScreen';

let grace: Peer;

const renderConversation = () => renderScreen(ConversationScreen, { userId: grace.userId });

setUpTestApp();
beforeEach(async () => {
  ({ grace } = await startChat());
});

test('the first message replaces the prompt and clears the input', async () => {
  await renderConversation();

  await sendMessage('  Hello <b>Grace</b> ');

  expect(screen.getByText('Hello <b>Grace</b>')).toBeOnTheScreen();
  expect(screen.queryByText('Say hello to Grace')).toBeNull();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('a message sent offline has a clock until it is delivered', async () => {
  await renderConversation();
  await goOffline();

  await sendMessage('Hello');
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

  await sendMessage('🌻'.repeat(2000));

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
] as const)('%s keeps the text and says when the limit ends', async (code, expectedText) => {
  grace.refusal = { status: 429, code, availableAt: addDays(new Date(), 1).toISOString() };
  await renderConversation();

  await sendMessage('One more');

  expect(screen.getByText('One more')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a refused message is retried with the same client id and delivered once', async () => {
  grace.refusal = { status: 429, code: 'message_limit_reached' };
  await renderConversation();
  await sendMessage('Number 301');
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
