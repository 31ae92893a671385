import { t } from 'i18next';

import type { OitDose, OitPlan } from '@/schemas/oit';

import type { DateFormatter } from './dateFormatter';
import { formatList, joinDetails } from './formatters';

export function formatFrequency(dailyDoseCount: number): string {
  switch (dailyDoseCount) {
    case 1:
      return t('oit.frequency.once');
    case 2:
      return t('oit.frequency.twice');
    default:
      return t('oit.frequency.many', { dailyDoseCount });
  }
}

/** Returns "Once a day at 17:30 · With food". */
export function formatOitSchedule(plan: OitPlan, { formatTimeOfDay }: DateFormatter): string {
  const frequency = formatFrequency(plan.dailyDoseCount);
  const times = formatList(plan.doseTimes.map(formatTimeOfDay));
  return joinDetails(
    times ? t('oit.frequency.withTimes', { frequency, times }) : frequency,
    plan.schedule
  );
}

/** Returns "120 mg", "60 mg · Partly taken" or "Skipped". */
export function formatOitDoseAmount({ status, doseMg }: OitDose): string {
  return joinDetails(
    status !== 'skipped' && t('oit.amount', { doseMg }),
    status !== 'given' && t(`oit.statuses.${status}`)
  );
}

export function formatCofactors({ cofactors }: OitDose): string {
  return joinDetails(...cofactors.map(cofactor => t(`oit.cofactors.${cofactor}`)));
}
