import type { StoredRecord } from '@/schemas/recordEnvelope';
import { encodeJson, getRecordFileName } from '@/sync/recordFiles';

import { listRecords } from './deletionFixtures';
import { answerPair, listPairIds } from './duplicateFixtures';
import { buildChild } from '../../../dev/fixtures/children';
import { createSyncDevice, readCloudRecord } from '../../support/syncDevice';

// The stored form of the fields that no fixture holds. Like a fixture, these literals never change.

const CREATED_AT = '2027-01-04T09:00:00.000Z';
const ANSWERED_AT = '2027-01-04T09:00:00.001Z';

const CONTENTS = [
  {
    recordType: 'oitPlan',
    food: 'Peanut',
    doseMg: 120,
    dailyDoseCount: 1,
    measuredAmount: '',
    previousPrescriptions: [],
    schedule: '',
    doseTimes: [],
    clinicRules: '',
    restHours: null,
    active: true,
  },
  { recordType: 'contact', name: 'Nina', role: 'Mum', phone: '07700 900123', order: 0 },
  {
    recordType: 'medicine',
    name: 'Auto-injector',
    kind: 'autoInjector',
    prescribedDose: '0.15 mg',
    location: '',
    expiry: '2027-09',
    remindDaysBefore: 30,
    dailyTimes: [],
    usedAt: null,
  },
] as const;

const ENVELOPE = {
  childId: 'ada',
  parentId: null,
  schemaVersion: 1,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ancestorTags: [],
  deleted: false,
  photoNames: [],
};
const FIRST_RECORD = { ...ENVELOPE, id: 'a', changeTag: 'tag2' };
const SECOND_RECORD = { ...ENVELOPE, id: 'b', changeTag: 'tag3' };

const DISTINCT_RECORD = {
  ...FIRST_RECORD,
  distinctIds: ['b'],
  updatedAt: ANSWERED_AT,
  changeTag: '1muwk68',
  ancestorTags: ['tag2'],
  versions: {
    changeTag: '1muwk68',
    baseTag: 'tag2',
    baseUpdatedAt: CREATED_AT,
    units: {
      distinctIds: {
        liveVersions: [{ changeTag: 'i0gl2j', updatedAt: ANSWERED_AT, value: ['b'] }],
        replacedTags: { tag2: 'hchqw9' },
      },
    },
  },
};

const MERGED_RECORD = {
  ...SECOND_RECORD,
  parentId: 'merged',
  mergedIntoId: 'a',
  updatedAt: ANSWERED_AT,
  changeTag: '1llgjbl',
  ancestorTags: ['tag3'],
  versions: {
    changeTag: '1llgjbl',
    baseTag: 'tag3',
    baseUpdatedAt: CREATED_AT,
    units: {
      'childId+parentId+mergedIntoId': {
        liveVersions: [
          {
            changeTag: '6jewab',
            updatedAt: ANSWERED_AT,
            value: { childId: 'ada', parentId: 'merged', mergedIntoId: 'a' },
          },
        ],
        replacedTags: { tag3: '15oec61' },
      },
    },
  },
};

async function downloadPair(content: object, envelopes: object[]) {
  const phone = await createSyncDevice(undefined, [buildChild('Ada')]);
  for (const envelope of envelopes) {
    const record = { ...content, ...envelope } as StoredRecord;
    phone.cloud.account.writeFile(getRecordFileName(record), encodeJson(record));
  }
  await phone.runSync();
  return phone;
}

test.each([
  ['mergedIntoId', true, MERGED_RECORD],
  ['distinctIds', false, DISTINCT_RECORD],
])('%s is uploaded in its released form', async (_fieldName, isSame, expected) => {
  const [content] = CONTENTS;
  const phone = await downloadPair(content, [FIRST_RECORD, SECOND_RECORD]);

  await answerPair(phone, isSame);
  await phone.runSync();

  expect(readCloudRecord(phone.cloud.account, expected.id)).toEqual({ ...content, ...expected });
});

describe.each(CONTENTS)('a stored $recordType', content => {
  test('with mergedIntoId resolves to its survivor', async () => {
    const phone = await downloadPair(content, [FIRST_RECORD, MERGED_RECORD]);

    expect(await listRecords(phone, content.recordType)).toMatchObject([
      { id: 'a', ancestorTags: ['tag2', 'tag3'] },
    ]);
  });

  test('with distinctIds stays separate', async () => {
    const phone = await downloadPair(content, [DISTINCT_RECORD, SECOND_RECORD]);

    expect(await listRecords(phone, content.recordType)).toMatchObject([
      { id: 'a', distinctIds: ['b'] },
      { id: 'b' },
    ]);
    expect(await listPairIds(phone)).toEqual([]);
  });
});
