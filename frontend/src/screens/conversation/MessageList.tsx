import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChatMessage, ConversationSummary } from '../../api/generated/schema';
import { getPagingProps } from '../../components/listProps';
import { MotionView } from '../../components/MotionView';
import { useArrivedKey } from '../../hooks/useArrivedKey';
import type { InvertedListHandle } from '../../services/invertedList';
import { getServices } from '../../services/services';
import type { ListState } from '../../store/cachedList';
import { getMessageList } from '../../store/conversationStore';
import { useMe } from '../../store/sessionStore';
import { useIsTyping } from '../../store/typingStore';
import { sizes, spacing } from '../../theme';
import { ImageViewer } from './ImageViewer';
import { MessageMenu, type MenuTarget } from './MessageMenu';
import type { Row } from './messageRows';
import { QueuedMessageRow } from './QueuedMessageRow';
import { StoredMessageRow } from './StoredMessageRow';
import { TypingIndicator } from './TypingIndicator';

interface MessageListProps {
  userId: string;
  conversation: ConversationSummary | null;
  messages: ListState<ChatMessage>;
  rows: Row[];
}

export function MessageList({ userId, conversation, messages, rows }: MessageListProps): ReactElement {
  const { isUpgraded } = useMe();
  const { InvertedList } = getServices();
  const isTyping = useIsTyping(conversation?.id);
  const listRef = useRef<InvertedListHandle>(null);
  const [viewedMediaKey, setViewedMediaKey] = useState<string | null>(null);
  const [menu, setMenu] = useState<{ target: MenuTarget; isOpen: boolean } | null>(null);
  const openMenu = useCallback((target: MenuTarget) => setMenu({ target, isOpen: true }), []);

  const newestKey = rows[0]?.key;
  const arrivedKey = useArrivedKey(newestKey);
  const isNewestQueued = rows[0]?.type === 'queued';
  useEffect(() => {
    if (isNewestQueued) listRef.current?.scrollToOffset({ offset: 0 });
  }, [newestKey, isNewestQueued]);

  function renderRow(row: Row): ReactElement {
    if (row.type === 'queued') {
      return <QueuedMessageRow message={row.message} isFirstOfDay={row.isFirstOfDay} onOpenMenu={openMenu} />;
    }
    const isOwn = row.message.senderId !== userId;
    return (
      <StoredMessageRow
        message={row.message}
        isOwn={isOwn}
        isFirstOfDay={row.isFirstOfDay}
        hasFooter={row.hasFooter}
        hasReceipt={isOwn && isUpgraded}
        isFromNewContact={row.message.kind === 'image' && !isOwn && !conversation?.hasWritten}
        onOpenImage={setViewedMediaKey}
        onOpenMenu={openMenu}
      />
    );
  }

  return (
    <>
      <InvertedList
        ref={listRef}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ message }) => message.kind}
        renderItem={({ item: row }) => (
          <MotionView animation={row.key === arrivedKey ? 'slideUp' : null}>{renderRow(row)}</MotionView>
        )}
        ListHeaderComponent={isTyping ? <TypingIndicator /> : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...getPagingProps({ ...messages, loadMore: getMessageList(userId).loadMore })}
      />
      {menu && (
        <MessageMenu target={menu.target} isOpen={menu.isOpen} onClose={() => setMenu({ ...menu, isOpen: false })} />
      )}
      {viewedMediaKey !== null && <ImageViewer mediaKey={viewedMediaKey} onClose={() => setViewedMediaKey(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.xs },
});
