import { t } from 'i18next';
import { z } from 'zod';

import {
  isCalendarMonth,
  MAX_REMIND_DAYS_BEFORE,
  medicineSchema,
  type StockFields,
  type Medicine,
  type MedicineKind,
} from '../medicine';
import type { RecordFields } from '../records';
import { createDecimalSchema } from './decimal';
import { doseAmountSchema } from './doseAmount';
import { formatExpiryMonthInput, parseExpiryMonth } from './expiryMonth';
import { createRequiredLineSchema, lineSchema, requireValue } from './fields';

const DEFAULT_REMIND_DAYS_BEFORE = 30;

/** A mistyped year, such as 72 for 27, would otherwise suppress every warning. */
const MAX_YEARS_TO_EXPIRY = 10;

export const EXPIRY_PRECISIONS = ['month', 'day'] as const;

export interface ExpiryFormValues {
  precision: (typeof EXPIRY_PRECISIONS)[number];
  monthText: string;
  date: string | null;
}

export type MedicineFormFields = Omit<RecordFields<'medicine'>, keyof StockFields>;

export interface MedicineFormValues extends Pick<
  Medicine,
  'name' | 'prescribedDose' | 'location' | 'dailyTimes'
> {
  kind: MedicineKind | null;
  expiry: ExpiryFormValues;
  remindDaysBefore: string;
}

export type ReplacementFields = Pick<Medicine, 'expiry' | 'prescribedDose'>;

type ReplacementFormValues = Pick<MedicineFormValues, 'expiry' | 'prescribedDose'>;

/** Returns null when the input of the selected `precision` is empty or invalid. */
export function parseExpiry({ precision, monthText, date }: ExpiryFormValues): string | null {
  return precision === 'month' ? parseExpiryMonth(monthText) : date;
}

function createExpirySchema(
  now: Date,
  { isRequired }: { isRequired: boolean }
): z.ZodType<string | null, ExpiryFormValues> {
  return z.custom<ExpiryFormValues>().transform((values, context) => {
    const expiry = parseExpiry(values);
    const path = [values.precision === 'month' ? 'monthText' : 'date'];
    // Input of the other precision counts, so that switching `precision` cannot erase an expiry.
    const hasInput = values.monthText.trim() !== '' || values.date !== null;
    if (expiry === null && (isRequired || hasInput)) {
      const message = t(`medicines.errors.expiry.${values.precision}`);
      context.addIssue({ code: 'custom', path, message });
    } else if (expiry && Number(expiry.slice(0, 4)) > now.getFullYear() + MAX_YEARS_TO_EXPIRY) {
      const message = t('medicines.errors.distantExpiry', { yearCount: MAX_YEARS_TO_EXPIRY });
      context.addIssue({ code: 'custom', path, message });
    }
    return expiry;
  });
}

export function createMedicineFormSchema(
  now: Date
): z.ZodType<MedicineFormFields, MedicineFormValues> {
  const { kind, dailyTimes } = medicineSchema.shape;
  const dayCountMessage = t('medicines.errors.remindDaysBefore');
  const dayCountSchema = createDecimalSchema({
    min: 0,
    max: MAX_REMIND_DAYS_BEFORE,
    unit: t('medicines.fields.dayUnit'),
  });

  return z.object({
    kind: requireValue(kind.nullable(), () => t('medicines.errors.kind')),
    name: createRequiredLineSchema(() => t('medicines.errors.name')),
    prescribedDose: doseAmountSchema,
    location: lineSchema,
    expiry: createExpirySchema(now, { isRequired: false }),
    remindDaysBefore: dayCountSchema.pipe(z.int({ error: dayCountMessage })),
    dailyTimes,
  });
}

function getExpiryFormValues(expiry: string | null): ExpiryFormValues {
  if (expiry === null) {
    return { precision: 'month', monthText: '', date: null };
  }
  return isCalendarMonth(expiry)
    ? { precision: 'month', monthText: formatExpiryMonthInput(expiry), date: null }
    : { precision: 'day', monthText: '', date: expiry };
}

export function getMedicineFormValues(medicine?: Partial<Medicine>): MedicineFormValues {
  return {
    kind: medicine?.kind ?? null,
    name: medicine?.name ?? '',
    prescribedDose: medicine?.prescribedDose ?? '',
    location: medicine?.location ?? '',
    expiry: getExpiryFormValues(medicine?.expiry ?? null),
    remindDaysBefore: String(medicine?.remindDaysBefore ?? DEFAULT_REMIND_DAYS_BEFORE),
    dailyTimes: medicine?.dailyTimes ?? [],
  };
}

export function createReplacementFormSchema(
  now: Date
): z.ZodType<ReplacementFields, ReplacementFormValues> {
  return z.object({
    expiry: createExpirySchema(now, { isRequired: true }),
    prescribedDose: doseAmountSchema,
  });
}

export function getReplacementFormValues({ prescribedDose }: Medicine): ReplacementFormValues {
  return { expiry: getExpiryFormValues(null), prescribedDose };
}
