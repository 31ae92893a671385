import { z } from 'zod';

import { idSchema, instantSchema, photoNameSchema } from './primitives';

/** The `childId` of a record that the family owns. No child's deletion removes such a record. */
export const FAMILY_ID = 'family';

export const MAX_ANCESTOR_TAG_COUNT = 16;

/** The ids and version fields. A tombstone has these and no others. */
export const envelopeSchema = z.object({
  id: idSchema,
  recordType: idSchema,
  /** The owning child, or `FAMILY_ID`. For a child record, its own id. */
  childId: idSchema,
  /** The owning record other than the child, such as a ladder step's trial. */
  parentId: idSchema.nullable(),
  updatedAt: instantSchema,
  changeTag: idSchema,
  /** The change tags of the preceding versions, oldest first. */
  ancestorTags: z.array(idSchema),
  deleted: z.boolean(),
});

/** Any record or tombstone, including types and fields that only a later release defines. */
export const storedRecordSchema = envelopeSchema
  .extend({ photoNames: z.array(photoNameSchema).optional() })
  .loose();

export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** A merge unit that has more than one live value. */
const fieldConflictSchema = z.object({
  unitKey: z.string(),
  /** The fields of the unit under each value. The record itself shows the first. */
  options: z.array(
    z.object({
      changeTag: idSchema,
      updatedAt: instantSchema,
      fields: z.record(z.string(), z.unknown()),
    })
  ),
});

export type FieldConflict = z.infer<typeof fieldConflictSchema>;

/** The base that each record type's schema extends. */
export const baseRecordSchema = envelopeSchema.extend({
  schemaVersion: z.int().positive(),
  createdAt: instantSchema,
  photoNames: z.array(photoNameSchema),
  /** Added by queries, and never written to a file. Read it with `getFieldValues`. */
  conflicts: z.array(fieldConflictSchema).optional(),
});

export type BaseRecord = z.infer<typeof baseRecordSchema>;
