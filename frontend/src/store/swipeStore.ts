import { fetchSwipeCandidates } from '../api/discover';
import type { SearchResult, Verdict } from '../api/generated/schema';
import { createCachedList } from './cachedList';
import { getActiveFilters, onSearchChange } from './filterStore';
import { onMatchChange } from './matchStore';
import { getMemberId, prependMember, reloadList, removeMember } from './memberLists';
import { onMemberRemoved } from './memberRemoval';
import { createMemberStore } from './memberStore';
import { getPendingVerdicts, onVerdictChange, rateMember, withdrawVerdict } from './verdictStore';

export interface Swipe {
  candidate: SearchResult;
  verdict: Verdict;
}

/** `lastSwipe` is the one that can be undone. */
export const useSwipeStore = createMemberStore<{ lastSwipe: Swipe | null }>({ lastSwipe: null });

/** The unrated members, top card first. */
export const candidateList = createCachedList<SearchResult>({
  name: 'swipeCandidates',
  async fetchPage(cursor) {
    // Read before the request: a verdict that is acknowledged meanwhile may still be missing from its snapshot.
    const pendingVerdicts = getPendingVerdicts();
    const page = await fetchSwipeCandidates({ ...getActiveFilters(), cursor });
    return { ...page, items: page.items.filter((item) => !pendingVerdicts.get(getMemberId(item))) };
  },
  getItemId: getMemberId,
});

export function saveSwipe(swipe: Swipe): void {
  rateMember(swipe.candidate.profile, swipe.verdict);
  useSwipeStore.setState({ lastSwipe: swipe });
}

export function undoLastSwipe(): void {
  const { lastSwipe } = useSwipeStore.getState();
  if (lastSwipe === null) return;
  withdrawVerdict(lastSwipe.candidate.profile);
  prependMember(candidateList, lastSwipe.candidate);
}

function dropCandidate(userId: string): void {
  removeMember(candidateList, userId);
  const { lastSwipe } = useSwipeStore.getState();
  if (lastSwipe !== null && getMemberId(lastSwipe.candidate) === userId) useSwipeStore.setState({ lastSwipe: null });
}

export function subscribeToSwipeEvents(): void {
  onSearchChange(() => reloadList(candidateList));
  onMemberRemoved(dropCandidate);
  onMatchChange(({ userId }) => dropCandidate(userId));
  onVerdictChange(({ userId }) => dropCandidate(userId));
}
