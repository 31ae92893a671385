import type { ActionPlan } from '@/schemas/actionPlan';
import type { RecordFields } from '@/schemas/records';

import { getRegionDefaults } from './regionDefaults';

export type PlanFields = Required<RecordFields<'actionPlan'>> & Pick<ActionPlan, 'conflicts'>;

/** Derived from `childId`, so that two devices that both edit the plan write the same record. */
export function getPlanId(childId: string): string {
  return `plan-${childId}`;
}

/** Returns the plan that a child has until it is first edited. It is not stored. */
export function getDefaultPlan(regionCode: string | null): PlanFields {
  return {
    template: getRegionDefaults(regionCode).template,
    severeSteps: null,
    mildSteps: null,
    prescriber: '',
    reviewDate: null,
    doctorInstructions: '',
    homeAddress: '',
    mayContainRule: 'avoid',
    selfCareLevel: 'none',
    suggestedFoods: '',
    carerNotes: '',
    photoNames: [],
  };
}
