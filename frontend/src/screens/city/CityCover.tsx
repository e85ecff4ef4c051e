import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { CityLocation } from '../../api/generated/schema';
import { AppText } from '../../components/AppText';
import { colors, radii, sizes, spacing } from '../../theme';
import { CITY_LOCATIONS } from './cityLocations';

const PICTURE_WIDTH = 240;
const PICTURE_HEIGHT = 180;

/** Covers the scene until it has drawn its first frame. */
export function CityCover({ location }: { location: CityLocation }): ReactElement {
  const { banner, bannerPosition, loadingText } = CITY_LOCATIONS[location];
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Image source={banner} contentPosition={bannerPosition} aria-hidden style={styles.picture} />
      <AppText variant="quote" color="surface" align="center">
        {loadingText}
      </AppText>
      <ActivityIndicator color={colors.accentOnDark} aria-label="Loading" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: sizes.gutter,
    backgroundColor: colors.heading,
  },
  picture: { width: PICTURE_WIDTH, height: PICTURE_HEIGHT, borderRadius: radii.lg },
});
