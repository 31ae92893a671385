import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Row } from '@/components/atomic/Layout';
import { PhotoSourceDialog } from '@/components/dialogs/PhotoSourceDialog';
import type { FieldProps } from '@/components/molecules/fields/fieldProps';
import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { usePhotoImport } from '@/hooks/photos/usePhotos';
import { layout } from '@/styles/layout';

const PHOTO_SIZE = 80;

export function ChildPhotoField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  childId,
}: FieldProps<TValues, TOutput> & { childId: string }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [photoName]: string[] = field.value;
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const photoImport = usePhotoImport(childId, importedName => field.onChange([importedName]));

  return (
    <Row>
      {photoName ? (
        <RecordPhoto photoName={photoName} label={label} style={styles.photo} />
      ) : (
        <IconBadge icon='baby-face-outline' size={PHOTO_SIZE} />
      )}
      <View style={layout.shrink}>
        <ActionButton
          variant='text'
          icon='camera-outline'
          label={photoName ? t('photos.change') : t('photos.add')}
          isPending={photoImport.isPending}
          onPress={() => setIsChoosingSource(true)}
        />
      </View>
      {photoName ? (
        <IconAction icon='close' label={t('photos.remove')} onPress={() => field.onChange([])} />
      ) : null}
      {isChoosingSource && (
        <PhotoSourceDialog
          onSelect={source => photoImport.run({ source, crop: 'square' })}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: PHOTO_SIZE / 2, height: PHOTO_SIZE, width: PHOTO_SIZE },
});
