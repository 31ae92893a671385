import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { PROMPT_DELAY_MS } from '@/domain/emergency/adrenalineTimer';
import { getElapsedSeconds } from '@/domain/medicines/adrenalineDoses';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatElapsedTime } from '@/presenters/emergencyText';
import { layout } from '@/styles/layout';

import { MAX_LARGE_TEXT_SCALE } from './largeText';

const SIZE = 200;
const COMPACT_SIZE = 104;
/** In a shorter window, or with larger text, the full ring would push the prompt out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 720;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ElapsedTimerProps {
  givenAt: string;
  now: Date;
  caption: string;
  isPromptDue: boolean;
}

/** The ring fills over `PROMPT_DELAY_MS`. `caption` is inside it, or beside the compact one. */
export function ElapsedTimer({ givenAt, now, caption, isPromptDue }: ElapsedTimerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const size = isCompact ? COMPACT_SIZE : SIZE;
  const elapsedSeconds = getElapsedSeconds(givenAt, now);
  const minuteCount = Math.floor(elapsedSeconds / 60);
  const fontSize = size * (minuteCount >= 60 ? 0.2 : 0.28);
  const progress = Math.min(1, (elapsedSeconds * 1000) / PROMPT_DELAY_MS);
  const captionElement = (
    <Caption maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE} style={layout.shrink}>
      {caption}
    </Caption>
  );

  return (
    <Row
      accessible
      role='timer'
      aria-label={t('emergency.timer.elapsedLabel', { minuteCount, caption })}
      gap='md'
      style={styles.timer}
    >
      <View style={[styles.dial, { height: size, width: size }]}>
        <View style={styles.ring}>
          <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
            <Circle
              {...RING}
              stroke={colors.surfaceVariant}
              fill={isPromptDue ? colors.errorContainer : 'none'}
            />
            <Circle
              {...RING}
              stroke={colors.error}
              strokeLinecap='round'
              strokeDasharray={[CIRCUMFERENCE * progress, CIRCUMFERENCE]}
            />
          </Svg>
        </View>
        <AppText
          variant='titleMedium'
          allowFontScaling={false}
          style={[styles.digits, { fontSize, lineHeight: fontSize * 1.15 }]}
        >
          {formatElapsedTime(elapsedSeconds)}
        </AppText>
        {!isCompact && captionElement}
      </View>
      {isCompact && captionElement}
    </Row>
  );
}

const styles = StyleSheet.create({
  timer: { justifyContent: 'center' },
  dial: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
