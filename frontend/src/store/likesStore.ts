import type { ReceivedLike, ReceivedVisit } from '../api/generated/schema';
import { createVisit, fetchReceivedLikes, fetchVisits } from '../api/likes';
import { subscribe } from '../api/socket';
import { createCachedList } from './cachedList';
import { onEntitlementChange } from './entitlement';
import { onMatchChange } from './matchStore';
import { getMemberId, refreshIfUsed, reloadList, removeMember } from './memberLists';
import { onMemberRemoved } from './memberRemoval';
import { defineOutboxKind } from './outbox';
import { getMe } from './sessionStore';

export const receivedLikeList = createCachedList<ReceivedLike>({
  name: 'receivedLikes',
  fetchPage: fetchReceivedLikes,
  getItemId: getMemberId,
});

export const visitList = createCachedList<ReceivedVisit>({
  name: 'visits',
  fetchPage: fetchVisits,
  getItemId: ({ id }) => id,
});

const visitOutbox = defineOutboxKind<{ visitedId: string }>({
  kind: 'visit',
  getQueueKey: () => 'visits',
  send: ({ visitedId }) => createVisit(visitedId),
  // The profile is no longer available, which its own screen reports.
  onRefused: ({ id }) => visitOutbox.discard(id),
});

export function recordVisit(visitedId: string): void {
  // A hidden visit must not wait in the outbox, or it could be sent after the member stops hiding.
  if (!getMe()?.profile?.hideVisits) visitOutbox.enqueue({ visitedId });
}

/** The visitors' hearts depend on the likes too. */
function refreshLikes(): void {
  refreshIfUsed(receivedLikeList);
  refreshIfUsed(visitList);
}

export function subscribeToLikeEvents(): void {
  subscribe('like.received', refreshLikes);
  subscribe('like.withdrawn', refreshLikes);
  onMatchChange(({ userId }) => {
    removeMember(receivedLikeList, userId);
    refreshLikes();
  });
  onMemberRemoved((userId) => {
    removeMember(receivedLikeList, userId);
    removeMember(visitList, userId);
    // Only the server knows whether the member was in the counts.
    refreshLikes();
  });
  onEntitlementChange(() => {
    reloadList(receivedLikeList);
    reloadList(visitList);
  });
}
