import { startOfHour } from 'date-fns/startOfHour';
import { subHours } from 'date-fns/subHours';
import { useState } from 'react';

import {
  getNonAdrenalineDoses,
  getEpisodeDoses,
  type AdrenalineDose,
} from '@/domain/medicines/adrenalineDoses';
import type { DoseLog } from '@/schemas/medicine';

import type { QueryResult } from '../queryResult';
import { useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';
import { useRecords } from '../useRecords';

const MAX_EPISODE_HOURS = 24;

interface EpisodeDoses {
  /** Oldest first. It includes unsaved doses, also while `result` is loading or has failed. */
  adrenalineDoses: AdrenalineDose[];
  otherDoses: DoseLog[];
  result: QueryResult<unknown>;
}

export function useEpisodeDoses(childId: string): EpisodeDoses {
  const now = useNow();
  // A changing bound would reload the query. Rounding it lets screens share one cache entry.
  const [minSortKey] = useState(() => subHours(startOfHour(now), MAX_EPISODE_HOURS).toISOString());
  const result = useRecords({ recordType: 'doseLog', childId, minSortKey });
  const unsavedDoses = useAppSelector(state => state.unsavedDoses).filter(
    dose => dose.childId === childId
  );
  const doseLogs = result.data ?? [];
  const adrenalineDoses = getEpisodeDoses(doseLogs, unsavedDoses, now);

  return {
    adrenalineDoses,
    otherDoses: getNonAdrenalineDoses(doseLogs, adrenalineDoses, now),
    result,
  };
}
