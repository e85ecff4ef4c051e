import { request } from './client';
import type {
  ChatMessagePage,
  ConversationLookup,
  ConversationPage,
  ConversationSummary,
  InboxFilter,
  MessageSendEvent,
} from './generated/schema';
import { send, sendAndWait } from './socket';

export function fetchConversations(filter: InboxFilter, cursor: string | null): Promise<ConversationPage> {
  return request('get', '/conversations', { query: { filter, cursor } });
}

export function fetchConversationLookup(userId: string): Promise<ConversationLookup> {
  return request('get', '/conversations/with/{userId}', { path: { userId } });
}

export function fetchMessages(id: string, cursor: string | null, afterSequenceNumber = 0): Promise<ChatMessagePage> {
  return request('get', '/conversations/{id}/messages', { path: { id }, query: { cursor, afterSequenceNumber } });
}

export function putMuted(id: string, isMuted: boolean): Promise<ConversationSummary> {
  return request('put', '/conversations/{id}/mute', { path: { id }, body: { isMuted } });
}

/** Resolves when the server acknowledges the message. */
export async function sendMessageEvent(fields: Omit<MessageSendEvent, 'type'>): Promise<void> {
  await sendAndWait(
    { type: 'message.send', ...fields },
    'message.new',
    ({ message, conversation }) => message.clientId === fields.clientId && message.senderId !== conversation.otherId,
  );
}

export function sendReadEvent(conversationId: string, messageId: string): void {
  send({ type: 'message.read', conversationId, messageId });
}

export function sendTypingEvent(conversationId: string): void {
  send({ type: 'message.typing', conversationId });
}
