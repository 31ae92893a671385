import { t } from 'i18next';

import { hasDuplicateName } from '@/domain/medicines/groupMedicines';
import type { MedicineAlert } from '@/domain/medicines/medicineAlerts';
import { getDaysToExpiry, getMedicineStatus } from '@/domain/medicines/medicineStatus';
import { isCalendarMonth, type DoseLog, type Medicine } from '@/schemas/medicine';

import type { DateFormatter } from './dateFormatter';
import { joinDetails } from './formatters';

/** Returns "March 2027" or "9 Mar 2027", with the precision that the pack gives. */
export function formatExpiry(expiry: string, { formatDate, formatMonth }: DateFormatter): string {
  return isCalendarMonth(expiry) ? formatMonth(expiry) : formatDate(expiry);
}

/** Counts days, because rounding 45 days to "2 months" would overstate the time left. */
function formatTimeToExpiry(expiry: string, now: Date): string {
  return t('medicines.timeToExpiry', { count: getDaysToExpiry(expiry, now) });
}

export function formatMedicineStatus(
  medicine: Medicine,
  now: Date,
  dateFormatter: DateFormatter
): string {
  const { usedAt, expiry } = medicine;
  if (usedAt !== null) {
    return t('medicines.statuses.used', { date: dateFormatter.formatDate(usedAt) });
  }
  if (expiry === null) {
    return t('medicines.statuses.noExpiry');
  }
  return t(`medicines.statuses.${getMedicineStatus(medicine, now)}`, {
    date: formatExpiry(expiry, dateFormatter),
    timeToExpiry: formatTimeToExpiry(expiry, now),
  });
}

export function formatAlertTitle(
  alert: MedicineAlert,
  now: Date,
  { formatTime }: DateFormatter
): string {
  const { name, expiry } = alert.medicine;
  if (alert.kind === 'overdue') {
    return t('medicines.banners.overdue', { name, time: formatTime(alert.dueAt) });
  }
  return t(`medicines.banners.${alert.status}`, {
    name,
    timeToExpiry: expiry === null ? '' : formatTimeToExpiry(expiry, now),
  });
}

/** Returns "Cetirizine syrup · 2.5 ml". */
export function formatDose({ drug, amount }: DoseLog): string {
  return joinDetails(drug, amount);
}

/** Returns the name with the details that distinguish it from others in `medicines`. */
export function formatMedicineOption(medicine: Medicine, medicines: Medicine[]): string {
  return joinDetails(
    medicine.name,
    hasDuplicateName(medicine, medicines) && medicine.location,
    medicine.usedAt !== null && t('medicines.doseLog.used')
  );
}
