import type { ReactionDraft } from '@/domain/diary/reaction';
import { buildUpdate, type RecordChange } from '@/domain/records/recordChanges';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { getAvailableDevices } from './planMedicines';

/** A dose stays on the timer for this long, which covers the handover at a hospital. */
const EPISODE_DURATION_MS = 4 * 60 * 60 * 1000;

/** Two taps within this interval are one dose. */
const REPEATED_TAP_INTERVAL_MS = 10_000;

/** A dose that is held in memory from the tap until its transaction commits. */
export interface UnsavedDose extends Pick<DoseLog, 'id' | 'childId' | 'drug' | 'givenAt'> {
  /** The diary entry to join. It is inserted with these fields unless it is already stored. */
  reaction: ReactionDraft;
  status: 'saving' | 'failed';
}

export type AdrenalineDose = DoseLog | UnsavedDose;

export function isUnsavedDose(dose: AdrenalineDose): dose is UnsavedDose {
  return 'status' in dose;
}

export function getReactionId(dose: AdrenalineDose): string | null {
  return isUnsavedDose(dose) ? dose.reaction.id : dose.reactionId;
}

/** Returns the earliest instant that belongs to an episode that is in progress at `now`. */
export function getEpisodeStart(now: Date): string {
  return new Date(now.getTime() - EPISODE_DURATION_MS).toISOString();
}

/** Returns the adrenaline doses of the episode in progress at `now`, oldest first. */
export function getEpisodeDoses(
  doseLogs: DoseLog[],
  unsavedDoses: UnsavedDose[],
  now: Date
): AdrenalineDose[] {
  const episodeStart = getEpisodeStart(now);
  return [
    ...doseLogs.filter(dose => dose.isAdrenaline),
    ...unsavedDoses.filter(dose => !doseLogs.some(doseLog => doseLog.id === dose.id)),
  ]
    .filter(dose => dose.givenAt >= episodeStart)
    .sort((a, b) => Date.parse(a.givenAt) - Date.parse(b.givenAt));
}

export function isRepeatedTap(doses: AdrenalineDose[], now: Date): boolean {
  return doses.some(
    dose => Math.abs(now.getTime() - Date.parse(dose.givenAt)) < REPEATED_TAP_INTERVAL_MS
  );
}

/** Returns 0 when `givenAt` is after `now`, which another device's clock can cause. */
export function getElapsedSeconds(givenAt: string, now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(givenAt)) / 1000));
}

/** Returns the devices that an unassigned `dose` can have come from: not one that was added later. */
export function getCandidateDevices(dose: DoseLog, medicines: Medicine[]): Medicine[] {
  return dose.isAdrenaline && dose.medicineId === null
    ? getAvailableDevices(medicines).filter(device => device.createdAt <= dose.givenAt)
    : [];
}

/** Records that `dose` came from `device`, which then stops counting as stock. */
export function buildDeviceAssignment(
  { id, givenAt }: Pick<DoseLog, 'id' | 'givenAt'>,
  device: Medicine
): RecordChange[] {
  const fields = { medicineId: device.id, drug: device.name, amount: device.prescribedDose };
  return [
    buildUpdate({ id, recordType: 'doseLog' }, fields),
    buildUpdate(device, { usedAt: givenAt }),
  ];
}

/** Returns the device of `dose` to stock, unless it is no longer among `medicines`. */
export function buildDeviceRelease(dose: DoseLog, medicines: Medicine[]): RecordChange[] {
  const device = medicines.find(medicine => medicine.id === dose.medicineId);
  return device ? [buildUpdate(device, { usedAt: null })] : [];
}
