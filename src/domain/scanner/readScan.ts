import { readLabel, type LabelReading } from '@/domain/labels/readLabel';
import type { LabelFields, Scan } from '@/schemas/scan';

import { compareLabels, type LabelChange } from './compareLabels';
import {
  includesContent,
  listCurrentVersions,
  listLabelVersions,
  listNewestVersions,
  type LabelSource,
  type LabelVersion,
} from './labelVersions';
import { needsConfirmation } from './productIdentity';

type ScanInputs = LabelFields & Pick<Scan, 'status' | 'isConfirmed'>;

export interface LabelOrigin {
  source: LabelSource;
  /** In a superseded scan, `newer` marks a later scan's label and `earlier` the one it replaced. */
  age: 'current' | 'newer' | 'earlier';
}

/** The part of a check that is the same for every child. */
export interface ScanReading {
  status: Scan['status'];
  needsConfirmation: boolean;
  /** True when the product has a record that cannot be parsed, and so can have another label. */
  hasUnreadableRecords: boolean;
  productNames: string[];
  /** The most authoritative first. */
  labels: (LabelOrigin & { reading: LabelReading })[];
}

export interface Supersession {
  seenAt: string;
  /** Null when the scan has no label of its own to compare. */
  change: LabelChange | null;
}

function readVersion(
  { source, data }: LabelVersion,
  age: LabelOrigin['age']
): ScanReading['labels'][number] {
  return { source, age, reading: readLabel(data) };
}

function isSameVersion(first: LabelVersion, second: LabelVersion): boolean {
  return first.source === second.source && first.seenAt === second.seenAt;
}

/** Returns the versions that `scan` holds. A copy of typed text follows its later corrections. */
function listOwnVersions(scan: ScanInputs, records: LabelFields[]): LabelVersion[] {
  const versions = listLabelVersions(scan.status === 'manual' ? [scan] : [scan, ...records]);
  return listCurrentVersions([scan]).map(
    own => versions.find(version => isSameVersion(version, own)) ?? own
  );
}

function listProductNames(records: LabelFields[]): string[] {
  return [...new Set(records.flatMap(record => record.productName ?? []))];
}

/** Reads the current labels in `records`, which all belong to one product. */
export function readCurrentLabels(
  records: LabelFields[],
  hasUnreadableRecords = false
): ScanReading {
  const labels = listCurrentVersions(records).map(version => readVersion(version, 'current'));
  return {
    status: 'pending',
    needsConfirmation: false,
    hasUnreadableRecords,
    productNames: listProductNames(records),
    labels,
  };
}

/**
 * Reads the product's current labels, from `scan` and its other `records`. The scan's own labels
 * are read too, because the pack that was bought then may still be in the cupboard.
 */
export function readScan(
  scan: ScanInputs,
  records: LabelFields[] = [],
  hasUnreadableRecords = false
): ScanReading {
  const ownVersions = listOwnVersions(scan, records);
  const currentVersions = listCurrentVersions([scan, ...records]);
  const isNewer = (version: LabelVersion): boolean =>
    !includesContent(ownVersions, version) &&
    !ownVersions.some(own => own.source === version.source && own.seenAt >= version.seenAt);
  const labels = [
    ...currentVersions.map(version => readVersion(version, isNewer(version) ? 'newer' : 'current')),
    ...ownVersions
      .filter(version => !includesContent(currentVersions, version))
      .map(version => readVersion(version, 'earlier')),
  ];
  return {
    status: scan.status,
    needsConfirmation: needsConfirmation(scan),
    hasUnreadableRecords,
    productNames: listProductNames([scan, ...records]),
    labels,
  };
}

/** Returns how the product's newest label differs from that of `scan`, or null when it does not. */
export function findSupersession(scan: ScanInputs, records: LabelFields[]): Supersession | null {
  const ownVersions = listOwnVersions(scan, records);
  for (const version of listNewestVersions([scan, ...records])) {
    const ownVersion = ownVersions.find(own => own.source === version.source) ?? ownVersions[0];
    const change = ownVersion ? compareLabels(ownVersion, version) : null;
    if (change || !ownVersion) {
      return { seenAt: version.seenAt, change };
    }
  }
  return null;
}

/** Returns how the labels that `scan` obtained differ from the product's preceding ones. */
export function findScanChange(
  scan: ScanInputs & Pick<Scan, 'lookupStatus'>,
  records: LabelFields[]
): LabelChange | null {
  const obtainedVersions = listCurrentVersions([scan]).filter(({ source }) =>
    source === 'pack' ? scan.status === 'manual' : scan.lookupStatus === 'resolved'
  );
  const otherVersions = listLabelVersions(records).filter(
    version => !obtainedVersions.some(obtained => isSameVersion(obtained, version))
  );
  for (const version of obtainedVersions) {
    const earlierVersions = otherVersions.filter(({ seenAt }) => seenAt < version.seenAt);
    const previousVersion =
      earlierVersions.findLast(({ source }) => source === version.source) ?? earlierVersions.at(-1);
    const change = previousVersion && compareLabels(previousVersion, version);
    if (change) {
      return change;
    }
  }
  return null;
}
