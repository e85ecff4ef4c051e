export const STEP_SECONDS = 1 / 60;

/** A longer frame is truncated, so that a stall does not fast-forward the simulation. */
export const MAX_FRAME_SECONDS = 0.25;

export interface StepBudget {
  stepCount: number;
  remainderSeconds: number;
}

/** Splits `remainderSeconds` plus `frameSeconds` into whole steps and the remainder for the next frame. */
export function getStepBudget(remainderSeconds: number, frameSeconds: number): StepBudget {
  const availableSeconds = remainderSeconds + Math.min(frameSeconds, MAX_FRAME_SECONDS);
  const stepCount = Math.floor(availableSeconds / STEP_SECONDS);
  return { stepCount, remainderSeconds: availableSeconds - stepCount * STEP_SECONDS };
}
