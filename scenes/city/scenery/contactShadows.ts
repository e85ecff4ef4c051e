import { InstancedMesh, MeshBasicMaterial, PlaneGeometry } from 'three';

import { createRadialTexture } from './textures';

/** Above every decal that lies on the ground. */
const SHADOW_HEIGHT = 0.07;

/** Creates `count` soft shadows on the ground, each 1 metre across until its instance matrix scales it. */
export function createContactShadows(count: number): InstancedMesh {
  const geometry = new PlaneGeometry().rotateX(-Math.PI / 2).translate(0, SHADOW_HEIGHT, 0);
  const material = new MeshBasicMaterial({
    map: createRadialTexture(),
    color: '#140c1c',
    opacity: 0.6,
    transparent: true,
    depthWrite: false,
  });
  return new InstancedMesh(geometry, material, count);
}
