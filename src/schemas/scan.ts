import { z } from 'zod';

import { allergySchema } from './allergy';
import { instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';

const LOOKUP_STATUSES = ['pending', 'resolved', 'unresolved'] as const;

/** The most serious first. The last two are the amber and the neutral form of the level `possible`. */
export const WARNING_KINDS = ['contains', 'mayContain', 'maySay', 'worthChecking'] as const;

/** The product database's entry, apart from the fields that a scan holds at its top level. */
const listingSchema = z.looseObject({
  name: z.string().nullish(),
  ingredientsText: z.string(),
  language: z.string(),
  englishText: z.string(),
  ingredientTags: z.array(z.string()),
  sourceUrl: z.url({ protocol: /^https?$/ }),
  imageUrl: z.string().nullish(),
  editedAt: instantSchema.nullable(),
  fetchedAt: instantSchema,
});

/** Ingredients that were typed or photographed. */
const packLabelSchema = z.looseObject({
  ingredientsText: z.string(),
  language: z.string(),
  enteredAt: instantSchema,
  correctedAt: instantSchema.optional(),
  /** The `revisedAt` of each pack label that its form started from. Format 1 records have none. */
  replacedRevisions: z.array(instantSchema).optional(),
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
      /** Refines `level`. Format 1 records have none. */
      kind: z.enum(WARNING_KINDS).optional(),
    })
  ),
});

/** A product and its labels. A record that has these fields holds the product's picture as its photo. */
export const labelFieldsSchema = z.object({
  barcode: z.string().nullable(),
  /** Whether the camera reported UPC-E. Null for a typed barcode. */
  isUpcE: z.boolean().nullable().default(null),
  /** Identifies a product that has no barcode, or that is not the database's product for it. */
  productKey: z.string().nullable().default(null),
  productName: z.string().nullable(),
  brand: z.string().nullable(),
  /** The product database's allergen tags. */
  allergens: z.array(z.string()),
  /** The product database's "may contain" tags. */
  traces: z.array(z.string()),
  /** In a scan, copied from an earlier one unless `lookupStatus` is `resolved`. */
  listing: listingSchema.nullable(),
  /** Its text is never updated. In a scan, copied from an earlier one unless it is `manual`. */
  packLabel: packLabelSchema.nullable(),
});

export const scanSchema = baseRecordSchema.extend({
  recordType: z.literal('scan'),
  ...labelFieldsSchema.shape,
  status: z.enum([...LOOKUP_STATUSES, 'manual']),
  /** Differs from `status` for a manual scan, whose lookup continues. Null without a barcode. */
  lookupStatus: z.enum(LOOKUP_STATUSES).nullable(),
  /** Whether a parent has confirmed the product. When null, only an ambiguous barcode asks. */
  isConfirmed: z.boolean().nullable().default(null),
  /** The keys of the products that a parent has rejected for this scan. */
  rejectedProductKeys: z.array(z.string()).default([]),
  /** The result for the child's allergies at the time of the last write. */
  savedResult: scanSummarySchema,
  scannedAt: instantSchema,
});

export type Scan = z.infer<typeof scanSchema>;
export type ScanSummary = z.infer<typeof scanSummarySchema>;
export type LabelFields = z.infer<typeof labelFieldsSchema>;
export type WarningKind = (typeof WARNING_KINDS)[number];

/** Exists while the scan with id `parentId` has a warning that nobody has opened. */
export const scanAlertSchema = baseRecordSchema.extend({ recordType: z.literal('scanAlert') });
