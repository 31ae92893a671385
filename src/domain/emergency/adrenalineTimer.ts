import { isUnsavedDose, type AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { findDeviceUsedBy } from '@/domain/medicines/deviceStock';
import type { Medicine } from '@/schemas/medicine';

/** The interval in the plan's second-dose step. */
export const PROMPT_DELAY_MS = 5 * 60 * 1000;

/** A dose this soon after another may be an input error, or one injection recorded on two phones. */
const DUPLICATE_INTERVAL_MS = 2 * 60 * 1000;

/** A screen's `now` can lag behind a dose that was just recorded by up to this much. */
const MAX_RENDER_LAG_MS = 30_000;

export interface AdrenalineTimer {
  /** The dose from which the timer runs. */
  dose: AdrenalineDose;
  /** The doses that do not count until the parent confirms them. */
  possibleDuplicates: AdrenalineDose[];
  /** When the second-dose step is repeated. Null once a second dose counts. */
  promptAt: Date | null;
}

function isPossibleDuplicate(dose: AdrenalineDose, previousDose: AdrenalineDose): boolean {
  const intervalMs = Date.parse(dose.givenAt) - Date.parse(previousDose.givenAt);
  return !dose.isConfirmedSeparate && intervalMs <= DUPLICATE_INTERVAL_MS;
}

/** `episodeDoses` are ordered oldest first. Returns null when there are none. */
export function getAdrenalineTimer(
  episodeDoses: AdrenalineDose[],
  now: Date
): AdrenalineTimer | null {
  const [firstDose, ...laterDoses] = episodeDoses;
  if (!firstDose) {
    return null;
  }

  let dose = firstDose;
  const possibleDuplicates: AdrenalineDose[] = [];
  for (const laterDose of laterDoses) {
    // A dose from a phone whose clock is ahead must not hold a running timer at zero.
    const isInFuture = Date.parse(laterDose.givenAt) - now.getTime() > MAX_RENDER_LAG_MS;
    if (isPossibleDuplicate(laterDose, dose) || (isInFuture && !laterDose.isConfirmedSeparate)) {
      possibleDuplicates.push(laterDose);
    } else {
      dose = laterDose;
    }
  }
  const promptAt = dose === firstDose ? new Date(Date.parse(dose.givenAt) + PROMPT_DELAY_MS) : null;
  return { dose, possibleDuplicates, promptAt };
}

export function isPromptDue({ promptAt }: AdrenalineTimer, now: Date): boolean {
  return promptAt !== null && promptAt <= now;
}

/** Returns `medicines` with each device that only a possible duplicate used counted as stock. */
export function restockUnconfirmedDevices(
  medicines: Medicine[],
  episodeDoses: AdrenalineDose[],
  now: Date
): Medicine[] {
  const possibleDuplicates = getAdrenalineTimer(episodeDoses, now)?.possibleDuplicates ?? [];
  return medicines.map(medicine => {
    const dose = episodeDoses.find(
      candidate => !isUnsavedDose(candidate) && findDeviceUsedBy(candidate, [medicine])
    );
    return dose && possibleDuplicates.includes(dose) ? { ...medicine, usedAt: null } : medicine;
  });
}
