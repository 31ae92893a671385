import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { max } from 'date-fns/max';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import { filterDistinct } from '@/domain/records/digest';
import { getRecordVariants } from '@/domain/records/fieldValues';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { findExtraDoses } from './doseHistory';
import { createDoseScale, type DoseScale } from './doseScale';
import { getPrescriptionVariants, isDoseTaken, listPrescriptions } from './prescriptions';

const MIN_DAY_COUNT = 7;

/** A bucket is about 2 dp wide on the narrowest phone. */
export const MAX_BUCKET_COUNT = 120;

/** A period with one dose level. `start` and `end` are fractions of the time axis. */
export interface DoseSegment {
  start: number;
  end: number;
  doseMg: number;
}

export interface DoseMarker {
  /** `isolated` is a dose with no neighbour to draw a line to. */
  kind: 'reaction' | 'skipped' | 'extra' | 'prescription' | 'disputed' | 'isolated';
  /** A fraction of the time axis. */
  position: number;
  doseMg: number;
}

export interface DoseChart {
  /** In time order. A period without a taken dose, or with an isolated one, has no segment. */
  segments: DoseSegment[];
  /** In drawing order. */
  markers: DoseMarker[];
  scale: DoseScale;
  /** The dates at the start, middle and end of the time axis. */
  axisDates: string[];
  /** The number of days whose highest dose one bucket shows. */
  bucketDayCount: number;
}

interface DoseBucket {
  start: number;
  end: number;
  doses: OitDose[];
}

/** Numbers local calendar days consecutively, also across a daylight saving change. */
function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay;
}

function getMaxDoseMg(doses: OitDose[]): number {
  return Math.max(...doses.map(dose => dose.doseMg));
}

function isIsolatedBucket(
  { start, end }: DoseBucket,
  index: number,
  buckets: DoseBucket[]
): boolean {
  return buckets[index - 1]?.end !== start && buckets[index + 1]?.start !== end;
}

function createSegments(buckets: DoseBucket[]): DoseSegment[] {
  const segments: DoseSegment[] = [];
  for (const { start, end, doses } of buckets) {
    const doseMg = getMaxDoseMg(doses);
    const lastSegment = segments.at(-1);
    if (lastSegment?.end === start && lastSegment.doseMg === doseMg) {
      lastSegment.end = end;
    } else {
      segments.push({ start, end, doseMg });
    }
  }
  return segments;
}

function createIsolatedMarker({ start, end, doses }: DoseBucket): DoseMarker {
  return { kind: 'isolated', position: (start + end) / 2, doseMg: getMaxDoseMg(doses) };
}

function listDisputedVariants(dose: OitDose): OitDose[] {
  const variants = getRecordVariants(dose, ['doseMg']);
  return variants.length > 1 ? variants : [];
}

/** Markers merge only when they would be drawn at the same point. */
function createMarkers({ start, end, doses }: DoseBucket, extraDoses: Set<OitDose>): DoseMarker[] {
  const toMarkers = (kind: DoseMarker['kind'], markedDoses: OitDose[]): DoseMarker[] =>
    [...new Set(markedDoses.map(dose => dose.doseMg))].map(doseMg => ({
      kind,
      position: (start + end) / 2,
      doseMg,
    }));
  const reactionDoses = doses.filter(dose => dose.reaction !== null);
  const skippedDoses = doses.filter(dose => !isDoseTaken(dose));
  return [
    ...toMarkers('skipped', reactionDoses.every(isDoseTaken) ? skippedDoses : []),
    ...toMarkers(
      'extra',
      doses.filter(dose => extraDoses.has(dose))
    ),
    ...toMarkers('disputed', doses.flatMap(listDisputedVariants)),
    ...toMarkers('reaction', reactionDoses),
  ];
}

/** A change that only some live versions of the prescription have is disputed. */
function createPrescriptionMarkers(
  plan: OitPlan,
  getPosition: (instant: string) => number
): DoseMarker[] {
  const pointLists = getPrescriptionVariants(plan).map(variant =>
    listPrescriptions(variant).flatMap(({ startedAt, doseMg }) =>
      startedAt === null ? [] : { position: getPosition(startedAt), doseMg }
    )
  );
  return filterDistinct(pointLists.flat(), point => point)
    .filter(({ position }) => position > 0 && position < 1)
    .map(point => {
      const isDisputed = pointLists.some(points =>
        points.every(
          ({ position, doseMg }) => position !== point.position || doseMg !== point.doseMg
        )
      );
      return { kind: isDisputed ? 'disputed' : 'prescription', ...point };
    });
}

/**
 * `doses` must be in time order. The time axis extends to `minEndDate`, so that the days since the
 * last dose appear as a gap. Returns null when `doses` is empty.
 */
export function createDoseChart(
  plan: OitPlan,
  doses: OitDose[],
  minEndDate?: Date
): DoseChart | null {
  const firstDose = doses[0];
  const lastDose = doses.at(-1);
  if (!firstDose || !lastDose) {
    return null;
  }

  const endDate = max([lastDose.takenAt, minEndDate ?? lastDose.takenAt]);
  const dayCount = Math.max(
    getDayNumber(endDate) - getDayNumber(new Date(firstDose.takenAt)) + 1,
    MIN_DAY_COUNT
  );
  const startDate = addDays(endDate, 1 - dayCount);
  const startDayNumber = getDayNumber(startDate);
  const bucketDayCount = Math.ceil(dayCount / MAX_BUCKET_COUNT);

  const bucketsByDayIndex = new Map<number, DoseBucket>();
  for (const dose of doses) {
    const dayIndex = getDayNumber(new Date(dose.takenAt)) - startDayNumber;
    const firstDayIndex = dayIndex - (dayIndex % bucketDayCount);
    const bucket = bucketsByDayIndex.get(firstDayIndex) ?? {
      start: firstDayIndex / dayCount,
      end: Math.min((firstDayIndex + bucketDayCount) / dayCount, 1),
      doses: [],
    };
    bucket.doses.push(dose);
    bucketsByDayIndex.set(firstDayIndex, bucket);
  }

  const extraDoses = new Set(findExtraDoses(plan, doses));
  const buckets = [...bucketsByDayIndex.values()];
  const takenBuckets = buckets.filter(bucket => bucket.doses.some(isDoseTaken));
  const isolatedBuckets = takenBuckets.filter(isIsolatedBucket);
  const getPosition = (instant: string): number =>
    (getDayNumber(new Date(instant)) - startDayNumber + 0.5) / dayCount;
  const markers = [
    ...isolatedBuckets.map(createIsolatedMarker),
    ...createPrescriptionMarkers(plan, getPosition),
    ...buckets.flatMap(bucket => createMarkers(bucket, extraDoses)),
  ];
  return {
    segments: createSegments(takenBuckets.filter(bucket => !isolatedBuckets.includes(bucket))),
    markers,
    scale: createDoseScale([...doses, ...markers].map(({ doseMg }) => doseMg)),
    axisDates: [0, Math.floor(dayCount / 2), dayCount - 1].map(dayIndex =>
      toCalendarDate(addDays(startDate, dayIndex))
    ),
    bucketDayCount,
  };
}
