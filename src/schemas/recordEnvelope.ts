import { z } from 'zod';

import { idSchema, instantSchema, photoNameSchema } from './primitives';

/** The `childId` of a record that the family owns. No child's deletion removes such a record. */
export const FAMILY_ID = 'family';

/**
 * The `parentId` of a record that was merged into another. No record has this id, so every release
 * hides the record, including format 1.
 */
export const MERGED_PARENT_ID = 'merged';

/** The ids and version fields. */
export const envelopeSchema = z.object({
  id: idSchema,
  recordType: idSchema,
  /** The owning child, or `FAMILY_ID`. For a child record, its own id. */
  childId: idSchema,
  /** The owning record other than the child, such as a ladder step's trial. */
  parentId: idSchema.nullable(),
  updatedAt: instantSchema,
  changeTag: idSchema,
  /** The whole-record writes that this copy includes. In a tombstone, every tag that it saw. */
  ancestorTags: z.array(idSchema),
  deleted: z.boolean(),
});

export const tombstoneSchema = envelopeSchema.extend({
  /** True when the app replaced the record, so that no device retains its content. */
  isReplaced: z.boolean().optional(),
});

const unitVersionSchema = z.object({
  changeTag: idSchema,
  updatedAt: instantSchema,
  /** Absent for a removed entry or a missing field. */
  value: z.unknown().optional(),
});

const unitStateSchema = z.object({
  /** The top-level fields show the first. */
  liveVersions: z.array(unitVersionSchema).min(1),
  /** The digest of each replaced version's value, by its change tag. */
  replacedTags: z.record(idSchema, z.string()),
});

/** The version data of a record that has been edited. */
const versionsSchema = z.looseObject({
  /** Differs from the record's `changeTag` after an edit by a format 1 release. */
  changeTag: idSchema,
  /** The version of each unit that has no entry in `units`. */
  baseTag: idSchema,
  baseUpdatedAt: instantSchema,
  units: z.record(z.string(), unitStateSchema),
});

export type UnitVersion = z.infer<typeof unitVersionSchema>;

export type UnitState = z.infer<typeof unitStateSchema>;

/** Any record or tombstone, including types and fields that only a later release defines. */
export const storedRecordSchema = tombstoneSchema
  .extend({ photoNames: z.array(photoNameSchema).optional(), versions: versionsSchema.optional() })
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

/** The base of a type whose duplicates a parent can merge. */
export const mergeableRecordSchema = baseRecordSchema.extend({
  /** The record that this duplicate was merged into. */
  mergedIntoId: idSchema.optional(),
  /** The `getOriginalId` of each similar record that a parent has confirmed as different. */
  distinctIds: z.array(idSchema).optional(),
});
