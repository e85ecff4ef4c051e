import { createRandom, getRandomBetween, getRandomItem, type Random } from '../../engine/random';

/** The player can stand in the columns from -MAX_COLUMN to MAX_COLUMN. One unit is one row or column. */
export const MAX_COLUMN = 4;
export const MAX_DIFFICULTY_ROW = 140;
export const MIN_VEHICLE_GAP = 2.6;
export const VEHICLE_LENGTHS = { sedan: 1.5, pickup: 1.7, truck: 2.5, bus: 2.9, train: 15 } as const;

const ROAD_LOOP_LENGTH = 30;
const SECTION_ROW_COUNT = 7;
const TRAIN_SPEED = 17;
const TREE_PROBABILITY = 0.2;
const ROAD_VEHICLE_KINDS = ['sedan', 'sedan', 'sedan', 'pickup', 'pickup', 'pickup', 'truck', 'bus'] as const;

/**
 * Section layouts in order of difficulty: g is grass, r is road and t is railway. Each starts with grass and ends
 * without it, so adjacent grass rows always share one section and its tree-free column.
 */
const SECTION_LAYOUTS = ['grrggrr', 'ggrrgrr', 'grrgtgr', 'grrrggt', 'grrrgrr', 'gtgrrrr', 'grrrrgt', 'grrtrrr'];
const FIRST_SECTION_LAYOUT = 'gggrrgr';

export type VehicleKind = keyof typeof VEHICLE_LENGTHS;

export interface Vehicle {
  kind: VehicleKind;
  /** Position of the vehicle's centre along the lane's loop at time 0. */
  offset: number;
}

export interface GrassLane {
  kind: 'grass';
  treeColumns: number[];
}

export interface TrafficLane {
  kind: 'road' | 'railway';
  /** Columns per second; negative values move left. */
  velocity: number;
  loopLength: number;
  vehicles: Vehicle[];
}

export type Lane = GrassLane | TrafficLane;

/** Returns a value from 0 (row 0) to 1 (MAX_DIFFICULTY_ROW and beyond). */
function getDifficulty(row: number): number {
  return Math.min(Math.max(row / MAX_DIFFICULTY_ROW, 0), 1);
}

/** Returns the lane at `row`. The result depends on `seed` and `row` only. */
export function getLane(seed: number, row: number): Lane {
  if (row <= 0) {
    return { kind: 'grass', treeColumns: [] };
  }
  const sectionIndex = Math.floor(row / SECTION_ROW_COUNT);
  const sectionRandom = createRandom(seed + sectionIndex * 7919);
  const layout = sectionIndex === 0 ? FIRST_SECTION_LAYOUT : getRandomLayout(sectionRandom, sectionIndex);
  const openColumn =
    sectionIndex === 0 ? 0 : Math.round(getRandomBetween(sectionRandom, -MAX_COLUMN + 1, MAX_COLUMN - 1));
  const rowRandom = createRandom(seed + row * 104729 + 1);

  switch (layout[row % SECTION_ROW_COUNT]) {
    case 'r':
      return createRoadLane(rowRandom, row);
    case 't':
      return createRailwayLane(rowRandom, row);
    default:
      return createGrassLane(rowRandom, openColumn);
  }
}

/** Returns the column of the centre of `vehicle` at `timeSeconds`, within half a loop of column 0. */
export function getVehicleColumn(lane: TrafficLane, vehicle: Vehicle, timeSeconds: number): number {
  const distance = vehicle.offset + lane.velocity * timeSeconds;
  return distance - Math.round(distance / lane.loopLength) * lane.loopLength;
}

function getRandomLayout(random: Random, sectionIndex: number): string {
  const difficulty = getDifficulty(sectionIndex * SECTION_ROW_COUNT);
  const firstIndex = Math.floor(difficulty * (SECTION_LAYOUTS.length - 3));
  return getRandomItem(random, SECTION_LAYOUTS.slice(firstIndex, firstIndex + 3));
}

function createGrassLane(random: Random, openColumn: number): GrassLane {
  const treeColumns: number[] = [];
  for (let column = -MAX_COLUMN; column <= MAX_COLUMN; column += 1) {
    if (random() < TREE_PROBABILITY && column !== openColumn) {
      treeColumns.push(column);
    }
  }
  return { kind: 'grass', treeColumns };
}

function createRoadLane(random: Random, row: number): TrafficLane {
  const difficulty = getDifficulty(row);
  const speed = getRandomBetween(random, 1.4, 2.4) + difficulty * 2.8;
  const vehicles: Vehicle[] = [];
  const startOffset = getRandomBetween(random, 0, ROAD_LOOP_LENGTH);
  let usedLength = 0;

  for (;;) {
    const kind = getRandomItem(random, ROAD_VEHICLE_KINDS);
    const length = VEHICLE_LENGTHS[kind];
    if (usedLength + length + MIN_VEHICLE_GAP > ROAD_LOOP_LENGTH) {
      break;
    }
    vehicles.push({ kind, offset: startOffset + usedLength + length / 2 });
    usedLength += length + MIN_VEHICLE_GAP + getRandomBetween(random, 0.4, 5 - difficulty * 2);
  }
  return { kind: 'road', velocity: row % 2 === 0 ? speed : -speed, loopLength: ROAD_LOOP_LENGTH, vehicles };
}

function createRailwayLane(random: Random, row: number): TrafficLane {
  const intervalSeconds = getRandomBetween(random, 7, 10) - getDifficulty(row) * 2;
  const loopLength = TRAIN_SPEED * intervalSeconds;
  return {
    kind: 'railway',
    velocity: getRandomItem(random, [TRAIN_SPEED, -TRAIN_SPEED]),
    loopLength,
    vehicles: [{ kind: 'train', offset: getRandomBetween(random, 0, loopLength) }],
  };
}
