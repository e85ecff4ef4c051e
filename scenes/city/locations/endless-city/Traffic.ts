import { Color, Group, InstancedMesh, MathUtils, MeshBasicMaterial } from 'three';

import { createMatrix, GeometryBuilder } from '../../../engine/GeometryBuilder';
import { createRandom, getRandomItem } from '../../../engine/random';
import { getSeparation, type Obstacle } from '../../collision';
import { getDistance, getNearestCopy, rotatePoint } from '../../coordinates';
import { AVATAR_RADIUS } from '../../movement';
import type { GroundPoint } from '../../protocol';
import { getAngles, SIDES } from '../../scenery/props';
import { createSolidMaterial } from '../../scenery/sceneryGroup';
import type { Frame } from '../CityLocation';
import { BLOCK_INDEXES, BLOCK_PITCH, CITY_PERIOD } from './grid';

const SPEED = 7;
const LANE_OFFSET = 2.6;
const BRAKING_DISTANCE = 4;
const CAR_COLORS = ['#ffc94d', '#ffc94d', '#d6455a', '#f7ecd6', '#6fa0d9', '#5fb08a'];

interface Car {
  /** The position at a travelled distance of 0, in a frame where the car drives toward +z. */
  start: GroundPoint;
  obstacle: Obstacle;
}

function createCarMeshes(carCount: number): [body: InstancedMesh, lamps: InstancedMesh] {
  const body = new GeometryBuilder();
  const lamps = new GeometryBuilder();
  body.addBox([1.8, 0.6, 4], { position: [0, 0.55, 0], color: '#ffffff' });
  body.addBox([1.56, 0.52, 2], { position: [0, 1.1, -0.25], color: '#3d4470' });
  body.addBox([1.64, 0.1, 2.1], { position: [0, 1.4, -0.25], color: '#ffffff' });
  body.addBox([1.6, 0.52, 0.14], { position: [0, 1.1, -0.25], color: '#ffffff' });
  for (const side of SIDES) {
    body.addCylinder(0.38, 1.9, { position: [0, 0.28, side * 1.25], rotation: [0, 0, Math.PI / 2], color: '#26222e' });
    lamps.addBox([0.4, 0.2, 0.16], { position: [side * 0.72, 0.64, 1.96], color: '#fff3c9' });
    lamps.addBox([0.4, 0.16, 0.16], { position: [side * 0.72, 0.66, -1.96], color: '#ff4d4d' });
  }
  return [
    new InstancedMesh(body.build(), createSolidMaterial(), carCount),
    new InstancedMesh(lamps.build(), new MeshBasicMaterial({ vertexColors: true }), carCount),
  ];
}

function createCars(): Car[] {
  return getAngles(4).flatMap((yaw, directionIndex) =>
    BLOCK_INDEXES.flatMap((streetIndex) =>
      BLOCK_INDEXES.map((carIndex) => ({
        start: {
          x: (streetIndex + 0.5) * BLOCK_PITCH - LANE_OFFSET,
          z: (carIndex + (directionIndex % 2) / 2) * BLOCK_PITCH,
        },
        obstacle: { x: BLOCK_PITCH / 2, z: 0, yaw, width: 1.8, depth: 4, radius: 0, height: 1.4 },
      })),
    ),
  );
}

/**
 * All cars advance by the same distance, and crossing streets are half a block out of phase, so no two cars meet at a
 * junction. They brake for the viewer.
 */
export class Traffic {
  private readonly cars = createCars();
  private readonly meshes = createCarMeshes(this.cars.length);
  readonly root = new Group().add(...this.meshes);
  readonly obstacles = this.cars.map((car) => car.obstacle);
  private travelledDistance = 0;
  private speed = SPEED;

  constructor() {
    const random = createRandom(5);
    this.cars.forEach((_, index) => this.meshes[0].setColorAt(index, new Color(getRandomItem(random, CAR_COLORS))));
    for (const mesh of this.meshes) {
      mesh.frustumCulled = false;
    }
  }

  update({ frameSeconds, viewerPosition }: Frame): void {
    const isBraking = this.obstacles.some((obstacle) => isApproaching(obstacle, viewerPosition));
    this.speed = MathUtils.damp(this.speed, isBraking ? 0 : SPEED, isBraking ? 5 : 1.5, frameSeconds);
    this.travelledDistance += this.speed * frameSeconds;

    this.cars.forEach(({ start, obstacle }, index) => {
      const position = rotatePoint({ x: start.x, z: start.z + this.travelledDistance }, obstacle.yaw);
      Object.assign(obstacle, getNearestCopy(position, viewerPosition, CITY_PERIOD));
      // A car shrinks to nothing before it switches to another copy of the city.
      const size = 1 - MathUtils.smoothstep(getDistance(obstacle, viewerPosition), CITY_PERIOD * 0.42, CITY_PERIOD / 2);
      const matrix = createMatrix({
        position: [obstacle.x, 0, obstacle.z],
        rotation: [0, obstacle.yaw, 0],
        scale: [size, size, size],
      });
      for (const mesh of this.meshes) {
        mesh.setMatrixAt(index, matrix);
        mesh.instanceMatrix.needsUpdate = true;
      }
    });
  }
}

function isApproaching(car: Obstacle, position: GroundPoint): boolean {
  const offset = rotatePoint({ x: 0, z: BRAKING_DISTANCE }, car.yaw);
  const brakingZone = { ...car, x: car.x + offset.x, z: car.z + offset.z };
  return getSeparation(position, AVATAR_RADIUS, brakingZone, CITY_PERIOD) !== null;
}
