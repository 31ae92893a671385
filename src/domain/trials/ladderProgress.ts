import type { FoodTrial, LadderStep, StepPause } from '@/schemas/foodTrial';

export interface LadderProgress {
  stepCount: number;
  doneStepCount: number;
  /** The index of the first step that is not done, or null when there is none. */
  currentIndex: number | null;
  /** The trial's status, except that an active ladder is paused while any step is. */
  status: FoodTrial['status'];
}

export function isStepPaused({ pauses }: LadderStep): boolean {
  return pauses.some(pause => pause.resumedAt === null);
}

export function closePauses(pauses: StepPause[], now: Date): StepPause[] {
  return pauses.map(pause => ({ ...pause, resumedAt: pause.resumedAt ?? now.toISOString() }));
}

/** Returns the open pause and every pause for a reaction, which stays relevant after resuming. */
export function getOpenOrReactionPauses({ pauses }: LadderStep): StepPause[] {
  return pauses.filter(pause => pause.resumedAt === null || pause.reason === 'reaction');
}

/** `steps` must be in ladder order. */
export function getLadderProgress(trial: FoodTrial, steps: LadderStep[]): LadderProgress {
  const currentStep = steps.find(step => step.doneAt === null);
  const isPaused = trial.status === 'active' && steps.some(isStepPaused);
  return {
    stepCount: steps.length,
    doneStepCount: steps.filter(step => step.doneAt !== null).length,
    currentIndex: currentStep ? steps.indexOf(currentStep) : null,
    status: isPaused ? 'paused' : trial.status,
  };
}
