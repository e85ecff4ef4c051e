import type { ViewStyle } from 'react-native';
import { cubicBezier, type CSSAnimationProperties } from 'react-native-reanimated';

export const durationsMs = { short: 150, medium: 250, spring: 500, long: 900 } as const;

export const easings = {
  decelerate: cubicBezier(0.2, 0.8, 0.2, 1),
  overshoot: cubicBezier(0.34, 1.56, 0.64, 1),
} as const;

function createTilt(offsetX: number, rotationDegrees: number): CSSAnimationProperties<ViewStyle> {
  return {
    animationName: {
      from: { opacity: 0, transform: [{ translateX: offsetX }, { rotate: `${rotationDegrees}deg` }] },
      to: { opacity: 1, transform: [{ translateX: 0 }, { rotate: '0deg' }] },
    },
    animationDuration: durationsMs.spring,
    animationTimingFunction: easings.overshoot,
  };
}

/** Keyframe animations for MotionView. None keeps its last keyframe: a view ends in its own style. */
export const animations = {
  fadeIn: {
    animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
    animationDuration: durationsMs.medium,
  },
  slideUp: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: 16 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: durationsMs.medium,
    animationTimingFunction: easings.decelerate,
  },
  scaleIn: {
    animationName: { from: { opacity: 0, transform: [{ scale: 0.3 }] }, to: { opacity: 1, transform: [{ scale: 1 }] } },
    animationDuration: durationsMs.spring,
    animationTimingFunction: easings.overshoot,
  },
  /** Set `transformOrigin` to the edge that stays fixed. */
  scaleInX: {
    animationName: { from: { transform: [{ scaleX: 0.05 }] }, to: { transform: [{ scaleX: 1 }] } },
    animationDuration: durationsMs.medium,
    animationTimingFunction: easings.decelerate,
  },
  tiltInFromLeft: createTilt(-90, -14),
  tiltInFromRight: createTilt(90, 14),
  /** For a view whose own opacity is 0. */
  floatUp: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: 0 }, { scale: 0.4 }] },
      '35%': { opacity: 1, transform: [{ translateY: -72 }, { scale: 1.15 }] },
      to: { opacity: 0, transform: [{ translateY: -150 }, { scale: 0.9 }] },
    },
    animationDuration: durationsMs.long,
    animationTimingFunction: 'ease-out',
  },
  /** For a view whose own opacity is 0. */
  ripple: {
    animationName: {
      from: { opacity: 0.6, transform: [{ scale: 1 }] },
      to: { opacity: 0, transform: [{ scale: 1.6 }] },
    },
    animationDuration: 2 * durationsMs.long,
    animationTimingFunction: 'ease-out',
    animationIterationCount: 'infinite',
  },
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
    animationDuration: durationsMs.long,
    animationTimingFunction: 'ease-in-out',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
  swing: {
    animationName: {
      from: { transform: [{ rotate: '0deg' }] },
      to: { transform: [{ rotate: '3deg' }] },
    },
    animationDuration: durationsMs.long,
    animationTimingFunction: 'ease-in-out',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
} satisfies Record<string, CSSAnimationProperties<ViewStyle>>;

export type AnimationName = keyof typeof animations;
