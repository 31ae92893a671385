import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import type { PhotoPickerOptions } from '@/services/core';

import { AppDialog } from './AppDialog';

interface PhotoSourceDialogProps {
  onSelect: (source: PhotoPickerOptions['source']) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function PhotoSourceDialog({ onSelect, onClose }: PhotoSourceDialogProps): ReactNode {
  const { t } = useTranslation();

  function selectSource(source: PhotoPickerOptions['source']): void {
    onClose();
    onSelect(source);
  }

  return (
    <AppDialog title={t('photos.add')} onDismiss={onClose}>
      <ListGroup>
        <ListRow
          title={t('photos.take')}
          leading={<IconBadge icon='camera-outline' />}
          onPress={() => selectSource('camera')}
        />
        <ListRow
          title={t('photos.choose')}
          leading={<IconBadge icon='image-outline' />}
          onPress={() => selectSource('library')}
        />
      </ListGroup>
    </AppDialog>
  );
}
