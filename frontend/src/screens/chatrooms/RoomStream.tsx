import { isSameDay } from 'date-fns';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RoomChatMessage } from '../../api/generated/schema';
import { EmptyState } from '../../components/EmptyState';
import { getPagingProps } from '../../components/listProps';
import { ListStateView } from '../../components/ListStateView';
import { Skeleton } from '../../components/Skeleton';
import { useCachedList } from '../../hooks/useCachedList';
import type { InvertedListHandle } from '../../services/invertedList';
import { getServices } from '../../services/services';
import { roomMessageLists, roomMessageOutbox } from '../../store/chatroomStore';
import type { OutboxEntry } from '../../store/outbox';
import { useMe } from '../../store/sessionStore';
import { radii, sizes, spacing } from '../../theme';
import { QueuedMessageRow } from './QueuedMessageRow';
import { RoomMessageMenu } from './RoomMessageMenu';
import { RoomMessageRow } from './RoomMessageRow';

const SKELETON_WIDTHS = ['62%', '78%', '45%', '70%', '56%'] as const;

type Row = RoomChatMessage | OutboxEntry<{ body: string }>;

function isQueued(row: Row): row is OutboxEntry<{ body: string }> {
  return 'payload' in row;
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

  const newestQueuedId = queuedEntries[0]?.id;
  useEffect(() => {
    if (newestQueuedId !== undefined) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestQueuedId]);

  function renderRow({ item, index }: { item: Row; index: number }): ReactElement {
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
        skeleton={
          <View style={styles.skeleton}>
            {SKELETON_WIDTHS.map((width) => (
              <Skeleton key={width} width={width} height={sizes.touchTarget} radius={radii.xl} />
            ))}
          </View>
        }
        empty={<EmptyState art="inbox" title="It’s quiet in here" body="Be the first to say hello." />}
      >
        <InvertedList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.id}
          getItemType={(row) => (isQueued(row) ? 'queued' : 'stored')}
          renderItem={renderRow}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          {...getPagingProps(list)}
        />
      </ListStateView>
      {menu && <RoomMessageMenu {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: sizes.gutter },
});
