import { useMemo, type ReactElement } from 'react';

import { ChatSkeleton } from '../../components/chat/ChatSkeleton';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { ListStateView } from '../../components/ListStateView';
import { Screen } from '../../components/Screen';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import type { StackScreenProps } from '../../navigation/routes';
import { syncConversation } from '../../store/conversationStore';
import { ConversationComposer } from './ConversationComposer';
import { ConversationHeader } from './ConversationHeader';
import { FirstMessagePrompt, ReadOnlyNotice } from './ConversationStates';
import { MessageList } from './MessageList';
import { buildRows } from './messageRows';
import { useConversation } from './useConversation';
import { useQueuedMessages } from './useQueuedMessages';

export function ConversationScreen({ route, navigation }: StackScreenProps<'Conversation'>): ReactElement {
  const { userId } = route.params;
  const { lookup, messages, isAvailable } = useConversation(userId);
  const queuedMessages = useQueuedMessages(userId);
  const rows = useMemo(
    () => buildRows(messages.items, queuedMessages, userId),
    [messages.items, queuedMessages, userId],
  );
  const conversation = lookup?.conversation ?? null;

  if (!isAvailable) {
    return (
      <Screen edges={[]}>
        <ConversationHeader userId={userId} lookup={undefined} />
        <ScrollingEmptyState
          art="blocked"
          title="This conversation isn’t available"
          body="You can’t write to this member right now."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen edges={[]}>
      <KeyboardAvoider>
        <ConversationHeader userId={userId} lookup={lookup} />
        <ListStateView
          list={{ ...messages, refresh: () => syncConversation(userId) }}
          isEmpty={rows.length === 0}
          hasTabBar={false}
          errorTitle="We couldn’t load your messages"
          offlineDetail="Messages send when you reconnect."
          skeleton={<ChatSkeleton />}
          empty={lookup?.profile && <FirstMessagePrompt profile={lookup.profile} />}
        >
          <MessageList userId={userId} conversation={conversation} messages={messages} rows={rows} />
        </ListStateView>
        {conversation?.isReadOnly ? (
          <ReadOnlyNotice isMemberDeleted={conversation.profile === null} />
        ) : (
          <ConversationComposer recipientId={userId} conversationId={conversation?.id} />
        )}
      </KeyboardAvoider>
    </Screen>
  );
}
