import { useEffect } from 'react';

import { runTimeSlice } from '@/domain/foods/runTimeSlice';
import { prepareLabelIndexes } from '@/domain/labels/prepareLabelIndexes';

/** Lets the first screen load and draw. */
const START_DELAY_MS = 500;

/** Builds the matcher's indexes in short slices after start-up, so that no tap waits for them. */
export function useIndexPreparation(): void {
  useEffect(() => {
    const steps = prepareLabelIndexes();
    let timer = setTimeout(runNextSlice, START_DELAY_MS);

    function runNextSlice(): void {
      if (runTimeSlice(steps)) {
        timer = setTimeout(runNextSlice);
      }
    }

    return () => clearTimeout(timer);
  }, []);
}
