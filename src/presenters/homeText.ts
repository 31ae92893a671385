import { t } from 'i18next';

import { isImplausibleTime } from '@/domain/dates/futureTime';
import type { DoseItem, RecordedDose } from '@/domain/home/todayItems';

import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './formatters';
import { formatGivenBy } from './medicinesText';

/** Returns "Theo’s peanut dose" or "Ada’s Cetirizine syrup". */
export function formatDoseItemTitle({ source }: DoseItem, name: string): string {
  return source.recordType === 'oitPlan'
    ? t('home.today.oitTitle', { name, food: source.food.toLowerCase() })
    : t('home.today.medicineTitle', { name, medicine: source.name });
}

/** Returns "17:30 · recorded at 17:34 by Dad" or "17:30 · none recorded". */
export function formatDoseItemStatus(
  { dueAt, doses, unmatchedDose }: DoseItem,
  { formatTime }: DateFormatter,
  now: Date
): string {
  const formatDose = (dose: RecordedDose): string =>
    `${t(`home.today.statuses.${dose.status ?? 'given'}`, { time: formatTime(dose.givenAt) })} ${formatGivenBy(dose)}`.trim();

  return joinDetails(
    dueAt ? formatTime(dueAt) : t('home.today.noTime'),
    ...doses.map(formatDose),
    doses.length === 0 && t('home.today.none'),
    unmatchedDose &&
      t(
        isImplausibleTime(unmatchedDose.givenAt, now)
          ? 'home.today.futureDose'
          : 'home.today.nightDose',
        {
          dose: formatDose(unmatchedDose),
        }
      )
  );
}
