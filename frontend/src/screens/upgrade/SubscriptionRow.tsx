import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../components/SettingsRow';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useMe } from '../../store/sessionStore';
import { formatSubscriptionDate } from '../../utils/plans';

export function SubscriptionRow(): ReactElement {
  const navigation = useNavigation();
  const { isUpgraded, subscription } = useMe();
  const isNarrow = useIsNarrowScreen();
  return (
    <SettingsRow
      icon="sparkles-outline"
      tone="upgrade"
      label="Porchlight Gold"
      value={isUpgraded && subscription ? formatSubscriptionDate(subscription) : 'See plans'}
      isValueBelow={isNarrow}
      onPress={() => navigation.navigate('Upgrade')}
    />
  );
}
