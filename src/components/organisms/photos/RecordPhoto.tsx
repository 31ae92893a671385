import { Image, type ImageContentFit } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppIcon } from '@/components/atomic/AppIcon';
import { usePhotoUri } from '@/hooks/photos/usePhotos';
import { useAppTheme } from '@/hooks/useAppTheme';

interface RecordPhotoProps {
  photoName: string;
  label: string;
  /** Must give the photo a size. */
  style: ViewProps['style'];
  contentFit?: ImageContentFit;
}

/** A stored photo, or a placeholder while sync has not delivered its file. */
export function RecordPhoto({ photoName, label, style, contentFit }: RecordPhotoProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const uri = usePhotoUri(photoName);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          contentFit={contentFit}
          recyclingKey={photoName}
          // A disk cache would keep a copy after the photo is deleted.
          cachePolicy='memory'
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <View accessible role='img' aria-label={t('photos.missing')}>
          <AppIcon name='cloud-download-outline' color={colors.onSurfaceVariant} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
