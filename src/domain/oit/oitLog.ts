import type { OitDose, OitPlan, Prescription } from '@/schemas/oit';

import { findExtraDoses } from './doseHistory';
import { listPrescriptions } from './prescriptions';

export type OitLogItem = { id: string; instant: string } & (
  | { kind: 'dose'; dose: OitDose; isExtra: boolean }
  | { kind: 'prescription'; prescription: Prescription }
);

/**
 * Interleaves `doses` with the prescriptions of `plan`, newest first. While `hasOlderDoses`, it
 * omits the prescriptions that precede the last of `doses`.
 */
export function buildOitLog(plan: OitPlan, doses: OitDose[], hasOlderDoses: boolean): OitLogItem[] {
  const extraDoses = new Set(findExtraDoses(plan, [...doses].reverse()));
  const minInstant = (hasOlderDoses && doses.at(-1)?.takenAt) || '';
  const doseItems = doses.map((dose): OitLogItem => ({
    kind: 'dose',
    id: dose.id,
    instant: dose.takenAt,
    dose,
    isExtra: extraDoses.has(dose),
  }));
  const prescriptionItems = listPrescriptions(plan)
    .map((prescription, index): OitLogItem => ({
      kind: 'prescription',
      id: `prescription-${index}`,
      instant: prescription.startedAt ?? '',
      prescription,
    }))
    .filter(item => item.instant >= minInstant);

  return [...doseItems, ...prescriptionItems].sort(
    (first, second) =>
      Number(second.instant > first.instant) - Number(second.instant < first.instant)
  );
}
