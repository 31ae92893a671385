import type { z } from 'zod';

import type { StoredRecord } from './recordEnvelope';

/** In transfer order. Allergies precede their child, so that no device shows a child without them. */
export const TRANSFER_PRIORITIES = ['allergies', 'children', 'emergency', 'normal'] as const;

export interface FilterIndex<TField = string> {
  field: TField;
  /** The owner that queries on `field` also name. */
  scope?: 'childId' | 'parentId';
  /** Another field that those queries filter on. */
  secondField?: TField;
  /** The `sortPath` of those queries. */
  sortPath?: string;
}

/** Converts a field's value to and from a keyed map. An entry at its default value is omitted. */
export interface EntryCodec {
  toEntries(value: unknown): Record<string, unknown>;
  fromEntries(entries: Record<string, unknown>): unknown;
}

/** How the records of one type are stored, queried, merged and deleted. */
export interface RecordRules<TField = string, TPath = string> {
  /** Raised only for a change that an earlier release cannot read or edit correctly. */
  version: number;
  /** Converts a record of any lower `schemaVersion`. Every device runs it, so it is deterministic. */
  upgradeRecord?: (record: StoredRecord) => StoredRecord;
  sortField: TField;
  searchFields?: TField[];
  /** Returns further text for a search. Rows are indexed again only when `searchFields` change. */
  getSearchText?: (payload: object) => string;
  /** A filter on any other field reads each row of the type. */
  filterIndexes?: FilterIndex<TField>[];
  /** The paths that hold ids of other records, apart from `childId` and `parentId`. */
  referenceFields?: TPath[];
  /** A field that is not listed is a merge unit by itself. */
  mergeUnits?: {
    /** Fields that are only valid together. Each group is one unit. */
    fieldGroups?: TField[][];
    /** Lists and keyed maps in which each entry is one unit. An item's key is its `id` or value. */
    entryFields?: TField[];
    /** Fields that a codec splits into entries. Each entry is one unit. */
    entryCodecs?: Partial<Record<TField & string, EntryCodec>>;
    /** Setting one of these fields conflicts with a concurrent edit of any other field. */
    exclusiveFields?: TField[];
    /** Fields that the app computes. The latest value wins without a conflict. */
    automaticFields?: TField[];
  };
  /** Lists the other children who use the record. It passes to one when its owner is deleted. */
  sharedWithField?: TField;
  /** True when a deleted record has no content to keep in Recently deleted. */
  isDisposable?: boolean;
  transferPriority: (typeof TRANSFER_PRIORITIES)[number];
  /**
   * A later edit overrides a `revivable` tombstone. Releases that disagreed on a type's rule would
   * never converge, so it never changes, and a new type is `final` like every unknown one.
   */
  deletionRule: 'final' | 'revivable';
  /** True when only the app updates the record, so that concurrent updates are no conflict. */
  hasOnlyAutomaticUpdates?: boolean;
  affectsReminders?: boolean;
}

/** Excludes the index signature of a loose object. */
type DeclaredKey<TValue> = keyof { [K in keyof TValue as string extends K ? never : K]: true } &
  keyof TValue &
  string;

/** The dotted paths from `TValue` to its strings. A list adds no segment. */
type StringPath<TValue> = TValue extends (infer TItem)[]
  ? StringPath<TItem>
  : TValue extends object
    ? {
        [K in DeclaredKey<TValue>]: NonNullable<TValue[K]> extends string | string[]
          ? K
          : `${K}.${StringPath<TValue[K]>}`;
      }[DeclaredKey<TValue>]
    : never;

export interface RecordDefinition<TRecord> extends RecordRules {
  schema: z.ZodType<TRecord>;
}

/** Checks at compile time that `rules` names only fields of `schema`. */
export function defineRecord<TRecord>(
  schema: z.ZodType<TRecord>,
  rules: NoInfer<RecordRules<DeclaredKey<TRecord>, StringPath<TRecord>>>
): RecordDefinition<TRecord> {
  return { ...rules, schema };
}
