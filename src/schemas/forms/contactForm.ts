import { t } from 'i18next';
import { z } from 'zod';

import { parsePhoneNumber } from '../phoneNumber';
import { createRequiredLineSchema, lineSchema } from './fields';

const phoneSchema = lineSchema.superRefine((text, context) => {
  const { status } = parsePhoneNumber(text);
  if (status !== 'valid') {
    context.addIssue(t(`emergency.errors.phone.${status}`));
  }
});

export const contactFormSchema = z.object({
  name: createRequiredLineSchema(() => t('emergency.errors.name')),
  role: lineSchema,
  phone: phoneSchema,
});

export const emergencyNumberFormSchema = z.object({ emergencyNumber: phoneSchema });

export type ContactFormValues = z.infer<typeof contactFormSchema>;
