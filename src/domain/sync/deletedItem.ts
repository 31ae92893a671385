import type { FamilyRecord } from '@/schemas/records';

export const RETENTION_DAYS = 30;

/** Numbers of records by record type. */
export type RecordCounts = Record<string, number>;

/** One deletion: a record, and the records that were removed with it. */
export interface DeletedItem {
  id: string;
  /** Null when this device holds only records that it owned, or cannot read it. */
  record: FamilyRecord | null;
  /** The owning child's current id. */
  childId: string;
  /** The name of that child, if the child is also in Recently deleted. */
  deletedChildName: string | null;
  ownedCounts: RecordCounts;
  /** The number of records with content that the deleting device had not received. */
  unseenCount: number;
  /** False while an owner of the record is deleted. */
  isRestorable: boolean;
  deletedAt: string;
  /** Null until the item's notice has been opened. */
  expiresAt: string | null;
}

/** What the deletion of a child would do. */
export interface DeletionPreview {
  removedCounts: RecordCounts;
  /** The records that pass to a sibling. */
  sharedCounts: RecordCounts;
}
