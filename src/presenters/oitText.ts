import { t } from 'i18next';

import type { DoseChart } from '@/domain/oit/doseChart';
import {
  findExtraDoses,
  isDoseTakenWithoutReaction,
  summarizeDoseHistory,
} from '@/domain/oit/doseHistory';
import { isDoseTaken, listPrescriptions } from '@/domain/oit/prescriptions';
import { getFieldValues, getRecordVariants } from '@/domain/records/fieldValues';
import type { OitDose, OitPlan } from '@/schemas/oit';

import type { DateFormatter } from './dateFormatter';
import { formatAlternatives, formatList, joinDetails } from './formatters';
import { formatGivenBy } from './medicinesText';

function joinSentences(...sentences: (string | false)[]): string {
  return sentences.filter(Boolean).join(' ');
}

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

/** Returns "120 mg protein", or "40 or 120 mg protein" while two phones disagree. */
export function formatPrescribedDose(plan: OitPlan): string {
  const dosesMg = getFieldValues(plan, 'doseMg').sort((first, second) => first - second);
  return t('oit.proteinAmount', { doseMg: dosesMg.join(t('oit.alternativeSeparator')) });
}

/** Returns "Once a day at 17:30 · With food". */
export function formatOitSchedule(plan: OitPlan, { formatTimeOfDay }: DateFormatter): string {
  const frequency = getFieldValues(plan, 'dailyDoseCount')
    .map(formatFrequency)
    .join(t('oit.alternativeSeparator'));
  const times = formatList(plan.doseTimes.map(formatTimeOfDay));
  return joinDetails(
    times ? t('oit.frequency.withTimes', { frequency, times }) : frequency,
    plan.schedule
  );
}

/** Returns "120 mg", "60 mg · Partly taken" or "Skipped". */
export function formatOitDoseAmount(dose: OitDose): string {
  return formatAlternatives(
    getRecordVariants(dose, ['status', 'doseMg']).map(({ status, doseMg }) =>
      joinDetails(
        status !== 'skipped' && t('oit.amount', { doseMg }),
        status !== 'given' && t(`oit.statuses.${status}`)
      )
    )
  );
}

export function formatCofactors({ cofactors }: OitDose): string {
  return joinDetails(...cofactors.map(cofactor => t(`oit.cofactors.${cofactor}`)));
}

/** Returns everything about `dose` except its time and the text of its reaction. */
export function formatOitDoseDetails(dose: OitDose): string {
  return joinDetails(
    formatOitDoseAmount(dose),
    formatGivenBy(dose),
    isDoseTakenWithoutReaction(dose) && t('oit.dose.noReaction'),
    formatCofactors(dose),
    dose.notes
  );
}

/** `todayDoses` must be newest first. */
export function formatTodayDoses(todayDoses: OitDose[], { formatTime }: DateFormatter): string {
  const entries = todayDoses.map(({ status, takenAt }) =>
    t('oit.today.entry', {
      status: t(`oit.statuses.${status}`).toLowerCase(),
      time: formatTime(takenAt),
    })
  );
  return entries.length === 0
    ? t('oit.today.none')
    : t('oit.today.summary', { entries: entries.reverse().join(', ') });
}

/** Returns the chart's text alternative. `doses` must be in time order. */
export function formatDoseHistory(
  plan: OitPlan,
  doses: OitDose[],
  { formatDate }: DateFormatter
): string {
  const describeDose = (dose: OitDose | undefined): string =>
    dose
      ? t(isDoseTaken(dose) ? 'oit.history.dose' : 'oit.history.skippedDose', {
          doseMg: dose.doseMg,
          date: formatDate(dose.takenAt),
        })
      : '';
  const { takenDoses, reactionDoses, skippedCount } = summarizeDoseHistory(doses);
  const extraDoses = findExtraDoses(plan, doses);

  return joinSentences(
    t('oit.history.taken', {
      count: takenDoses.length,
      firstDose: describeDose(takenDoses[0]),
      lastDose: describeDose(takenDoses.at(-1)),
    }),
    t('oit.history.reactions', {
      count: reactionDoses.length,
      lastDose: describeDose(reactionDoses.at(-1)),
    }),
    extraDoses.length > 0 &&
      t('oit.history.extra', {
        count: extraDoses.length,
        lastDose: describeDose(extraDoses.at(-1)),
      }),
    skippedCount > 0 && t('oit.history.skipped', { skippedCount })
  );
}

/** Returns "40 mg · 80 mg from 9 Jan 2027, 10:00". */
export function formatPrescriptionHistory(
  plan: OitPlan,
  { formatDate, formatTime }: DateFormatter
): string {
  return joinDetails(
    ...listPrescriptions(plan).map(({ doseMg, startedAt }) =>
      startedAt === null
        ? t('oit.amount', { doseMg })
        : t('oit.prescription.summary', {
            doseMg,
            date: formatDate(startedAt),
            time: formatTime(startedAt),
          })
    )
  );
}

export function formatChartNotes({ scale, bucketDayCount }: DoseChart): string {
  return joinSentences(
    scale.isLogarithmic && t('oit.chart.logarithmic'),
    bucketDayCount > 1 && t('oit.chart.downsampled', { bucketDayCount })
  );
}
