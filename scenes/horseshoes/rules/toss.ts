import { createRandom, getRandomBetween, getRandomItem } from '../../engine/random';

export const MAX_WIND_SPEED = 10;
export const MIN_TOSS_DISTANCE = 4;
export const MAX_TOSS_DISTANCE = 11;
export const TOSS_POINTS = { ringer: 3, leaner: 2, close: 1, miss: 0 } as const;
export const SCORING_RADII = { ringer: 0.24, leaner: 0.5, close: 0.9 } as const;

const MAX_LATERAL_OFFSET = 2.2;
const DRIFT_PER_WIND_SPEED = 0.07;
const RELEASE_HEIGHT = 0.9;

export type TossResult = keyof typeof TOSS_POINTS;

/** Metres from the pitching line: `lateral` to the right, `distance` ahead. */
export interface GroundPoint {
  lateral: number;
  distance: number;
}

export interface Aim {
  /** From -1 (left) to 1 (right). */
  direction: number;
  /** From 0 (MIN_TOSS_DISTANCE) to 1 (MAX_TOSS_DISTANCE). */
  power: number;
}

export interface TossConditions {
  stake: GroundPoint;
  /** Miles per hour; positive values blow to the right. */
  windSpeed: number;
}

/** Returns the stake and wind of toss `tossIndex`. The first toss has no wind; later ones have more. */
export function getTossConditions(seed: number, tossIndex: number): TossConditions {
  const random = createRandom(seed + tossIndex * 7919);
  const maxWindSpeed = Math.min(tossIndex * 2, MAX_WIND_SPEED);
  const windStrength = Math.round(getRandomBetween(random, maxWindSpeed / 3, maxWindSpeed));
  return {
    stake: { lateral: getRandomBetween(random, -0.8, 0.8), distance: getRandomBetween(random, 6, 9) },
    windSpeed: windStrength === 0 ? 0 : getRandomItem(random, [windStrength, -windStrength]),
  };
}

/** Returns the horseshoe's position when the fraction `progress` of its flight is complete. */
export function getFlightPoint(aim: Aim, windSpeed: number, progress: number): GroundPoint & { height: number } {
  const landingDistance = MIN_TOSS_DISTANCE + aim.power * (MAX_TOSS_DISTANCE - MIN_TOSS_DISTANCE);
  const drift = windSpeed * DRIFT_PER_WIND_SPEED * progress ** 2;
  const arcHeight = 0.6 + aim.power * 0.9;
  return {
    lateral: aim.direction * MAX_LATERAL_OFFSET * progress + drift,
    distance: landingDistance * progress,
    height: RELEASE_HEIGHT * (1 - progress) + 4 * arcHeight * progress * (1 - progress),
  };
}

export function getTossResult(landing: GroundPoint, stake: GroundPoint): TossResult {
  const distance = Math.hypot(landing.lateral - stake.lateral, landing.distance - stake.distance);
  if (distance <= SCORING_RADII.ringer) {
    return 'ringer';
  }
  if (distance <= SCORING_RADII.leaner) {
    return 'leaner';
  }
  return distance <= SCORING_RADII.close ? 'close' : 'miss';
}
