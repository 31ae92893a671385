import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { getRecipePicture } from '@/assets/pictures/recipeArt';
import { Picture } from '@/components/atomic/Picture';
import { RecordPhoto } from '@/components/organisms/photos/RecordPhoto';
import { useAppTheme } from '@/hooks/useAppTheme';
import { spacing } from '@/styles/spacing';
import type { Backdrop } from '@/styles/theme';

const BACKDROPS: Backdrop[] = ['sky', 'lilac', 'sand', 'mint'];
const DOT_RADIUS = 1.5;
const ART_TO_HEIGHT_RATIO = 0.42;

interface RecipePictureProps {
  title: string;
  photoNames: string[];
  /** The width of the art that is shown without a photo. It is larger in a tall picture. */
  minArtSize: number;
  /** Must give the picture a size. */
  style: ViewProps['style'];
}

/** The recipe's photo, or colour art that is chosen from its title. */
export function RecipePicture({
  title,
  photoNames: [photoName],
  minArtSize,
  style,
}: RecipePictureProps): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const patternId = `dots${useId().replace(/\W/g, '')}`;
  const [height, setHeight] = useState(0);

  if (photoName) {
    const label = t('recipes.result.photo', { title });
    return <RecordPhoto photoName={photoName} label={label} style={style} />;
  }
  const backdrop = BACKDROPS[title.length % BACKDROPS.length] ?? 'sand';
  const artSize = Math.max(minArtSize, Math.round(height * ART_TO_HEIGHT_RATIO));
  const highlightColor = `${colors.surface}99`;
  return (
    <View
      aria-hidden
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.art, { backgroundColor: tones[backdrop].fill }, style]}
    >
      <Svg width='100%' height='100%' style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={patternId}
            width={spacing.lg}
            height={spacing.lg}
            patternUnits='userSpaceOnUse'
          >
            <Circle cx={spacing.sm} cy={spacing.sm} r={DOT_RADIUS} fill={highlightColor} />
          </Pattern>
        </Defs>
        <Rect width='100%' height='100%' fill={`url(#${patternId})`} />
      </Svg>
      <View style={[styles.disc, { backgroundColor: highlightColor, borderRadius: artSize }]}>
        <Picture name={getRecipePicture(title)} size={artSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  disc: { padding: spacing.md },
});
