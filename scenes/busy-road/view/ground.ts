import { Color, type BufferGeometry } from 'three';

import { GeometryBuilder, type Triple } from '../../engine/GeometryBuilder';
import { createRandom, getRandomBetween, getRandomItem, type Random } from '../../engine/random';
import { getLane, MAX_COLUMN, type GrassLane, type Lane } from '../rules/lanes';
import { addDoghouse, addFence, addFlowers, addObstacle, addTree } from './props';

/** The height of the road surface. Grass is at height 0. */
export const ROAD_HEIGHT = -0.08;

const HALF_WIDTH = 13;
const PLAYABLE_WIDTH = 2 * MAX_COLUMN + 1;
const SIGNAL_COLUMNS = [-2.5, 2.5];
const SIGNAL_LAMP_OFFSETS = [-0.16, 0.16];
const SIGNAL_Z = 0.5;

export const SIGNAL_LAMP_POSITIONS = SIGNAL_COLUMNS.flatMap((column) =>
  SIGNAL_LAMP_OFFSETS.map((offset): Triple => [column + offset, 0.85, SIGNAL_Z + 0.06]),
);

/** Returns everything in `row` that does not move, centred on the origin. */
export function createGroundGeometry(seed: number, row: number): BufferGeometry {
  const builder = new GeometryBuilder();
  const random = createRandom(seed + row * 31);
  const lane = getLane(seed, row);

  if (lane.kind === 'grass') {
    addGrass(builder, random, lane, row);
  } else if (lane.kind === 'road') {
    addRoad(builder, row, getLane(seed, row - 1), getLane(seed, row + 1));
  } else {
    addRailway(builder);
  }
  return builder.build();
}

/** Adds a strip of ground whose sides, outside the playable columns, are darker. */
function addSurface(builder: GeometryBuilder, color: string, height: number): void {
  const sideWidth = HALF_WIDTH - PLAYABLE_WIDTH / 2;
  builder.addBox([PLAYABLE_WIDTH, 0.3, 1], { position: [0, height - 0.15, 0], color });
  for (const side of [-1, 1]) {
    builder.addBox([sideWidth, 0.3, 1], {
      position: [side * (HALF_WIDTH - sideWidth / 2), height - 0.15, 0],
      color: new Color(color).multiplyScalar(0.72),
    });
  }
}

function addGrass(builder: GeometryBuilder, random: Random, lane: GrassLane, row: number): void {
  addSurface(builder, row % 2 === 0 ? '#93b061' : '#87a659', 0);

  for (let column = -HALF_WIDTH + 2; column <= HALF_WIDTH - 2; column += 1) {
    const cell = builder.withTransform({ position: [column, 0, 0] });
    const isOutside = Math.abs(column) > MAX_COLUMN;
    if (lane.treeColumns.includes(column)) {
      addObstacle(cell, random);
    } else if (row === -1 && column === -2) {
      addDoghouse(cell);
    } else if (row === -1) {
      addFence(cell);
    } else if ((isOutside && random() < 0.6) || (row < -3 && random() < 0.22)) {
      addTree(cell, random, getRandomBetween(random, 0.6, 1.2));
    } else if (random() < 0.3) {
      addFlowers(cell, random, getRandomItem(random, ['#fefaf0', '#f0d98c', '#e79a94', '#6f9048']));
    }
  }
}

function addRoad(builder: GeometryBuilder, row: number, previousLane: Lane, nextLane: Lane): void {
  addSurface(builder, '#4b4c66', ROAD_HEIGHT);

  if (previousLane.kind === 'road') {
    for (let column = -HALF_WIDTH; column < HALF_WIDTH; column += 1.5) {
      builder.addBox([0.6, 0.01, 0.06], { position: [column, ROAD_HEIGHT + 0.005, 0.5], color: '#f0d98c' });
    }
  } else {
    addCurb(builder, 0.5);
  }
  if (nextLane.kind !== 'road') {
    addCurb(builder, -0.5);
  }
  // The first road has a crosswalk, which shows a new player the way.
  if (row < 5) {
    for (const z of [-0.33, 0, 0.33]) {
      builder.addBox([1.1, 0.012, 0.17], { position: [0, ROAD_HEIGHT + 0.006, z], color: '#e9e4dc' });
    }
  }
}

function addCurb(builder: GeometryBuilder, z: number): void {
  builder.addBox([2 * HALF_WIDTH, 0.12, 0.1], { position: [0, -0.04, z], color: '#e3cba4' });
}

function addRailway(builder: GeometryBuilder): void {
  addSurface(builder, '#a89a8a', ROAD_HEIGHT);
  for (let column = -HALF_WIDTH; column < HALF_WIDTH; column += 0.5) {
    builder.addBox([0.2, 0.05, 0.82], { position: [column, ROAD_HEIGHT + 0.02, 0], color: '#6e4a30' });
  }
  for (const z of [-0.26, 0.26]) {
    builder.addBox([2 * HALF_WIDTH, 0.06, 0.06], { position: [0, ROAD_HEIGHT + 0.07, z], color: '#d5d3dc' });
  }
  for (const column of SIGNAL_COLUMNS) {
    const signal = builder.withTransform({ position: [column, 0, SIGNAL_Z] });
    signal.addBox([0.07, 1.4, 0.07], { position: [0, 0.6, 0], color: '#fefaf0' });
    signal.addBox([0.6, 0.26, 0.1], { position: [0, 0.85, 0.02], color: '#2c2430' });
    for (const tilt of [-0.6, 0.6]) {
      signal.addBox([0.56, 0.09, 0.03], { position: [0, 1.22, 0.05], rotation: [0, 0, tilt], color: '#fefaf0' });
    }
  }
  for (const position of SIGNAL_LAMP_POSITIONS) {
    builder.addSphere(0.08, { position, color: '#6f2230' });
  }
}
