import '@/translations/i18n';

import type { PlanDocumentSource } from '@/documents/planDocument';
import type { ReportSource } from '@/documents/reportLayout';
import { getDefaultPlan } from '@/domain/emergency/actionPlan';
import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import type { RecordChange } from '@/domain/records/recordChanges';
import { getDateFormatter } from '@/presenters/dateFormatter';
import type { RecordType } from '@/schemas/records';

import { createRecord } from './recordFactory';
import { createFakeDevice } from '../../dev/fakes/fakeDevice';
import { buildAllergy, createSampleChildren } from '../../dev/fixtures/children';
import { createSamplePlans } from '../../dev/fixtures/emergency';
import { createSampleMedicines } from '../../dev/fixtures/medicines';
import { SAMPLE_PHOTO_URIS } from '../../dev/fixtures/photos';

export const NOW = new Date(2027, 0, 9, 12);

const DEVICE_INFO = createFakeDevice().info;

/** Returns the records of `recordType` that `changes` insert for Ada. */
function toRecords<T extends RecordType>(changes: RecordChange[], recordType: T) {
  return changes.flatMap(change =>
    change.kind === 'insert' && change.recordType === recordType && change.childId === 'ada'
      ? [createRecord<T>(change)]
      : []
  );
}

/** Returns the source of both documents for Ada, whose child record `changes` must insert. */
export function createDocumentSource(
  changes: RecordChange[],
  regionCode = 'GB'
): PlanDocumentSource & ReportSource {
  const child = toRecords(changes, 'child')[0]!;
  const allergies = toRecords(changes, 'allergy');
  const reactions = toRecords(changes, 'reaction');
  const doseLogs = toRecords(changes, 'doseLog');
  const reactionPhotoNames = reactions.flatMap(reaction => reaction.photoNames);

  return {
    ...getRegionDefaults(regionCode),
    profile: {
      child,
      allergies: allergies.filter(allergy => !allergy.outgrownDate),
      outgrownAllergies: allergies.filter(allergy => allergy.outgrownDate),
      isAllergyListIncomplete: false,
    },
    photoUris: new Map([
      ...child.photoNames.map(name => [name, SAMPLE_PHOTO_URIS.portrait] as const),
      ...reactionPhotoNames.map(name => [name, SAMPLE_PHOTO_URIS.rash] as const),
    ]),
    dateFormatter: getDateFormatter(DEVICE_INFO),
    now: NOW,
    language: 'en',
    plan: toRecords(changes, 'actionPlan').at(-1) ?? getDefaultPlan(regionCode),
    medicines: toRecords(changes, 'medicine'),
    contacts: toRecords(changes, 'contact'),
    period: { startDate: null, endDate: '2027-01-09' },
    reactions,
    doseLogs,
    reactionDoses: doseLogs.filter(dose => dose.reactionId !== null),
    trials: toRecords(changes, 'foodTrial'),
    trialEntries: toRecords(changes, 'trialEntry'),
    ladderSteps: toRecords(changes, 'ladderStep'),
    oitPlans: toRecords(changes, 'oitPlan'),
    oitDoses: toRecords(changes, 'oitDose'),
    testResults: toRecords(changes, 'testResult').reverse(),
    questions: toRecords(changes, 'clinicQuestion'),
    hasUnreadableRecords: false,
  };
}

/** Gives Ada a photo, 6 allergens, 4 medicines and 3 contacts. */
export function buildFullPlan() {
  return [
    ...createSampleChildren(NOW).changes,
    ...['peanut', 'treeNuts', 'sesame'].map(allergen => buildAllergy('ada', allergen)),
    ...createSampleMedicines(NOW).changes,
    ...createSamplePlans(NOW).changes,
  ];
}
