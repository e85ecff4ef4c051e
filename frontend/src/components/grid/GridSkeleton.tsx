import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, spacing } from '../../theme';
import { Skeleton } from '../Skeleton';
import { CELL_CAPTION_HEIGHT, CELL_PHOTO_ASPECT_RATIO, gridStyles } from './gridLayout';

const CELL_COUNT = 6;

export function GridSkeleton(): ReactElement {
  return (
    <View style={[gridStyles.content, gridStyles.staticRows]}>
      {Array.from({ length: CELL_COUNT }, (_, index) => (
        <View key={index} style={gridStyles.staticSlot}>
          <View style={styles.cell}>
            <Skeleton radius={0} style={styles.photo} />
            <View style={styles.caption}>
              <Skeleton width="70%" height={14} />
              <Skeleton width="48%" height={10} />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  photo: { aspectRatio: CELL_PHOTO_ASPECT_RATIO },
  caption: { height: CELL_CAPTION_HEIGHT, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
});
