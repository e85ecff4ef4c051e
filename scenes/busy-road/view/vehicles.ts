/** Vehicle models. Each is centred on the origin and drives toward +x. */
import { AdditiveBlending, BufferGeometry, Float32BufferAttribute, Group, Mesh, MeshBasicMaterial } from 'three';

import { getCyclicItem } from '../../engine/cyclic';
import { GeometryBuilder } from '../../engine/GeometryBuilder';
import { createLitMesh } from '../../games/lighting';
import { VEHICLE_LENGTHS, type VehicleKind } from '../rules/lanes';
import { ROAD_HEIGHT } from './ground';

const PAINT_COLORS = ['#a63a44', '#f4efe6', '#4c72a3', '#efc05e', '#d9805c', '#7f9db3', '#4f8a78'] as const;
const GLASS_COLOR = '#a9cbe0';
const TRIM_COLOR = '#d9d6d8';
const DARK_COLOR = '#26222c';
const WIDTH = 0.68;

const MODEL_BUILDERS: Record<VehicleKind, (builder: GeometryBuilder, color: string) => void> = {
  sedan: addSedan,
  pickup: addPickup,
  truck: addTruck,
  bus: addBus,
  train: addTrain,
};

const geometryCache = new Map<string, BufferGeometry>();
const beamGeometry = createBeamGeometry();
const beamMaterial = new MeshBasicMaterial({
  vertexColors: true,
  blending: AdditiveBlending,
  transparent: true,
  depthWrite: false,
});

/** Creates a vehicle with headlight beams. `variantIndex` selects its paint. */
export function createVehicleModel(kind: VehicleKind, variantIndex: number): Group {
  const color = getCyclicItem(PAINT_COLORS, variantIndex);
  const beam = new Mesh(beamGeometry, beamMaterial);
  beam.position.set(VEHICLE_LENGTHS[kind] / 2, 0.03, 0);
  const model = new Group().add(createLitMesh(getVehicleGeometry(kind, color)), beam);
  model.position.y = ROAD_HEIGHT;
  return model;
}

function getVehicleGeometry(kind: VehicleKind, color: string): BufferGeometry {
  const cacheKey = `${kind} ${color}`;
  let geometry = geometryCache.get(cacheKey);
  if (geometry === undefined) {
    const builder = new GeometryBuilder();
    MODEL_BUILDERS[kind](builder, color);
    geometry = builder.build();
    geometryCache.set(cacheKey, geometry);
  }
  return geometry;
}

/** A trapezoid on the ground that fades out with distance from the vehicle. */
function createBeamGeometry(): BufferGeometry {
  const geometry = new BufferGeometry();
  geometry.setAttribute(
    'position',
    new Float32BufferAttribute([0, 0, -0.28, 0, 0, 0.28, 1.5, 0, 0.46, 1.5, 0, -0.46], 3),
  );
  const colors = [0.4, 0.4, 0, 0].flatMap((opacity) => [0.9, 0.6, 0.08, opacity]);
  geometry.setAttribute('color', new Float32BufferAttribute(colors, 4));
  geometry.setIndex([0, 1, 2, 0, 2, 3]);
  return geometry;
}

function addWheels(builder: GeometryBuilder, axlePositions: number[]): void {
  for (const x of axlePositions) {
    const axle = builder.withTransform({ position: [x, 0.16, 0], rotation: [Math.PI / 2, 0, 0] });
    axle.addCylinder(0.16, WIDTH + 0.06, { color: DARK_COLOR });
    axle.addCylinder(0.07, WIDTH + 0.08, { color: '#f4efe6', segments: 8 });
  }
}

/** Adds the lower body with its bumpers, grille and lamps. */
function addChassis(builder: GeometryBuilder, length: number, color: string): void {
  builder.addBox([length - 0.06, 0.28, WIDTH], { position: [0, 0.28, 0], color });
  builder.addBox([length, 0.07, WIDTH - 0.02], { position: [0, 0.17, 0], color: TRIM_COLOR });
  builder.addBox([0.02, 0.11, 0.24], { position: [length / 2 - 0.03, 0.31, 0], color: DARK_COLOR });
  for (const z of [-0.23, 0.23]) {
    builder.addBox([0.04, 0.11, 0.14], { position: [length / 2 - 0.03, 0.32, z], color: '#fff3c4' });
    builder.addBox([0.04, 0.09, 0.12], { position: [0.03 - length / 2, 0.33, z], color: '#e0382e' });
  }
}

