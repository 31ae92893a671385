import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { Column } from '@/components/atomic/Layout';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useNow } from '@/hooks/useNow';
import { selectLoadingQueryCount } from '@/store/pendingQueries';
import type { RootState } from '@/store/types';

/** A store subscription would fire between a query and the one that its result starts. */
const POLL_INTERVAL_MS = 16;

/**
 * After this many polls without progress, the tools are shown although the database is busy. A
 * fixed timeout would also expire on a device that is only slow.
 */
const MAX_STALLED_POLL_COUNT = 90;

/**
 * Mounts `children` hidden, and shows them together once their queries have settled, so that a
 * banner cannot move a tile during a tap. A new date changes the queries, and hides them again.
 */
export function DeferredContent({ children }: { children: ReactNode }): ReactNode {
  const store = useStore<RootState>();
  const date = toCalendarDate(useNow());
  const [loadedDate, setLoadedDate] = useState<string | null>(null);
  const isLoading = loadedDate !== date;

  useEffect(() => {
    if (!isLoading) {
      return undefined;
    }
    let previousCount = 0;
    let stalledPollCount = 0;
    const intervalId = setInterval(() => {
      const loadingCount = selectLoadingQueryCount(store.getState());
      stalledPollCount = loadingCount === previousCount ? stalledPollCount + 1 : 0;
      previousCount = loadingCount;
      if (loadingCount === 0 || stalledPollCount >= MAX_STALLED_POLL_COUNT) {
        setLoadedDate(date);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [store, date, isLoading]);

  return (
    <Column gap='md' style={isLoading && styles.hidden}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
