import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/molecules/Section';
import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { radius } from '@/styles/spacing';

interface PhotoGalleryProps {
  title: string;
  photoNames: string[];
  aspectRatio: number;
}

/** Shows each photo uncropped at the full width of the screen. It renders nothing without photos. */
export function PhotoGallery({ title, photoNames, aspectRatio }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  return (
    photoNames.length > 0 && (
      <Section title={title}>
        {photoNames.map((photoName, index) => (
          <RecordPhoto
            key={photoName}
            photoName={photoName}
            label={t('photos.numbered', { number: index + 1 })}
            contentFit='contain'
            style={[styles.photo, { aspectRatio }]}
          />
        ))}
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radius.card, width: '100%' },
});
