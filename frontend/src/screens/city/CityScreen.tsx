import { useEffect, type ReactElement } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { getErrorText } from '../../api/errorText';
import { type EmptyStateProps } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScrollingEmptyState } from '../../components/ScrollingEmptyState';
import { StackHeader } from '../../components/StackHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { enterCity, leaveCity, rejoinCity, useCityStore, type CityConnection } from '../../store/cityStore';
import { useIsOnline } from '../../store/connectivityStore';
import { refreshMe, useMe } from '../../store/sessionStore';
import { CITY_LOCATIONS } from './cityLocations';
import { CityScene } from './CityScene';

const OFFLINE_NOTICE: EmptyStateProps = {
  art: 'offline',
  title: 'You’re offline',
  body: 'The city needs a connection. We’ll save your spot until you’re back.',
};
const JOINED_ELSEWHERE_NOTICE: EmptyStateProps = {
  art: 'location',
  title: 'You’re here on another device',
  body: 'The city lets you in on one phone at a time.',
  action: { label: 'Continue here', onPress: rejoinCity },
};

function isUpgradeRequired(connection: CityConnection): boolean {
  if (connection.status === 'refused') return hasErrorCode(connection.error, 'upgrade_required');
  return connection.status === 'removed' && connection.reason === 'upgrade_required';
}

export function CityScreen({ navigation, route }: StackScreenProps<'City'>): ReactElement {
  const { location } = route.params;
  const { isUpgraded } = useMe();
  const isOnline = useIsOnline();
  const connection = useCityStore((state) => state.connection);
  const hasUpgradeEnded = isUpgradeRequired(connection);

  useEffect(() => {
    if (!isUpgraded) return undefined;
    enterCity(location);
    return leaveCity;
  }, [isUpgraded, location]);

  useEffect(() => {
    if (hasUpgradeEnded) void refreshMe();
  }, [hasUpgradeEnded]);

  function getNotice(): EmptyStateProps | null {
    if (!isUpgraded || hasUpgradeEnded) {
      return {
        art: 'permission',
        title: 'The city is part of Gold',
        body: 'Stroll, chat and play with other members in three live 3D places.',
        action: { label: 'Upgrade to Gold', onPress: () => navigation.navigate('Upgrade', { feature: 'city' }) },
      };
    }
    if (!isOnline) return OFFLINE_NOTICE;
    if (connection.status === 'removed') return JOINED_ELSEWHERE_NOTICE;
    if (connection.status === 'refused') {
      const action = { label: 'Try again', onPress: rejoinCity };
      return { art: 'error', title: 'We couldn’t get you in', body: getErrorText(connection.error), action };
    }
    return null;
  }

  const notice = getNotice();
  if (notice === null) return <CityScene location={location} />;
  return (
    <Screen>
      <StackHeader title={CITY_LOCATIONS[location].name} />
      <ScrollingEmptyState {...notice} />
    </Screen>
  );
}
