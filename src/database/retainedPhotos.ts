import { getPhotoRecordId, mapPhotoName } from '@/domain/records/recordReferences';
import type { SqlConnection } from '@/services/core';

import { selectUnreferencedPhotoNames } from './recordQueries';
import { selectSuccessors } from './successorIds';

/**
 * Returns the name under which this device still lists a deleted record's photo: its own in
 * Recently deleted, or that of its copy in a restored record. Undefined means that none does.
 */
export async function selectRetainedPhotoName(
  connection: SqlConnection,
  photoName: string
): Promise<string | undefined> {
  const successors = await selectSuccessors(connection, [getPhotoRecordId(photoName)]);
  const names = [mapPhotoName(photoName, id => successors.get(id)!.id), photoName];
  const unreferencedNames = await selectUnreferencedPhotoNames(connection, names);
  return names.find(name => !unreferencedNames.includes(name));
}
