import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToneCard } from '@/components/atomic/ToneCard';
import { Section } from '@/components/molecules/Section';

import { RecordPhoto } from './RecordPhoto';

const PREVIEW_STYLE = { aspectRatio: 4 / 3 };

interface PhotoGalleryProps {
  title: string;
  childId: string;
  photoNames: string[];
}

/** Each photo opens at full size. Renders nothing without `photoNames`. */
export function PhotoGallery({ title, childId, photoNames }: PhotoGalleryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    photoNames.length > 0 && (
      <Section title={title}>
        {photoNames.map((photoName, index) => {
          const label = t('photos.numbered', { number: index + 1 });
          return (
            <ToneCard
              key={photoName}
              padding='none'
              aria-label={label}
              onPress={() => navigation.navigate('Photo', { childId, photoName, label })}
            >
              <RecordPhoto photoName={photoName} label={label} style={PREVIEW_STYLE} />
            </ToneCard>
          );
        })}
      </Section>
    )
  );
}
