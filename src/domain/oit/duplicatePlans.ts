import { isPossibleDuplicatePlan } from '@/domain/sync/duplicateRecords';
import type { OitDose, OitPlan } from '@/schemas/oit';

/** Returns the other `plans` that may be the same treatment as `plan`. */
export function listDuplicatePlans(plan: OitPlan, plans: OitPlan[]): OitPlan[] {
  return plans.filter(otherPlan => isPossibleDuplicatePlan(plan, otherPlan));
}

/** Returns the `doses` that count for `plan`: its own, and those of its possible duplicates. */
export function filterPlanDoses(plan: OitPlan, plans: OitPlan[], doses: OitDose[]): OitDose[] {
  const planIds = [plan, ...listDuplicatePlans(plan, plans)].map(({ id }) => id);
  return doses.filter(dose => planIds.includes(dose.parentId));
}
