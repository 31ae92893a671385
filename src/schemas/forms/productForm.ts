import { t } from 'i18next';
import { z } from 'zod';

import { createPastDateSchema, lineSchema, notesSchema } from './fields';

export type ProductFormValues = {
  productName: string;
  note: string;
  packCheckedDate: string | null;
};

/** `packEnteredDate` is when the pack's ingredients were last entered, which counts as a check. */
export function createProductFormSchema(
  today: string,
  packEnteredDate: string | null
): z.ZodType<ProductFormValues, ProductFormValues> {
  return z.object({
    productName: lineSchema,
    note: notesSchema,
    packCheckedDate: createPastDateSchema(today)
      .refine(date => date >= (packEnteredDate ?? ''), t('products.form.beforePackEntry'))
      .nullable(),
  });
}
