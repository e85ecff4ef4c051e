import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CityLocation } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { LightStatusBar } from '../../components/LightStatusBar';
import { useCityStore } from '../../store/cityStore';
import { colors, radii, sizes, spacing, withOpacity } from '../../theme';
import { CITY_LOCATIONS } from './cityLocations';

const STATUS_BAR_SHADE_COLORS = [colors.backdrop, withOpacity(colors.heading, 0)] as const;

export function CityHeader({ location }: { location: CityLocation }): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isJoined = useCityStore((state) => state.connection.status === 'joined');
  const otherCount = useCityStore((state) => state.members.length);

  return (
    <View style={styles.header}>
      <LightStatusBar />
      <LinearGradient colors={STATUS_BAR_SHADE_COLORS} style={{ height: insets.top + spacing.sm }} />
      <View style={styles.capsule}>
        <IconButton icon="chevron-back" label="Back" variant="onDark" onPress={() => navigation.goBack()} />
        <View style={styles.text}>
          <AppText variant="nameSmall" role="heading" color="surface" numberOfLines={1}>
            {CITY_LOCATIONS[location].name}
          </AppText>
          <AppText variant="captionStrong" color="accentOnDark">
            {isJoined ? `${otherCount + 1} here` : 'Connecting…'}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    padding: spacing.xs,
    paddingRight: spacing.xl,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  text: { flexShrink: 1 },
});
