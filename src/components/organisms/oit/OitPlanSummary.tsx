import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ToneCard } from '@/components/atomic/ToneCard';
import { useDayDoses } from '@/hooks/oit/useOitDoses';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatOitSchedule, formatTodayDoses } from '@/presenters/oitText';
import type { OitPlan } from '@/schemas/oit';

interface OitPlanSummaryProps {
  plan: OitPlan;
  childName: string;
  now: Date;
}

export function OitPlanSummary({ plan, childName, now }: OitPlanSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const { data: todayDoses, isIncomplete } = useDayDoses(plan.id, now);
  const isEntryExpected = plan.active && (todayDoses?.length ?? 0) < plan.dailyDoseCount;

  return (
    <ToneCard tone={plan.active ? 'primary' : 'neutral'} gap='md'>
      <View>
        <Caption>
          {joinDetails(
            childName,
            plan.active ? t('oit.plan.prescribed') : t('oit.plan.lastPrescribed')
          )}
        </Caption>
        <AppText variant='headlineLarge' maxFontSizeMultiplier={1.5}>
          {t('oit.proteinAmount', { doseMg: plan.doseMg })}
        </AppText>
        {plan.measuredAmount ? <AppText variant='titleSmall'>{plan.measuredAmount}</AppText> : null}
        <Caption>{formatOitSchedule(plan, formatter)}</Caption>
      </View>
      {plan.active && todayDoses && !isIncomplete && (
        <StatusChip
          tone='plain'
          icon='clock-outline'
          label={formatTodayDoses(todayDoses, formatter)}
        />
      )}
      {!plan.active && (
        <StatusChip tone='plain' icon='stop-circle-outline' label={t('oit.plan.endedNotice')} />
      )}
      <ActionButton
        variant={isEntryExpected ? 'primary' : 'outlined'}
        label={isEntryExpected ? t('oit.dose.logToday') : t('oit.dose.logOther')}
        onPress={() =>
          navigation.navigate('EditOitDose', { childId: plan.childId, planId: plan.id })
        }
      />
    </ToneCard>
  );
}
