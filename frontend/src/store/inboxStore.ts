import { useSyncExternalStore } from 'react';

import { fetchConversations } from '../api/conversations';
import type { ConversationSummary, InboxFilter } from '../api/generated/schema';
import { createCachedListGroup, type CachedList, type Page } from './cachedList';
import { createMemberStore } from './memberStore';

/** The server's conditions, for placing a row that arrives in an event. */
const FILTER_PREDICATES: Record<InboxFilter, (conversation: ConversationSummary) => boolean> = {
  all: () => true,
  unread: ({ unreadCount }) => unreadCount > 0,
  matches: ({ isMatch }) => isMatch,
  new_people: ({ hasWritten, isMatch }) => !hasWritten && !isMatch,
};

/** The number of unread messages in conversations beyond the loaded pages. */
const useUnloadedUnreadStore = createMemberStore({ count: 0 });

const inboxLists = createCachedListGroup<ConversationSummary, InboxFilter>({
  name: 'inbox',
  fetchPage: fetchInboxPage,
  getItemId: ({ id }) => id,
});
const fullInbox = inboxLists.getList('all');

function countUnreadMessages(conversations: ConversationSummary[]): number {
  return conversations.reduce((count, { isMuted, unreadCount }) => count + (isMuted ? 0 : unreadCount), 0);
}

async function fetchInboxPage(cursor: string | null, filter: InboxFilter): Promise<Page<ConversationSummary>> {
  const page = await fetchConversations(filter, cursor);
  if (filter === 'all') {
    const loadedRows = cursor === null ? page.items : [...fullInbox.getState().items, ...page.items];
    useUnloadedUnreadStore.setState({ count: Math.max(page.totalUnreadCount - countUnreadMessages(loadedRows), 0) });
  }
  return page;
}

function updateEveryFilter(update: (rows: ConversationSummary[], filter: InboxFilter) => ConversationSummary[]): void {
  inboxLists.getKeys().forEach((filter) => inboxLists.getList(filter).updateItems((rows) => update(rows, filter)));
}

export function getInboxList(filter: InboxFilter): CachedList<ConversationSummary> {
  return inboxLists.getList(filter);
}

export function findInboxRow(userId: string): ConversationSummary | undefined {
  const rows = inboxLists.getKeys().flatMap((filter) => inboxLists.getList(filter).getState().items);
  return rows.find(({ otherId }) => otherId === userId);
}

/** Whether `summary` was overtaken by `other`. Events of one conversation can be published out of order. */
export function isOlderSummary(summary: ConversationSummary, other: ConversationSummary | null | undefined): boolean {
  return summary.lastMessage.sequenceNumber < (other?.lastMessage.sequenceNumber ?? 0);
}

export function upsertInboxRow(summary: ConversationSummary): void {
  const wasLoaded = fullInbox.getState().items.some(({ id }) => id === summary.id);
  updateEveryFilter((rows, filter) => {
    if (rows.some((row) => row.id === summary.id && isOlderSummary(summary, row))) return rows;
    const otherRows = rows.filter(({ id }) => id !== summary.id);
    if (!FILTER_PREDICATES[filter](summary)) return otherRows;
    return [summary, ...otherRows].sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
  });
  if (!wasLoaded) recountUnloadedUnread();
}

export function removeInboxRow(userId: string): void {
  updateEveryFilter((rows) => rows.filter(({ otherId }) => otherId !== userId));
  recountUnloadedUnread();
}

// Only the server knows how many of the unloaded unread messages belonged to a row that just changed.
function recountUnloadedUnread(): void {
  if (useUnloadedUnreadStore.getState().count > 0) void fullInbox.refresh();
}

/** Returns the number of unread messages in conversations that are not muted. */
export function useUnreadCount(): number {
  const loadedCount = useSyncExternalStore(fullInbox.subscribe, () => countUnreadMessages(fullInbox.getState().items));
  return loadedCount + useUnloadedUnreadStore(({ count }) => count);
}
