import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption } from '@/components/atomic/AppText';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ToneCard } from '@/components/atomic/ToneCard';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import { findExtraDoses, summarizeDoseDay } from '@/domain/oit/doseHistory';
import { getCurrentPrescription, getPrescriptionVariants } from '@/domain/oit/prescriptions';
import { usePlanDoses } from '@/hooks/oit/useOitDoses';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatDoseDay, formatOitSchedule, formatPrescribedDose } from '@/presenters/oitText';
import type { OitPlan } from '@/schemas/oit';

import { ExtraDoseChip } from './ExtraDoseChip';
import { PrescriptionButtons } from './PrescriptionButtons';
import { PrescriptionConflictNotice } from './PrescriptionConflictNotice';

interface OitPlanSummaryProps {
  plan: OitPlan;
  childName: string;
  now: Date;
}

export function OitPlanSummary({ plan, childName, now }: OitPlanSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const {
    data: recentDoses,
    isIncomplete,
    isError,
  } = usePlanDoses(plan, { minSortKey: getDoseRangeStart(now) });
  const doseDay = summarizeDoseDay(plan, recentDoses ?? [], now);
  const isEntryExpected =
    plan.active && isSameDay(doseDay.date, now) && doseDay.doses.length < plan.dailyDoseCount;
  const hasExtraDose = findExtraDoses(plan, doseDay.doses).length > 0;
  const { startedAt } = getCurrentPrescription(plan);
  const isDisputed = getPrescriptionVariants(plan).length > 1;
  const routeParams = { childId: plan.childId, planId: plan.id };

  return (
    <ToneCard tone={plan.active ? 'primary' : 'neutral'} gap='md'>
      <View>
        <Caption>
          {joinDetails(
            childName,
            plan.active ? t('oit.plan.prescribed') : t('oit.plan.lastPrescribed'),
            !isDisputed &&
              startedAt &&
              t('oit.prescription.since', { date: formatter.formatDate(startedAt) })
          )}
        </Caption>
        <AppText variant='headlineLarge' maxFontSizeMultiplier={1.5}>
          {formatPrescribedDose(plan)}
        </AppText>
        {plan.measuredAmount && !isDisputed ? (
          <AppText variant='titleSmall'>{plan.measuredAmount}</AppText>
        ) : null}
        <Caption>{formatOitSchedule(plan, formatter)}</Caption>
      </View>
      {startedAt !== null && <WrongTimeChip instant={startedAt} now={now} />}
      <PrescriptionConflictNotice plan={plan} />
      {plan.active && recentDoses && !isIncomplete && !isError && (
        <StatusChip
          tone='plain'
          icon='clock-outline'
          label={formatDoseDay(doseDay, formatter, now)}
        />
      )}
      {hasExtraDose && <ExtraDoseChip dailyDoseCount={plan.dailyDoseCount} />}
      {!plan.active && (
        <StatusChip tone='plain' icon='stop-circle-outline' label={t('oit.plan.endedNotice')} />
      )}
      <ActionButton
        variant={isEntryExpected ? 'primary' : 'outlined'}
        label={isEntryExpected ? t('oit.dose.logToday') : t('oit.dose.logOther')}
        onPress={() => navigation.navigate('EditOitDose', routeParams)}
      />
      <PrescriptionButtons
        plan={plan}
        onOpen={params => navigation.navigate('EditOitPrescription', params)}
      />
    </ToneCard>
  );
}
