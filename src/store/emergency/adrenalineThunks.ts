import { findReactionForDose, findReactionWithOnlyDose } from '@/database/queries/diaryQueries';
import { getDeviceDoseQuery, readMedicinePage } from '@/database/queries/medicineStock';
import { selectStoredRecord } from '@/database/recordRows';
import { getMaxPlausibleTime } from '@/domain/dates/futureTime';
import { createBlankReaction } from '@/domain/diary/reaction';
import {
  getEpisodeStart,
  isUnsavedDose,
  type AdrenalineDose,
  type UnsavedDose,
} from '@/domain/medicines/adrenalineDoses';
import {
  findDeviceUsedBy,
  getAvailableDevices,
  getCandidateDevices,
} from '@/domain/medicines/deviceStock';
import {
  buildDeviceAssignment,
  buildDeviceUse,
  buildUsedAtReset,
} from '@/domain/medicines/stockChanges';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  type RecordChange,
} from '@/domain/records/recordChanges';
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
  dose: UnsavedDose
): Promise<{ id: string; changes: RecordChange[] }> {
  const { childId, givenAt, reactionId, reactionDraft } = dose;
  if (
    reactionId !== null &&
    (await recordRepository.countRecords({ recordType: 'reaction', id: reactionId })) > 0
  ) {
    return { id: reactionId, changes: [] };
  }
  // The id of a deleted entry cannot be used again.
  if (
    reactionDraft &&
    !(await database.runExclusive(connection => selectStoredRecord(connection, reactionDraft.id)))
  ) {
    const { id, fields } = reactionDraft;
    return { id, changes: [buildInsert('reaction', { id, childId }, fields)] };
  }
  const recentReaction = await findReactionForDose(recordRepository, dose);
  if (recentReaction) {
    return { id: recentReaction.id, changes: [] };
  }
  const id = services.idGenerator.createId();
  return { id, changes: [buildInsert('reaction', { id, childId }, createBlankReaction(givenAt))] };
}

/**
 * A restored dose uses its device again. A first dose uses the child's only device, whereas a later
 * one may come from anyone's.
 */
async function buildDeviceChanges(
  { recordRepository }: StoreContext,
  dose: UnsavedDose
): Promise<RecordChange[]> {
  const { childId, givenAt, medicineId, deviceIndex } = dose;
  const { records: medicines } = await readMedicinePage(recordRepository, { childId });
  if (dose.isRestored) {
    return getAvailableDevices(medicines)
      .filter(device => device.id === medicineId && device.deviceIndex === deviceIndex)
      .flatMap(device => buildDeviceUse(dose, device));
  }
  const episodeDoseCount = await recordRepository.countRecords({
    recordType: 'doseLog',
    childId,
    minSortKey: getEpisodeStart(new Date(givenAt)),
    maxSortKey: getMaxPlausibleTime(new Date(givenAt)),
    fieldValues: { isAdrenaline: true },
  });
  const [device, ...otherDevices] = getCandidateDevices(dose, medicines);
  return device && otherDevices.length === 0 && episodeDoseCount === 0
    ? buildDeviceAssignment(dose, device)
    : [];
}

/** Stores `dose` and its diary entry in one transaction. A failure sets `status` to `failed`. */
export function saveAdrenalineDose(dose: UnsavedDose): AppThunk {
  return async (dispatch, _getState, context) => {
    const { id, childId, medicineId, drug, amount, givenAt, givenBy, isConfirmedSeparate } = dose;
    const fields = { medicineId, drug, amount, givenAt, givenBy, isConfirmedSeparate };
    dispatch(doseUpserted({ ...dose, status: 'saving' }));
    try {
      const reaction = await resolveReaction(context, dose);
      await dispatch(
        writeRecords([
          ...reaction.changes,
          buildInsert(
            'doseLog',
            { id, childId },
            { ...fields, reactionId: reaction.id, isAdrenaline: true, deviceIndex: null }
          ),
          ...(await buildDeviceChanges(context, dose)),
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

/** Returns the device that `dose` used, unless another phone's record of the dose also names it. */
async function listReleasableDevices(
  { recordRepository }: StoreContext,
  dose: DoseLog
): Promise<Medicine[]> {
  const { records } = await readMedicinePage(recordRepository, { childId: dose.childId });
  const device = findDeviceUsedBy(dose, records);
  return device && (await recordRepository.countRecords(getDeviceDoseQuery(device))) <= 1
    ? [device]
    : [];
}

/** Records that `dose` was a further injection, not a duplicate of the one before it. */
export function confirmSeparateDose(dose: AdrenalineDose): AppThunk {
  return isUnsavedDose(dose)
    ? saveAdrenalineDose({ ...dose, isConfirmedSeparate: true })
    : writeRecords([buildUpdate(dose, { isConfirmedSeparate: true })]);
}

/**
 * Reverses `saveAdrenalineDose`, and returns the dose to pass to it for a restore. The entry with
 * `openReactionId` is kept, because a form edits it.
 */
export function undoAdrenalineDose(
  dose: AdrenalineDose,
  openReactionId?: string
): AppThunk<UnsavedDose> {
  return async (dispatch, _getState, context) => {
    const { recordRepository, services } = context;
    if (isUnsavedDose(dose)) {
      dispatch(doseRemoved(dose.id));
      return dose;
    }
    const medicines = await listReleasableDevices(context, dose);
    const blankReaction = await findReactionWithOnlyDose(recordRepository, dose);
    const changes = [...medicines.map(buildUsedAtReset), buildDelete(dose.id)];
    if (blankReaction && blankReaction.id !== openReactionId) {
      changes.push(buildDelete(blankReaction.id));
    }
    await dispatch(writeRecords(changes));
    dispatch(doseRemoved(dose.id));
    return {
      ...dose,
      id: services.idGenerator.createId(),
      deviceIndex: medicines[0]?.deviceIndex ?? null,
      isRestored: true,
      status: 'saving',
    };
  };
}

/**
 * Prepares the device of `dose` for the dose's deletion, and resolves to the undo of that write.
 * `dose` keeps its `deviceIndex`, so that it uses the device again if it is restored.
 */
export function releaseDoseDevice(dose: DoseLog): AppThunk<RecordChange[]> {
  return async (dispatch, _getState, context) => {
    const devices = await listReleasableDevices(context, dose);
    await dispatch(writeRecords(devices.map(buildUsedAtReset)));
    return devices.flatMap(device => buildDeviceUse(dose, device));
  };
}
