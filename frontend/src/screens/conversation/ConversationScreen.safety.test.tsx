import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { useReportStore } from '../../store/reportStore';
import { sendMessage } from '../../test-utils/chatControls';
import { startChat, type ChatServer, type Peer } from '../../test-utils/chatServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, emitServerEvent, goOffline, goOnline, setUpTestApp } from '../../test-utils/testApp';
import { ConversationScreen } from './ConversationScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let server: ChatServer;
let grace: Peer;

const renderConversation = () => renderScreen(ConversationScreen, { userId: grace.userId });

async function openMessageMenu(text: string): Promise<void> {
  fireEvent(screen.getByText(text), 'longPress');
  await advanceTime();
}

setUpTestApp();
beforeEach(async () => {
  ({ server, grace } = await startChat());
});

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

  await emitServerEvent({ type: 'message.updated', message: { ...message, body: '', isHidden: true } });

  expect(screen.getByText('A moderator removed this message.')).toBeOnTheScreen();
});

test('a blocked member keeps the open conversation and sees only "Unable to send"', async () => {
  server.addMessage(grace, 'Goodbye');
  await renderConversation();
  grace.refusal = { status: 404, code: 'not_found' };
  await goOffline();
  await goOnline();

  await sendMessage('Hello?');

  expect(screen.getByText('Goodbye')).toBeOnTheScreen();
  expect(screen.getByText('Unable to send')).toBeOnTheScreen();
  expect(screen.queryByText(/available|connect/)).toBeNull();
});
