import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText, Caption } from '@/components/atomic/AppText';
import { PROMPT_DELAY_MS } from '@/domain/emergency/adrenalineTimer';
import { getElapsedSeconds } from '@/domain/medicines/adrenalineDoses';
import { useAppTheme } from '@/hooks/useAppTheme';
import { formatElapsedTime } from '@/presenters/emergencyText';
import { layout } from '@/styles/layout';

const SIZE = 200;
const COMPACT_SIZE = 136;
/** In a shorter window, the full ring would push the prompt out of view. */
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

/** The ring fills over `PROMPT_DELAY_MS`. */
export function ElapsedTimer({ givenAt, now, caption, isPromptDue }: ElapsedTimerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const size = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT ? COMPACT_SIZE : SIZE;
  const elapsedSeconds = getElapsedSeconds(givenAt, now);
  const minuteCount = Math.floor(elapsedSeconds / 60);
  const fontSize = size * (minuteCount >= 60 ? 0.2 : 0.28);
  const progress = Math.min(1, (elapsedSeconds * 1000) / PROMPT_DELAY_MS);

  return (
    <View
      accessible
      role='timer'
      aria-label={t('emergency.timer.elapsedLabel', { minuteCount, caption })}
      style={[styles.timer, { height: size, width: size }]}
    >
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
      <Caption maxFontSizeMultiplier={1.3} style={layout.centeredText}>
        {caption}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    padding: STROKE_WIDTH,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontVariant: ['tabular-nums'] },
});
