import { readMedicinePage } from '@/database/medicineStock';
import { selectStoredRecord } from '@/database/recordRows';
import { createBlankReaction, isReactionBlank } from '@/domain/diary/reaction';
import {
  getEpisodeStart,
  isUnsavedDose,
  type AdrenalineDose,
  type UnsavedDose,
} from '@/domain/medicines/adrenalineDoses';
import { getCandidateDevices } from '@/domain/medicines/deviceStock';
import { buildDeviceAssignment, buildDeviceRelease } from '@/domain/medicines/stockChanges';
import { buildDelete, buildInsert, type RecordChange } from '@/domain/records/recordChanges';
import type { DoseLog, Medicine } from '@/schemas/medicine';

import { unsavedDosesSlice } from './unsavedDosesSlice';
import { recordsApi } from '../recordsApi';
import { writeRecords } from '../recordThunks';
import type { StoreContext } from '../storeContext';
import type { AppThunk } from '../types';

const { doseUpserted, doseRemoved } = unsavedDosesSlice.actions;

/** Returns the diary entry that `dose` joins, with the insert that it needs if it is not stored. */
async function resolveReaction(
  { database, recordRepository, services }: StoreContext,
  { childId, givenAt, reaction }: UnsavedDose
): Promise<{ id: string; changes: RecordChange[] }> {
  if ((await recordRepository.countRecords({ recordType: 'reaction', id: reaction.id })) > 0) {
    return { id: reaction.id, changes: [] };
  }
  // The id of a deleted entry cannot be used again.
  const deletedRecord = await database.runExclusive(connection =>
    selectStoredRecord(connection, reaction.id)
  );
  const { id, fields } = deletedRecord
    ? { id: services.idGenerator.createId(), fields: createBlankReaction(givenAt) }
    : reaction;
  return { id, changes: [buildInsert('reaction', { id, childId }, fields)] };
}

/** Returns the child's only device for a first dose. A later dose may come from anyone's device. */
async function findUnambiguousDevice(
  { recordRepository }: StoreContext,
  { childId, givenAt }: UnsavedDose
): Promise<Medicine | undefined> {
  const earlierDoseCount = await recordRepository.countRecords({
    recordType: 'doseLog',
    childId,
    minSortKey: getEpisodeStart(new Date(givenAt)),
    fieldValues: { isAdrenaline: true },
  });
  const { records: medicines } = await readMedicinePage(recordRepository, { childId });
  const devices = getCandidateDevices(
    { childId, givenAt, isAdrenaline: true, medicineId: null },
    medicines
  );
  return earlierDoseCount === 0 && devices.length === 1 ? devices[0] : undefined;
}

/** Stores `dose` and its diary entry in one transaction. A failure sets `status` to `failed`. */
export function saveAdrenalineDose(dose: UnsavedDose): AppThunk {
  return async (dispatch, _getState, context) => {
    const { id, childId, drug, givenAt } = dose;
    dispatch(doseUpserted({ ...dose, status: 'saving' }));
    try {
      const reaction = await resolveReaction(context, dose);
      const device = await findUnambiguousDevice(context, dose);
      const fields = {
        drug,
        givenAt,
        amount: '',
        medicineId: null,
        isAdrenaline: true,
        givenBy: '',
        deviceIndex: null,
        isConfirmedSeparate: false,
      };
      await dispatch(
        writeRecords([
          ...reaction.changes,
          buildInsert('doseLog', { id, childId }, { ...fields, reactionId: reaction.id }),
          ...(device ? buildDeviceAssignment(dose, device) : []),
        ])
      );
      // The timer shows the unsaved dose until the refreshed queries contain the stored one.
      await Promise.all(dispatch(recordsApi.util.getRunningQueriesThunk()));
      dispatch(doseRemoved(id));
    } catch (error) {
      context.services.logger.logError('saveAdrenalineDose', error);
      dispatch(doseUpserted({ ...dose, status: 'failed' }));
    }
  };
}

/** Returns the deletion of the diary entry of `dose`, if the entry holds nothing else. */
async function buildBlankReactionDeletion(
  { recordRepository }: StoreContext,
  { childId, reactionId }: DoseLog
): Promise<RecordChange[]> {
  if (reactionId === null) {
    return [];
  }
  const [reaction] = await recordRepository.listRecords({ recordType: 'reaction', id: reactionId });
  const doseCount = await recordRepository.countRecords({
    recordType: 'doseLog',
    childId,
    fieldValues: { reactionId },
  });
  return reaction && isReactionBlank(reaction) && doseCount === 1 ? [buildDelete(reactionId)] : [];
}

/** Reverses `saveAdrenalineDose`. The entry with `openReactionId` is kept, because a form edits it. */
export function undoAdrenalineDose(dose: AdrenalineDose, openReactionId?: string): AppThunk {
  return async (dispatch, _getState, context) => {
    if (!isUnsavedDose(dose)) {
      const medicines = await readMedicinePage(context.recordRepository, { childId: dose.childId });
      const changes = [
        ...buildDeviceRelease(dose, medicines.records).changes,
        buildDelete(dose.id),
      ];
      if (dose.reactionId !== openReactionId) {
        changes.push(...(await buildBlankReactionDeletion(context, dose)));
      }
      await dispatch(writeRecords(changes));
    }
    dispatch(doseRemoved(dose.id));
  };
}
