import type { Direction } from './game';

export const SWIPE_THRESHOLD_PIXELS = 24;

/** Returns the direction of a drag by (`deltaX`, `deltaY`) screen pixels, or null if it is too short for a swipe. */
export function getSwipeDirection(deltaX: number, deltaY: number): Direction | null {
  if (Math.hypot(deltaX, deltaY) < SWIPE_THRESHOLD_PIXELS) {
    return null;
  }
  if (Math.abs(deltaX) > Math.abs(deltaY)) {
    return deltaX > 0 ? 'right' : 'left';
  }
  return deltaY > 0 ? 'backward' : 'forward';
}
