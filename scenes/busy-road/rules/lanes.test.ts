import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  getLane,
  getVehicleColumn,
  MAX_COLUMN,
  MAX_DIFFICULTY_ROW,
  MIN_VEHICLE_GAP,
  VEHICLE_LENGTHS,
  type Lane,
  type TrafficLane,
} from './lanes';

const SEEDS = Array.from({ length: 30 }, (_, index) => index * 7777);

function listLanes(seed: number, firstRow: number, rowCount: number): Lane[] {
  return Array.from({ length: rowCount }, (_, index) => getLane(seed, firstRow + index));
}

function listRoads(firstRow: number, rowCount: number): TrafficLane[] {
  return SEEDS.flatMap((seed) => listLanes(seed, firstRow, rowCount)).filter(
    (lane): lane is TrafficLane => lane.kind === 'road',
  );
}

function getMeanSpeed(roads: TrafficLane[]): number {
  return roads.reduce((sum, road) => sum + Math.abs(road.velocity), 0) / roads.length;
}

test('the same seed gives the same lanes', () => {
  assert.deepEqual(listLanes(5, 0, 100), listLanes(5, 0, 100));
});

test('different seeds give different lanes', () => {
  assert.notDeepEqual(listLanes(5, 0, 100), listLanes(6, 0, 100));
});

test('the first three rows have no traffic', () => {
  const kinds = new Set(SEEDS.flatMap((seed) => listLanes(seed, 0, 3)).map((lane) => lane.kind));

  assert.deepEqual([...kinds], ['grass']);
});

test('traffic is faster in later rows', () => {
  assert.ok(getMeanSpeed(listRoads(MAX_DIFFICULTY_ROW, 28)) > 2 * getMeanSpeed(listRoads(0, 28)));
});

test('later rows have more roads', () => {
  assert.ok(listRoads(MAX_DIFFICULTY_ROW, 28).length > listRoads(0, 28).length);
});

test('adjacent grass rows share a column without trees', () => {
  for (const seed of SEEDS) {
    let blockedColumns = new Set<number>();
    for (const lane of listLanes(seed, 0, 300)) {
      blockedColumns = new Set(lane.kind === 'grass' ? [...blockedColumns, ...lane.treeColumns] : []);
      assert.ok(blockedColumns.size < 2 * MAX_COLUMN + 1, `seed=${seed}`);
    }
  }
});

test('vehicles in a lane keep the minimum gap, also across the end of the loop', () => {
  for (const road of listRoads(0, 200)) {
    road.vehicles.forEach((vehicle, index) => {
      const nextVehicle = road.vehicles[(index + 1) % road.vehicles.length];
      assert.ok(nextVehicle);
      const distance = (nextVehicle.offset - vehicle.offset + road.loopLength) % road.loopLength;
      const gap = distance - (VEHICLE_LENGTHS[vehicle.kind] + VEHICLE_LENGTHS[nextVehicle.kind]) / 2;
      assert.ok(gap >= MIN_VEHICLE_GAP - 1e-9, `gap=${gap}`);
    });
  }
});

test('a vehicle that leaves one end of the loop enters at the other', () => {
  const vehicle = { kind: 'sedan', offset: 14 } as const;
  const lane: TrafficLane = { kind: 'road', velocity: 2, loopLength: 30, vehicles: [vehicle] };

  assert.equal(getVehicleColumn(lane, vehicle, 1), -14);
});
