import { useEffect, type ReactElement } from 'react';

import { Composer } from '../../components/chat/Composer';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { useListState } from '../../hooks/useCachedList';
import type { StackScreenProps } from '../../navigation/routes';
import {
  enterRoom,
  leaveRoom,
  queueRoomMessage,
  roomList,
  setRoomDraft,
  useCurrentRoomStore,
  useRoomDraftStore,
} from '../../store/chatroomStore';
import { useMe } from '../../store/sessionStore';
import { MemberStrip } from './MemberStrip';
import { RoomHeader } from './RoomHeader';
import { RoomStream } from './RoomStream';

export function ChatroomScreen({ navigation, route }: StackScreenProps<'Chatroom'>): ReactElement {
  const { roomId } = route.params;
  const status = useCurrentRoomStore((state) => state.status);
  const joinedRoom = useCurrentRoomStore((state) => state.room);
  const listedRoom = useListState(roomList).items.find(({ id }) => id === roomId);
  const room = joinedRoom ?? listedRoom ?? null;

  useEffect(() => {
    enterRoom(roomId);
    return () => leaveRoom(roomId);
  }, [roomId]);

  if (status === 'closed') {
    return (
      <Screen edges={[]}>
        <RoomHeader room={room} />
        <ScrollingEmptyState
          art="search"
          title="This room has closed"
          body="There’s good company in the other rooms."
          action={{ label: 'See other rooms', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen edges={[]}>
      <KeyboardAvoider>
        <RoomHeader room={room} />
        {status === 'failed' ? (
          <OfflineBanner title="Can’t join." detail="New messages won’t show." onRetry={() => enterRoom(roomId)} />
        ) : (
          <MemberStrip />
        )}
        <RoomStream roomId={roomId} />
        <RoomComposer roomId={roomId} roomName={room?.name ?? 'the room'} />
      </KeyboardAvoider>
    </Screen>
  );
}

/** A component of its own, so that typing does not render the messages again. */
function RoomComposer({ roomId, roomName }: { roomId: string; roomName: string }): ReactElement {
  const { limits } = useMe();
  const draft = useRoomDraftStore((state) => state.drafts[roomId] ?? '');
  return (
    <Composer
      value={draft}
      onChangeText={(text) => setRoomDraft(roomId, text)}
      onSend={(text) => queueRoomMessage(roomId, text)}
      maxCodePoints={limits.maxMessageLength}
      placeholder={`Message ${roomName}`}
    />
  );
}
