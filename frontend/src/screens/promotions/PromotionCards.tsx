import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { promotionKindValues } from '../../api/generated/schema';
import { RetryCard } from '../../components/RetryCard';
import { Skeleton } from '../../components/Skeleton';
import { useCachedValue } from '../../hooks/useCachedValue';
import { useServerNow } from '../../hooks/useServerNow';
import { promotionOverview } from '../../store/promotionStore';
import { radii, spacing } from '../../theme';
import { PromotionCard } from './PromotionCard';

const COUNTDOWN_INTERVAL_MS = 5_000;
const CARD_HEIGHT = 172;

export function PromotionCards(): ReactElement {
  const { value: overview, error } = useCachedValue(promotionOverview);
  const now = useServerNow(COUNTDOWN_INTERVAL_MS);

  if (overview === null && error !== null) {
    return <RetryCard title="We couldn’t load Boost and Spotlight." onRetry={promotionOverview.refresh} />;
  }
  return (
    <View style={styles.cards}>
      {promotionKindValues.map((kind) =>
        overview === null ? (
          <Skeleton key={kind} height={CARD_HEIGHT} radius={radii.lg} style={styles.skeleton} />
        ) : (
          <PromotionCard key={kind} kind={kind} overview={overview} now={now} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing.md },
  skeleton: { flex: 1 },
});
