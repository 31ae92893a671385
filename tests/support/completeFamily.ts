import { buildInsert } from '@/domain/records/recordChanges';
import { RECORD_TYPES } from '@/schemas/records';

import { ADA_ID } from '../../dev/fixtures/children';
import { buildActionPlan } from '../../dev/fixtures/emergency';
import { buildOitDose, buildOitPlan } from '../../dev/fixtures/oit';
import { SAMPLE_PHOTO_URIS } from '../../dev/fixtures/photos';
import type { SampleData } from '../../dev/fixtures/sampleData';
import { createSampleFamily } from '../../dev/fixtures/sampleFamily';
import { buildScan } from '../../dev/fixtures/scanner';

const FAMILY_RECORD_TYPES = [
  'product',
  'productLabel',
  'productAlert',
  'familySubstitute',
  'swapPreference',
];

export const CHILD_RECORD_TYPES = RECORD_TYPES.filter(type => !FAMILY_RECORD_TYPES.includes(type));

/** Extends the sample family so that Ada has a record of each of `CHILD_RECORD_TYPES`. */
export function createCompleteFamily(now: Date): SampleData {
  const oitPlan = { id: 'ada-oit', childId: ADA_ID };
  const planPhotoName = 'plan-ada.signed.jpg';
  const samples = createSampleFamily(now);
  return {
    photos: Object.assign(
      { [planPhotoName]: SAMPLE_PHOTO_URIS.rash },
      ...samples.map(sample => sample.photos)
    ),
    changes: [
      ...samples.flatMap(sample => sample.changes),
      buildActionPlan(ADA_ID, { photoNames: [planPhotoName] }),
      buildScan(ADA_ID, { id: 'ada-scan' }),
      buildInsert('scanAlert', { childId: ADA_ID, parentId: 'ada-scan' }, {}),
      buildOitPlan(oitPlan),
      buildOitDose(oitPlan, now.toISOString()),
    ],
  };
}
