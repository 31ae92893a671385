import '@/translations/i18n';

import { isContentField } from '@/domain/sync/conflict';
import { formatConflict } from '@/presenters/conflictText';
import { getDateFormatter } from '@/presenters/dateFormatter';
import { formatRecord } from '@/presenters/recordText';
import { envelopeSchema } from '@/schemas/recordEnvelope';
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
  'sourceUrl',
  'savedAt',
  'previousPrescriptions',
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

  test('shows a lost edit without keys, JSON or timestamps', () => {
    const currentRecord = { ...envelopeSchema.parse(record), deleted: true };

    const { title, subtitle, losingVersion } = formatConflict(
      { id: 'conflict', losingRecord: record, currentRecord },
      CONTEXT
    );

    const texts = [title, subtitle, ...losingVersion!.fields.flatMap(Object.values)];
    expect(texts.join('\n')).not.toMatch(
      /\b[a-z]+[A-Z]|[a-z]\.[a-z]|[{}]|\d{4}-\d\d|undefined|null/
    );
  });
});
