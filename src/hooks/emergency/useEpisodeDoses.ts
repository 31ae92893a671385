import { useState } from 'react';

import { isImplausibleTime } from '@/domain/dates/futureTime';
import { getAdrenalineTimer, type AdrenalineTimer } from '@/domain/emergency/adrenalineTimer';
import {
  getEpisodeDoses,
  getEpisodeQueryStart,
  getNonAdrenalineDoses,
  type AdrenalineDose,
} from '@/domain/medicines/adrenalineDoses';
import type { DoseLog } from '@/schemas/medicine';

import type { QueryResult } from '../queryResult';
import { useAppSelector } from '../useAppStore';
import { useNow } from '../useNow';
import { useRecords } from '../useRecords';
import { useServices } from '../useServices';

const TICK_INTERVAL_MS = 1000;

export interface Episode {
  /** Oldest first. It includes unsaved doses, also while `result` is loading or has failed. */
  adrenalineDoses: AdrenalineDose[];
  otherDoses: DoseLog[];
  /** Adrenaline doses with an implausible time. They belong to no episode. */
  futureDoses: DoseLog[];
  timer: AdrenalineTimer | null;
  now: Date;
  result: QueryResult<unknown>;
}

/** With `isTicking`, `now` is updated every second while the child has a recent adrenaline dose. */
export function useEpisodeDoses(childId: string, { isTicking } = { isTicking: true }): Episode {
  const { clock } = useServices();
  // A changing bound would reload the query, so it moves only when the clock is set back.
  const [minSortKey, setMinSortKey] = useState(() => getEpisodeQueryStart(clock.getNow()));
  const result = useRecords({ recordType: 'doseLog', childId, minSortKey });
  const unsavedDoses = useAppSelector(state => state.unsavedDoses).filter(
    dose => dose.childId === childId
  );
  const doseLogs = result.data ?? [];
  const hasAdrenaline = [...doseLogs, ...unsavedDoses].some(dose => dose.isAdrenaline);
  const now = useNow(isTicking && hasAdrenaline ? TICK_INTERVAL_MS : undefined);
  if (getEpisodeQueryStart(now) < minSortKey) {
    setMinSortKey(getEpisodeQueryStart(now));
  }
  const adrenalineDoses = getEpisodeDoses(doseLogs, unsavedDoses, now);

  return {
    adrenalineDoses,
    otherDoses: getNonAdrenalineDoses(doseLogs, adrenalineDoses, now),
    futureDoses: doseLogs.filter(dose => dose.isAdrenaline && isImplausibleTime(dose.givenAt, now)),
    timer: getAdrenalineTimer(adrenalineDoses, now),
    now,
    result,
  };
}
