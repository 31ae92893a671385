import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoPickerOptions } from '@/services/core';

import { MenuDialog } from './MenuDialog';

interface PhotoSourceDialogProps {
  onSelect: (source: PhotoPickerOptions['source']) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function PhotoSourceDialog({ onSelect, onClose }: PhotoSourceDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuDialog
      title={t('photos.add')}
      items={[
        { icon: 'camera-outline', label: t('photos.take'), onPress: () => onSelect('camera') },
        { icon: 'image-outline', label: t('photos.choose'), onPress: () => onSelect('library') },
      ]}
      onClose={onClose}
    />
  );
}
