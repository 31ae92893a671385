import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { PictureName } from '@/assets/pictures';
import { AppText, Caption } from '@/components/atomic/AppText';
import { Column, Row } from '@/components/atomic/Layout';
import { Picture } from '@/components/atomic/Picture';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { layout } from '@/styles/layout';
import { radius, spacing } from '@/styles/spacing';
import type { Backdrop } from '@/styles/theme';

const PICTURE_SIZE = 56;

/** The window width, at a font scale of 1, below which "Medicines" would break in four columns. */
const MIN_FOUR_COLUMN_WIDTH = 300;

interface MainHomeTileProps {
  picture: ReactNode;
  title: string;
  onPress: () => void;
}

export function MainHomeTile({ picture, title, onPress }: MainHomeTileProps): ReactNode {
  return (
    <ToneCard tone='primary' onPress={onPress} style={styles.mainTile}>
      <Row>
        {picture}
        <AppText variant='titleLarge' style={layout.fill}>
          {title}
        </AppText>
      </Row>
    </ToneCard>
  );
}

interface HomeTileProps {
  picture: PictureName;
  backdrop: Backdrop;
  title: string;
  note?: string;
  /** Must contain `title`, by which voice control finds the tile. */
  'aria-label'?: string;
  onPress: () => void;
}

/** One cell of a wrapping row that has no column gap. */
export function HomeTile({
  picture,
  backdrop,
  title,
  note,
  'aria-label': accessibleLabel,
  onPress,
}: HomeTileProps): ReactNode {
  const tileWidth = useIsNarrowWindow(MIN_FOUR_COLUMN_WIDTH) ? '50%' : '25%';
  return (
    <TouchableRipple
      borderless
      role='button'
      aria-label={accessibleLabel}
      onPress={() => onPress()}
      style={[styles.tile, { width: tileWidth }]}
    >
      <Column gap='xs' style={styles.content}>
        <Picture name={picture} backdrop={backdrop} backdropShape='square' size={PICTURE_SIZE} />
        <AppText variant='labelSmall' style={layout.centeredText}>
          {title}
        </AppText>
        {note ? <Caption variant='labelSmall'>{note}</Caption> : null}
      </Column>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  mainTile: { flexGrow: 1, justifyContent: 'center', minHeight: 72 },
  tile: { borderRadius: radius.card, paddingVertical: spacing.xs },
  content: { alignItems: 'center' },
});
