import { t } from 'i18next';
import { z } from 'zod';

import { lineSchema } from './fields';

export type PackEntry = { productName: string; ingredientsText: string; language: string };

export function createPackLabelFormSchema(maxLength: number): z.ZodType<PackEntry, PackEntry> {
  return z.object({
    productName: lineSchema,
    ingredientsText: z
      .string()
      .trim()
      .min(1, t('scanner.pack.ingredientsRequired'))
      .max(maxLength, t('validation.tooLong', { maxLength })),
    language: z.string(),
  });
}
