import { fireEvent, screen } from '@testing-library/react-native';

import { setMessageDraft } from '../../store/messageDraftStore';
import { startChat, type ChatServer, type Peer } from '../../test-utils/chatServer';
import { createDeferred } from '../../test-utils/createDeferred';
import { mockRoute, resetMockServer, socketServer } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { advanceTime, goOffline, restartApp, runAndSettle, setUpTestApp } from '../../test-utils/testApp';
import { InboxScreen } from './InboxScreen';

let server: ChatServer;
let grace: Peer;

const queryRow = (name: RegExp) => screen.queryByRole('button', { name });

async function openRowMenu(name: RegExp): Promise<void> {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await advanceTime();
}

setUpTestApp();
beforeEach(async () => {
  ({ server, grace } = await startChat());
});

test('an empty inbox leads to Discover', async () => {
  const { onNavigate } = await renderScreen(InboxScreen);

  await press('Meet people');

  expect(onNavigate).toHaveBeenCalledWith('Tabs', { screen: 'Discover' });
});

test('a live message adds a row with its unread count', async () => {
  await renderScreen(InboxScreen);

  await runAndSettle(() => ['Hello', 'Lake or mountains?'].forEach((body) => server.addMessage(grace, body)));

  expect(queryRow(/^Grace, 2 unread, Lake or mountains\?/)).toBeOnTheScreen();
  expect(screen.getByText('2 unread')).toBeOnTheScreen();
});

test('a row opens its conversation', async () => {
  server.addMessage(grace, 'Hello');
  const { onNavigate } = await renderScreen(InboxScreen);

  await press(/^Grace/);

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { userId: grace.userId });
});

test.each([
  ['sticker', 'wink', 'Sent a sticker'],
  ['gift', 'rose', 'Sent you a gift'],
  ['call', 'audio:missed', 'Missed audio call'],
] as const)('previews a %s message', async (kind, body, expectedText) => {
  server.addMessage(grace, body, { kind });

  await renderScreen(InboxScreen);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('previews a draft', async () => {
  server.addMessage(grace, 'Hello', { senderId: 'viewer' });
  setMessageDraft(grace.userId, 'Mountains');

  await renderScreen(InboxScreen);

  expect(screen.getByText('Draft: Mountains')).toBeOnTheScreen();
});

test('the Unread filter omits conversations without unread messages', async () => {
  server.addMessage(grace, 'Hello');
  server.addMessage(server.addPeer('Hannah'), 'Hi', { senderId: 'viewer' });
  await renderScreen(InboxScreen);

  await press('Unread', 'tab');

  expect(queryRow(/^Grace/)).toBeOnTheScreen();
  expect(queryRow(/^Hannah/)).toBeNull();
});

test('a reply moves a conversation out of New people', async () => {
  server.addMessage(grace, 'Hello');
  await renderScreen(InboxScreen);
  await press('New people', 'tab');

  await runAndSettle(() => server.addMessage(grace, 'Hi', { senderId: 'viewer' }));

  expect(screen.getByText('No one new right now')).toBeOnTheScreen();
});

test('muting a conversation excludes it from the unread total', async () => {
  server.addMessage(grace, 'Hello');
  await renderScreen(InboxScreen);

  await openRowMenu(/^Grace/);
  await press('Mute');

  expect(queryRow(/^Grace, 1 unread, muted/)).toBeOnTheScreen();
  expect(screen.queryByText('1 unread')).toBeNull();
});

test('the unread total includes conversations beyond the first page', async () => {
  socketServer.disconnect();
  for (let index = 0; index < 35; index += 1) server.addMessage(server.addPeer(`Member ${index}`), 'Hello');

  await renderScreen(InboxScreen);

  expect(screen.getByText('35 unread')).toBeOnTheScreen();
});

test('blocking a member removes the row and its unread count together', async () => {
  mockRoute('put', '/blocks/{userId}', () => undefined);
  ['1', '2', '3'].forEach((body) => server.addMessage(grace, body));
  server.addMessage(server.addPeer('Hannah'), 'Hi');
  await renderScreen(InboxScreen);

  await openRowMenu(/^Grace/);
  await press('Block');
  await press('Block');

  expect(queryRow(/^Grace/)).toBeNull();
  expect(screen.getByText('1 unread')).toBeOnTheScreen();
});

test('a cold start shows the cached inbox before any response', async () => {
  server.addMessage(grace, 'Hello');
  await renderScreen(InboxScreen);
  screen.unmount();
  mockRoute('get', '/me', () => createDeferred<never>().promise);
  mockRoute('get', '/conversations', () => createDeferred<never>().promise);
  await restartApp();

  await renderScreen(InboxScreen);

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('a cold start offline shows the cached inbox', async () => {
  server.addMessage(grace, 'Hello');
  await goOffline();
  resetMockServer();
  await restartApp();

  await renderScreen(InboxScreen);

  expect(queryRow(/^Grace/)).toBeOnTheScreen();
  expect(screen.getByText('Offline.')).toBeOnTheScreen();
});
