import { ApiError } from '../api/ApiError';
import type { MatchSummary } from '../api/generated/schema';
import { fetchMatches, fetchUnseenMatches, markMatchSeen } from '../api/likes';
import { subscribe } from '../api/socket';
import { createEmitter } from '../utils/createEmitter';
import { createCachedList } from './cachedList';
import { onResync } from './connectivityStore';
import { getMemberId, prependMember, removeMember } from './memberLists';
import { onMemberRemoved } from './memberRemoval';
import { createMemberStore } from './memberStore';
import { defineOutboxKind } from './outbox';

interface MatchSheetState {
  /** The sheet shows the first and counts the rest. They stay while it closes. */
  matches: MatchSummary[];
  isOpen: boolean;
  /** A match can arrive by the response, by the socket and by the catch-up request. */
  announcedIds: string[];
}

export const useMatchSheetStore = createMemberStore<MatchSheetState>({ matches: [], isOpen: false, announcedIds: [] });

export const matchList = createCachedList<MatchSummary>({
  name: 'matches',
  fetchPage: fetchMatches,
  getItemId: getMemberId,
});

const matchEmitter = createEmitter<{ userId: string; match: MatchSummary | null }>();

/** Calls `listener` when a match with a member starts or, with a null `match`, ends. */
export const onMatchChange = matchEmitter.subscribe;

const seenMatchOutbox = defineOutboxKind<{ matchId: string }>({
  kind: 'matchSeen',
  getQueueKey: ({ matchId }) => `match:${matchId}`,
  send: ({ matchId }) => markMatchSeen(matchId),
  // The match has ended meanwhile.
  onRefused: ({ id }) => seenMatchOutbox.discard(id),
});

export function announceMatch(match: MatchSummary): void {
  const { matches, isOpen, announcedIds } = useMatchSheetStore.getState();
  const isSeen = seenMatchOutbox.getEntries().some(({ payload }) => payload.matchId === match.id);
  if (isSeen || announcedIds.includes(match.id)) return;
  useMatchSheetStore.setState({
    matches: isOpen ? [...matches, match] : [match],
    isOpen: true,
    announcedIds: [...announcedIds, match.id],
  });
  prependMember(matchList, match);
  matchEmitter.emit({ userId: getMemberId(match), match });
}

export function closeMatchSheet(): void {
  const { matches, isOpen } = useMatchSheetStore.getState();
  if (!isOpen) return;
  useMatchSheetStore.setState({ isOpen: false });
  matches.forEach(({ id }) => seenMatchOutbox.enqueue({ matchId: id }));
}

export function removeMatch(userId: string): void {
  removeMember(matchList, userId);
  const remainingMatches = useMatchSheetStore.getState().matches.filter((match) => getMemberId(match) !== userId);
  useMatchSheetStore.setState(remainingMatches.length > 0 ? { matches: remainingMatches } : { isOpen: false });
  matchEmitter.emit({ userId, match: null });
}

async function announceUnseenMatches(): Promise<void> {
  try {
    const { items } = await fetchUnseenMatches();
    items.reverse().forEach(announceMatch);
  } catch (error) {
    // The matches stay unseen on the server, so the next reconnection finds them.
    if (!(error instanceof ApiError)) throw error;
  }
}

export function subscribeToMatchEvents(): void {
  subscribe('match.new', ({ match }) => announceMatch(match));
  subscribe('match.removed', ({ userId }) => removeMatch(userId));
  onMemberRemoved(removeMatch);
  onResync(() => void announceUnseenMatches());
}
