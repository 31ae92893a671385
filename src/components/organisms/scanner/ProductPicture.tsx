import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/atomic/Picture';
import type { LabelRecord } from '@/domain/scanner/productIdentity';
import { usePhotoUri } from '@/hooks/photos/usePhotos';
import { useAppTheme } from '@/hooks/useAppTheme';
import { layout } from '@/styles/layout';
import { radius, spacing } from '@/styles/spacing';
import type { Backdrop } from '@/styles/theme';

const BACKDROPS: Backdrop[] = ['sand', 'mint', 'sky', 'lilac'];

interface StoredPictureProps {
  photoName: string;
  size: number;
  /** Shown while sync has not delivered the file. */
  fallback: ReactNode;
}

function StoredPicture({ photoName, size, fallback }: StoredPictureProps): ReactNode {
  const { fill, border } = useAppTheme().tones.plain;
  const uri = usePhotoUri(photoName);
  if (uri === null) {
    return fallback;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor: fill, borderColor: border },
      ]}
    >
      {uri ? (
        <Image
          accessibilityLabel=''
          source={{ uri }}
          contentFit='contain'
          recyclingKey={photoName}
          cachePolicy='memory'
          style={layout.fill}
        />
      ) : null}
    </View>
  );
}

interface ProductPictureProps {
  /** The product's records, the preferred source of its picture first. */
  records: LabelRecord[];
  size?: number;
}

/** The pack's picture, or a generic one on a colour that is constant for the product. */
export function ProductPicture({ records, size = 56 }: ProductPictureProps): ReactNode {
  const [photoName] = records.flatMap(record => record.photoNames);
  const seed = Number(records[0]?.barcode ?? records[0]?.productName?.length ?? 0);
  const backdrop = BACKDROPS[seed % BACKDROPS.length];
  const fallback = (
    <Picture name='genericProduct' size={size} backdrop={backdrop} backdropShape='square' />
  );
  return photoName ? (
    <StoredPicture photoName={photoName} size={size} fallback={fallback} />
  ) : (
    fallback
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden', padding: spacing.xs },
});
