import '@/translations/i18n';

import { t, type ParseKeys } from 'i18next';

import { isContentField } from '@/domain/records/mergeUnits';
import { formatRecordHeading } from '@/presenters/conflictText';
import { getDateFormatter } from '@/presenters/dateFormatter';
import { formatRecord } from '@/presenters/recordText';
import { getRecordRules, RECORD_TYPES, type FamilyRecord } from '@/schemas/records';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createSampleFamily } from '../../../dev/fixtures/sampleFamily';
import { createTestRepository } from '../../support/testRepository';

const CONTEXT = { childName: 'Ada', dates: getDateFormatter(createFakeDevice().info) };

/** Photos are compared as pictures. The parent does not enter the other fields. */
const UNFORMATTED_FIELDS = [
  'photoNames',
  'order',
  'medicineId',
  'reactionId',
  'productKey',
  'isUpcE',
  'brand',
  'sourceUrl',
  'savedAt',
  'foodId',
  'scannedProduct',
  'givenBy',
  'stepId',
  'isRecurring',
];

const EDITABLE_TYPES = RECORD_TYPES.filter(type => !getRecordRules(type).hasOnlyAutomaticUpdates);

describe.each(EDITABLE_TYPES)('%s', recordType => {
  let record: FamilyRecord;

  beforeAll(async () => {
    const changes = createSampleFamily(new Date()).flatMap(sample => sample.changes);
    const { repository } = await createTestRepository(changes);
    record = (await repository.listRecords({ recordType }))[0]!;
  });

  test('formats every field that a parent enters', () => {
    const unreadFields = new Set(Object.keys(record).filter(isContentField));
    const observedRecord = new Proxy(record, {
      get: (target, name: string) => {
        unreadFields.delete(name);
        return Reflect.get(target, name);
      },
    });

    formatRecord(observedRecord, CONTEXT);

    expect([...unreadFields].filter(name => !UNFORMATTED_FIELDS.includes(name))).toEqual([]);
  });

  test('is shown without keys, JSON or timestamps', () => {
    const { fields } = formatRecord(record, CONTEXT)!;

    const texts = [
      ...Object.values(formatRecordHeading(record, CONTEXT)),
      ...Object.entries(fields).flatMap(([key, value]) => [t(key as ParseKeys), value ?? '']),
    ];
    expect(texts.join('\n')).not.toMatch(
      /\b[a-z]+[A-Z]|[a-z]\.[a-z]|[{}]|\d{4}-\d\d|undefined|null/
    );
  });
});
