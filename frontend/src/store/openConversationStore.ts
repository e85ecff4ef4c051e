import { createMemberStore } from './memberStore';

const useOpenConversationStore = createMemberStore<{ userId: string | null }>({ userId: null });

/** Returns the id of the member whose conversation is on screen. */
export function getOpenConversationUserId(): string | null {
  return useOpenConversationStore.getState().userId;
}

/** Records that the conversation with `userId` is on screen, until the returned function is called. */
export function markConversationOpen(userId: string): () => void {
  useOpenConversationStore.setState({ userId });
  return () => {
    if (getOpenConversationUserId() === userId) useOpenConversationStore.setState({ userId: null });
  };
}
