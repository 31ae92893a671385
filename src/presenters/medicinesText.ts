import { t } from 'i18next';

import { isImplausibleTime } from '@/domain/dates/futureTime';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { getDuplicateNumber, hasDuplicateName } from '@/domain/medicines/groupMedicines';
import type { MedicineAlert } from '@/domain/medicines/medicineAlerts';
import {
  getDaysToExpiry,
  getMedicineCategory,
  getMedicineStatus,
} from '@/domain/medicines/medicineStatus';
import { getFieldValues } from '@/domain/records/fieldValues';
import { isCalendarMonth, type DoseLog, type Medicine } from '@/schemas/medicine';

import type { DateFormatter } from './dateFormatter';
import { formatAlternatives, joinDetails } from './formatters';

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
  const status = getMedicineStatus(medicine, now);
  if (status === 'used') {
    return t(`medicines.stock.${getMedicineCategory(medicine)}.used`, {
      date: usedAt && dateFormatter.formatDate(usedAt),
    });
  }
  return t(`medicines.statuses.${status}`, {
    date: expiry && formatExpiry(expiry, dateFormatter),
    timeToExpiry: expiry && formatTimeToExpiry(expiry, now),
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
  if (alert.status === 'used') {
    return t(`medicines.stock.${getMedicineCategory(alert.medicine)}.banner`, { name });
  }
  return t(`medicines.banners.${alert.status}`, {
    name,
    timeToExpiry: expiry && formatTimeToExpiry(expiry, now),
  });
}

/** Returns "by Dad", or an empty string for a dose from an unnamed phone. */
export function formatGivenBy({ givenBy }: { givenBy: string }): string {
  return givenBy && t('medicines.doseLog.givenBy', { name: givenBy });
}

/** Prefixes `description` with the reason why the dose at `givenAt` does not count for the day. */
export function formatUncountedDose(description: string, givenAt: string, now: Date): string {
  const reason = isImplausibleTime(givenAt, now) ? 'futureDose' : 'nightDose';
  return t(`medicines.doseLog.${reason}`, { dose: description });
}

/** A British phone stores "Adrenaline" for a dose without a device. Any other `drug` is unchanged. */
export function formatLoggedDrug(drug: string): string {
  return drug === 'Adrenaline' ? capitalizeText(t('plan.drugs.international')) : drug;
}

/** Returns "Cetirizine syrup · 2.5 ml". */
export function formatDose(dose: DoseLog): string {
  return joinDetails(formatLoggedDrug(dose.drug), formatLoggedAmount(dose));
}

/** Returns "2.5 ml", or "2.5 ml or 5 ml" while two phones disagree. */
export function formatLoggedAmount(dose: Pick<DoseLog, 'amount' | 'conflicts'>): string {
  return formatAlternatives(getFieldValues(dose, 'amount'));
}

/** Returns "Red bag", or "Red bag · no. 2" when the bag holds two of the same name. */
export function formatMedicineLocation(medicine: Medicine, medicines: Medicine[]): string {
  const number = getDuplicateNumber(medicine, medicines);
  return joinDetails(
    medicine.location,
    number !== null && t('medicines.duplicate.number', { number })
  );
}

/** Returns the name with the details that distinguish it from others in `medicines`. */
export function formatMedicineOption(medicine: Medicine, medicines: Medicine[]): string {
  return joinDetails(
    medicine.name,
    hasDuplicateName(medicine, medicines) && formatMedicineLocation(medicine, medicines),
    medicine.usedAt !== null && t(`medicines.stock.${getMedicineCategory(medicine)}.option`)
  );
}
