import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';

import { isImplausibleTime } from '@/domain/dates/futureTime';
import type { ReactionDraft } from '@/domain/diary/reaction';
import type { DoseLog } from '@/schemas/medicine';
import type { RecordFields } from '@/schemas/records';

/** An episode ends this long after its last dose, which covers the handover at a hospital. */
const EPISODE_DURATION_MS = 4 * 60 * 60 * 1000;

const MAX_EPISODE_HOURS = 24;

/** Two taps within this interval are one dose. */
const REPEATED_TAP_INTERVAL_MS = 10_000;

/** A dose that is held in memory from the tap until its transaction commits. */
export interface UnsavedDose extends RecordFields<'doseLog'>, Pick<DoseLog, 'id' | 'childId'> {
  /** The entry that is open in the diary form. It is inserted unless it is already stored. */
  reactionDraft?: ReactionDraft;
  /** True for a dose that is restored after Undo, which keeps its device. */
  isRestored?: boolean;
  status: 'saving' | 'failed';
}

export type AdrenalineDose = DoseLog | UnsavedDose;

export function isUnsavedDose(dose: AdrenalineDose): dose is UnsavedDose {
  return 'status' in dose;
}

/** Returns the earliest `givenAt` that the timer reads. Rounding lets screens share one query. */
export function getEpisodeQueryStart(now: Date): string {
  return subHours(startOfHour(now), MAX_EPISODE_HOURS).toISOString();
}

/** Returns the earliest `givenAt` of a dose whose episode is still in progress at `now`. */
export function getEpisodeStart(now: Date): string {
  return new Date(now.getTime() - EPISODE_DURATION_MS).toISOString();
}

function getEarliestTime(doses: AdrenalineDose[], now: Date): Date {
  return new Date(Math.min(now.getTime(), ...doses.map(dose => Date.parse(dose.givenAt))));
}

/** Returns the adrenaline doses of the episode in progress at `now`, oldest first. */
export function getEpisodeDoses(
  doseLogs: DoseLog[],
  unsavedDoses: UnsavedDose[],
  now: Date
): AdrenalineDose[] {
  const latestDoses = [
    ...doseLogs.filter(dose => dose.isAdrenaline),
    ...unsavedDoses.filter(dose => !doseLogs.some(doseLog => doseLog.id === dose.id)),
  ]
    .filter(dose => !isImplausibleTime(dose.givenAt, now))
    .sort((first, second) => Date.parse(second.givenAt) - Date.parse(first.givenAt));

  const episodeDoses: AdrenalineDose[] = [];
  for (const dose of latestDoses) {
    if (dose.givenAt >= getEpisodeStart(getEarliestTime(episodeDoses, now))) {
      episodeDoses.unshift(dose);
    }
  }
  return episodeDoses;
}

/** Returns the other drugs given during or shortly before the episode of `adrenalineDoses`. */
export function getNonAdrenalineDoses(
  doseLogs: DoseLog[],
  adrenalineDoses: AdrenalineDose[],
  now: Date
): DoseLog[] {
  const minGivenAt = getEpisodeStart(getEarliestTime(adrenalineDoses, now));
  return doseLogs.filter(dose => !dose.isAdrenaline && dose.givenAt >= minGivenAt);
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
