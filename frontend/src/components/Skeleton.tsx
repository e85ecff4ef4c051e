import type { ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';

import { colors, radii } from '../theme';
import { MotionView } from './MotionView';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = radii.sm, style }: SkeletonProps): ReactElement {
  return (
    <MotionView
      aria-hidden
      animation="pulse"
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]}
    />
  );
}
