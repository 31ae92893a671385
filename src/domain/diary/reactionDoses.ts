import { findConsumedDevice } from '@/domain/medicines/doses';
import { getEpisodeStart } from '@/domain/plans/adrenalineDoses';
import { buildInsert, buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import type { DoseLogFormValues } from '@/schemas/forms/doseLogForm';
import type { Medicine } from '@/schemas/medicine';

/** Returns `now` for a reaction in progress, and `occurredAt` for one that is written up later. */
export function getInitialDoseTime(occurredAt: string, now: Date): string {
  return occurredAt >= getEpisodeStart(now) ? now.toISOString() : occurredAt;
}

/** Adds `doseDraft` to the dose log as medication given during `reaction`. */
export function buildReactionDose(
  reaction: { id: string; childId: string },
  { shouldMarkDeviceUsed, ...fields }: DoseLogFormValues,
  medicines: Medicine[]
): RecordChange[] {
  const device =
    shouldMarkDeviceUsed && findConsumedDevice(medicines, fields.medicineId, undefined);
  return [
    buildInsert('doseLog', { childId: reaction.childId }, { ...fields, reactionId: reaction.id }),
    ...(device ? [buildUpdate(device, { usedAt: fields.givenAt })] : []),
  ];
}
