import * as Haptics from 'expo-haptics';
import { useEffect, useState } from 'react';

import type { SearchResult, Verdict } from '../../api/generated/schema';
import type { CachedListResult } from '../../hooks/useCachedList';
import { useSearchResults } from '../../hooks/useSearchResults';
import { getMemberId } from '../../store/memberLists';
import { candidateList, saveSwipe, undoLastSwipe, useSwipeStore, type Swipe } from '../../store/swipeStore';
import { durationsMs } from '../../theme';
import type { CardPosition } from './useCardMotion';

const PREFETCH_CARD_COUNT = 8;

interface DeckCard {
  candidate: SearchResult;
  position: CardPosition;
  undoneVerdict: Verdict | null;
}

interface SwipeDeck {
  list: CachedListResult<SearchResult>;
  /** From back to front. */
  cards: DeckCard[];
  canUndo: boolean;
  rateCandidate(candidate: SearchResult, verdict: Verdict): void;
  undoSwipe(): void;
}

/** A verdict is saved at once and its card leaves afterwards, so that an animation never delays the next verdict. */
export function useSwipeDeck(): SwipeDeck {
  const list = useSearchResults(candidateList);
  const lastSwipe = useSwipeStore((state) => state.lastSwipe);
  const [leavingSwipes, setLeavingSwipes] = useState<Swipe[]>([]);
  const [undoneSwipe, setUndoneSwipe] = useState<Swipe | null>(null);
  const { items, nextCursor, activeRequest, failure } = list;

  const shouldPrefetch = items.length <= PREFETCH_CARD_COUNT && nextCursor !== null;
  useEffect(() => {
    if (shouldPrefetch && activeRequest === null && failure === null) void candidateList.loadMore();
  }, [shouldPrefetch, activeRequest, failure]);

  useEffect(() => {
    if (leavingSwipes.length === 0) return undefined;
    const timer = setTimeout(() => setLeavingSwipes([]), durationsMs.medium);
    return () => clearTimeout(timer);
  }, [leavingSwipes]);

  function rateCandidate(candidate: SearchResult, verdict: Verdict): void {
    // A button and the gesture can both end on one card.
    if (!candidateList.getState().items.some((item) => getMemberId(item) === getMemberId(candidate))) return;
    void Haptics.impactAsync(
      verdict === 'hot' ? Haptics.ImpactFeedbackStyle.Medium : Haptics.ImpactFeedbackStyle.Light,
    );
    setLeavingSwipes((swipes) => [...swipes.slice(-1), { candidate, verdict }]);
    setUndoneSwipe(null);
    saveSwipe({ candidate, verdict });
  }

  function undoSwipe(): void {
    setLeavingSwipes([]);
    setUndoneSwipe(lastSwipe);
    undoLastSwipe();
  }

  const unratedCards = items.slice(0, 2).map((candidate, index): DeckCard => {
    const undoneVerdict = candidate === undoneSwipe?.candidate ? undoneSwipe.verdict : null;
    return { candidate, position: index === 0 ? 'top' : 'next', undoneVerdict };
  });
  const leavingCards = leavingSwipes
    .filter(({ candidate }) => !unratedCards.some((card) => getMemberId(card.candidate) === getMemberId(candidate)))
    .map(({ candidate, verdict }): DeckCard => ({ candidate, position: verdict, undoneVerdict: null }));

  return {
    list,
    cards: [...leavingCards, ...unratedCards].reverse(),
    canUndo: lastSwipe !== null,
    rateCandidate,
    undoSwipe,
  };
}
