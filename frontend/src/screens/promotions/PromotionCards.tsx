import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { promotionKindValues } from '../../api/generated/schema';
import { RetryCard } from '../../components/RetryCard';
import { Skeleton } from '../../components/Skeleton';
import { useCachedValue } from '../../hooks/useCachedValue';
import { useFontScale } from '../../hooks/useFontScale';
import { useServerNow } from '../../hooks/useServerNow';
import { promotionOverview } from '../../store/promotionStore';
import { radii, spacing } from '../../theme';
import { PromotionCard } from './PromotionCard';

const COUNTDOWN_INTERVAL_MS = 5_000;
const CARD_HEIGHT = 172;
/** With large text, two cards exceed the row and stack. */
const MIN_CARD_WIDTH = 130;

export function PromotionCards(): ReactElement {
  const { value: overview, error } = useCachedValue(promotionOverview);
  const now = useServerNow(COUNTDOWN_INTERVAL_MS);

  const cardStyle = { flexGrow: 1, flexBasis: MIN_CARD_WIDTH * useFontScale() };

  if (overview === null && error !== null) {
    return <RetryCard title="We couldn’t load Boost and Spotlight." onRetry={promotionOverview.refresh} />;
  }
  return (
    <View style={styles.cards}>
      {promotionKindValues.map((kind) =>
        overview === null ? (
          <Skeleton key={kind} height={CARD_HEIGHT} radius={radii.lg} style={cardStyle} />
        ) : (
          <PromotionCard key={kind} kind={kind} overview={overview} now={now} style={cardStyle} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
