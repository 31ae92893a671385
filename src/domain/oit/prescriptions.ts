import type { OitDoseFields } from '@/schemas/forms/oitDoseForm';
import type { OitDose, OitPlan, Prescription } from '@/schemas/oit';

export function isDoseTaken({ status }: Pick<OitDose, 'status'>): boolean {
  return status !== 'skipped';
}

export function getPrescriptionAt(plan: OitPlan, instant: string): Prescription {
  return plan.previousPrescriptions.find(({ replacedAt }) => instant < replacedAt) ?? plan;
}

export function createPrescribedDose({ doseMg }: OitPlan, now: Date): OitDoseFields {
  const takenAt = now.toISOString();
  return { takenAt, status: 'given', doseMg, reaction: null, cofactors: [], notes: '' };
}

/** A partial dose is expected to be below `prescription`, so it differs only when it is above. */
export function hasUnprescribedAmount(
  { status, doseMg }: Pick<OitDose, 'status' | 'doseMg'>,
  prescription: Prescription
): boolean {
  switch (status) {
    case 'given':
      return doseMg !== prescription.doseMg;
    case 'partial':
      return doseMg > prescription.doseMg;
    case 'skipped':
      return false;
  }
}

/** Returns the `previousPrescriptions` of `plan` once `prescription` applies from `now`. */
export function getPreviousPrescriptions(
  { doseMg, dailyDoseCount, previousPrescriptions }: OitPlan,
  prescription: Prescription,
  now: Date
): OitPlan['previousPrescriptions'] {
  return prescription.doseMg === doseMg && prescription.dailyDoseCount === dailyDoseCount
    ? previousPrescriptions
    : [...previousPrescriptions, { doseMg, dailyDoseCount, replacedAt: now.toISOString() }];
}
