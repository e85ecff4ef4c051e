import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { CityLocation } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { useFontScale } from '../../hooks/useFontScale';
import { colors, radii, spacing, stateStyles, withOpacity } from '../../theme';
import { CITY_LOCATIONS } from './cityLocations';

const MIN_HEIGHT = 72;
/** Wraps the name, which keeps it clear of the banner's subject. */
const SMALL_NAME_WIDTH = 96;
const SHADE_COLORS = [withOpacity(colors.heading, 0), withOpacity(colors.heading, 0.6)] as const;

interface CityTileProps {
  location: CityLocation;
  memberCount: number;
  isLarge?: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function CityTile({ location, memberCount, isLarge = false, isDisabled, onPress }: CityTileProps): ReactElement {
  const { name, banner, bannerPosition } = CITY_LOCATIONS[location];
  const fontScale = useFontScale();
  const countLabel = `${memberCount} here`;
  return (
    <Pressable
      role="button"
      aria-label={memberCount > 0 ? `${name}, ${countLabel}` : name}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { minHeight: MIN_HEIGHT * fontScale },
        isLarge && styles.largeTile,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <Image source={banner} contentPosition={isLarge ? bannerPosition : 'left'} style={StyleSheet.absoluteFill} />
      <LinearGradient colors={SHADE_COLORS} locations={[0.4, 1]} style={StyleSheet.absoluteFill} />
      {memberCount > 0 && <Pill label={countLabel} tone="dark" dotColor="accentOnDark" style={styles.count} />}
      <AppText
        variant={isLarge ? 'name' : 'nameSmall'}
        color="surface"
        style={!isLarge && { maxWidth: SMALL_NAME_WIDTH * fontScale }}
      >
        {name}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.heading,
  },
  largeTile: { paddingVertical: spacing.md },
  count: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
