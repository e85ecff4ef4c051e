import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoFrame } from '../../components/PhotoFrame';
import { MAIN_PHOTO_ASPECT_RATIO } from '../../components/profile/ProfileBody';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../theme';

export function ProfileSkeleton(): ReactElement {
  return (
    <View style={styles.page}>
      <PhotoFrame
        aspectRatio={MAIN_PHOTO_ASPECT_RATIO}
        caption={
          <View style={styles.caption}>
            <Skeleton width="50%" height={24} />
            <Skeleton width="70%" height={14} />
          </View>
        }
      >
        <Skeleton radius={0} style={StyleSheet.absoluteFill} />
      </PhotoFrame>
      <Skeleton height={100} radius={radii.xs} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
  caption: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
});
