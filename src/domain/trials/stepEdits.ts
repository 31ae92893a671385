import { getMiddayInstant, toCalendarDate } from '@/domain/dates/calendarDate';
import type { LadderStep } from '@/schemas/foodTrial';
import type { LadderStepFormValues } from '@/schemas/forms/ladderStepForm';
import type { RecordFields } from '@/schemas/records';

import { closePauses } from './ladderProgress';

export function toStepFormValues(step: LadderStep | null): LadderStepFormValues {
  return {
    description: step?.description ?? '',
    targetDate: step?.targetDate ?? null,
    doneDate: step?.doneAt ? toCalendarDate(new Date(step.doneAt)) : null,
    pauses: step?.pauses ?? [],
    recipeId: step?.recipeId ?? null,
  };
}

/** An unchanged `doneDate` keeps the step's `doneAt`. A done step has no open pause. */
export function toStepFields(
  { doneDate, pauses, ...values }: LadderStepFormValues,
  step: LadderStep | null,
  now: Date
): Omit<RecordFields<'ladderStep'>, 'order'> {
  if (doneDate === null) {
    return { ...values, pauses, doneAt: null };
  }
  const doneAt =
    step && doneDate === toStepFormValues(step).doneDate ? step.doneAt : getMiddayInstant(doneDate);
  return { ...values, pauses: closePauses(pauses, now), doneAt };
}
