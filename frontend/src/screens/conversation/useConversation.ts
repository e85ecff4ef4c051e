import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import type { ChatMessage, ConversationLookup } from '../../api/generated/schema';
import { useListState } from '../../hooks/useCachedList';
import type { ListState } from '../../store/cachedList';
import { onResync, useConnectivityStore } from '../../store/connectivityStore';
import { getMessageList, markRead, openConversation, syncConversation, useLookup } from '../../store/conversationStore';
import { onMemberRemoved } from '../../store/memberRemoval';
import { markConversationOpen } from '../../store/openConversationStore';
import { useMe } from '../../store/sessionStore';

interface Conversation {
  lookup: ConversationLookup | undefined;
  messages: ListState<ChatMessage>;
  isAvailable: boolean;
}

/** Loads the conversation with `userId`, keeps it current, and marks it read while the member can see it. */
export function useConversation(userId: string): Conversation {
  const lookup = useLookup(userId);
  const messages = useListState(getMessageList(userId));
  const { isUpgraded } = useMe();
  const [isAvailable, setIsAvailable] = useState(true);
  const canMarkRead = useConnectivityStore(({ isAppActive, isSocketConnected }) => isAppActive && isSocketConnected);
  const hasUnread = (lookup?.conversation?.unreadCount ?? 0) > 0;
  const newestReceived = messages.items.find(({ senderId }) => senderId === userId);

  // An upgrade loads the messages again, because only then does the server include their receipts.
  useEffect(() => {
    void openConversation(userId).then(setIsAvailable);
    return onResync(() => void syncConversation(userId));
  }, [userId, isUpgraded]);

  useEffect(
    () =>
      onMemberRemoved((removedId, scope) => {
        if (removedId === userId && scope === 'everywhere') setIsAvailable(false);
      }),
    [userId],
  );

  useFocusEffect(useCallback(() => markConversationOpen(userId), [userId]));

  useFocusEffect(
    useCallback(() => {
      if (canMarkRead && hasUnread && newestReceived) markRead(newestReceived);
    }, [canMarkRead, hasUnread, newestReceived]),
  );

  if (hasErrorCode(messages.failure?.error, 'not_found')) {
    // A member who is blocked while the conversation is open must see no sign of it.
    return { lookup, messages: { ...messages, failure: null }, isAvailable: isAvailable && messages.isLoaded };
  }
  return { lookup, messages, isAvailable };
}
