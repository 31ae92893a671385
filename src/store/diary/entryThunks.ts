import { readMedicinePage } from '@/database/queries/medicineStock';
import type { SourceReaction } from '@/domain/diary/reactionSources';
import { buildDoseTransfer, type DoseTransfer } from '@/domain/medicines/doseTransfer';
import { buildMove, buildUpdate } from '@/domain/records/recordChanges';
import type { Reaction } from '@/schemas/reaction';

import { buildDerivedEntry } from './linkReactions';
import { writeRecords } from '../recordThunks';
import type { AppThunk } from '../types';

/** Creates the diary entry of `sourceReaction` again, after it was deleted. */
export function recreateEntry(sourceReaction: SourceReaction): AppThunk {
  return async (dispatch, _getState, context) => {
    await dispatch(
      writeRecords(await buildDerivedEntry(context, sourceReaction, { isForced: true }))
    );
  };
}

/** Moves `reaction` and its doses to another child. Its trial or OIT plan stays, so the link ends. */
export function moveReaction(reaction: Reaction, transfer: DoseTransfer): AppThunk {
  return async (dispatch, _getState, { recordRepository }) => {
    const { id: reactionId, childId } = reaction;
    const doses = await recordRepository.listRecords({
      recordType: 'doseLog',
      childId,
      fieldValues: { reactionId },
    });
    const { records: medicines } = await readMedicinePage(recordRepository, { childId });
    await dispatch(
      writeRecords([
        buildUpdate(reaction, { source: null }),
        buildMove(reactionId, transfer.childId),
        ...buildDoseTransfer(doses, medicines, transfer),
      ])
    );
  };
}
