import type { GroundPoint } from '../../protocol';

export const BOW_Z = -19;
export const STERN_Z = 38;
export const HALF_BEAM = 6.6;
/** The deck narrows from here to the bow. */
const TAPER_START_Z = 3;
const RAIL_CLEARANCE = 0.65;

export function getHalfWidth(z: number): number {
  const taper = Math.max((TAPER_START_Z - z) / (TAPER_START_Z - BOW_Z), 0);
  return HALF_BEAM * (1 - taper ** 2.6);
}

export function clampToDeck(position: GroundPoint): GroundPoint {
  const z = Math.min(Math.max(position.z, BOW_Z + 1.5), STERN_Z - RAIL_CLEARANCE);
  const limit = getHalfWidth(z) - RAIL_CLEARANCE;
  return { x: Math.min(Math.max(position.x, -limit), limit), z };
}
