import type { Verdict } from '../../api/generated/schema';

/** The drag distance, in points, at which releasing the card gives a verdict. */
export const VERDICT_DISTANCE = 110;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.12;
const MIN_FLICK_DISTANCE = 24;

/** Returns the verdict of a drag that ends at `translationX` with `velocityX`, or null if the card should return. */
export function getDragVerdict(translationX: number, velocityX: number): Verdict | null {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  if (translationX >= MIN_FLICK_DISTANCE && projectedX >= VERDICT_DISTANCE) return 'hot';
  if (translationX <= -MIN_FLICK_DISTANCE && projectedX <= -VERDICT_DISTANCE) return 'not';
  return null;
}

export function getVerdictDirection(verdict: Verdict): number {
  'worklet';
  return verdict === 'hot' ? 1 : -1;
}
