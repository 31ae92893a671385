import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { AppText, Caption } from '@/components/atomic/AppText';
import { getElapsedSeconds } from '@/domain/medicines/adrenalineDoses';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNow } from '@/hooks/useNow';
import { formatElapsedTime } from '@/presenters/emergencyText';
import { layout } from '@/styles/layout';

const TICK_INTERVAL_MS = 1000;
const SIZE = 200;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** The ring shows elapsed seconds, not a countdown: only the plan defines when a dose is due. */
export function ElapsedTimer({
  givenAt,
  caption,
}: {
  givenAt: string;
  caption: string;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const elapsedSeconds = getElapsedSeconds(givenAt, useNow(TICK_INTERVAL_MS));
  const minuteCount = Math.floor(elapsedSeconds / 60);

  return (
    <View
      accessible
      role='timer'
      aria-label={t('emergency.timer.elapsedLabel', { minuteCount, caption })}
      style={styles.timer}
    >
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.surfaceVariant} />
          <Circle
            {...RING}
            stroke={colors.error}
            strokeLinecap='round'
            strokeDasharray={[(CIRCUMFERENCE * (elapsedSeconds % 60)) / 60, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <AppText
        variant='titleMedium'
        allowFontScaling={false}
        style={[styles.digits, minuteCount >= 60 && styles.digitsWithHours]}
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
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  digits: { fontSize: 60, fontVariant: ['tabular-nums'], lineHeight: 68 },
  digitsWithHours: { fontSize: 42 },
});
