import type { FoodTrial, LadderStep, StepPause } from '@/schemas/foodTrial';

export interface LadderProgress {
  stepCount: number;
  doneStepCount: number;
  /** The index of the first step that is not done, or null when there is none. */
  currentIndex: number | null;
  /** The trial's status, except that an active ladder with a paused step is paused. */
  status: FoodTrial['status'];
}

export function findOpenPause({ pauses }: LadderStep): StepPause | undefined {
  return pauses.find(pause => pause.resumedAt === null);
}

export function closePauses({ pauses }: LadderStep, now: Date): StepPause[] {
  return pauses.map(pause => ({ ...pause, resumedAt: pause.resumedAt ?? now.toISOString() }));
}

/** `steps` must be in ladder order. */
export function getLadderProgress(trial: FoodTrial, steps: LadderStep[]): LadderProgress {
  const currentIndex = steps.findIndex(step => step.doneAt === null);
  const isPaused = trial.status === 'active' && steps.some(findOpenPause);
  return {
    stepCount: steps.length,
    doneStepCount: steps.filter(step => step.doneAt !== null).length,
    currentIndex: currentIndex < 0 ? null : currentIndex,
    status: isPaused ? 'paused' : trial.status,
  };
}