/** Adds a glazed cabin of `length`, centred on `x`, with `pillarCount` pillars a side. */
function addCabin(builder: GeometryBuilder, x: number, length: number, pillarCount: number, color: string): void {
  builder.addBox([length, 0.24, WIDTH - 0.1], { position: [x, 0.54, 0], color: GLASS_COLOR });
  builder.addBox([length + 0.05, 0.06, WIDTH - 0.06], { position: [x, 0.68, 0], color });
  for (let index = 0; index < pillarCount; index += 1) {
    const pillarX = x + (length - 0.04) * (index / (pillarCount - 1) - 0.5);
    for (const side of [-1, 1]) {
      builder.addBox([0.06, 0.24, 0.05], { position: [pillarX, 0.54, side * (WIDTH / 2 - 0.06)], color });
    }
  }
}

function addSedan(builder: GeometryBuilder, color: string): void {
  addChassis(builder, VEHICLE_LENGTHS.sedan, color);
  addCabin(builder, -0.1, 0.8, 3, color);
  addWheels(builder, [-0.45, 0.45]);
}

function addPickup(builder: GeometryBuilder, color: string): void {
  addChassis(builder, VEHICLE_LENGTHS.pickup, color);
  addCabin(builder, 0.15, 0.52, 2, color);
  addWheels(builder, [-0.5, 0.52]);
  for (const side of [-1, 1]) {
    builder.addBox([0.7, 0.09, 0.05], { position: [-0.47, 0.46, side * (WIDTH / 2 - 0.025)], color });
  }
  builder.addBox([0.62, 0.02, WIDTH - 0.1], { position: [-0.47, 0.425, 0], color: '#4a3a36' });
  builder.addBox([0.4, 0.22, 0.42], { position: [-0.48, 0.54, 0], color: '#ecce7c' });
  builder.addBox([0.04, 0.23, 0.43], { position: [-0.48, 0.54, 0], color: '#a5723a' });
}

function addTruck(builder: GeometryBuilder, color: string): void {
  addChassis(builder, VEHICLE_LENGTHS.truck, color);
  addCabin(builder, 0.74, 0.46, 2, color);
  addWheels(builder, [-0.9, -0.54, 0.82]);
  builder.addBox([1.66, 0.62, WIDTH + 0.04], { position: [-0.4, 0.68, 0], color: '#f6efe0' });
  builder.addBox([1.67, 0.13, WIDTH + 0.05], { position: [-0.4, 0.64, 0], color: '#8b2e3c' });
  for (const x of [-0.95, -0.4, 0.15]) {
    builder.addBox([0.05, 0.02, WIDTH], { position: [x, 1, 0], color: TRIM_COLOR });
  }
}

function addBus(builder: GeometryBuilder): void {
  const color = '#f2b632';
  addChassis(builder, VEHICLE_LENGTHS.bus, color);
  builder.addBox([2.42, 0.14, WIDTH], { position: [-0.21, 0.48, 0], color });
  builder.addBox([2.43, 0.035, WIDTH + 0.01], { position: [-0.21, 0.44, 0], color: DARK_COLOR });
  addCabin(builder.withTransform({ position: [0, 0.12, 0] }), -0.21, 2.36, 8, color);
  builder.addBox([2.1, 0.04, WIDTH - 0.2], { position: [-0.21, 0.85, 0], color: '#fefaf0' });
  addWheels(builder, [-0.85, 1]);
}

function addTrain(builder: GeometryBuilder): void {
  const carCount = 5;
  const carLength = VEHICLE_LENGTHS.train / carCount;
  for (let index = 0; index < carCount; index += 1) {
    const car = builder.withTransform({ position: [(index - (carCount - 1) / 2) * carLength, 0.08, 0] });
    const color = index === carCount - 1 ? '#2f4468' : '#8b2e3c';
    addChassis(car, carLength - 0.08, color);
    car.addBox([carLength - 0.16, 0.2, WIDTH], { position: [0, 0.52, 0], color: '#f0d98c' });
    addCabin(car.withTransform({ position: [0, 0.2, 0] }), 0, carLength - 0.2, 7, color);
    car.addBox([carLength - 0.5, 0.07, WIDTH - 0.26], { position: [0, 0.94, 0], color: TRIM_COLOR });
    addWheels(car, [-1.1, -0.74, 0.74, 1.1]);
  }
}
