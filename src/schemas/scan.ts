import { z } from 'zod';

import { allergySchema } from './allergy';
import { instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

const LOOKUP_STATUSES = ['pending', 'resolved', 'unresolved'] as const;

/** The product database's entry, apart from the fields that a scan holds at its top level. */
const listingSchema = z.looseObject({
  ingredientsText: z.string(),
  language: z.string(),
  englishText: z.string(),
  ingredientTags: z.array(z.string()),
  sourceUrl: z.url({ protocol: /^https?$/ }),
  editedAt: instantSchema.nullable(),
  fetchedAt: instantSchema,
});

/** Ingredients that were typed or photographed. */
const packLabelSchema = z.looseObject({
  ingredientsText: z.string(),
  language: z.string(),
  enteredAt: instantSchema,
});

const scanSummarySchema = z.looseObject({
  verdict: z.enum([
    'contains',
    'mayContain',
    'insufficientData',
    'incompleteAllergies',
    'noAllergies',
    'noMatch',
    'pending',
    'notFound',
  ]),
  warnings: z.array(
    z.looseObject({
      allergen: allergySchema.pick({ allergenKey: true, customName: true }).loose(),
      level: z.enum(['contains', 'mayContain']),
    })
  ),
});

export const scanSchema = baseRecordSchema.extend({
  recordType: z.literal('scan'),
  barcode: z.string().nullable(),
  productName: z.string().nullable(),
  brand: z.string().nullable(),
  /** The product database's allergen tags. */
  allergens: z.array(z.string()),
  /** The product database's "may contain" tags. */
  traces: z.array(z.string()),
  status: z.enum([...LOOKUP_STATUSES, 'manual']),
  /** Differs from `status` for a manual scan, whose lookup continues. Null without a barcode. */
  lookupStatus: z.enum(LOOKUP_STATUSES).nullable(),
  /** Copied from an earlier scan of the barcode, unless `lookupStatus` is `resolved`. */
  listing: listingSchema.nullable(),
  /** Never updated after insertion. Copied from an earlier scan, unless `status` is `manual`. */
  packLabel: packLabelSchema.nullable(),
  /** The result for the child's allergies at the time of the last write. */
  savedResult: scanSummarySchema,
  scannedAt: instantSchema,
});

export type Scan = z.infer<typeof scanSchema>;
export type ScanSummary = z.infer<typeof scanSummarySchema>;
export type ScanVerdict = ScanSummary['verdict'] | 'possible';

/** Exists while the scan with id `parentId` has a warning that nobody has opened. */
export const scanAlertSchema = baseRecordSchema.extend({ recordType: z.literal('scanAlert') });
