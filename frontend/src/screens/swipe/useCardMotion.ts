import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Verdict } from '../../api/generated/schema';
import { durationsMs } from '../../theme';
import { getDragVerdict, getVerdictDirection, VERDICT_DISTANCE } from './swipeGesture';

const DRAG_THRESHOLD = 8;
const DRAG_ROTATION_DEGREES = 5;
const DRAG_SCALE = 0.97;
const NEXT_CARD_ROTATION_DEGREES = -3;
const NEXT_CARD_SCALE = 0.95;
/** In screen widths; a rotated card needs more than one to leave the screen. */
const EXIT_DISTANCE = 1.4;

/** A verdict is the position of a card that is leaving toward that side. */
export type CardPosition = 'next' | 'top' | Verdict;

interface CardMotionOptions {
  position: CardPosition;
  /** The side that the card enters from, after an undo. */
  undoneVerdict: Verdict | null;
  onVerdict: (verdict: Verdict) => void;
}

interface CardMotion {
  pan: PanGesture;
  offsetX: SharedValue<number>;
  cardStyle: AnimatedStyle<ViewStyle>;
  detailStyle: AnimatedStyle<ViewStyle>;
}

/** Moves a card on the UI thread. JavaScript hears only of the verdict. */
export function useCardMotion({ position, undoneVerdict, onVerdict }: CardMotionOptions): CardMotion {
  const exitX = useSafeAreaFrame().width * EXIT_DISTANCE;
  const offsetX = useSharedValue(undoneVerdict === null ? 0 : getVerdictDirection(undoneVerdict) * exitX);
  const depth = useSharedValue(position === 'next' ? 1 : 0);

  useEffect(() => {
    const timing = { duration: durationsMs.medium };
    const isLeaving = position === 'hot' || position === 'not';
    depth.set(withTiming(position === 'next' ? 1 : 0, timing));
    offsetX.set(withTiming(isLeaving ? getVerdictDirection(position) * exitX : 0, timing));
  }, [position, exitX, depth, offsetX]);

  const pan = Gesture.Pan()
    .withTestId(`swipe-${position}`)
    .enabled(position === 'top')
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const verdict = isCompleted ? getDragVerdict(translationX, velocityX) : null;
      if (verdict === null) {
        offsetX.set(withSpring(0));
      } else {
        offsetX.set(withTiming(getVerdictDirection(verdict) * exitX, { duration: durationsMs.medium }));
        scheduleOnRN(onVerdict, verdict);
      }
    });

  const cardStyle = useAnimatedStyle(() => {
    const progress = offsetX.get() / VERDICT_DISTANCE;
    const rotationDegrees = progress * DRAG_ROTATION_DEGREES + depth.get() * NEXT_CARD_ROTATION_DEGREES;
    const dragScale = interpolate(Math.abs(progress), [0, 1], [1, DRAG_SCALE], 'clamp');
    return {
      transform: [
        { translateX: offsetX.get() },
        { rotate: `${rotationDegrees}deg` },
        { scale: dragScale * interpolate(depth.get(), [0, 1], [1, NEXT_CARD_SCALE]) },
      ],
    };
  });
  const detailStyle = useAnimatedStyle(() => ({ opacity: 1 - depth.get() }));

  return { pan, offsetX, cardStyle, detailStyle };
}
