import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SubscriptionStatus } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { ScreenFooter } from '../../components/ScreenFooter';
import type { PlanOffer } from '../../services/billing';
import { useHasUnfinishedPurchase } from '../../store/billingStore';
import { useIsOnline } from '../../store/connectivityStore';
import { useMe } from '../../store/sessionStore';
import { spacing } from '../../theme';
import { formatPrice, PLANS } from '../../utils/plans';
import { LinkRow } from './LinkRow';
import type { BillingActions } from './useBillingActions';

const MANAGE_LABELS: Record<SubscriptionStatus, string> = {
  active: 'Manage or cancel',
  grace: 'Update payment or cancel',
  cancelled: 'Resume or change plan',
  expired: 'Manage or cancel',
};

interface UpgradeFooterProps {
  selectedOffer: PlanOffer | undefined;
  actions: BillingActions;
}

export function UpgradeFooter({ selectedOffer, actions }: UpgradeFooterProps): ReactElement {
  const { isUpgraded, subscription } = useMe();
  const isOnline = useIsOnline();
  const hasUnfinishedPurchase = useHasUnfinishedPurchase();
  const isDisabled = !isOnline || actions.activeAction !== null;
  const restoreLink = {
    label: 'Restore purchase',
    isBusy: actions.activeAction === 'restore',
    onPress: actions.restore,
  };
  const manageLink = { label: 'Manage or cancel', isBusy: actions.activeAction === 'manage', onPress: actions.manage };

  function renderPurchase(offer: PlanOffer): ReactElement {
    const { name, period } = PLANS[offer.plan];
    const price = formatPrice(offer);
    return (
      <>
        <AppText variant="caption" color="textMuted" align="center" accessibilityLiveRegion="polite">
          {hasUnfinishedPurchase
            ? 'Gold starts as soon as this is confirmed. You won’t pay twice.'
            : `Renews at ${price} every ${period}. Cancel\u00a0anytime.`}
        </AppText>
        <Button
          label={hasUnfinishedPurchase ? 'Finishing your purchase' : `Get ${name} for ${price}`}
          isBusy={hasUnfinishedPurchase}
          isDisabled={isDisabled && !hasUnfinishedPurchase}
          onPress={() => actions.purchase(offer.plan)}
        />
      </>
    );
  }

  return (
    <ScreenFooter>
      <FieldError message={actions.errorText} />
      {!isUpgraded && selectedOffer && renderPurchase(selectedOffer)}
      {isUpgraded && subscription && (
        <Button
          label={MANAGE_LABELS[subscription.status]}
          variant={subscription.status === 'grace' ? 'primary' : 'secondary'}
          isBusy={actions.activeAction === 'manage'}
          isDisabled={isDisabled}
          onPress={actions.manage}
        />
      )}
      <LinkRow
        links={isUpgraded ? [restoreLink] : [restoreLink, manageLink]}
        isDisabled={isDisabled}
        style={styles.links}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
