import { isSameDay } from 'date-fns';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import type { RoomChatMessage } from '../../api/generated/schema';
import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { SenderMenu } from '../../components/chat/SenderMenu';
import { EmptyState } from '../../components/EmptyState';
import { getPagingProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { MotionView } from '../../components/MotionView';
import { useArrivedKey } from '../../hooks/useArrivedKey';
import { useCachedList } from '../../hooks/useCachedList';
import type { InvertedListHandle } from '../../services/invertedList';
import { getServices } from '../../services/services';
import { roomMessageLists, roomMessageOutbox } from '../../store/chatroomStore';
import type { OutboxEntry } from '../../store/outbox';
import { useMe } from '../../store/sessionStore';
import { QueuedMessageRow } from './QueuedMessageRow';
import { RoomMessageRow } from './RoomMessageRow';

type Row = RoomChatMessage | OutboxEntry<{ body: string }>;

function isQueued(row: Row): row is OutboxEntry<{ body: string }> {
  return 'payload' in row;
}

/** The member's own message keeps its key when it is acknowledged. */
function getRowKey(row: Row, viewerId: string): string {
  return !isQueued(row) && row.senderId === viewerId ? row.clientId : row.id;
}

/** The room's messages, newest at the bottom, followed by the member's queued ones. */
export function RoomStream({ roomId }: { roomId: string }): ReactElement {
  const { userId } = useMe();
  const { InvertedList } = getServices();
  const list = useCachedList(roomMessageLists.getList(roomId));
  const listRef = useRef<InvertedListHandle>(null);
  const [menu, setMenu] = useState<{ message: RoomChatMessage; isOpen: boolean } | null>(null);
  const openMenu = useCallback((message: RoomChatMessage) => setMenu({ message, isOpen: true }), []);

  const queuedEntries = roomMessageOutbox
    .useEntries()
    .filter(({ id, payload }) => payload.roomId === roomId && !list.items.some(({ clientId }) => clientId === id))
    .reverse();
  const rows: Row[] = [...queuedEntries, ...list.items];
  const arrivedKey = useArrivedKey(rows[0] && getRowKey(rows[0], userId));

  const newestQueuedId = queuedEntries[0]?.id;
  useEffect(() => {
    if (newestQueuedId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  function renderRow(item: Row, index: number): ReactElement {
    if (isQueued(item)) return <QueuedMessageRow entry={item} />;
    const olderMessage = list.items[index - queuedEntries.length + 1];
    return (
      <RoomMessageRow
        message={item}
        isOwn={item.senderId === userId}
        isFirstOfDay={olderMessage === undefined || !isSameDay(olderMessage.at, item.at)}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      <ListStateView
        list={list}
        isEmpty={rows.length === 0}
        hasTabBar={false}
        errorTitle="We couldn’t load this room"
        offlineDetail="We’ll rejoin when you’re back."
        skeleton={<ChatSkeleton />}
        empty={<EmptyState art="inbox" title="It’s quiet in here" body="Be the first to say hello." />}
      >
        <InvertedList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => getRowKey(row, userId)}
          getItemType={(row) => (isQueued(row) || row.senderId === userId ? 'own' : 'other')}
          renderItem={({ item, index }) => (
            <MotionView animation={getRowKey(item, userId) === arrivedKey ? 'slideUp' : null}>
              {renderRow(item, index)}
            </MotionView>
          )}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          {...getPagingProps(list)}
        />
      </ListStateView>
      {menu && (
        <SenderMenu
          targetType="roomMessage"
          targetId={menu.message.id}
          body={menu.message.body}
          senderId={menu.message.senderId}
          profile={menu.message.profile}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}
