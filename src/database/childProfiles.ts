import type { ChildProfile } from '@/domain/children/childProfile';

import type { RecordRepository } from './recordRepository';

export async function listChildProfiles(repository: RecordRepository): Promise<ChildProfile[]> {
  const children = await repository.listRecords({ recordType: 'child' });
  return Promise.all(
    children.map(async child => {
      const page = await repository.getRecordPage({ recordType: 'allergy', childId: child.id });
      return {
        child,
        allergies: page.records,
        isAllergyListIncomplete: page.records.length < page.rowCount,
      };
    })
  );
}
