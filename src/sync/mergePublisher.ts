import { mergeWriteResults, type WriteResult } from '@/database/writes/writeContext';
import { isHighPriorityType } from '@/domain/records/transferPriority';

import type { TransferContext } from './syncRun';

const PUBLISH_INTERVAL_MS = 3000;

export interface MergePublisher {
  addResult(result: WriteResult): Promise<void>;
  flushResults(): Promise<void>;
}

/** Throttles `onRecordsMerged`, so that a large restore does not refetch screens for each batch. */
export function createMergePublisher(context: TransferContext): MergePublisher {
  const getTime = (): number => context.services.clock.getNow().getTime();
  const pendingResults: WriteResult[] = [];
  let publishTime = getTime();

  async function flushResults(): Promise<void> {
    if (pendingResults.length > 0) {
      publishTime = getTime();
      await context.onRecordsMerged(mergeWriteResults(pendingResults.splice(0)));
    }
  }

  return {
    flushResults,
    addResult: async result => {
      if (result.recordTypes.length + result.removedPhotoNames.length === 0) {
        return;
      }
      pendingResults.push(result);
      const hasHighPriority = result.recordTypes.some(isHighPriorityType);
      if (hasHighPriority || getTime() - publishTime >= PUBLISH_INTERVAL_MS) {
        await flushResults();
      }
    },
  };
}
