import type { Fog, Object3D } from 'three';

import type { Terrain } from '../movement';
import type { GroundPoint } from '../protocol';
import type { Kiosk } from '../scenery/kiosk';

export interface Frame {
  timeSeconds: number;
  frameSeconds: number;
  viewerPosition: GroundPoint;
}

/**
 * The ground of a location is at y = 0, and the disc of radius 5 around its origin, where the server spawns members,
 * is free of obstacles. Its walkable area lies within the server's LOCATION_BOUNDS.
 */
export interface CityLocation extends Terrain {
  root: Object3D;
  fog: Fog;
  kiosks: Kiosk[];
  update(frame: Frame): void;
  getCameraRoll?(): number;
}
