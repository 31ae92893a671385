import { z } from 'zod';

import { instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';
import { labelFieldsSchema } from './scan';

/** A product that the family has starred. Its label is derived from its scans and kept labels. */
export const productSchema = baseRecordSchema.extend({
  recordType: z.literal('product'),
  /** The result of `getProductKey` for each of its scans. */
  productKey: z.string(),
  barcode: z.string().nullable(),
  isUpcE: z.boolean().nullable(),
  /** The family's name for it, which starts as the scan's. */
  productName: z.string().nullable(),
  brand: z.string().nullable(),
  note: z.string(),
  /** When a parent last read the pack without entering its ingredients. */
  packCheckedAt: instantSchema.nullable(),
});

/** A label of the product with id `parentId`, which remains when its scans are deleted. */
export const productLabelSchema = baseRecordSchema.extend({
  recordType: z.literal('productLabel'),
  ...labelFieldsSchema.shape,
  /** Lets a query find the changed products without comparing every label. */
  isChange: z.boolean(),
});

/** Exists while the product with id `parentId` has a new warning that nobody has opened. */
export const productAlertSchema = baseRecordSchema.extend({
  recordType: z.literal('productAlert'),
});

export type Product = z.infer<typeof productSchema>;
export type ProductLabel = z.infer<typeof productLabelSchema>;
