import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
// The package root requires a gradient library that the app does not install.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';

import { Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import type { DoseChart, DoseMarker, DoseSegment } from '@/domain/oit/doseChart';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { layout } from '@/styles/layout';
import { spacing } from '@/styles/spacing';

import { DoseMarkerIcon, MARKER_SIZE } from './DoseMarkerIcon';

const PLOT_HEIGHT = 150;
const TICK_CHARACTER_WIDTH = 8;
const PLOT_INSET = MARKER_SIZE / 2;
const AXIS_DATE_ALIGNMENTS = ['left', 'center', 'right'] as const;

type LineChartProps = ComponentProps<typeof LineChart>;

type PlotPoint = Omit<DoseMarker, 'kind'>;

/** `LineChart` draws the first point of every series at the left edge. */
const ORIGIN: PlotPoint = { position: 0, doseMg: 0 };

function getLinePoints({ start, end, doseMg }: DoseSegment): PlotPoint[] {
  return [
    { position: start, doseMg },
    { position: end, doseMg },
  ];
}

function getAreaPoints(segment: DoseSegment): PlotPoint[] {
  return [
    { position: segment.start, doseMg: 0 },
    ...getLinePoints(segment),
    { position: segment.end, doseMg: 0 },
  ];
}

/** Hides the part of the line that leads from the origin or across a gap to a segment. */
function getHiddenLines(segments: DoseSegment[]): LineChartProps['lineSegments'] {
  return segments.flatMap((segment, index) =>
    segments[index - 1]?.end === segment.start
      ? []
      : { startIndex: index * 2, endIndex: index * 2 + 1, color: 'transparent' }
  );
}

export function DosePlot({ chart }: { chart: DoseChart }): ReactNode {
  const { colors, fonts } = useAppTheme();
  const { formatDate, formatDayAndMonth } = useDateFormatter();
  const [containerWidth, setContainerWidth] = useState(0);
  const { segments, markers, scale, axisDates, bucketDayCount } = chart;
  const tickLabels = scale.ticks.map(String);
  const sectionCount = tickLabels.length - 1;
  const tickLabelWidth =
    Math.max(...tickLabels.map(label => label.length)) * TICK_CHARACTER_WIDTH + spacing.sm;
  const plotWidth = containerWidth - tickLabelWidth;
  const timeAxisWidth = plotWidth - PLOT_INSET * 2;
  const formatAxisDate = bucketDayCount > 1 ? formatDate : formatDayAndMonth;

  /** `LineChart` positions a point by the `spacing` that follows the previous point. */
  function createSeries(points: PlotPoint[]): LineChartProps['data'] {
    return [ORIGIN, ...points].map(({ position, doseMg }, index) => ({
      value: scale.getHeight(doseMg),
      spacing: ((points[index]?.position ?? 1) - position) * timeAxisWidth,
    }));
  }

  /** Markers overlay the chart, because its `customDataPoint` is clipped at the baseline. */
  function getMarkerStyle({ position, doseMg }: DoseMarker): ViewStyle {
    return {
      position: 'absolute',
      left: tickLabelWidth + position * timeAxisWidth,
      top: (1 - scale.getHeight(doseMg) / sectionCount) * PLOT_HEIGHT,
    };
  }

  return (
    <View
      aria-hidden
      onLayout={event => setContainerWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      <View style={styles.plot}>
        {plotWidth > 0 && (
          <LineChart
            width={plotWidth}
            height={PLOT_HEIGHT}
            initialSpacing={PLOT_INSET}
            endSpacing={PLOT_INSET}
            yAxisExtraHeight={PLOT_INSET}
            disableScroll
            hideDataPoints
            data={createSeries(segments.flatMap(getAreaPoints))}
            areaChart1
            color1='transparent'
            startFillColor1={colors.primaryContainer}
            endFillColor1={colors.primaryContainer}
            startOpacity1={0.7}
            endOpacity1={0.7}
            data2={createSeries(segments.flatMap(getLinePoints))}
            lineSegments2={getHiddenLines(segments)}
            color2={colors.primary}
            thickness2={2.5}
            strokeLinecap2='round'
            maxValue={sectionCount}
            noOfSections={sectionCount}
            yAxisLabelTexts={tickLabels}
            yAxisLabelWidth={tickLabelWidth}
            yAxisTextStyle={[fonts.bodySmall, { color: colors.onSurfaceVariant }]}
            allowFontScaling={false}
            yAxisThickness={0}
            xAxisColor={colors.outlineVariant}
            rulesColor={colors.outlineVariant}
            rulesType='solid'
          />
        )}
        {plotWidth > 0 &&
          markers.map((marker, index) => (
            <View key={index} style={getMarkerStyle(marker)}>
              <DoseMarkerIcon kind={marker.kind} />
            </View>
          ))}
      </View>
      <Row gap='none' style={{ marginLeft: tickLabelWidth }}>
        {axisDates.map((date, index) => (
          <Caption
            key={date}
            variant='bodySmall'
            maxFontSizeMultiplier={1.3}
            style={[layout.fill, { textAlign: AXIS_DATE_ALIGNMENTS[index] }]}
          >
            {formatAxisDate(date)}
          </Caption>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  plot: { height: PLOT_HEIGHT + MARKER_SIZE + spacing.xs, marginTop: spacing.xs },
});
