import { isSameDay } from 'date-fns/isSameDay';
import { t } from 'i18next';

import type { AsNeededItem } from '@/domain/home/asNeededMedicines';
import type { DoseItem, RecordedDose } from '@/domain/home/todayItems';
import { RECENT_DOSE_HOURS } from '@/domain/medicines/doses';
import { getFieldValues } from '@/domain/records/fieldValues';

import type { DateFormatter } from './dateFormatter';
import { formatAlternatives, joinDetails } from './formatters';
import { formatGivenBy, formatUncountedDose } from './medicinesText';

/** Returns "17:30", or "17:30 yesterday". */
function formatRecentTime(instant: string, formatter: DateFormatter, now: Date): string {
  const time = formatter.formatTime(instant);
  return isSameDay(instant, now)
    ? time
    : t('home.today.timeOnDay', { time, day: formatter.formatRelativeDay(instant, now) });
}

/** Returns "recorded at 17:34 by Dad". A status about which two phones disagree has both values. */
function formatRecordedDose(dose: RecordedDose, formatter: DateFormatter, now: Date): string {
  const time = formatRecentTime(dose.givenAt, formatter, now);
  const descriptions = getFieldValues(dose, 'status').map(status =>
    t(`home.today.statuses.${status ?? 'given'}`, { time })
  );
  return `${formatAlternatives(descriptions)} ${formatGivenBy(dose)}`.trim();
}

function formatUncountedDoses(
  doses: RecordedDose[],
  formatter: DateFormatter,
  now: Date
): string[] {
  return doses.map(dose =>
    formatUncountedDose(formatRecordedDose(dose, formatter, now), dose.givenAt, now)
  );
}

/** Returns "Theo’s peanut dose" or "Ada’s Cetirizine syrup". */
export function formatDoseItemTitle({ source }: DoseItem, name: string): string {
  return source.recordType === 'oitPlan'
    ? t('home.today.oitTitle', { name, food: source.food.toLowerCase() })
    : t('home.today.medicineTitle', { name, medicine: source.name });
}

/** Returns "17:30 · recorded at 17:34 by Dad" or "17:30 · none recorded". */
export function formatDoseItemStatus(
  { dueAt, doses, uncountedDoses }: DoseItem,
  formatter: DateFormatter,
  now: Date
): string {
  return joinDetails(
    dueAt ? formatRecentTime(dueAt, formatter, now) : t('home.today.noTime'),
    ...doses.map(dose => formatRecordedDose(dose, formatter, now)),
    doses.length === 0 && t('home.today.none'),
    ...formatUncountedDoses(uncountedDoses, formatter, now)
  );
}

/** Returns "Last recorded at 14:05 by Mum · 2 doses in 24 hours". */
export function formatAsNeededStatus(
  { lastDose, pastDoseCount, futureDoses }: AsNeededItem,
  formatter: DateFormatter,
  now: Date
): string {
  if (pastDoseCount === 0) {
    return joinDetails(...formatUncountedDoses([lastDose, ...futureDoses], formatter, now));
  }
  return joinDetails(
    t('home.today.lastDose', { dose: formatRecordedDose(lastDose, formatter, now) }),
    pastDoseCount > 1 &&
      t('home.today.doseCount', { doseCount: pastDoseCount, hourCount: RECENT_DOSE_HOURS }),
    ...formatUncountedDoses(futureDoses, formatter, now)
  );
}
