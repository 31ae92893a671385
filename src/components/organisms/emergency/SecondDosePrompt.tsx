import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText } from '@/components/atomic/AppText';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import type { AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { usePlanSource } from '@/hooks/emergency/usePlan';
import { formatMedicineLines, formatSevereStep } from '@/presenters/planStepText';
import { layout } from '@/styles/layout';
import { lightTheme } from '@/styles/theme';

import { MAX_LARGE_TEXT_SCALE } from './largeText';

interface SecondDosePromptProps {
  dose: AdrenalineDose;
  now: Date;
  link?: { title: string; onPress: () => void };
}

/** Repeats the plan's second-dose step. It is light in both themes, to stand out on the dark timer. */
export function SecondDosePrompt({ dose, now, link }: SecondDosePromptProps): ReactNode {
  const { t } = useTranslation();
  const { source } = usePlanSource(dose.childId);
  const color = lightTheme.tones.danger.text;

  return (
    <ThemeProvider theme={lightTheme}>
      <ToneCard tone='danger' gap='xs' onPress={link?.onPress} style={styles.card}>
        <Row>
          <AppIcon name='bell-ring' color={color} />
          <View style={layout.fill}>
            {link && (
              <AppText variant='titleSmall' maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}>
                {link.title}
              </AppText>
            )}
            <AppText variant='titleSmall' maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}>
              {t('emergency.timer.promptTitle', {
                minuteCount: differenceInMinutes(now, dose.givenAt),
              })}
            </AppText>
          </View>
          {link && <AppIcon name='chevron-right' color={color} />}
        </Row>
        <AppText variant='headlineSmall' maxFontSizeMultiplier={MAX_LARGE_TEXT_SCALE}>
          {formatSevereStep('secondDose', source).title}
        </AppText>
        {formatMedicineLines('adrenaline', source).map(line => (
          <AppText key={line} variant='bodyMedium'>
            {line}
          </AppText>
        ))}
      </ToneCard>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: lightTheme.colors.emergency, borderWidth: 2 },
});
