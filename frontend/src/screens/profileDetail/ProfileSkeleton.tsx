import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoFrameSkeleton } from '../../components/profile/PhotoFrameSkeleton';
import { MAIN_PHOTO_ASPECT_RATIO } from '../../components/profile/ProfileBody';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../theme';

export function ProfileSkeleton(): ReactElement {
  return (
    <View style={styles.page}>
      <PhotoFrameSkeleton aspectRatio={MAIN_PHOTO_ASPECT_RATIO} />
      <Skeleton height={100} radius={radii.xs} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
});
