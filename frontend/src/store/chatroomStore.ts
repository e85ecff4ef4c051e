import { fetchRoomMessages, fetchRooms, sendRoomJoin, sendRoomLeave, sendRoomMessage } from '../api/chatrooms';
import type { ProfileCard, Room, RoomChatMessage, RoomSummary } from '../api/generated/schema';
import { onSocketStatusChange, subscribe } from '../api/socket';
import { createCachedList, createCachedListGroup } from './cachedList';
import { onMemberRemoved } from './memberRemoval';
import { createMemberStore } from './memberStore';
import { defineOutboxKind } from './outbox';

/** The room that is on screen. */
interface CurrentRoomState {
  roomId: string | null;
  status: 'joining' | 'joined' | 'failed' | 'closed';
  room: Room | null;
  members: ProfileCard[];
}

const INITIAL_STATE: CurrentRoomState = { roomId: null, status: 'joining', room: null, members: [] };

export const useCurrentRoomStore = createMemberStore(INITIAL_STATE);

export const useRoomDraftStore = createMemberStore<{ drafts: Record<string, string> }>(
  { drafts: {} },
  { name: 'roomDrafts' },
);

export const roomList = createCachedList<RoomSummary>({
  name: 'rooms',
  fetchPage: fetchRooms,
  getItemId: (room) => room.id,
});

/** The messages of each room, newest first. */
export const roomMessageLists = createCachedListGroup<RoomChatMessage>({
  name: 'roomMessages',
  fetchPage: (cursor, roomId) => fetchRoomMessages(roomId, cursor),
  getItemId: (message) => message.id,
});

export const roomMessageOutbox = defineOutboxKind<{ roomId: string; body: string }>({
  kind: 'roomMessage',
  getQueueKey: ({ roomId }) => `room:${roomId}`,
  send: ({ roomId, body }, clientId) => sendRoomMessage(roomId, clientId, body),
});

export function setRoomDraft(roomId: string, text: string): void {
  useRoomDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [roomId]: text } }));
}

export function queueRoomMessage(roomId: string, body: string): void {
  roomMessageOutbox.enqueue({ roomId, body });
  setRoomDraft(roomId, '');
}

/** Joins `roomId` now, or as soon as the socket connects, and again after every reconnection. */
export function enterRoom(roomId: string): void {
  useCurrentRoomStore.setState({ ...INITIAL_STATE, roomId });
  sendRoomJoin(roomId);
}

export function leaveRoom(roomId: string): void {
  if (useCurrentRoomStore.getState().roomId !== roomId) return;
  useCurrentRoomStore.setState(INITIAL_STATE);
  sendRoomLeave();
}

function updateRoom(roomId: string | null, update: (state: CurrentRoomState) => Partial<CurrentRoomState>): void {
  if (roomId !== null && useCurrentRoomStore.getState().roomId === roomId) useCurrentRoomStore.setState(update);
}

function mergeMembers(members: ProfileCard[], additions: ProfileCard[]): ProfileCard[] {
  return [...new Map([...members, ...additions].map((member) => [member.userId, member])).values()];
}

function removeMember(roomId: string | null, userId: string): void {
  updateRoom(roomId, ({ members }) => ({ members: members.filter((member) => member.userId !== userId) }));
}

function addMessage(message: RoomChatMessage): void {
  roomMessageLists.getList(message.roomId).updateItems((messages) => {
    if (messages.some(({ id }) => id === message.id)) return messages;
    return [message, ...messages].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  });
}

function removeMessages(roomId: string, isRemoved: (message: RoomChatMessage) => boolean): void {
  roomMessageLists.getList(roomId).updateItems((messages) => messages.filter((message) => !isRemoved(message)));
}

function closeRoom(roomId: string | null): void {
  updateRoom(roomId, () => ({ status: 'closed', members: [] }));
  roomList.updateItems((rooms) => rooms.filter(({ id }) => id !== roomId));
}

export function subscribeToChatroomEvents(): void {
  onSocketStatusChange((isConnected) => {
    const { roomId, status } = useCurrentRoomStore.getState();
    if (roomId === null || status === 'closed') return;
    useCurrentRoomStore.setState({ status: 'joining', members: [] });
    if (isConnected) sendRoomJoin(roomId);
  });
  subscribe('room.joined', ({ room, members }) => {
    // A member can be announced just before this event, so the list is merged instead of replaced.
    updateRoom(room.id, (state) => ({ status: 'joined', room, members: mergeMembers(members, state.members) }));
    // The stream starts here, so only a page fetched from now on leaves no gap.
    void roomMessageLists.getList(room.id).refresh();
  });
  subscribe('error', ({ eventType, error }) => {
    if (eventType !== 'room.join') return;
    const { roomId } = useCurrentRoomStore.getState();
    if (error.code === 'not_found') {
      closeRoom(roomId);
    } else {
      updateRoom(roomId, () => ({ status: 'failed' }));
    }
  });
  subscribe('room.member_joined', ({ roomId, profile }) => {
    updateRoom(roomId, ({ members }) => ({ members: mergeMembers(members, [profile]) }));
  });
  subscribe('room.member_left', ({ roomId, userId }) => removeMember(roomId, userId));
  subscribe('room.message', ({ message }) => addMessage(message));
  subscribe('room.message_removed', ({ roomId, messageId }) => removeMessages(roomId, ({ id }) => id === messageId));
  subscribe('room.closed', ({ roomId }) => closeRoom(roomId));

  onMemberRemoved((userId, scope) => {
    if (scope !== 'everywhere') return;
    removeMember(useCurrentRoomStore.getState().roomId, userId);
    for (const roomId of roomMessageLists.getKeys()) removeMessages(roomId, ({ senderId }) => senderId === userId);
  });
}
