import type { RecordTextContext } from '@/presenters/recordText';

import { useDateFormatter } from './useDateFormatter';
import { useChildProfiles } from './useFamily';

/** The returned function uses `deletedChildName` when no live child has `childId`. */
export function useRecordTextContext(): (owner: {
  childId: string;
  deletedChildName?: string | null;
}) => RecordTextContext {
  const profiles = useChildProfiles();
  const dates = useDateFormatter();
  return ({ childId, deletedChildName }) => ({
    childName:
      profiles.find(({ child }) => child.id === childId)?.child.name ?? deletedChildName ?? '',
    dates,
  });
}
