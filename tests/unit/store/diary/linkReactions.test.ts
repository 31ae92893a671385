import { readFileSync } from 'node:fs';

import '@/translations/i18n';

import { openDatabase } from '@/database/database';
import { selectSourceRecords } from '@/database/diaryQueries';
import { createRecordRepository } from '@/database/recordRepository';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildDelete, buildUpdate } from '@/domain/records/recordChanges';
import { buildReactionLinks } from '@/store/diary/linkReactions';

import { buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildDoseLog } from '../../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../../dev/fixtures/oit';
import { buildFoodTrial, buildLadderStep, buildTrialEntry } from '../../../../dev/fixtures/trials';
import { openSqlJsConnection } from '../../../support/sqlJsConnection';
import { createSyncedDevices, syncDevices } from '../../../support/syncDevice';
import { createTestRepository } from '../../../support/testRepository';

const PARENT = { id: 'parent', childId: 'ada' };
const EVENING = new Date('2026-01-07T18:00').toISOString();
const PAUSE = { reason: 'reaction', notes: 'Rash', pausedAt: EVENING, resumedAt: null };

function buildEntry(id = 'entry', date = '2026-01-07') {
  return { ...buildTrialEntry(PARENT, date, { outcome: 'reaction', notes: 'Hives' }), id };
}

const TRIAL = [buildChild('Ada'), buildFoodTrial(PARENT, 'Salmon'), buildEntry()];
const LADDER = [
  buildChild('Ada'),
  buildFoodTrial(PARENT, 'Egg', { kind: 'ladder' }),
  buildLadderStep(PARENT, 0, 'Pancake', { pauses: [PAUSE] }),
];
const OIT = [
  buildChild('Ada'),
  buildOitPlan(PARENT),
  buildOitDose(PARENT, EVENING, { reaction: 'Itchy mouth' }),
];

/** Writes `changes`, links the reactions and returns the diary. */
async function linkReactions({ database, repository }, changes = []) {
  await repository.writeRecords(changes);
  await repository.writeRecords(
    await buildReactionLinks({ database, recordRepository: repository })
  );
  return repository.listRecords({ recordType: 'reaction' });
}

async function createLinkedTrial() {
  const phone = await createTestRepository();
  const [reaction] = await linkReactions(phone, TRIAL);
  return { phone, reaction };
}

function buildEntryUpdate(fields) {
  return { kind: 'update', id: 'entry', fields };
}

test.each([
  ['trial entry', TRIAL, { food: 'Salmon', amountEaten: '1 teaspoon', notes: 'Hives' }],
  ['ladder pause', LADDER, { food: 'Egg', amountEaten: 'Pancake', notes: 'Rash' }],
  ['OIT dose', OIT, { food: 'Peanut', amountEaten: '120 mg protein', notes: 'Itchy mouth' }],
])(
  'a reaction in a %s has one entry with its date and details',
  async (_name, changes, expected) => {
    const phone = await createTestRepository();
    await linkReactions(phone, changes);

    const reactions = await linkReactions(phone);

    expect(reactions).toMatchObject([expected]);
    expect(toCalendarDate(new Date(reactions[0].occurredAt))).toBe('2026-01-07');
  }
);

test.each([
  ['Baked salmon', TRIAL],
  ['Pancake', LADDER],
  ['Peanut OIT', OIT],
  ['', OIT],
])('an entry for "%s" from the same time is linked instead of repeated', async (food, changes) => {
  const copy = buildReaction('ada', { id: 'copy', food, occurredAt: EVENING });

  const reactions = await linkReactions(await createTestRepository(), [...changes, copy]);

  expect(reactions).toMatchObject([{ id: 'copy', source: { parentId: 'parent' } }]);
});

test('an entry for another food on the same day stays separate', async () => {
  const otherEntry = buildReaction('ada', { food: 'Kiwi', occurredAt: EVENING });

  expect(await linkReactions(await createTestRepository(), [...TRIAL, otherEntry])).toHaveLength(2);
});

test.each([
  ['format 1', undefined, 1],
  ['this release', null, 2],
])(
  'an entry that %s wrote two days later, with source %s, leaves %i entries',
  async (_name, source, expectedCount) => {
    const occurredAt = new Date('2026-01-09T09:00').toISOString();
    const phone = await createTestRepository([
      ...TRIAL,
      buildReaction('ada', { id: 'copy', food: 'Salmon', occurredAt }),
    ]);
    await phone.writeStoredRecord({
      ...(await phone.readStoredRecord('copy')),
      createdAt: occurredAt,
      source,
    });

    expect(await linkReactions(phone)).toHaveLength(expectedCount);
  }
);

