import { ApiError, hasErrorCode } from '../api/ApiError';
import { fetchConversationLookup, fetchMessages, putMuted, sendReadEvent } from '../api/conversations';
import type { ChatMessage, ConversationLookup, ConversationSummary, ReadReceiptEvent } from '../api/generated/schema';
import { createCachedListGroup, type CachedList, type Page } from './cachedList';
import { findInboxRow, getInboxList, isOlderSummary, removeInboxRow, upsertInboxRow } from './inboxStore';
import { createMemberStore } from './memberStore';

const MAX_PERSISTED_LOOKUP_COUNT = 30;
/** Catching up fetches this many known messages again, for the receipts and removals that were missed. */
const SYNC_OVERLAP_COUNT = 20;

/** Keyed by the other member's id, which is known before a conversation exists. Most recently changed first. */
const useLookupStore = createMemberStore<{ lookups: [userId: string, ConversationLookup][] }>(
  { lookups: [] },
  { name: 'conversations', partialize: ({ lookups }) => ({ lookups: lookups.slice(0, MAX_PERSISTED_LOOKUP_COUNT) }) },
);

const messageLists = createCachedListGroup<ChatMessage>({
  name: 'messages',
  fetchPage: fetchMessagePage,
  getItemId: ({ id }) => id,
});

/** Returns the messages with `userId`, newest first. */
export function getMessageList(userId: string): CachedList<ChatMessage> {
  return messageLists.getList(userId);
}

export function getLookup(userId: string): ConversationLookup | undefined {
  return useLookupStore.getState().lookups.find(([key]) => key === userId)?.[1];
}

export function useLookup(userId: string): ConversationLookup | undefined {
  return useLookupStore(({ lookups }) => lookups.find(([key]) => key === userId)?.[1]);
}

function setLookup(userId: string, lookup: ConversationLookup | undefined): void {
  const otherLookups = useLookupStore.getState().lookups.filter(([key]) => key !== userId);
  useLookupStore.setState({ lookups: lookup ? [[userId, lookup], ...otherLookups] : otherLookups });
}

export function applySummary(summary: ConversationSummary): void {
  if (isOlderSummary(summary, getLookup(summary.otherId)?.conversation)) return;
  setLookup(summary.otherId, { profile: summary.profile, conversation: summary });
  upsertInboxRow(summary);
}

export function mergeMessages(userId: string, newMessages: ChatMessage[]): void {
  const newIds = new Set(newMessages.map(({ id }) => id));
  getMessageList(userId).updateItems((messages) =>
    [...newMessages, ...messages.filter(({ id }) => !newIds.has(id))].sort(
      (a, b) => b.sequenceNumber - a.sequenceNumber,
    ),
  );
}

function findOtherId(conversationId: string): string | undefined {
  return useLookupStore.getState().lookups.find(([, { conversation }]) => conversation?.id === conversationId)?.[0];
}

/** Applies a moderator's removal or restoration of `message`. */
export function replaceMessage(message: ChatMessage): void {
  const userId = findOtherId(message.conversationId);
  if (userId !== undefined) {
    getMessageList(userId).updateItems((messages) => messages.map((item) => (item.id === message.id ? message : item)));
  }
  // The message may be the preview of an inbox row.
  void getInboxList('all').refresh();
}

export function evictConversation(userId: string): void {
  setLookup(userId, undefined);
  getMessageList(userId).reset();
}

export function applyReadReceipt({ conversationId, sequenceNumber, readAt }: ReadReceiptEvent): void {
  const userId = findOtherId(conversationId);
  if (userId === undefined) return;
  const isNewlyRead = (message: ChatMessage) =>
    message.senderId !== userId && message.readAt === null && message.sequenceNumber <= sequenceNumber;
  getMessageList(userId).updateItems((messages) =>
    messages.map((message) => (isNewlyRead(message) ? { ...message, readAt } : message)),
  );
}

/** Fetches the pair's profile and summary, and returns the id of their conversation if they have one. */
async function loadLookup(userId: string): Promise<string | undefined> {
  const lookup = await fetchConversationLookup(userId);
  if (lookup.conversation) {
    applySummary(lookup.conversation);
  } else if (!getLookup(userId)?.conversation) {
    setLookup(userId, lookup);
  }
  return lookup.conversation?.id;
}

async function fetchMessagePage(cursor: string | null, userId: string): Promise<Page<ChatMessage>> {
  const conversationId = cursor === null ? await loadLookup(userId) : getLookup(userId)?.conversation?.id;
  return conversationId === undefined ? { items: [], nextCursor: null } : fetchMessages(conversationId, cursor);
}

/** Returns the sequence number after which to fetch: within the loaded range, and before its first gap. */
function getSyncStartSequenceNumber(messages: ChatMessage[]): number {
  const sequenceNumbers = new Set(messages.map(({ sequenceNumber }) => sequenceNumber));
  const beforeOldest = (messages.at(-1)?.sequenceNumber ?? 1) - 1;
  let lastBeforeGap = beforeOldest;
  while (sequenceNumbers.has(lastBeforeGap + 1)) lastBeforeGap += 1;
  return Math.max(lastBeforeGap - SYNC_OVERLAP_COUNT, beforeOldest);
}

async function fetchMissedMessages(userId: string): Promise<void> {
  const { items, nextCursor } = getMessageList(userId).getState();
  // Without a cursor the list began at the first message, even if a live message is now the oldest one in it.
  const hasGapAtStart = nextCursor === null && items.at(-1)?.sequenceNumber !== 1;
  const afterSequenceNumber = hasGapAtStart ? 0 : getSyncStartSequenceNumber(items);
  const conversationId = await loadLookup(userId);
  if (conversationId === undefined) return;
  let cursor: string | null = null;
  do {
    const page = await fetchMessages(conversationId, cursor, afterSequenceNumber);
    mergeMessages(userId, page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
}

/** Brings the messages up to date, keeping the history that is loaded. A failure is recorded in the list. */
export async function syncConversation(userId: string): Promise<void> {
  const list = getMessageList(userId);
  const { pageCount, failure } = list.getState();
  if (pageCount === 0 || failure !== null) return list.refresh();
  try {
    await fetchMissedMessages(userId);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // The list is empty again if the session ended during the request.
    if (list.getState().isLoaded) await list.refresh();
  }
}

/**
 * Loads a conversation for a screen that is opening, and resolves to false if the member is not visible.
 * `syncConversation` never forgets one, because a blocked member whose conversation is open must not be told.
 */
export async function openConversation(userId: string): Promise<boolean> {
  const inboxRow = findInboxRow(userId);
  if (inboxRow && !getLookup(userId)) setLookup(userId, { profile: inboxRow.profile, conversation: inboxRow });
  await syncConversation(userId);
  if (!hasErrorCode(getMessageList(userId).getState().failure?.error, 'not_found')) return true;
  evictConversation(userId);
  removeInboxRow(userId);
  return false;
}

export async function setMuted(conversationId: string, isMuted: boolean): Promise<void> {
  applySummary(await putMuted(conversationId, isMuted));
}

/** Marks the conversation as read up to `message`. The server answers with the updated summary. */
export function markRead(message: ChatMessage): void {
  sendReadEvent(message.conversationId, message.id);
}
