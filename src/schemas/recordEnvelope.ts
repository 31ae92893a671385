import { z } from 'zod';

import { idSchema, instantSchema, photoNameSchema } from './primitives';

/** Raised only for a change that an earlier release cannot read or edit correctly. */
export const SCHEMA_VERSION = 1;

export const MAX_ANCESTOR_TAG_COUNT = 16;

/** The ids and version fields. A tombstone has these and no others. */
export const envelopeSchema = z.object({
  id: idSchema,
  recordType: idSchema,
  /** For a child record, its own id. */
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

/** The base that each record type's schema extends. */
export const baseRecordSchema = envelopeSchema.extend({
  schemaVersion: z.literal(SCHEMA_VERSION),
  createdAt: instantSchema,
  photoNames: z.array(photoNameSchema),
});

export type BaseRecord = z.infer<typeof baseRecordSchema>;
