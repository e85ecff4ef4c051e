import { STEP_SECONDS } from '../../engine/timestep';
import { getLane, getVehicleColumn, MAX_COLUMN, VEHICLE_LENGTHS, type TrafficLane } from './lanes';

/** The server's score limit assumes this duration: at most one point per hop. */
export const HOP_STEP_COUNT = 9;
/** The number of rows that the player may retreat from the furthest row reached. */
export const MAX_RETREAT_ROW_COUNT = 3;

const TRAIN_WARNING_SECONDS = 1.3;
const PLAYER_HALF_WIDTH = 0.24;
const MAX_QUEUED_HOP_COUNT = 2;
const DIRECTION_OFFSETS = {
  forward: { row: 1, column: 0 },
  backward: { row: -1, column: 0 },
  left: { row: 0, column: -1 },
  right: { row: 0, column: 1 },
} as const;

export type Direction = keyof typeof DIRECTION_OFFSETS;

export interface Position {
  row: number;
  column: number;
}

export interface BusyRoadState {
  seed: number;
  stepCount: number;
  /** The cell that the player stands in, or that the current hop started from. */
  position: Position;
  facing: Direction;
  hop: { target: Position; stepCount: number } | null;
  queuedDirections: Direction[];
  /** The furthest row reached. */
  score: number;
  isOver: boolean;
}

export function createGame(seed: number): BusyRoadState {
  return {
    seed,
    stepCount: 0,
    position: { row: 0, column: 0 },
    facing: 'forward',
    hop: null,
    queuedDirections: [],
    score: 0,
    isOver: false,
  };
}

/** Queues a hop. The queue is short, so that the player stops moving soon after the last tap. */
export function queueHop(state: BusyRoadState, direction: Direction): BusyRoadState {
  if (state.isOver || state.queuedDirections.length >= MAX_QUEUED_HOP_COUNT) {
    return state;
  }
  return { ...state, queuedDirections: [...state.queuedDirections, direction] };
}

/** Advances the game by STEP_SECONDS. */
export function stepGame(state: BusyRoadState): BusyRoadState {
  if (state.isOver) {
    return state;
  }
  const nextState = advanceHop(startQueuedHop({ ...state, stepCount: state.stepCount + 1 }));
  return { ...nextState, isOver: hasCollision(nextState) };
}

export function getTimeSeconds(state: BusyRoadState): number {
  return state.stepCount * STEP_SECONDS;
}

/** Returns the fraction of the current hop that is complete, or 0 while the player stands. */
export function getHopProgress(state: BusyRoadState): number {
  return state.hop ? state.hop.stepCount / HOP_STEP_COUNT : 0;
}

/** Returns the player's position, which is fractional during a hop. */
export function getPlayerPosition(state: BusyRoadState): Position {
  const { position } = state;
  const target = state.hop?.target ?? position;
  const progress = getHopProgress(state);
  return {
    row: position.row + (target.row - position.row) * progress,
    column: position.column + (target.column - position.column) * progress,
  };
}

/** Returns whether a train is on the playable columns of `lane` or reaches them within TRAIN_WARNING_SECONDS. */
export function isTrainApproaching(lane: TrafficLane, timeSeconds: number): boolean {
  const overlapDistance = VEHICLE_LENGTHS.train / 2 + MAX_COLUMN + PLAYER_HALF_WIDTH;
  const warningDistance = overlapDistance + Math.abs(lane.velocity) * TRAIN_WARNING_SECONDS;
  return lane.vehicles.some((train) => {
    const distancePastCenter = getVehicleColumn(lane, train, timeSeconds) * Math.sign(lane.velocity);
    return distancePastCenter > -warningDistance && distancePastCenter < overlapDistance;
  });
}

function startQueuedHop(state: BusyRoadState): BusyRoadState {
  const [direction, ...queuedDirections] = state.queuedDirections;
  if (state.hop || !direction) {
    return state;
  }
  const offset = DIRECTION_OFFSETS[direction];
  const target = { row: state.position.row + offset.row, column: state.position.column + offset.column };
  const hop = isCellOpen(state, target) ? { target, stepCount: 0 } : null;
  return { ...state, facing: direction, hop, queuedDirections };
}

function advanceHop(state: BusyRoadState): BusyRoadState {
  if (!state.hop) {
    return state;
  }
  const { target, stepCount } = state.hop;
  if (stepCount + 1 < HOP_STEP_COUNT) {
    return { ...state, hop: { target, stepCount: stepCount + 1 } };
  }
  return { ...state, position: target, hop: null, score: Math.max(state.score, target.row) };
}

function isCellOpen(state: BusyRoadState, cell: Position): boolean {
  const minRow = Math.max(state.score - MAX_RETREAT_ROW_COUNT, 0);
  if (Math.abs(cell.column) > MAX_COLUMN || cell.row < minRow) {
    return false;
  }
  const lane = getLane(state.seed, cell.row);
  return lane.kind !== 'grass' || !lane.treeColumns.includes(cell.column);
}

function hasCollision(state: BusyRoadState): boolean {
  const { row, column } = getPlayerPosition(state);
  const lane = getLane(state.seed, Math.round(row));
  if (lane.kind === 'grass') {
    return false;
  }
  return lane.vehicles.some((vehicle) => {
    const distance = Math.abs(getVehicleColumn(lane, vehicle, getTimeSeconds(state)) - column);
    return distance < VEHICLE_LENGTHS[vehicle.kind] / 2 + PLAYER_HALF_WIDTH;
  });
}
