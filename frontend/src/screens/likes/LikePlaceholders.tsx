import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gridStyles } from '../../components/grid/gridLayout';
import { Icon } from '../../components/Icon';
import { borderWidths, colors, iconSizes, opacities, radii, sizes, spacing } from '../../theme';
import { getSilhouettes } from './silhouetteArt';

export function LikePlaceholders({ count }: { count: number }): ReactElement {
  return (
    <View style={[gridStyles.content, gridStyles.staticRows, styles.grid]}>
      {getSilhouettes(count).map((silhouette, index) => (
        <View key={index} testID="like-placeholder" style={gridStyles.staticSlot}>
          <View style={styles.card}>
            <Image source={silhouette} style={StyleSheet.absoluteFill} />
            <View style={styles.bars}>
              <View style={[styles.bar, styles.nameBar]} />
              <View style={[styles.bar, styles.detailBar]} />
            </View>
            <View style={styles.lock}>
              <Icon name="lock-closed-outline" size={iconSizes.sm} color="upgradeAccent" />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingBottom: 0 },
  card: {
    aspectRatio: 173 / 182,
    flexDirection: 'row',
    alignItems: 'flex-end',
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.fill,
  },
  bars: { flex: 1, gap: spacing.xs },
  bar: { borderRadius: radii.full, backgroundColor: colors.surface },
  nameBar: { width: '70%', height: spacing.md, opacity: opacities.pressed },
  detailBar: { width: '45%', height: spacing.sm, opacity: opacities.disabled },
  lock: {
    width: sizes.rowTile,
    height: sizes.rowTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: borderWidths.thin,
    borderColor: colors.upgradeAccent,
    backgroundColor: colors.surface,
  },
});
