import { t } from 'i18next';
import { z } from 'zod';

import { createRequiredLineSchema, lineSchema } from './fields';

/** France's ambulance number has two digits. Any longer number is accepted, at most with a warning. */
export function createPhoneSchema(getMessage: () => string): typeof lineSchema {
  return lineSchema.regex(/\p{Nd}.*\p{Nd}/u, { error: getMessage });
}

const phoneSchema = createPhoneSchema(() => t('emergency.errors.phone'));

export const contactFormSchema = z.object({
  name: createRequiredLineSchema(() => t('emergency.errors.name')),
  role: lineSchema,
  phone: phoneSchema,
});

export const emergencyNumberFormSchema = z.object({ emergencyNumber: phoneSchema });

export type ContactFormValues = z.infer<typeof contactFormSchema>;
