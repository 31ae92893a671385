import { t } from 'i18next';
import { z } from 'zod';

import { calendarDateSchema } from '../primitives';

export const REPORT_PERIOD_NAMES = ['threeMonths', 'year', 'all', 'custom'] as const;

export const clinicReportFormSchema = z
  .object({
    periodName: z.enum(REPORT_PERIOD_NAMES),
    /** The dates apply to the `custom` period only. */
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    shouldIncludePhotos: z.boolean(),
  })
  .refine(values => values.periodName !== 'custom' || values.startDate <= values.endDate, {
    path: ['endDate'],
    error: () => t('clinic.report.reversedDates'),
  });

export type ClinicReportFormValues = z.infer<typeof clinicReportFormSchema>;
