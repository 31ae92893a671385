const GENERATION_PATTERN = /-r([1-9]\d{0,3})$/;

function getGeneration(id: string): number {
  return Number(GENERATION_PATTERN.exec(id)?.[1] ?? 0);
}

function getGenerationId(id: string, generation: number): string {
  return id.replace(GENERATION_PATTERN, '') + (generation > 0 ? `-r${generation}` : '');
}

/**
 * Returns the id under which a record returns after a final deletion. It is derived, so that a
 * second restoration, on any device, creates no second copy.
 */
export function getNextDerivedId(id: string): string {
  return getGenerationId(id, getGeneration(id) + 1);
}

/** Returns the id that the record with `id` had before any restoration. */
export function getOriginalId(id: string): string {
  return getGenerationId(id, 0);
}

/** Returns the ids that the record with `id` had before each of its restorations. */
export function listPreviousIds(id: string): string[] {
  return Array.from({ length: getGeneration(id) }, (_value, index) => getGenerationId(id, index));
}

export interface OwnedRecord {
  id: string;
  recordType: string;
  childId: string;
  parentId: string | null;
}

export function toOwnedRecord({ id, recordType, childId, parentId }: OwnedRecord): OwnedRecord {
  return { id, recordType, childId, parentId };
}

export function listOwnerIds({ id, childId, parentId }: OwnedRecord): string[] {
  return [childId, parentId ?? id].filter(ownerId => ownerId !== id);
}

/** Returns the owner from whose id the id of `record` is derived, as in `plan-<childId>`. */
export function findIdSourceOwner(record: OwnedRecord): string | undefined {
  return listOwnerIds(record).find(ownerId => record.id.endsWith(`-${ownerId}`));
}
