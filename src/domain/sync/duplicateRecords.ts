import { getOriginalId } from '@/domain/records/derivedIds';
import { computeDigest } from '@/domain/records/digest';
import { listDifferingUnitKeys, OWNER_UNIT_KEY, splitUnits } from '@/domain/records/mergeUnits';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { OitPlan } from '@/schemas/oit';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { RecordOf } from '@/schemas/records';

import { getUnit, readVersionState, toReplacedTags } from './recordVersions';

/** The types of which two records can be merged into one. */
export const MERGEABLE_TYPES = ['medicine', 'oitPlan', 'contact'] as const;

/** The trailing digits that the national and the international form of a phone number share. */
const PHONE_SUFFIX_LENGTH = 9;

export type MergeableRecord = RecordOf<(typeof MERGEABLE_TYPES)[number]>;

export interface DuplicateCandidate {
  record: MergeableRecord;
  /** The result of `listProfileIds`. */
  profileIds: string[];
}

export interface DuplicateRecordPair {
  id: string;
  /** The first survives a merge. */
  records: [MergeableRecord, MergeableRecord];
}

export function isMergeableType(recordType: string): boolean {
  return MERGEABLE_TYPES.some(type => type === recordType);
}

/**
 * Returns the children under whom `record`, and each duplicate merged into it, were inserted.
 * `mergedChildIds` are the current and previous ids of the children merged into its owner.
 */
export function listProfileIds(record: StoredRecord, mergedChildIds: string[]): string[] {
  const state = readVersionState(record);
  const owner = getUnit(state, OWNER_UNIT_KEY);
  // Version data keeps only the digest of a previous owner.
  const digestsByTag = { ...owner.replacedTags, ...toReplacedTags(owner.liveVersions) };
  const childIdsByDigest = new Map(
    mergedChildIds.map(childId => [computeDigest({ childId, parentId: null }), childId])
  );
  return [...state.wholeRecordTags]
    .flatMap(tag => digestsByTag[tag] ?? [])
    .map(digest => getOriginalId(childIdsByDigest.get(digest) ?? record.childId));
}

function getNameField(record: MergeableRecord): { name: string } | { food: string } {
  return record.recordType === 'oitPlan' ? { food: record.food } : { name: record.name };
}

/** Ignores letter case, accents, spacing and a plural ending. */
function hasSameName(first: MergeableRecord, second: MergeableRecord): boolean {
  const normalizeName = (record: MergeableRecord): string =>
    normalizeSearchText(Object.values(getNameField(record)).join()).replace(/[\s.-]|s$/g, '');
  return normalizeName(first) === normalizeName(second);
}

function getPhoneDigits(record: MergeableRecord): string {
  return record.recordType === 'contact' ? record.phone.replace(/\P{Nd}/gu, '') : '';
}

/** True for two records of one child and type, unless a parent has said that they differ. */
function isUnansweredPair(first: MergeableRecord, second: MergeableRecord): boolean {
  const [firstId, secondId] = [getOriginalId(first.id), getOriginalId(second.id)];
  return (
    firstId !== secondId &&
    first.childId === second.childId &&
    first.recordType === second.recordType &&
    !first.distinctIds?.includes(secondId) &&
    !second.distinctIds?.includes(firstId)
  );
}

export function isPossibleDuplicatePlan(first: OitPlan, second: OitPlan): boolean {
  return (
    first.active && second.active && isUnansweredPair(first, second) && hasSameName(first, second)
  );
}

function isPossibleDuplicate(candidate: DuplicateCandidate, other: DuplicateCandidate): boolean {
  const [first, second] = [candidate.record, other.record];
  if (!isUnansweredPair(first, second)) {
    return false;
  }
  if (first.recordType === 'oitPlan' && second.recordType === 'oitPlan') {
    return isPossibleDuplicatePlan(first, second);
  }
  // Records that share a tag were merged, and separated again by a concurrent deletion.
  if (first.ancestorTags.some(tag => second.ancestorTags.includes(tag))) {
    return true;
  }
  // Within one profile, two identical pens are two devices, and two people can share a number.
  const isFromOtherProfile = !candidate.profileIds.some(id => other.profileIds.includes(id));
  if (first.recordType === 'medicine' && second.recordType === 'medicine') {
    const hasSameKind = first.kind === second.kind && first.kind !== 'other';
    return isFromOtherProfile && (hasSameKind || hasSameName(first, second));
  }
  const getSuffix = (record: MergeableRecord): string =>
    getPhoneDigits(record).slice(-PHONE_SUFFIX_LENGTH);
  return (
    getSuffix(first) === getSuffix(second) && (isFromOtherProfile || hasSameName(first, second))
  );
}

function countDifferences({ records: [first, second] }: DuplicateRecordPair): number {
  return listDifferingUnitKeys(splitUnits(first), splitUnits(second)).length;
}

/**
 * Pairs each of `candidates` with at most one other, the most similar first. The lower original id
 * always survives, so no combination of merges on different devices removes both.
 */
export function listDuplicateRecordPairs(candidates: DuplicateCandidate[]): DuplicateRecordPair[] {
  const sortedCandidates = [...candidates].sort((first, second) =>
    getOriginalId(first.record.id) < getOriginalId(second.record.id) ? -1 : 1
  );
  const allPairs = sortedCandidates
    .flatMap((candidate, index) =>
      sortedCandidates
        .slice(index + 1)
        .filter(other => isPossibleDuplicate(candidate, other))
        .map((other): DuplicateRecordPair => ({
          id: `${candidate.record.id}.${other.record.id}`,
          records: [candidate.record, other.record],
        }))
    )
    .sort((first, second) => countDifferences(first) - countDifferences(second));

  const pairs: DuplicateRecordPair[] = [];
  for (const pair of allPairs) {
    if (!pairs.some(({ records }) => records.some(record => pair.records.includes(record)))) {
      pairs.push(pair);
    }
  }
  return pairs;
}

/** True for two contacts with the same name and number, which need no question. */
export function isCertainDuplicate({ records: [first, second] }: DuplicateRecordPair): boolean {
  return (
    first.recordType === 'contact' &&
    hasSameName(first, second) &&
    getPhoneDigits(first) === getPhoneDigits(second)
  );
}

/** Returns the survivor's fields that differ from the duplicate's only in how they were typed. */
export function pickEquivalentFields({
  records: [survivor, duplicate],
}: DuplicateRecordPair): object {
  const hasSameDigits = getPhoneDigits(survivor) === getPhoneDigits(duplicate);
  return {
    ...(hasSameName(survivor, duplicate) && getNameField(survivor)),
    ...(survivor.recordType === 'contact' && hasSameDigits && { phone: survivor.phone }),
  };
}
