import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import { useTextRecognition, type Recognition } from '@/hooks/photos/useTextRecognition';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface PhotoTextButtonsProps {
  /** The status of a photo that was taken before this screen opened. */
  initialStatus?: Recognition['status'];
  /** Receives the text of each photo that has any. Join them with `appendRecognizedText`. */
  onRecognize: (text: string) => void;
}

/** Takes or picks any number of photos, recognizes their text and reports the latest status. */
export function PhotoTextButtons({ initialStatus, onRecognize }: PhotoTextButtonsProps): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState(initialStatus);
  const [photoCount, setPhotoCount] = useState(initialStatus === 'recognized' ? 1 : 0);
  const recognitionAction = useTextRecognition(recognition => {
    setStatus(recognition.status);
    if (recognition.status === 'recognized') {
      setPhotoCount(count => count + 1);
      onRecognize(recognition.text);
    }
  });
  useAnnouncement(status ? t(`photos.recognition.${status}.title`) : null);

  return (
    <>
      <ButtonRow>
        <ActionButton
          variant='tonal'
          icon={photoCount > 0 ? 'camera-plus-outline' : 'camera-outline'}
          label={
            photoCount > 0
              ? t('photos.recognition.addPart', { number: photoCount + 1 })
              : t('photos.take')
          }
          isPending={recognitionAction.isPending}
          onPress={() => recognitionAction.run('camera')}
        />
        <ActionButton
          variant='outlined'
          icon='image-outline'
          label={t('photos.choose')}
          onPress={() => recognitionAction.run('library')}
        />
      </ButtonRow>
      {status && (
        <StatusCard
          tone='info'
          icon='text-recognition'
          title={t(`photos.recognition.${status}.title`)}
          description={t(`photos.recognition.${status}.description`)}
        />
      )}
    </>
  );
}
