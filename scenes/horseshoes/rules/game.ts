import { getFlightPoint, getTossConditions, getTossResult, TOSS_POINTS, type Aim, type TossResult } from './toss';

/** The server's score limit assumes this count and the two durations below. */
export const TOSS_COUNT = 8;
export const FLIGHT_STEP_COUNT = 66;
export const LANDED_STEP_COUNT = 72;

export type Phase =
  | { name: 'aiming' }
  | { name: 'flying'; aim: Aim; stepCount: number }
  | { name: 'landed'; aim: Aim; stepCount: number; result: TossResult };

export interface HorseshoesState {
  seed: number;
  tossIndex: number;
  phase: Phase;
  score: number;
  isOver: boolean;
}

export function createGame(seed: number): HorseshoesState {
  return { seed, tossIndex: 0, phase: { name: 'aiming' }, score: 0, isOver: false };
}

export function startToss(state: HorseshoesState, aim: Aim): HorseshoesState {
  return state.phase.name === 'aiming' ? { ...state, phase: { name: 'flying', aim, stepCount: 0 } } : state;
}

/** Advances the game by one fixed step. */
export function stepGame(state: HorseshoesState): HorseshoesState {
  const { phase } = state;
  if (state.isOver || phase.name === 'aiming') {
    return state;
  }
  const stepCount = phase.stepCount + 1;
  if (phase.name === 'flying' && stepCount === FLIGHT_STEP_COUNT) {
    return landToss(state, phase.aim);
  }
  if (phase.name === 'landed' && stepCount === LANDED_STEP_COUNT) {
    return finishToss(state);
  }
  return { ...state, phase: { ...phase, stepCount } };
}

function landToss(state: HorseshoesState, aim: Aim): HorseshoesState {
  const { stake, windSpeed } = getTossConditions(state.seed, state.tossIndex);
  const result = getTossResult(getFlightPoint(aim, windSpeed, 1), stake);
  return { ...state, score: state.score + TOSS_POINTS[result], phase: { name: 'landed', aim, stepCount: 0, result } };
}

function finishToss(state: HorseshoesState): HorseshoesState {
  if (state.tossIndex + 1 === TOSS_COUNT) {
    return { ...state, isOver: true };
  }
  return { ...state, tossIndex: state.tossIndex + 1, phase: { name: 'aiming' } };
}
