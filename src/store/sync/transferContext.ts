import type { TransferContext } from '@/sync/syncRun';

import type { ChangeOrigin } from '../events';
import { deleteUnreferencedPhotos } from '../photoThunks';
import { recordsApi } from '../recordsApi';
import { publishWriteResult } from '../recordThunks';
import type { StoreContext } from '../storeContext';
import type { AppDispatch } from '../types';
import { syncStatusChanged } from './syncSlice';

/** `origin` is `cloud` for sync and `local` for a backup, whose records then have to be uploaded. */
export function createTransferContext(
  dispatch: AppDispatch,
  { database, services }: StoreContext,
  origin: ChangeOrigin
): TransferContext {
  const percentField = origin === 'cloud' ? 'syncPercent' : 'backupPercent';
  return {
    database,
    services,
    onRecordsMerged: result => dispatch(publishWriteResult(result, origin)),
    onPhotoStored: photoName => {
      dispatch(recordsApi.util.invalidateTags([{ type: 'Photo', id: photoName }]));
      // The photo's record can have been deleted during the download.
      void dispatch(deleteUnreferencedPhotos([photoName]));
    },
    onProgress: fraction =>
      dispatch(syncStatusChanged({ [percentField]: Math.floor(fraction * 100) })),
  };
}
