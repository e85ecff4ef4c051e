import { DirectionalLight } from 'three';

import type { Triple } from '../../engine/GeometryBuilder';

export function createDirectionalLight(color: string, intensity: number, position: Triple): DirectionalLight {
  const light = new DirectionalLight(color, intensity);
  light.position.set(...position);
  return light;
}

/** Renders the shadows of `light` once, within `extent` metres of the origin. Only static scenery casts them. */
export function enableStaticShadows(light: DirectionalLight, extent: number): void {
  light.castShadow = true;
  const { shadow } = light;
  shadow.mapSize.set(2048, 2048);
  Object.assign(shadow.camera, { left: -extent, right: extent, top: extent, bottom: -extent, far: 160 });
  shadow.normalBias = 0.08;
  shadow.radius = 2;
  shadow.autoUpdate = false;
  shadow.needsUpdate = true;
}
