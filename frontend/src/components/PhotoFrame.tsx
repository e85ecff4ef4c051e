import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '../theme';

export interface PhotoFrameProps {
  /** The photo and its overlays, clipped to the photo's corners. */
  children: ReactNode;
  /** Rendered inside the frame, below the photo. */
  caption?: ReactNode;
  tape?: 'regular' | 'small' | 'none';
  rotationDegrees?: number;
  /** Width of the photo divided by its height. Without it, the photo fills the height given by `style`. */
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoFrame({
  children,
  caption,
  tape = 'regular',
  rotationDegrees = 0,
  aspectRatio,
  style,
}: PhotoFrameProps): ReactElement {
  return (
    <View style={[styles.frame, { transform: [{ rotate: `${rotationDegrees}deg` }] }, style]}>
      <View style={[styles.photo, aspectRatio === undefined ? styles.fill : { aspectRatio }]}>{children}</View>
      {caption}
      {tape !== 'none' && <View style={[styles.tape, styles[tape]]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.sm, borderRadius: radii.sm, backgroundColor: colors.white, ...shadows.raised },
  photo: { overflow: 'hidden', borderRadius: radii.xs, backgroundColor: colors.fill },
  fill: { flex: 1 },
  tape: {
    position: 'absolute',
    alignSelf: 'center',
    backgroundColor: colors.tape,
    transform: [{ rotate: '-4deg' }],
    pointerEvents: 'none',
  },
  regular: { top: -10, width: 72, height: 22 },
  small: { top: -8, width: 52, height: 18 },
});
