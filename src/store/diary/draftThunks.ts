import { selectStoredRecord } from '@/database/recordRows';
import type { StoredDraft } from '@/schemas/reaction';

import type { ChangeOrigin } from '../events';
import { deleteUnreferencedPhotos } from '../photoThunks';
import { updateSettings } from '../settingsSlice';
import type { AppThunk, RootState } from '../types';

export function selectDraftPhotoNames({ settings }: RootState): string[] {
  return Object.values(settings.reactionDrafts).flatMap(draft => draft.fields.photoNames ?? []);
}

/** Stores the unsaved input for the entry with `id`, or removes it for null. Never rejects. */
export function setReactionDraft(id: string, draft: StoredDraft | null): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { [id]: previousDraft = null, ...otherDrafts } = getState().settings.reactionDrafts;
    if (draft === previousDraft) {
      return;
    }
    try {
      await dispatch(
        updateSettings({ reactionDrafts: { ...otherDrafts, ...(draft && { [id]: draft }) } })
      );
    } catch (error) {
      services.logger.logError('setReactionDraft', error);
    }
  };
}

/** Removes each draft whose child or entry was deleted. */
export function pruneReactionDrafts(origin: ChangeOrigin): AppThunk {
  return async (dispatch, getState, { database }) => {
    const isDeleted = async (id: string): Promise<boolean> =>
      (await database.runExclusive(connection => selectStoredRecord(connection, id)))?.deleted ??
      false;

    for (const [id, { childId, fields }] of Object.entries(getState().settings.reactionDrafts)) {
      const isChildDeleted = await isDeleted(childId);
      if (isChildDeleted && origin === 'local') {
        await dispatch(setReactionDraft(id, null));
        await dispatch(deleteUnreferencedPhotos(fields.photoNames ?? []));
      } else if (isChildDeleted || (await isDeleted(id))) {
        // An open form can still save these photos under a new id, so the next launch removes them.
        await dispatch(setReactionDraft(id, null));
      }
    }
  };
}
