import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CityLocation } from '../../api/generated/schema';
import { GoldPill } from '../../components/GoldPill';
import { SectionHeader } from '../../components/SectionHeader';
import { useUpgradeGate } from '../../hooks/useUpgradeGate';
import { refreshCityCounts, useCityCountStore } from '../../store/cityStore';
import { confirmVisibility } from '../../store/confirmVisibility';
import { useIsOnline } from '../../store/connectivityStore';
import { spacing } from '../../theme';
import { CityTile } from './CityTile';

export const COUNT_REFRESH_INTERVAL_MS = 10_000;

/** The location picker, with its heading. */
export function CityTiles(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const memberCounts = useCityCountStore();
  const { isUpgraded, requireUpgrade } = useUpgradeGate();

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return undefined;
      void refreshCityCounts();
      const interval = setInterval(refreshCityCounts, COUNT_REFRESH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [isOnline]),
  );

  async function enterLocation(location: CityLocation): Promise<void> {
    if (await confirmVisibility('the city', 'your name')) navigation.navigate('City', { location });
  }

  function renderTile(location: CityLocation, isLarge = false): ReactElement {
    return (
      <CityTile
        location={location}
        memberCount={isOnline ? (memberCounts[location] ?? 0) : 0}
        isLarge={isLarge}
        isDisabled={!isOnline}
        onPress={() => requireUpgrade('city', () => void enterLocation(location))}
      />
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title="3D City"
        detail={isOnline ? undefined : 'Needs a connection'}
        trailing={<GoldPill isLocked={!isUpgraded} />}
      />
      <View style={styles.columns}>
        <View style={styles.column}>{renderTile('endless_city', true)}</View>
        <View style={styles.column}>
          {renderTile('toy_forest')}
          {renderTile('superyacht')}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.sm },
});
