import { Group, MathUtils, Mesh, MeshLambertMaterial, SphereGeometry } from 'three';

import { GeometryBuilder, type Triple } from '../../../engine/GeometryBuilder';
import type { Obstacle } from '../../collision';
import { rotatePoint } from '../../coordinates';
import { addRing, BURGUNDY, getAngles, SIDES } from '../../scenery/props';
import type { SceneryBuilder } from '../../scenery/SceneryBuilder';
import { createSolidMaterial } from '../../scenery/sceneryGroup';
import { addHeart, PALE_WOOD, TOY_BLUE, TOY_RED, TOY_YELLOW } from './toys';

export const TRACK_CENTER_Z = -3;
export const TRACK_RADIUS = 13.5;
const SPEED = 2.2;
const CAR_SPACING = 3.1;
const SMOKE_PUFF_COUNT = 5;
const ALONG_X: Triple = [0, 0, Math.PI / 2];
const ALONG_Z: Triple = [Math.PI / 2, 0, 0];

export function addTrack(parent: SceneryBuilder): void {
  const { solid } = parent.withOrigin(0, TRACK_CENTER_Z);
  addRing(solid, TRACK_RADIUS, 1.9, 0.045, PALE_WOOD);
  for (const yaw of getAngles(100)) {
    solid
      .withTransform({ rotation: [0, yaw, 0] })
      .addBox([0.26, 0.05, 1.6], { position: [0, 0.06, TRACK_RADIUS], color: '#a9713f' });
  }
  SIDES.forEach((side) => addRing(solid, TRACK_RADIUS + side * 0.58, 0.13, 0.1, '#6e4428'));
}

function addChassis(builder: GeometryBuilder): void {
  builder.addBox([1.2, 0.22, 2.6], { position: [0, 0.62, 0], color: PALE_WOOD });
  builder.addBox([0.14, 0.1, CAR_SPACING], { position: [0, 0.6, 0], color: '#4a3326' });
  for (const z of [-0.75, 0.75]) {
    builder.addCylinder(0.42, 1.42, { position: [0, 0.5, z], rotation: ALONG_X, color: '#7a4a2b', segments: 12 });
    builder.addCylinder(0.3, 1.46, { position: [0, 0.5, z], rotation: ALONG_X, color: PALE_WOOD, segments: 12 });
    builder.addCylinder(0.09, 1.54, { position: [0, 0.5, z], rotation: ALONG_X, color: TOY_RED, segments: 6 });
  }
}

function addLocomotive(builder: GeometryBuilder): void {
  builder.addCylinder(0.55, 1.6, { position: [0, 1.25, 0.45], rotation: ALONG_Z, color: TOY_RED, segments: 12 });
  builder.addSphere(0.2, { position: [0, 1.25, 1.25], color: TOY_YELLOW });
  builder.addSphere(0.24, { position: [0, 1.82, 0.15], color: TOY_YELLOW });
  builder.addCylinder(0.17, 0.7, { position: [0, 2.05, 0.85], topRadius: 0.32, color: '#27385c' });
  builder.addBox([1.2, 1.6, 1.05], { position: [0, 1.5, -0.75], color: TOY_BLUE });
  builder.addBox([1.24, 0.55, 0.55], { position: [0, 1.8, -0.75], color: '#ffe49a' });
  builder.addBox([1.45, 0.18, 1.35], { position: [0, 2.38, -0.75], color: BURGUNDY });
}

function addLogWagon(builder: GeometryBuilder): void {
  builder.addBox([1.15, 0.7, 2.3], { position: [0, 1.05, 0], color: TOY_YELLOW });
  for (const z of [-0.68, 0, 0.68]) {
    builder.addCylinder(0.32, 1.1, { position: [0, 1.68, z], rotation: ALONG_X, color: '#8d5a33' });
    builder.addCylinder(0.23, 1.14, { position: [0, 1.68, z], rotation: ALONG_X, color: PALE_WOOD });
  }
}

function addHeartWagon(builder: GeometryBuilder): void {
  builder.addBox([1.15, 0.7, 2.3], { position: [0, 1.05, 0], color: '#8aa6c4' });
  addHeart(builder.withTransform({ rotation: [0, Math.PI / 2, 0] }), [0, 2, 0], 1.2);
}

function addBallWagon(builder: GeometryBuilder): void {
  builder.addBox([1.15, 0.7, 2.3], { position: [0, 1.05, 0], color: '#5f9c6a' });
  builder.addSphere(0.48, { position: [0, 1.7, 0.52], color: TOY_RED });
  builder.addSphere(0.48, { position: [0, 1.7, -0.52], color: TOY_BLUE });
}

function createCar(addBody: (builder: GeometryBuilder) => void): { mesh: Mesh; obstacle: Obstacle } {
  const builder = new GeometryBuilder();
  addChassis(builder);
  addBody(builder);
  return {
    mesh: new Mesh(builder.build(), createSolidMaterial()),
    obstacle: { x: TRACK_RADIUS, z: 0, yaw: 0, width: 0, depth: 2, radius: 0.75, height: 2 },
  };
}

export class Train {
  private readonly locomotive = createCar(addLocomotive);
  private readonly cars = [this.locomotive, ...[addLogWagon, addHeartWagon, addBallWagon].map(createCar)];
  readonly root = new Group().add(...this.cars.map((car) => car.mesh));
  readonly obstacles = this.cars.map((car) => car.obstacle);
  private readonly smokePuffs: Mesh[];
  /** The train starts just outside the first view and enters it. */
  private travelledDistance = -8;

  constructor() {
    const geometry = new SphereGeometry(0.45, 8, 6);
    const material = new MeshLambertMaterial({
      color: '#ffffff',
      emissive: '#8f887a',
      transparent: true,
      opacity: 0.8,
    });
    this.smokePuffs = Array.from({ length: SMOKE_PUFF_COUNT }, () => new Mesh(geometry, material));
    this.locomotive.mesh.add(...this.smokePuffs);
  }

  update(frameSeconds: number): void {
    this.travelledDistance += SPEED * frameSeconds;
    this.cars.forEach(({ mesh, obstacle }, index) => {
      const angle = (this.travelledDistance - index * CAR_SPACING) / TRACK_RADIUS;
      const { x, z } = rotatePoint({ x: 0, z: -TRACK_RADIUS }, angle);
      Object.assign(obstacle, { x, z: z + TRACK_CENTER_Z, yaw: angle - Math.PI / 2 });
      mesh.position.set(obstacle.x, 0, obstacle.z);
      mesh.rotation.y = obstacle.yaw;
    });
    this.smokePuffs.forEach((puff, index) => {
      const age = MathUtils.euclideanModulo(this.travelledDistance * 0.16 + index / SMOKE_PUFF_COUNT, 1);
      puff.position.set(0, 2.45 + age * 2.2, 0.85 - age * age * 2.6);
      puff.scale.setScalar(Math.sin(age ** 1.3 * Math.PI) + 0.01);
    });
  }
}
