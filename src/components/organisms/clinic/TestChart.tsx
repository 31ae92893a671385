import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import type { TestSeries } from '@/domain/clinic/testSeries';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatTestResult } from '@/presenters/clinicText';
import { layout } from '@/styles/layout';
import { radius, spacing } from '@/styles/spacing';

const MAX_BAR_COUNT = 5;
const MAX_BAR_HEIGHT = 64;
/** A result such as "<0.1" is not zero, so every bar is visible. */
const MIN_BAR_HEIGHT = 4;
const MAX_FONT_SCALE = 1.3;

/** Charts the latest numeric results, if there are two. A bound such as ">100" has a hollow bar. */
export function TestChart({ series }: { series: TestSeries }): ReactNode {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const { formatDate } = useDateFormatter();
  const bars = series
    .flatMap(result => (result.measurement ? { result, ...result.measurement } : []))
    .slice(0, MAX_BAR_COUNT)
    .reverse();
  if (bars.length < 2) {
    return null;
  }
  const maxValue = Math.max(...bars.map(bar => bar.value)) || 1;
  const results = bars
    .map(({ result }) => `${formatDate(result.date)}: ${formatTestResult(result)}`)
    .join('; ');

  return (
    <View
      accessible
      role='img'
      aria-label={t('clinic.tests.chartLabel', { results })}
      style={styles.chart}
    >
      <Row gap='xs' style={[styles.plot, { borderColor: colors.outlineVariant }]}>
        {bars.map(({ result, comparator, value }) => (
          <View key={result.id} style={styles.column}>
            <AppText
              variant='labelMedium'
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={layout.centeredText}
            >
              {result.resultText}
            </AppText>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT),
                  borderColor: tones.info.icon,
                },
                comparator === '=' && { backgroundColor: tones.info.icon },
              ]}
            />
          </View>
        ))}
      </Row>
      <Row gap='xs' style={styles.axis}>
        {bars.map(({ result }) => (
          <Caption
            key={result.id}
            variant='bodySmall'
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[layout.fill, layout.centeredText]}
          >
            {formatDate(result.date)}
          </Caption>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.none },
  plot: { alignItems: 'flex-end', borderBottomWidth: 1 },
  axis: { alignItems: 'flex-start' },
  column: { alignItems: 'center', flex: 1, gap: spacing.xs },
  bar: {
    borderTopLeftRadius: radius.small,
    borderTopRightRadius: radius.small,
    borderWidth: 1.5,
    width: spacing.xxl,
  },
});
