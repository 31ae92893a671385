import '@/translations/i18n';

import { t, type ParseKeys } from 'i18next';

import { isContentField } from '@/domain/records/mergeUnits';
import { formatRecordHeading } from '@/presenters/conflictText';
import { getDateFormatter } from '@/presenters/dateFormatter';
import { formatCounts } from '@/presenters/deletionText';
import { formatRecord } from '@/presenters/recordText';
import { getRecordRules, RECORD_TYPES, type FamilyRecord } from '@/schemas/records';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { createSampleFamily } from '../../../dev/fixtures/sampleFamily';
import { createRecord } from '../../support/recordFactory';
import { createTestRepository } from '../../support/testRepository';

const CONTEXT = { childName: 'Ada', dates: getDateFormatter(createFakeDevice().info) };

/** Photos are compared as pictures. The other fields have no value that a parent can dispute. */
const UNFORMATTED_FIELDS = [
  'photoNames',
  'productKey',
  'sourceUrl',
  'isRecurring',
  'mirroredUsedAt',
  'deviceIndex',
  'isConfirmedSeparate',
  'ruledOutAllergenIds',
  'foodId',
  'scannedProduct',
  'allergyIds',
];

const EDITABLE_TYPES = RECORD_TYPES.filter(type => {
  const { hasOnlyAutomaticUpdates, isDisposable } = getRecordRules(type);
  return !hasOnlyAutomaticUpdates && !isDisposable;
});

describe.each(EDITABLE_TYPES)('%s', recordType => {
  let record: FamilyRecord;

  beforeAll(async () => {
    const changes = createSampleFamily(new Date()).flatMap(sample => sample.changes);
    const { repository } = await createTestRepository(changes);
    record = (await repository.listRecords({ recordType }))[0]!;
  });

  test('formats every field that a parent enters', () => {
    const { referenceFields = [], mergeUnits } = getRecordRules(recordType);
    const exemptFields = [
      ...UNFORMATTED_FIELDS,
      ...referenceFields,
      ...(mergeUnits?.automaticFields ?? []),
    ];
    const unreadFields = new Set(Object.keys(record).filter(isContentField));
    const observedRecord = new Proxy(record, {
      get: (target, name: string) => {
        unreadFields.delete(name);
        return Reflect.get(target, name);
      },
    });

    formatRecord(observedRecord, CONTEXT);

    expect([...unreadFields].filter(name => !exemptFields.includes(name))).toEqual([]);
  });

  test('is shown without keys, JSON or timestamps', () => {
    const { fields } = formatRecord(record, CONTEXT)!;

    const texts = [
      ...Object.values(formatRecordHeading(record, CONTEXT)),
      ...Object.entries(fields).flatMap(([key, value]) => [t(key as ParseKeys), value ?? '']),
    ];
    expect(texts.join('\n')).not.toMatch(
      /\b[a-z]{2,}[A-Z]|[a-z]\.[a-z]|[{}]|\d{4}-\d\d|undefined|null/
    );
  });
});

test.each(RECORD_TYPES.filter(type => type !== 'child' && !getRecordRules(type).isDisposable))(
  'a deletion counts each %s under its own name',
  recordType => {
    expect(formatCounts({ [recordType]: 2 })).toEqual([expect.stringMatching(/^2 (?!other)/)]);
  }
);

test('a deletion counts the types after the fourth together', () => {
  const counts = { child: 1, scan: 6, contact: 2, recipe: 5, reaction: 3, medicine: 4, allergy: 1 };

  expect(formatCounts(counts)).toEqual([
    '1 allergy',
    '4 medicines',
    '3 diary entries',
    '5 recipes',
    '8 other records',
  ]);
});

test('the headings of two doses of one medicine differ', () => {
  const [firstHeading, secondHeading] = [8, 20].map(hour =>
    formatRecordHeading(createRecord(buildDoseLog('ada', new Date(2027, 0, 9, hour))), CONTEXT)
  );

  expect(firstHeading!.subtitle).not.toBe(secondHeading!.subtitle);
});
