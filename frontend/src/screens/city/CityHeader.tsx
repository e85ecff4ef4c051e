import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CityLocation } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { Pill } from '../../components/Pill';
import { useCityStore } from '../../store/cityStore';
import { colors, sizes, spacing, withOpacity } from '../../theme';
import { CITY_LOCATIONS } from './cityLocations';

const SHADE_COLORS = [colors.scrim, colors.backdrop, withOpacity(colors.heading, 0)] as const;

export function CityHeader({ location }: { location: CityLocation }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isJoined = useCityStore((state) => state.connection.status === 'joined');
  const otherCount = useCityStore((state) => state.members.length);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <LightStatusBar />
      <LinearGradient colors={SHADE_COLORS} locations={[0, 0.55, 1]} style={[StyleSheet.absoluteFill, styles.shade]} />
      <IconButton icon="chevron-back" label="Back" variant="onDark" onPress={() => navigation.goBack()} />
      <AppText variant="name" role="heading" color="surface" numberOfLines={2} style={styles.title}>
        {CITY_LOCATIONS[location].name}
      </AppText>
      <View aria-live="polite">
        {isJoined ? (
          <Pill label={`${otherCount + 1} here`} tone="dark" dotColor="accentOnDark" />
        ) : (
          <Pill label="Connecting…" tone="light" icon="sync-outline" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xxxl,
    pointerEvents: 'box-none',
  },
  shade: { pointerEvents: 'none' },
  title: { flex: 1 },
});
