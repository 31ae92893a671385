import type { PlanStep, PlanTemplate, StepKey, StepListName } from '@/schemas/actionPlan';

import type { PlanFields } from './actionPlan';

const MILD_STEP_KEYS: StepKey[] = [
  'stay',
  'findAdrenaline',
  'antihistamine',
  'parentCall',
  'watch',
];

const STEP_KEYS: Record<PlanTemplate, Record<StepListName, StepKey[]>> = {
  international: {
    severeSteps: ['position', 'adrenaline', 'emergencyCall', 'secondDose', 'cpr', 'hospital'],
    mildSteps: MILD_STEP_KEYS,
  },
  northAmerica: {
    severeSteps: ['adrenaline', 'emergencyCall', 'position', 'secondDose', 'cpr', 'hospital'],
    mildSteps: MILD_STEP_KEYS,
  },
};

const REQUIRED_STEP_KEYS: (StepKey | null)[] = [...STEP_KEYS.international.severeSteps, 'watch'];

/** A required step can be reworded but not removed. */
export function isRequiredStep(key: StepKey | null): boolean {
  return REQUIRED_STEP_KEYS.includes(key);
}

export function getDefaultSteps(template: PlanTemplate, listName: StepListName): PlanStep[] {
  return STEP_KEYS[template][listName].map(key => ({ key, text: null }));
}

/** Standard steps follow the order of `plan.template`. An added step keeps its stored index. */
export function getPlanSteps(plan: PlanFields, listName: StepListName): PlanStep[] {
  const storedSteps = plan[listName] ?? getDefaultSteps(plan.template, listName);
  const orderedSteps = STEP_KEYS[plan.template][listName].flatMap(key =>
    storedSteps.filter(step => step.key === key)
  );
  storedSteps.forEach((step, index) => {
    if (step.key === null) {
      orderedSteps.splice(index, 0, step);
    }
  });
  return orderedSteps;
}

/** Returns null when `steps` equal the defaults, which are never stored. */
export function toStoredSteps(
  steps: PlanStep[],
  template: PlanTemplate,
  listName: StepListName
): PlanStep[] | null {
  const isUnedited =
    steps.length === STEP_KEYS[template][listName].length &&
    steps.every(step => step.text === null);
  return isUnedited ? null : steps;
}
