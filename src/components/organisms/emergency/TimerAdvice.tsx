import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption, Heading } from '@/components/atomic/AppText';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { PlanSource } from '@/presenters/emergencyText';
import { formatSevereStep } from '@/presenters/planStepText';

interface TimerAdviceProps {
  source: PlanSource;
  hasSecondDose: boolean;
}

/** The steps that follow a dose, for as long as no prompt is due. */
export function TimerAdvice({ source, hasSecondDose }: TimerAdviceProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const callStep = formatSevereStep('emergencyCall', source);
  const positionStep = formatSevereStep('position', source);

  return (
    <ToneCard>
      <View>
        <Heading style={{ color: colors.error }}>{callStep.title}</Heading>
        <Caption>{callStep.details.join('\n')}</Caption>
      </View>
      <View>
        <AppText variant='titleMedium'>{positionStep.title}</AppText>
        <Caption>{positionStep.note}</Caption>
      </View>
      <AppText variant='titleMedium'>
        {hasSecondDose
          ? t('emergency.timer.afterSecondDose', { number: source.emergencyNumber })
          : formatSevereStep('secondDose', source).title}
      </AppText>
    </ToneCard>
  );
}
