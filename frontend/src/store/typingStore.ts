import { sendTypingEvent } from '../api/conversations';
import { createMemberStore } from './memberStore';

const TYPING_SEND_INTERVAL_MS = 3_000;
export const TYPING_TIMEOUT_MS = 5_000;

const useTypingStore = createMemberStore<Record<string, boolean>>({});
const timeoutsByConversationId = new Map<string, ReturnType<typeof setTimeout>>();
let lastSent = { conversationId: '', timeMs: 0 };

export function useIsTyping(conversationId: string | undefined): boolean {
  return useTypingStore((isTypingById) => conversationId !== undefined && isTypingById[conversationId] === true);
}

export function hideTyping(conversationId: string): void {
  clearTimeout(timeoutsByConversationId.get(conversationId));
  timeoutsByConversationId.delete(conversationId);
  useTypingStore.setState(({ [conversationId]: _isTyping, ...others }) => others, true);
}

export function showTyping(conversationId: string): void {
  clearTimeout(timeoutsByConversationId.get(conversationId));
  timeoutsByConversationId.set(
    conversationId,
    setTimeout(() => hideTyping(conversationId), TYPING_TIMEOUT_MS),
  );
  useTypingStore.setState({ [conversationId]: true });
}

/** Tells the other member that this one is typing, at most once per `TYPING_SEND_INTERVAL_MS`. */
export function reportTyping(conversationId: string): void {
  const timeMs = Date.now();
  if (conversationId === lastSent.conversationId && timeMs - lastSent.timeMs < TYPING_SEND_INTERVAL_MS) return;
  lastSent = { conversationId, timeMs };
  sendTypingEvent(conversationId);
}
