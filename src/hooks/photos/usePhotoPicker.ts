import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PhotoPickerOptions } from '@/services/core';

import { useServices } from '../useServices';
import { useShowSnackbar } from '../useSnackbar';

/** The returned function resolves to the picked file's URI, or to null if none was picked. */
export function usePhotoPicker(): (options: PhotoPickerOptions) => Promise<string | null> {
  const { t } = useTranslation();
  const { photoPicker, systemUi } = useServices();
  const showSnackbar = useShowSnackbar();

  return async options => {
    Keyboard.dismiss();
    const result = await photoPicker.pickPhoto(options);
    if (result.status === 'denied') {
      showSnackbar({
        text: t(`photos.denied.${options.source}`),
        action: { label: t('common.settings'), onPress: () => void systemUi.openAppSettings() },
      });
    } else if (result.status === 'failed') {
      showSnackbar({ text: t('photos.failed') });
    }
    return result.status === 'picked' ? result.uri : null;
  };
}
