import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { NoResultsState } from '../../components/filters/NoResultsState';
import { IconButton } from '../../components/IconButton';
import { ListStateView } from '../../components/ListStateView';
import { PhotoFrameSkeleton } from '../../components/profile/PhotoFrameSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { getMemberId } from '../../store/memberLists';
import { radii, sizes, spacing } from '../../theme';
import { SwipeCard } from './SwipeCard';
import { useSwipeDeck } from './useSwipeDeck';

export function SwipeDeck(): ReactElement {
  const { list, cards, canUndo, rateCandidate, undoSwipe } = useSwipeDeck();
  const paddingBottom = useTabBarInset();
  const [topCandidate] = list.items;
  const containerStyle = [styles.container, { paddingBottom }];

  // Without cards, a page that is still to come shows as the loading or error state and not as the end of the deck.
  const deckState = {
    ...list,
    isLoaded: list.isLoaded && list.nextCursor === null,
    failure: cards.length === 0 && list.failure ? { ...list.failure, request: 'refresh' as const } : list.failure,
  };

  return (
    <ListStateView
      list={deckState}
      isEmpty={cards.length === 0}
      errorTitle="We couldn’t load profiles"
      offlineDetail="We’ll send your choices when you’re back."
      skeleton={
        <View style={containerStyle}>
          <PhotoFrameSkeleton style={styles.cards} />
          <Skeleton height={sizes.button} radius={radii.lg} />
        </View>
      }
      empty={
        <>
          <NoResultsState exhaustedTitle="You’re all caught up" list={list} />
          {canUndo && (
            <Button
              label="Undo"
              icon="arrow-undo-outline"
              variant="textMuted"
              size="compact"
              onPress={undoSwipe}
              style={styles.emptyStateUndo}
            />
          )}
        </>
      }
    >
      <View style={containerStyle}>
        <View style={styles.cards}>
          {cards.map(({ candidate, ...cardProps }) => (
            <SwipeCard
              key={getMemberId(candidate)}
              profile={candidate.profile}
              onVerdict={(verdict) => rateCandidate(candidate, verdict)}
              {...cardProps}
            />
          ))}
        </View>
        <View style={styles.actions}>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            variant="square"
            isDisabled={!canUndo}
            onPress={undoSwipe}
          />
          <Button
            label="Not"
            icon="close"
            variant="secondary"
            onPress={() => topCandidate && rateCandidate(topCandidate, 'not')}
            style={styles.verdictButton}
          />
          <Button
            label="Hot"
            icon="flame-outline"
            onPress={() => topCandidate && rateCandidate(topCandidate, 'hot')}
            style={styles.verdictButton}
          />
        </View>
      </View>
    </ListStateView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xl, overflow: 'hidden', paddingHorizontal: sizes.gutter, paddingTop: spacing.lg },
  cards: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  verdictButton: { flex: 1 },
  emptyStateUndo: { alignSelf: 'center' },
});
