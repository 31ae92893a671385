import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'react-redux';

import { Column } from '@/components/atomic/Layout';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { useNow } from '@/hooks/useNow';
import { selectHasPendingQuery } from '@/store/pendingQueries';
import type { RootState } from '@/store/types';

/** A store subscription would fire between a query and the one that its result starts. */
const POLL_INTERVAL_MS = 16;

/** Keeps the tools available while the database is busy. */
const LOAD_TIMEOUT_MS = 1000;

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
    const timeoutId = setTimeout(() => setLoadedDate(date), LOAD_TIMEOUT_MS);
    const intervalId = setInterval(() => {
      if (!selectHasPendingQuery(store.getState())) {
        setLoadedDate(date);
      }
    }, POLL_INTERVAL_MS);
    return () => {
      clearTimeout(timeoutId);
      clearInterval(intervalId);
    };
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
