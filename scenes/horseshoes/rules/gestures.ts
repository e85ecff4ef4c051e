import type { Aim } from './toss';

export const MIN_PULL_PIXELS = 16;
export const FULL_PULL_PIXELS = 200;
const FULL_DIRECTION_PIXELS = 140;

/**
 * Returns the aim of a drag by (`deltaX`, `deltaY`) screen pixels. Pulling down adds power, and the toss goes opposite
 * to the pull. The result is null below MIN_PULL_PIXELS, so that a tap or a drag back to the start tosses nothing.
 */
export function getAim(deltaX: number, deltaY: number): Aim | null {
  if (deltaY < MIN_PULL_PIXELS) {
    return null;
  }
  return {
    direction: Math.min(Math.max(-deltaX / FULL_DIRECTION_PIXELS, -1), 1),
    power: Math.min((deltaY - MIN_PULL_PIXELS) / (FULL_PULL_PIXELS - MIN_PULL_PIXELS), 1),
  };
}
