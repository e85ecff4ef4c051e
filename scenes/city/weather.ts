const LIGHTNING_INTERVAL_SECONDS = 8;
const LIGHTNING_DURATION_SECONDS = 1.3;

export interface Weather {
  roll: number;
  pitch: number;
  /** The brightness of the lightning, from 0 to 1. */
  flash: number;
  /** The clock of the waves and the rain. */
  animationSeconds: number;
}

/** Returns the storm at `timeSeconds`. Reduced motion levels the deck, stops the lightning and slows the rest. */
export function getWeather(timeSeconds: number, isReducedMotion: boolean): Weather {
  if (isReducedMotion) {
    return { roll: 0, pitch: 0, flash: 0, animationSeconds: timeSeconds * 0.25 };
  }
  // One fading flash per strike, with no flicker, stays below the photosensitivity limit of three flashes a second.
  const strikeAge = timeSeconds % LIGHTNING_INTERVAL_SECONDS;
  return {
    roll: Math.sin(timeSeconds * 0.7) * 0.065,
    pitch: Math.sin(timeSeconds * 0.52 + 1) * 0.028,
    flash: Math.max(1 - strikeAge / LIGHTNING_DURATION_SECONDS, 0),
    animationSeconds: timeSeconds,
  };
}
