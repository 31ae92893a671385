import type { ChildProfile } from '@/domain/children/childProfile';
import { partitionAllergies } from '@/domain/children/conservativeAllergies';
import { findDuplicateChildren } from '@/domain/children/duplicateChildren';
import { listPreviousIds } from '@/domain/records/derivedIds';

import { hasUnreadableRows } from '../recordQueries';
import type { RecordRepository } from '../recordRepository';

export async function listChildProfiles(repository: RecordRepository): Promise<ChildProfile[]> {
  const children = await repository.listRecords({ recordType: 'child' });
  // Read before the allergies, so that a merge in between adds a notice instead of omitting one.
  const incompleteChildIds = await repository.listIncompleteChildIds();
  return Promise.all(
    children.map(async child => {
      const page = await repository.getRecordPage({ recordType: 'allergy', childId: child.id });
      const hasDuplicate = findDuplicateChildren(child, children).length > 0;
      return {
        child,
        ...partitionAllergies(page.records),
        isAllergyListIncomplete:
          incompleteChildIds.includes(child.id) || hasUnreadableRows(page) || hasDuplicate,
        hasDuplicate,
        previousIds: [
          ...listPreviousIds(child.id),
          ...(await repository.listMergedChildIds(child.id)),
        ],
      };
    })
  );
}
