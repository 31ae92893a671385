import { getLiveId, selectSuccessors } from '@/database/successorIds';
import {
  getPhotoRecordId,
  listReferencedIds,
  mapPhotoName,
  mapReferences,
} from '@/domain/records/recordReferences';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { copyPhotos } from '../photoThunks';
import type { AppThunk } from '../types';

interface DraftTarget {
  id: string;
  recordType: string;
  /** The photos that the record had when the form opened, which a restoration has copied to `id`. */
  relocatedPhotoNames: string[];
}

/**
 * Returns a form's `fields` with the photo names of the record with `id`, and with references to the
 * records that were restored while the form was open.
 */
export function relocateDraft<TFields extends object>(
  fields: TFields,
  { id, recordType, relocatedPhotoNames }: DraftTarget
): AppThunk<TFields> {
  return async (dispatch, _getState, { database }) => {
    const draft = { ...fields, recordType } as Partial<StoredRecord> as StoredRecord;
    const successors = await database.runExclusive(connection =>
      selectSuccessors(connection, listReferencedIds(draft))
    );

    async function relocatePhoto(name: string): Promise<string[]> {
      return getPhotoRecordId(name) === id || relocatedPhotoNames.includes(name)
        ? [mapPhotoName(name, () => id)]
        : dispatch(copyPhotos(id, [name]));
    }

    const photoNames =
      draft.photoNames && (await Promise.all(draft.photoNames.map(relocatePhoto))).flat();
    return {
      ...fields,
      ...mapReferences(draft, referencedId => getLiveId(successors, referencedId)),
      ...(photoNames && { photoNames }),
    };
  };
}
