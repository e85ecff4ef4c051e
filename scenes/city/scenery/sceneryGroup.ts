import {
  AdditiveBlending,
  BufferAttribute,
  BufferGeometry,
  Group,
  Mesh,
  MeshBasicMaterial,
  MeshLambertMaterial,
  Points,
  PointsMaterial,
  type Object3D,
  type Vector3,
} from 'three';

import { createMatrix } from '../../engine/GeometryBuilder';
import type { Obstacle } from '../collision';
import { createContactShadows } from './contactShadows';
import type { LightPool, SceneryBuilder } from './SceneryBuilder';
import { createCanvasTexture, createRadialTexture, fillRadialFade } from './textures';

const LIGHT_MAP_PIXELS = 256;
const LIGHT_MAP_INTENSITY = 7;

export function createSolidMaterial(): MeshLambertMaterial {
  return new MeshLambertMaterial({ vertexColors: true, flatShading: true });
}

/** Bakes `lightPools` into a light map seen from above, which costs one texture read instead of many point lights. */
function applyLightPools(mesh: Mesh<BufferGeometry, MeshLambertMaterial>, lightPools: LightPool[], size: number): void {
  const pixelsPerMeter = LIGHT_MAP_PIXELS / size;
  mesh.material.lightMapIntensity = LIGHT_MAP_INTENSITY;
  mesh.material.lightMap = createCanvasTexture(LIGHT_MAP_PIXELS, LIGHT_MAP_PIXELS, (context) => {
    context.fillRect(0, 0, LIGHT_MAP_PIXELS, LIGHT_MAP_PIXELS);
    context.globalCompositeOperation = 'screen';
    context.translate(LIGHT_MAP_PIXELS / 2, LIGHT_MAP_PIXELS / 2);
    context.scale(pixelsPerMeter, pixelsPerMeter);
    for (const { x, z, radius, hexColor } of lightPools) {
      fillRadialFade(context, x, z, radius, hexColor);
    }
  });

  const positions = mesh.geometry.getAttribute('position');
  const coordinates = new BufferAttribute(new Float32Array(positions.count * 2), 2);
  for (let index = 0; index < positions.count; index += 1) {
    coordinates.setXY(index, 0.5 + positions.getX(index) / size, 0.5 - positions.getZ(index) / size);
  }
  mesh.geometry.setAttribute('uv', coordinates);
}

function createHalos(positions: Vector3[]): Points {
  const material = new PointsMaterial({
    map: createRadialTexture(),
    color: '#ffb45e',
    size: 2.1,
    opacity: 0.6,
    blending: AdditiveBlending,
    transparent: true,
    depthWrite: false,
    fog: false,
  });
  return new Points(new BufferGeometry().setFromPoints(positions), material);
}

function createObstacleShadows(obstacles: Obstacle[]): Object3D {
  const shadows = createContactShadows(obstacles.length);
  obstacles.forEach(({ x, z, yaw, width, depth, radius }, index) => {
    const scale = [(width + radius * 2) * 1.5 + 1, 1, (depth + radius * 2) * 1.5 + 1] as const;
    shadows.setMatrixAt(index, createMatrix({ position: [x, 0, z], rotation: [0, yaw, 0], scale }));
  });
  return shadows;
}

/** Builds the meshes of `builder`. The light pools cover a square of `size` metres around the origin. */
export function createSceneryGroup(builder: SceneryBuilder, size: number): Group {
  const { obstacles, haloPositions, lightPools, objects } = builder.content;
  const solid = new Mesh(builder.solid.build(), createSolidMaterial());
  const walls = new Mesh(builder.walls.build(), createSolidMaterial());
  for (const mesh of [solid, walls]) {
    mesh.castShadow = true;
    mesh.receiveShadow = true;
  }
  if (lightPools.length > 0) {
    applyLightPools(solid, lightPools, size);
  }
  const emissive = new Mesh(builder.emissive.build(), new MeshBasicMaterial({ vertexColors: true }));
  const smallObstacles = obstacles.filter(({ width, radius }) => width < 5 && radius < 3);
  return new Group().add(
    solid,
    walls,
    emissive,
    createHalos(haloPositions),
    createObstacleShadows(smallObstacles),
    ...objects,
  );
}
