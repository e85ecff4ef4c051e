import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { animations, type AnimationName } from '../theme';

interface MotionViewProps extends ViewProps {
  /** Plays at mount and whenever it changes, so that a recycled list cell can turn it on and off with `null`. */
  animation: AnimationName | null;
  delayMs?: number;
}

function getAnimationStyle(animation: AnimationName, delayMs: number): CSSAnimationProperties<ViewStyle> {
  return { ...animations[animation], animationDelay: delayMs, animationFillMode: 'backwards' };
}

/** A View that plays one of the theme's animations on the UI thread, unless the system asks for reduced motion. */
export function MotionView({ animation, delayMs = 0, style, ...viewProps }: MotionViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animationStyle = animation !== null && !isMotionReduced && getAnimationStyle(animation, delayMs);
  return <Animated.View style={[style, animationStyle]} {...viewProps} />;
}
