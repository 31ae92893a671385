import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';

import { AppIcon } from '@/components/atomic/AppIcon';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Row, WrapRow } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { PhotoSourceDialog } from '@/components/dialogs/PhotoSourceDialog';
import type { FieldProps } from '@/components/molecules/fields/fieldProps';
import { Section } from '@/components/molecules/Section';
import { usePhotoImport } from '@/hooks/photos/usePhotos';
import { useAppTheme } from '@/hooks/useAppTheme';
import { iconSize, radius, spacing } from '@/styles/spacing';

import { RecordPhoto } from './RecordPhoto';

const THUMBNAIL_SIZE = 104;

interface PhotoListFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  recordId: string;
  maxPhotoCount: number;
}

/** Edits the `photoNames` of the record with `recordId`. */
export function PhotoListField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  recordId,
  maxPhotoCount,
}: PhotoListFieldProps<TValues, TOutput>): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  const { field } = useController({ control, name });
  const photoNames: string[] = field.value;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const photoImport = usePhotoImport(recordId, added => field.onChange([...photoNames, added]));

  return (
    <Section title={label} description={hint}>
      <WrapRow>
        {photoNames.map((photoName, index) => (
          <Row key={photoName}>
            <RecordPhoto
              photoName={photoName}
              label={t('photos.numbered', { number: index + 1 })}
              style={styles.thumbnail}
            />
            <TouchableRipple
              borderless
              role='button'
              aria-label={t('photos.removeNumbered', { number: index + 1 })}
              onPress={() => field.onChange(photoNames.filter(other => other !== photoName))}
              style={styles.removeButton}
            >
              <IconBadge icon='close' tone='neutral' size={iconSize.extraLarge} />
            </TouchableRipple>
          </Row>
        ))}
        {photoNames.length < maxPhotoCount && (
          <ToneCard
            tone='neutral'
            aria-label={t('photos.add')}
            onPress={() => setIsChoosingSource(true)}
            style={styles.thumbnail}
          >
            {photoImport.isPending ? (
              <ActivityIndicator aria-hidden />
            ) : (
              <AppIcon name='camera-plus-outline' color={tones.neutral.icon} />
            )}
          </ToneCard>
        )}
      </WrapRow>
      {isChoosingSource && (
        <PhotoSourceDialog
          onSelect={source => photoImport.run({ source, crop: 'none' })}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    borderRadius: radius.card,
    height: THUMBNAIL_SIZE,
    justifyContent: 'center',
    width: THUMBNAIL_SIZE,
  },
  removeButton: {
    borderRadius: radius.pill,
    padding: spacing.sm,
    position: 'absolute',
    right: 0,
    top: 0,
  },
});
