import { getRecordVariants } from '@/domain/records/fieldValues';
import type { OitDose, OitPlan, Prescription, PrescriptionFields } from '@/schemas/oit';

export function isDoseTaken({ status }: Pick<OitDose, 'status'>): boolean {
  return status !== 'skipped';
}

export function getCurrentPrescription(plan: PrescriptionFields): Prescription {
  const { doseMg, dailyDoseCount, measuredAmount, previousPrescriptions } = plan;
  const startedAt = previousPrescriptions.at(-1)?.replacedAt ?? null;
  return { doseMg, dailyDoseCount, measuredAmount, startedAt };
}

/** Oldest first. The last one is current. */
export function listPrescriptions(plan: PrescriptionFields): Prescription[] {
  const previousPrescriptions = plan.previousPrescriptions.map(
    ({ doseMg, dailyDoseCount, measuredAmount = '' }, index, entries) => ({
      doseMg,
      dailyDoseCount,
      measuredAmount,
      startedAt: entries[index - 1]?.replacedAt ?? null,
    })
  );
  return [...previousPrescriptions, getCurrentPrescription(plan)];
}

export function getPrescriptionAt(plan: PrescriptionFields, instant: string): Prescription {
  const index = plan.previousPrescriptions.findIndex(({ replacedAt }) => instant < replacedAt);
  return listPrescriptions(plan)[index] ?? getCurrentPrescription(plan);
}

/** Returns one plan for each current prescription. More than one is a conflict between phones. */
export function getPrescriptionVariants(plan: OitPlan): OitPlan[] {
  return getRecordVariants(plan, ['doseMg', 'measuredAmount', 'dailyDoseCount']);
}

/** Returns null while the phones disagree about the dose at `instant`. */
function getUndisputedDoseMg(plan: OitPlan, instant: string): number | null {
  const { doseMg } = getPrescriptionAt(plan, instant);
  const isDisputed = getPrescriptionVariants(plan).some(
    variant => getPrescriptionAt(variant, instant).doseMg !== doseMg
  );
  return isDisputed ? null : doseMg;
}

/**
 * Returns null if the dose at `takenAt` is uncertain: it is disputed, or a wrong clock has put the
 * start of the current prescription in the future.
 */
export function getPrefillDoseMg(plan: OitPlan, takenAt: string, now: Date): number | null {
  return findPrescriptionAfter(plan, now.toISOString()) ? null : getUndisputedDoseMg(plan, takenAt);
}

export function findPrescriptionAfter(plan: OitPlan, instant: string): Prescription | undefined {
  return listPrescriptions(plan).find(({ startedAt }) => startedAt !== null && startedAt > instant);
}

/** The inverse of `listPrescriptions`. `prescriptions` can be in any order. */
export function toPrescriptionFields(prescriptions: Prescription[]): PrescriptionFields {
  const getStartTime = ({ startedAt }: Prescription): number =>
    startedAt ? Date.parse(startedAt) : 0;
  const sortedPrescriptions = [...prescriptions].sort(
    (first, second) => getStartTime(first) - getStartTime(second)
  );
  const current = sortedPrescriptions.at(-1);
  if (!current) {
    throw new Error('prescriptions must not be empty');
  }
  const { doseMg, dailyDoseCount, measuredAmount } = current;
  const previousPrescriptions = sortedPrescriptions.flatMap(
    ({ startedAt: _startedAt, ...amounts }, index) => {
      const replacedAt = sortedPrescriptions[index + 1]?.startedAt;
      return replacedAt ? { ...amounts, replacedAt } : [];
    }
  );
  return { doseMg, dailyDoseCount, measuredAmount, previousPrescriptions };
}

/** A partial dose is expected to be below the prescription, so it differs only when it is above. */
export function hasUnprescribedAmount(
  { status, doseMg, takenAt }: Pick<OitDose, 'status' | 'doseMg' | 'takenAt'>,
  plan: OitPlan
): boolean {
  const prescribedDoseMg = getUndisputedDoseMg(plan, takenAt);
  if (prescribedDoseMg === null) {
    return false;
  }
  switch (status) {
    case 'given':
      return doseMg !== prescribedDoseMg;
    case 'partial':
      return doseMg > prescribedDoseMg;
    case 'skipped':
      return false;
  }
}
