import { subscribe } from '../api/socket';
import { onResync } from './connectivityStore';
import { applyReadReceipt, applySummary, evictConversation, mergeMessages, replaceMessage } from './conversationStore';
import { getInboxList, removeInboxRow } from './inboxStore';
import { onMemberRemoved } from './memberRemoval';
import { discardMessagesTo } from './messageOutbox';
import { hideTyping, showTyping } from './typingStore';

export function subscribeToConversationEvents(): void {
  subscribe('message.new', ({ message, conversation }) => {
    applySummary(conversation);
    mergeMessages(conversation.otherId, [message]);
    if (message.senderId === conversation.otherId) hideTyping(conversation.id);
  });
  subscribe('message.updated', ({ message }) => replaceMessage(message));
  subscribe('conversation.updated', ({ conversation }) => applySummary(conversation));
  subscribe('message.read', applyReadReceipt);
  subscribe('message.typing', ({ conversationId }) => showTyping(conversationId));
  onMemberRemoved((userId, scope) => {
    if (scope !== 'everywhere') return;
    removeInboxRow(userId);
    evictConversation(userId);
    discardMessagesTo(userId);
  });
  // The tab badge needs the inbox before its screen is first opened.
  onResync(() => void getInboxList('all').refresh());
}
