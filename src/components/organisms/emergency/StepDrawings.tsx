import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildDrawingSvg, type DrawingName } from '@/assets/planDrawings';
import { AppText } from '@/components/atomic/AppText';
import { WrapRow } from '@/components/atomic/Layout';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { radius, spacing } from '@/styles/spacing';

import { MAX_LARGE_TEXT_SCALE } from './largeText';

/** In a narrower window, or with larger text, four captions do not fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 350;

/** Hidden from screen readers, because the step's wording says the same. */
export function StepDrawings({ names }: { names: DrawingName[] }): ReactNode {
  const { t } = useTranslation();
  const { fill, text } = useAppTheme().tones.danger;
  const hasTwoColumns = useIsNarrowWindow(MIN_SINGLE_ROW_WIDTH);

  return (
    <WrapRow aria-hidden gap='xs' style={styles.row}>
      {names.map(name => (
        <View
          key={name}
          style={[
            styles.tile,
            hasTwoColumns && styles.halfTile,
            names.length === 1 && styles.onlyTile,
            { backgroundColor: fill },
          ]}
        >
          <SvgXml xml={buildDrawingSvg(name)} color={text} width={60} height={36} />
          <AppText
            variant='labelSmall'
            maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}
            style={[styles.caption, { color: text }]}
          >
            {t(`plan.drawings.${name}`)}
          </AppText>
        </View>
      ))}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    borderRadius: radius.field,
    flexBasis: '20%',
    flexGrow: 1,
    paddingVertical: spacing.xs,
  },
  caption: { marginHorizontal: spacing.xs, textAlign: 'center' },
  halfTile: { flexBasis: '40%' },
  onlyTile: {
    flexBasis: 'auto',
    flexDirection: 'row',
    flexGrow: 0,
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
});