test('two reactions on one day have two entries', async () => {
  expect(
    await linkReactions(await createTestRepository(), [...TRIAL, buildEntry('second')])
  ).toHaveLength(2);
});

test('a ladder try and the pause that follows it share one entry', async () => {
  expect(await linkReactions(await createTestRepository(), [...LADDER, buildEntry()])).toHaveLength(
    1
  );
});

test('a correction reaches only the fields that the parent has not edited', async () => {
  const { phone, reaction } = await createLinkedTrial();

  const reactions = await linkReactions(phone, [
    buildUpdate(reaction, { notes: 'Hives on both arms' }),
    buildEntryUpdate({ amount: '2 teaspoons', notes: 'Rash' }),
  ]);

  expect(reactions).toMatchObject([{ amountEaten: '2 teaspoons', notes: 'Hives on both arms' }]);
});

test.each([
  ['corrected', buildEntryUpdate({ outcome: 'noReaction' })],
  ['deleted', buildDelete('entry')],
])('an unedited entry is removed when its source is %s', async (_name, change) => {
  const { phone } = await createLinkedTrial();

  expect(await linkReactions(phone, [change])).toEqual([]);
});

test.each([
  ['a symptom', reaction => buildUpdate(reaction, { symptoms: ['wheeze'] })],
  ['a dose', ({ id }) => buildDoseLog('ada', new Date(EVENING), { reactionId: id })],
])('an entry with %s is kept when its source is deleted', async (_name, buildAddition) => {
  const { phone, reaction } = await createLinkedTrial();

  expect(await linkReactions(phone, [buildAddition(reaction), buildDelete('entry')])).toHaveLength(
    1
  );
});

test('deleting a whole trial keeps its reactions in the diary', async () => {
  const { phone } = await createLinkedTrial();
  const otherTrial = buildFoodTrial({ id: 'other', childId: 'ada' }, 'Kiwi');

  expect(await linkReactions(phone, [otherTrial, buildDelete('parent')])).toHaveLength(1);
});

test('an entry that the parent deleted is not created again', async () => {
  const { phone, reaction } = await createLinkedTrial();

  expect(await linkReactions(phone, [buildDelete(reaction.id)])).toEqual([]);
});

test('a reaction that is withdrawn and recorded again has an entry', async () => {
  const { phone } = await createLinkedTrial();
  await linkReactions(phone, [buildEntryUpdate({ outcome: 'noReaction' })]);
  phone.device.setState({ clockOffsetMs: 60_000 });

  expect(await linkReactions(phone, [buildEntryUpdate({ outcome: 'reaction' })])).toHaveLength(1);
});

test('two phones that upgrade separately converge on one entry, with its edits', async () => {
  const { phone, tablet } = await createSyncedDevices(TRIAL);
  const [reaction] = await linkReactions(phone);
  await linkReactions(phone, [
    buildUpdate(reaction, { notes: 'Hives on both arms', severity: 'mild' }),
  ]);
  await linkReactions(tablet);

  await syncDevices(phone, tablet);

  for (const device of [phone, tablet]) {
    const reactions = await linkReactions(device);
    expect(reactions).toMatchObject([{ notes: 'Hives on both arms', severity: 'mild' }]);
    expect(reactions[0].conflicts ?? []).toEqual([]);
  }
});

test('an entry that arrives before the edit of its source is kept', async () => {
  const { phone } = await createLinkedTrial();
  const entry = await phone.readStoredRecord('entry');
  await phone.writeStoredRecord({ ...entry, outcome: 'noReaction', updatedAt: EVENING });

  expect(await linkReactions(phone)).toHaveLength(1);
});

test('each reaction in a format 1 database gets one entry under a derived id', async () => {
  const connection = await openSqlJsConnection();
  await connection.executeScript(readFileSync('tests/fixtures/format1/database.sql', 'utf8'));
  const database = await openDatabase(connection);
  const { services } = await createTestRepository();
  const phone = { database, repository: createRecordRepository(database, services) };
  const sources = await database.runExclusive(selectSourceRecords);
  await linkReactions(phone);

  const reactions = await linkReactions(phone);

  expect(sources).not.toEqual([]);
  for (const { id } of sources) {
    expect(reactions.filter(reaction => reaction.id.startsWith(`reaction-${id}-`))).toHaveLength(1);
  }
});
