import { useTranslation } from 'react-i18next';

import type { PhotoPickerOptions } from '@/services/core';
import { importPhoto } from '@/store/photoThunks';
import { recordsApi } from '@/store/recordsApi';

import { useAppDispatch } from '../useAppStore';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { usePhotoPicker } from './usePhotoPicker';

/** Returns undefined while loading, and null when the file is not on this device. */
export function usePhotoUri(photoName: string): string | null | undefined {
  const { currentData, isError } = recordsApi.useGetPhotoUriQuery(photoName);
  return isError ? null : currentData;
}

/** The action picks a photo, stores it for the record with `recordId`, and calls `onImport`. */
export function usePhotoImport(
  recordId: string,
  onImport: (photoName: string) => void
): AsyncAction<[PhotoPickerOptions]> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pickPhoto = usePhotoPicker();

  return useAsyncAction(
    'importPhoto',
    async options => {
      const sourceUri = await pickPhoto(options);
      if (sourceUri !== null) {
        onImport(await dispatch(importPhoto(recordId, sourceUri)));
      }
    },
    t('photos.failed')
  );
}
