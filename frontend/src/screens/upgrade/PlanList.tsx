import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { planValues, type Plan } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Skeleton } from '../../components/Skeleton';
import { planOffers } from '../../store/billingStore';
import { radii, spacing } from '../../theme';
import { PLAN_ROW_HEIGHT, PlanRow } from './PlanRow';
import { UpgradeNotice } from './UpgradeNotice';

interface PlanListProps {
  selectedPlan: Plan | undefined;
  isDisabled: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanList({ selectedPlan, isDisabled, onSelect }: PlanListProps): ReactElement {
  const { value: offers, error } = planOffers.useStore();

  if (offers === null && error !== null) {
    return (
      <UpgradeNotice icon="cloud-offline-outline" title="We couldn’t load the plans" body="The store isn’t answering.">
        <Button label="Try again" icon="refresh" variant="secondary" onPress={() => void planOffers.refresh()} />
      </UpgradeNotice>
    );
  }
  if (offers?.length === 0) {
    return (
      <UpgradeNotice
        icon="storefront-outline"
        title="Purchases are unavailable"
        body="Gold can’t be bought in this version of Porchlight. Browsing, matching and messaging are always free."
      />
    );
  }
  return (
    <View style={styles.list}>
      <AppText variant="overline" color="textMuted" role="heading">
        Choose a plan
      </AppText>
      {offers === null ? (
        <View accessible role="progressbar" aria-label="Loading plans" style={styles.list}>
          {planValues.map((plan) => (
            <Skeleton key={plan} height={PLAN_ROW_HEIGHT} radius={radii.md} />
          ))}
        </View>
      ) : (
        <View role="radiogroup" aria-label="Plans" style={styles.list}>
          {offers.map((offer) => (
            <PlanRow
              key={offer.plan}
              offer={offer}
              isSelected={offer.plan === selectedPlan}
              isDisabled={isDisabled}
              onPress={() => onSelect(offer.plan)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
