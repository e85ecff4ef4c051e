import { DirectionalLight, Group, HemisphereLight, Mesh, MeshLambertMaterial, type BufferGeometry } from 'three';

import type { Triple } from '../engine/GeometryBuilder';

const SHADOW_MAP_SIZE = 1024;

const litMaterial = new MeshLambertMaterial({ vertexColors: true, flatShading: true });

/** Creates a flat-shaded mesh of the vertex-coloured `geometry` that casts and receives shadows. */
export function createLitMesh(geometry: BufferGeometry): Mesh {
  const mesh = new Mesh(geometry, litMaterial);
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
}

/** Creates warm evening light. Shadows fall within `shadowRadius` of the returned group's position. */
export function createEveningLight(sunPosition: Triple, shadowRadius: number): Group {
  const sun = new DirectionalLight('#ffeccb', 2.5);
  sun.position.set(...sunPosition);
  sun.castShadow = true;
  sun.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
  sun.shadow.normalBias = 0.04;
  sun.shadow.camera.left = -shadowRadius;
  sun.shadow.camera.right = shadowRadius;
  sun.shadow.camera.top = shadowRadius;
  sun.shadow.camera.bottom = -shadowRadius;
  sun.shadow.camera.far = 80;
  return new Group().add(sun, sun.target, new HemisphereLight('#e8ebff', '#e2cdb6', 2));
}
