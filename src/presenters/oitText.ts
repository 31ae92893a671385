import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import { getDoseDay } from '@/domain/medicines/doseSlots';
import type { DoseChart } from '@/domain/oit/doseChart';
import {
  findExtraDoses,
  isDoseTakenWithoutReaction,
  summarizeDoseHistory,
  type DoseDaySummary,
} from '@/domain/oit/doseHistory';
import {
  getPrescriptionVariants,
  isDoseTaken,
  listPrescriptions,
} from '@/domain/oit/prescriptions';
import { getFieldValues, getRecordVariants } from '@/domain/records/fieldValues';
import type { OitDose, OitPlan } from '@/schemas/oit';

import type { DateFormatter } from './dateFormatter';
import { formatAlternatives, formatList, joinDetails } from './formatters';
import { formatGivenBy, formatUncountedDose } from './medicinesText';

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
  return t('oit.proteinAmount', { doseMg: formatAlternatives(dosesMg.map(String)) });
}

/** Returns "Once a day at 17:30 · With food". */
export function formatOitSchedule(plan: OitPlan, { formatTimeOfDay }: DateFormatter): string {
  const frequency = formatAlternatives(getFieldValues(plan, 'dailyDoseCount').map(formatFrequency));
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

/** Returns "Today: given at 17:34" or "No dose recorded for today". */
export function formatDoseDay(
  { date, doses, uncountedDoses }: DoseDaySummary,
  { formatDay, formatRelativeDay, formatTime }: DateFormatter,
  now: Date
): string {
  const formatEntry = (dose: OitDose): string =>
    t('oit.today.entry', {
      status: formatAlternatives(
        getFieldValues(dose, 'status').map(status => t(`oit.statuses.${status}`).toLowerCase())
      ),
      time: formatTime(dose.takenAt),
    });
  return joinDetails(
    doses.length === 0
      ? t('oit.today.none', { day: formatRelativeDay(date.toISOString(), now) })
      : t('oit.today.summary', {
          day: formatDay(date.toISOString(), now),
          entries: doses.map(formatEntry).join(', '),
        }),
    ...uncountedDoses.map(dose => formatUncountedDose(formatEntry(dose), dose.takenAt, now))
  );
}

/** Returns "Counts for 8 Jan", or an empty string for a dose that counts for its own date. */
export function formatCountedDate(
  plan: OitPlan,
  { takenAt }: OitDose,
  { formatDayAndMonth }: DateFormatter
): string {
  const { date } = getDoseDay(plan.doseTimes, new Date(takenAt));
  return isSameDay(date, takenAt)
    ? ''
    : t('oit.dose.countedDate', { date: formatDayAndMonth(date.toISOString()) });
}

/** Returns the chart's text alternative. `doses` must be in time order. */
export function formatDoseHistory(
  plan: OitPlan,
  doses: OitDose[],
  { formatDate }: DateFormatter
): string {
  const formatDatedDose = (dose: OitDose | undefined): string =>
    dose
      ? t(isDoseTaken(dose) ? 'oit.history.dose' : 'oit.history.skippedDose', {
          doseMg: formatAlternatives(getFieldValues(dose, 'doseMg').map(String)),
          date: formatDate(dose.takenAt),
        })
      : '';
  const { takenDoses, reactionDoses, skippedCount } = summarizeDoseHistory(doses);
  const extraDoses = findExtraDoses(plan, doses);

  return joinSentences(
    t('oit.history.taken', {
      count: takenDoses.length,
      firstDose: formatDatedDose(takenDoses[0]),
      lastDose: formatDatedDose(takenDoses.at(-1)),
    }),
    t('oit.history.reactions', {
      count: reactionDoses.length,
      lastDose: formatDatedDose(reactionDoses.at(-1)),
    }),
    extraDoses.length > 0 &&
      t('oit.history.extra', {
        count: extraDoses.length,
        lastDose: formatDatedDose(extraDoses.at(-1)),
      }),
    skippedCount > 0 && t('oit.history.skipped', { skippedCount })
  );
}

/** Returns "40 mg · 80 mg from 9 Jan 2027, 10:00". */
export function formatPrescriptionHistory(
  plan: OitPlan,
  { formatDate, formatTime }: DateFormatter
): string {
  const formatVariant = (variant: OitPlan): string =>
    joinDetails(
      ...listPrescriptions(variant).map(({ doseMg, startedAt }) =>
        startedAt === null
          ? t('oit.amount', { doseMg })
          : t('oit.prescription.summary', {
              doseMg,
              date: formatDate(startedAt),
              time: formatTime(startedAt),
            })
      )
    );
  return formatAlternatives(getPrescriptionVariants(plan).map(formatVariant));
}

export function formatChartNotes({ scale, bucketDayCount }: DoseChart): string {
  return joinSentences(
    scale.isLogarithmic && t('oit.chart.logarithmic'),
    bucketDayCount > 1 && t('oit.chart.downsampled', { bucketDayCount })
  );
}
