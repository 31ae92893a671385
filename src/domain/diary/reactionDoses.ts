import { addHours } from 'date-fns/addHours';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { subMinutes } from 'date-fns/subMinutes';

import { buildUpdate, type UpdateChange } from '@/domain/records/recordChanges';
import type { DoseLog } from '@/schemas/medicine';

import { MAX_ENTRY_DELAY_MINUTES, ONGOING_REACTION_HOURS, type SortKeyRange } from './reaction';

/** Returns the bounds on `givenAt` of the doses that can join an entry at `occurredAt`. */
export function getDosePeriod(occurredAt: string): SortKeyRange {
  return {
    minSortKey: subMinutes(occurredAt, MAX_ENTRY_DELAY_MINUTES).toISOString(),
    maxSortKey: addHours(occurredAt, ONGOING_REACTION_HOURS).toISOString(),
  };
}

function isDuringReaction({ givenAt }: DoseLog, occurredAt: string): boolean {
  const { minSortKey, maxSortKey } = getDosePeriod(occurredAt);
  return givenAt >= minSortKey && givenAt <= maxSortKey;
}

/**
 * Returns the updates that move `doses`, oldest first, with an entry whose time changed. They keep
 * their intervals. There are none while the first dose still lies within the reaction.
 */
export function buildDoseShifts(
  doses: DoseLog[],
  { previousOccurredAt, occurredAt }: { previousOccurredAt: string; occurredAt: string },
  now: Date
): UpdateChange[] {
  const [firstDose] = doses;
  if (!firstDose || occurredAt === previousOccurredAt || isDuringReaction(firstDose, occurredAt)) {
    return [];
  }
  const origin = isDuringReaction(firstDose, previousOccurredAt)
    ? previousOccurredAt
    : firstDose.givenAt;
  const offsetMs = Date.parse(occurredAt) - Date.parse(origin);
  return doses.map(dose =>
    buildUpdate(dose, {
      givenAt: min([addMilliseconds(dose.givenAt, offsetMs), now]).toISOString(),
    })
  );
}
