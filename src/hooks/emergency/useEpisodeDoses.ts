import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';

import {
  getEpisodeDoses,
  getEpisodeStart,
  type AdrenalineDose,
} from '@/domain/plans/adrenalineDoses';
import type { DoseLog } from '@/schemas/medicine';

import type { QueryResult } from '../queryResult';
import { useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';
import { useRecords } from '../useRecords';

interface EpisodeDoses {
  /** Oldest first. It includes unsaved doses, also while `result` is loading or has failed. */
  adrenalineDoses: AdrenalineDose[];
  otherDoses: DoseLog[];
  result: QueryResult<unknown>;
}

export function useEpisodeDoses(childId: string): EpisodeDoses {
  const now = useNow();
  // A changing bound would reload the query. Rounding it lets screens share one cache entry.
  const [minSortKey] = useState(() => getEpisodeStart(startOfHour(now)));
  const result = useRecords({ recordType: 'doseLog', childId, minSortKey });
  const unsavedDoses = useAppSelector(state => state.unsavedDoses).filter(
    dose => dose.childId === childId
  );
  const doseLogs = result.data ?? [];

  return {
    adrenalineDoses: getEpisodeDoses(doseLogs, unsavedDoses, now),
    otherDoses: doseLogs.filter(dose => !dose.isAdrenaline),
    result,
  };
}
