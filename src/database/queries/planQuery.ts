import { getPlanId } from '@/domain/emergency/actionPlan';

import type { RecordQuery } from '../recordQueries';

/** It includes `childId`, so that it does not wait for the deletion of another child. */
export function getPlanQuery(childId: string): RecordQuery<'actionPlan'> {
  return { recordType: 'actionPlan', id: getPlanId(childId), childId };
}
