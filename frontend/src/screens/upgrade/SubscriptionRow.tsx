import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { useMe } from '../../store/sessionStore';
import { formatSubscriptionDate } from '../../utils/plans';

export function SubscriptionRow(): ReactElement {
  const navigation = useNavigation();
  const { isUpgraded, subscription } = useMe();
  return (
    <SettingsRow
      icon="sparkles-outline"
      tone="upgrade"
      label="Porchlight Gold"
      value={isUpgraded && subscription ? formatSubscriptionDate(subscription) : 'See plans'}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
