import { isAfter } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { hasErrorCode } from '../../api/ApiError';
import { formatAvailability, getErrorText } from '../../api/errorText';
import type { PromotionKind, PromotionOverview } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useIsOnline } from '../../store/connectivityStore';
import { startPromotion } from '../../store/promotionStore';
import { spacing } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { confirmAction } from '../../utils/dialog';
import { showToast } from '../../utils/toast';
import { formatPromotionDuration, formatRemainingTime, PROMOTIONS } from './promotionTexts';

interface PromotionCardProps {
  kind: PromotionKind;
  overview: PromotionOverview;
  now: Date;
  style?: StyleProp<ViewStyle>;
}

/** Returns `timestamp` if it is later than `now`: a cached overview can be older than its deadlines. */
function keepIfFuture(timestamp: string | null, now: Date): string | null {
  return timestamp !== null && isAfter(timestamp, now) ? timestamp : null;
}

function confirmBoostDuringSpotlight(): Promise<boolean> {
  return confirmAction({
    title: 'You’re already in the Spotlight',
    body: 'It puts you ahead of every Boost, so this one would add little. You can save it for later.',
    confirmLabel: 'Boost anyway',
    cancelLabel: 'Save it',
  });
}

export function PromotionCard({ kind, overview, now, style }: PromotionCardProps): ReactElement {
  const { name, icon, effect } = PROMOTIONS[kind];
  const status = overview[kind];
  const endsAt = keepIfFuture(status.endsAt, now);
  const availableAt = keepIfFuture(status.availableAt, now);
  const isOnline = useIsOnline();
  const [isStarting, setIsStarting] = useState(false);

  function showNextDate(nextAvailableAt: string): void {
    void confirmAction({
      title: endsAt === null ? `You’ve used your ${name}` : `Your ${name} is on`,
      body: `Your next free ${name} is ready ${formatAvailability(nextAvailableAt, now)}.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  }

  async function handleStart(): Promise<void> {
    const isOutranked = kind === 'boost' && keepIfFuture(overview.spotlight.endsAt, now) !== null;
    if (isOutranked && !(await confirmBoostDuringSpotlight())) return;
    setIsStarting(true);
    try {
      await startPromotion(kind);
    } catch (error) {
      if (hasErrorCode(error, 'promotion_limit_reached') && error.details.availableAt) {
        showNextDate(error.details.availableAt);
      } else {
        showToast(`Your ${name} didn’t start.`, { tone: 'error', detail: getErrorText(error) });
      }
    }
    setIsStarting(false);
  }

  function renderButton(): ReactElement {
    if (availableAt === null) {
      return (
        <Button
          label="Start"
          accessibilityLabel={`Start ${name}`}
          size="compact"
          isBusy={isStarting}
          isDisabled={!isOnline}
          onPress={() => void handleStart()}
        />
      );
    }
    const label = endsAt === null ? 'Used' : formatRemainingTime(endsAt, now);
    return (
      <Button
        label={label}
        accessibilityLabel={`${name}, ${label}`}
        size="compact"
        variant={endsAt === null ? 'secondary' : 'success'}
        icon={endsAt === null ? 'checkmark' : 'time-outline'}
        onPress={() => showNextDate(availableAt)}
        style={styles.statusButton}
      />
    );
  }

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <Icon name={icon} color="primary" />
        <AppText variant="name" role="heading" style={styles.name}>
          {name}
        </AppText>
      </View>
      <AppText variant="small" color="textMuted" style={styles.description}>
        {`${effect} for ${formatPromotionDuration(status.durationMinutes)}.`}
      </AppText>
      {renderButton()}
      <AppText variant="caption" color="textMuted" align="center">
        {availableAt === null
          ? `1 free ${status.intervalDays === 1 ? 'today' : 'this week'}`
          : `Next free on ${formatShortDate(availableAt, now)}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  description: { flexGrow: 1, marginTop: -spacing.xs },
  statusButton: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
