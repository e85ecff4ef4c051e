import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OwnSubscription } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { SettingsCard } from '../../components/SettingsCard';
import { SettingsRow } from '../../components/SettingsRow';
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
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textMuted" role="heading">
        Your plan
      </AppText>
      {renderStatus(subscription)}
      <SettingsCard>
        <SettingsRow
          icon="heart-outline"
          tone="upgrade"
          label="Who likes you"
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Likes', params: { segment: 'likesYou' } }, { pop: true })
          }
        />
        <SettingsRow
          icon="eye-off-outline"
          tone="upgrade"
          label="Invisible browsing"
          onPress={() => navigation.navigate('Settings', undefined, { pop: true })}
        />
        <SettingsRow
          icon="flash-outline"
          tone="upgrade"
          label="Your daily Boost"
          onPress={() => navigation.navigate('MyProfile', undefined, { pop: true })}
        />
      </SettingsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
