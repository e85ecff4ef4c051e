import { screen } from '@testing-library/react-native';

import type { ProfileCard, RoomChatMessage } from '../../api/generated/schema';
import { useReportStore } from '../../store/reportStore';
import { scrollToOldestRow, sendMessage, typeMessage } from '../../test-utils/chatControls';
import { createProfileCard } from '../../test-utils/factories';
import { createErrorEvent, createHttpError, getPage, mockRoute, socketServer } from '../../test-utils/mockServer';
import { press } from '../../test-utils/press';
import { renderScreen } from '../../test-utils/renderScreen';
import { createRoomMessage, frontPorch } from '../../test-utils/roomFactories';
import { advanceTime, emitServerEvent, goOffline, goOnline, setUpTestApp, signIn } from '../../test-utils/testApp';
import { ChatroomScreen } from './ChatroomScreen';

setUpTestApp();

const roomId = frontPorch.id;
let wyatt: ProfileCard;
let storedMessages: RoomChatMessage[];

function renderRoom(): ReturnType<typeof renderScreen> {
  return renderScreen(ChatroomScreen, { roomId });
}

beforeEach(async () => {
  const viewer = createProfileCard({ userId: (await signIn()).userId });
  wyatt = createProfileCard({ displayName: 'Wyatt' });
  storedMessages = [createRoomMessage(wyatt, { body: 'Sunday supper.' })];
  mockRoute('get', '/chatrooms/{id}/messages', ({ query }) => getPage(storedMessages, query.cursor));
  socketServer.on('room.join', () => {
    socketServer.emit({ type: 'room.joined', room: frontPorch, members: [wyatt, viewer] });
  });
  socketServer.on('room.send', ({ clientId, body }) => {
    const message = createRoomMessage(viewer, { clientId, body });
    storedMessages.unshift(message);
    socketServer.emit({ type: 'room.message', message });
  });
});

test('shows the history with each sender', async () => {
  await renderRoom();

  expect(screen.getByLabelText('Wyatt: Sunday supper.')).toBeOnTheScreen();
});

test('loads older messages when it is scrolled to the oldest row', async () => {
  storedMessages = Array.from({ length: 35 }, (_, index) =>
    createRoomMessage(wyatt, { body: `Message ${35 - index}` }),
  );
  await renderRoom();

  await scrollToOldestRow('Message 35', 30);
  await scrollToOldestRow('Message 6', 35);

  expect(screen.getByText('Message 1')).toBeOnTheScreen();
});

test('shows a streamed message once, even if it is delivered twice', async () => {
  await renderRoom();
  const message = createRoomMessage(wyatt, { body: 'Pie after.' });

  await emitServerEvent({ type: 'room.message', message });
  await emitServerEvent({ type: 'room.message', message });

  expect(screen.getAllByText('Pie after.')).toHaveLength(1);
});

test('updates the count when a member leaves', async () => {
  await renderRoom();

  await emitServerEvent({ type: 'room.member_left', roomId, userId: wyatt.userId });

  expect(screen.getByRole('button', { name: 'Members, 1 here' })).toBeOnTheScreen();
});

test('queues a message offline and sends it after rejoining', async () => {
  await renderRoom();
  await goOffline();
  await sendMessage('Save me a seat');
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

  await goOnline();

  expect(screen.getAllByText('Save me a seat')).toHaveLength(1);
  expect(screen.queryByLabelText('Not sent yet')).toBeNull();
});

test('fetches the messages that it missed while disconnected', async () => {
  await renderRoom();
  await goOffline();
  storedMessages.unshift(createRoomMessage(wyatt, { body: 'You missed this.' }));

  await goOnline();

  expect(screen.getByText('You missed this.')).toBeOnTheScreen();
});

test('keeps a refused message and resends it with the same client id', async () => {
  socketServer.on('room.send', ({ clientId }) =>
    socketServer.emit(createErrorEvent('room.send', createHttpError(429, 'room_message_limit_reached'), clientId)),
  );
  await renderRoom();
  await sendMessage('One too many');
  expect(screen.getByText(/a lot of messages at once/)).toBeOnTheScreen();

  await press('Send again');

  const [firstEvent, secondEvent] = socketServer.getReceivedEvents('room.send');
  expect(secondEvent).toEqual(firstEvent);
});

test('keeps the draft after leaving the room', async () => {
  await renderRoom();
  typeMessage('Half a thought');
  screen.unmount();

  await renderRoom();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('leaves the room when the screen closes', async () => {
  await renderRoom();

  screen.unmount();
  await advanceTime();

  expect(socketServer.getReceivedEvents('room.leave')).toHaveLength(1);
});

test('opens the profile of a sender', async () => {
  const { onNavigate } = await renderRoom();

  await press('View Wyatt’s profile');

  expect(onNavigate).toHaveBeenCalledWith('ProfileDetail', { userId: wyatt.userId });
});

test('reports a message from its menu', async () => {
  await renderRoom();

  await press('Wyatt: Sunday supper.');
  await press('Report message');

  expect(useReportStore.getState().draft?.target).toMatchObject({
    targetType: 'roomMessage',
    targetId: storedMessages[0]?.id,
  });
});

test('removes the messages of a member who is blocked from the menu', async () => {
  await renderRoom();

  await press('Wyatt: Sunday supper.');
  await press('Block Wyatt');
  await press('Block');

  expect(screen.queryByText('Sunday supper.')).toBeNull();
});

test('removes a message that a moderator hid', async () => {
  await renderRoom();

  await emitServerEvent({ type: 'room.message_removed', roomId, messageId: storedMessages[0]?.id ?? '' });

  expect(screen.queryByText('Sunday supper.')).toBeNull();
});

test('names a deleted sender "Deleted member"', async () => {
  storedMessages = [createRoomMessage(wyatt, { profile: null })];

  await renderRoom();

  expect(screen.getByText('Deleted member')).toBeOnTheScreen();
});

test('says that a missing room has closed', async () => {
  socketServer.on('room.join', () =>
    socketServer.emit(createErrorEvent('room.join', createHttpError(404, 'not_found'))),
  );

  await renderRoom();

  expect(screen.getByText('This room has closed')).toBeOnTheScreen();
});

test('retries a failed join on request', async () => {
  socketServer.on('room.join', () =>
    socketServer.emit(createErrorEvent('room.join', createHttpError(500, 'internal_error'))),
  );
  await renderRoom();

  await press('Try again');

  expect(socketServer.getReceivedEvents('room.join')).toHaveLength(2);
});
