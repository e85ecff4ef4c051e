import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { PhotoFrame, type PhotoFrameProps } from '../PhotoFrame';
import { Skeleton } from '../Skeleton';

export function PhotoFrameSkeleton(frameProps: Pick<PhotoFrameProps, 'aspectRatio' | 'style'>): ReactElement {
  return (
    <PhotoFrame
      {...frameProps}
      caption={
        <View style={styles.caption}>
          <Skeleton width="50%" height={24} />
          <Skeleton width="70%" height={14} />
        </View>
      }
    >
      <Skeleton radius={0} style={StyleSheet.absoluteFill} />
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  caption: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
});
