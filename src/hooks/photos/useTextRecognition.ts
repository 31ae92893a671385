import { useTranslation } from 'react-i18next';

import type { PhotoPickerOptions } from '@/services/core';

import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { usePhotoPicker } from './usePhotoPicker';
import { useServices } from '../useServices';

export interface Recognition {
  status: 'recognized' | 'noText' | 'notReady';
  text: string;
}

function toRecognition(lines: string[] | null): Recognition {
  if (lines === null) {
    return { status: 'notReady', text: '' };
  }
  const text = lines.join('\n').trim();
  return { status: text === '' ? 'noText' : 'recognized', text };
}

/** The action picks a photo, recognizes its text on the device, and calls `onRecognize`. */
export function useTextRecognition(
  onRecognize: (recognition: Recognition) => void
): AsyncAction<[PhotoPickerOptions['source']]> {
  const { t } = useTranslation();
  const { textRecognizer } = useServices();
  const pickPhoto = usePhotoPicker();

  return useAsyncAction(
    'recognizePhotoText',
    async source => {
      const imageUri = await pickPhoto({ source, crop: 'free' });
      if (imageUri !== null) {
        onRecognize(toRecognition(await textRecognizer.recognizeLines(imageUri)));
      }
    },
    t('photos.recognition.failed')
  );
}
