import { request } from './client';
import type { RoomChatMessagePage, RoomPage } from './generated/schema';
import { send, sendAndWait } from './socket';

export function fetchRooms(): Promise<RoomPage> {
  return request('get', '/chatrooms');
}

export function fetchRoomMessages(roomId: string, cursor: string | null): Promise<RoomChatMessagePage> {
  return request('get', '/chatrooms/{id}/messages', { path: { id: roomId }, query: { cursor } });
}

export function sendRoomJoin(roomId: string): void {
  send({ type: 'room.join', roomId });
}

export function sendRoomLeave(): void {
  send({ type: 'room.leave' });
}

/** Resolves when the server has stored the message. */
export async function sendRoomMessage(roomId: string, clientId: string, body: string): Promise<void> {
  await sendAndWait(
    { type: 'room.send', roomId, clientId, body },
    'room.message',
    ({ message }) => message.clientId === clientId,
  );
}
