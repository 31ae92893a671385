import type { ReactNode } from 'react';

import { StatusCard } from '@/components/molecules/StatusCard';
import type { MergeableRecord } from '@/domain/sync/duplicateRecords';
import { useDuplicateNotice } from '@/hooks/useDuplicateNotice';

/** Names the records that a child may have twice: those among `records`, or by default any. */
export function DuplicateRecordNotice({ records }: { records?: MergeableRecord[] }): ReactNode {
  const notice = useDuplicateNotice(records);
  return notice && <StatusCard tone='warning' icon='call-merge' {...notice} />;
}
