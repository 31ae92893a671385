import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildPictureSvg, type PictureName } from '@/assets/pictures';
import { useAppTheme } from '@/hooks/useAppTheme';
import { radius } from '@/styles/spacing';
import type { Backdrop } from '@/styles/theme';

const PICTURE_TO_BACKDROP_RATIO = 0.68;

interface PictureProps {
  name: PictureName;
  /** The width and height, including the backdrop. */
  size?: number;
  backdrop?: Backdrop;
  backdropShape?: 'circle' | 'square';
}

/** A colour picture. It is decorative: the adjacent text carries its meaning. */
export function Picture({
  name,
  size = 40,
  backdrop,
  backdropShape = 'circle',
}: PictureProps): ReactNode {
  const { tones } = useAppTheme();
  const svgSize = backdrop ? Math.round(size * PICTURE_TO_BACKDROP_RATIO) : size;
  const backdropStyle = backdrop && {
    backgroundColor: tones[backdrop].fill,
    borderRadius: backdropShape === 'circle' ? size / 2 : radius.card,
  };

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }, backdropStyle]}>
      <SvgXml xml={buildPictureSvg(name)} width={svgSize} height={svgSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
