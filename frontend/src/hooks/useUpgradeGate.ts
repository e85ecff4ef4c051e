import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { setPendingUpgradeAction } from '../store/pendingUpgradeAction';
import { getMe, useAccountStore } from '../store/sessionStore';
import type { UpgradeFeature } from '../utils/upgradeFeatures';

interface UpgradeGate {
  isUpgraded: boolean;
  /** Runs `action` for an upgraded member. Otherwise opens Upgrade, which returns here and runs it after a purchase. */
  requireUpgrade: (feature: UpgradeFeature, action?: () => void) => void;
}

export function useUpgradeGate(): UpgradeGate {
  const navigation = useNavigation();
  const isUpgraded = useAccountStore(({ me }) => me?.isUpgraded ?? false);

  const requireUpgrade = useCallback(
    (feature: UpgradeFeature, action?: () => void) => {
      if (getMe()?.isUpgraded) {
        action?.();
      } else {
        setPendingUpgradeAction(action ?? null);
        navigation.navigate('Upgrade', { feature });
      }
    },
    [navigation],
  );

  return { isUpgraded, requireUpgrade };
}
