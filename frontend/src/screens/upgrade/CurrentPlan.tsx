import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OwnSubscription } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';
import { formatLongDate } from '../../utils/dates';
import { PLANS } from '../../utils/plans';
import { UpgradeNotice } from './UpgradeNotice';

function renderStatus({ plan, status, periodEnd }: OwnSubscription): ReactElement {
  const date = formatLongDate(periodEnd);
  if (status === 'grace') {
    const body = `The store couldn’t renew your plan. Update your payment method by ${date} to keep Gold.`;
    return <UpgradeNotice icon="alert-circle-outline" tone="tint" title="Payment needed" body={body} />;
  }
  if (status === 'cancelled') {
    const body = `You keep everything in Gold until ${date}, and you won’t be charged again.`;
    return <UpgradeNotice icon="time-outline" title={`${PLANS[plan].name}, canceled`} body={body} />;
  }
  const body = `Renews on ${date}. If you cancel, you keep Gold until then.`;
  return <UpgradeNotice icon="sparkles-outline" title={`${PLANS[plan].name} of Gold`} body={body} />;
}

export function CurrentPlan({ subscription }: { subscription: OwnSubscription }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textMuted" role="heading">
        Your plan
      </AppText>
      {renderStatus(subscription)}
      <AppText variant="small" color="textMuted">
        Gold also includes a Boost every day. Start it from My profile.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
