import { readFileSync } from 'node:fs';

import { openDatabase } from '@/database/database';
import { findReactionForDose, selectSourceRecords } from '@/database/queries/diaryQueries';
import { createRecordRepository } from '@/database/recordRepository';
import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildDelete, buildUpdate } from '@/domain/records/recordChanges';
import { listSuspectedFoods } from '@/store/diary/diaryApi';

import {
  buildEntry,
  buildEntryUpdate,
  createLinkedTrial,
  EVENING,
  LADDER,
  linkReactions,
  OIT,
  PARENT,
  TRIAL,
} from './linkFixtures';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildDoseLog } from '../../../../dev/fixtures/medicines';
import { buildFoodTrial } from '../../../../dev/fixtures/trials';
import { openSqlJsConnection } from '../../../support/sqlJsConnection';
import { createTestRepository } from '../../../support/testRepository';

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

test.each([
  ['2026-01-07', ['Hives\nRash']],
  ['2026-01-06', ['Hives\nRash']],
  ['2026-01-03', ['Hives', 'Rash']],
])('a ladder entry on %s and a pause on 7 January give the entries %j', async (date, expected) => {
  const phone = await createTestRepository();
  await linkReactions(phone, LADDER);

  const reactions = await linkReactions(phone, [buildEntry('entry', date)]);

  expect(reactions.map(reaction => reaction.notes)).toEqual(expected);
});

test('an entry that the parent writes later replaces the unedited one', async () => {
  const { phone } = await createLinkedTrial();

  const reactions = await linkReactions(phone, [
    buildReaction('ada', { id: 'copy', food: 'Salmon', occurredAt: EVENING }),
  ]);

  expect(reactions).toMatchObject([{ id: 'copy', notes: 'Hives', source: { recordId: 'entry' } }]);
});

test('an accidental exposure hours before an OIT dose stays separate', async () => {
  const occurredAt = new Date('2026-01-07T09:00').toISOString();
  const accident = buildReaction('ada', { food: 'Peanut cookie', occurredAt });

  expect(await linkReactions(await createTestRepository(), [...OIT, accident])).toHaveLength(2);
});

test.each(['Oat milk', 'Milk-free cake'])(
  'an entry for "%s" is no copy of a milk trial',
  async food => {
    const changes = [
      ...TRIAL,
      buildFoodTrial(PARENT, 'Milk'),
      buildReaction('ada', { food, occurredAt: EVENING }),
    ];

    expect(await linkReactions(await createTestRepository(), changes)).toHaveLength(2);
  }
);

test('correcting the food of a trial corrects its entry', async () => {
  const { phone } = await createLinkedTrial();

  expect(await linkReactions(phone, [buildFoodTrial(PARENT, 'Prawns')])).toMatchObject([
    { food: 'Prawns' },
  ]);
});

test.each([
  ['unsure', null, true],
  ['unsure', 'mild', false],
  ['reaction', null, false],
])(
  'the outcome %s with the severity %s gives a suspect with isUncertain=%s',
  async (outcome, severity, isUncertain) => {
    const { phone, reaction } = await createLinkedTrial();
    await linkReactions(phone, [
      buildEntryUpdate({ outcome }),
      buildUpdate(reaction, { severity }),
    ]);

    const suspects = await listSuspectedFoods({ ...phone, recordRepository: phone.repository }, [
      'ada',
    ]);

    expect(suspects).toMatchObject([{ reaction: { isUncertain } }]);
  }
);

test('a dose joins the reaction of a morning taste that is recorded in the evening', async () => {
  const phone = await createTestRepository(TRIAL);
  const createdAt = new Date('2026-01-07T08:00').toISOString();
  await phone.writeStoredRecord({
    ...(await phone.readStoredRecord('entry')),
    createdAt,
    updatedAt: EVENING,
  });
  await linkReactions(phone);

  expect(
    await findReactionForDose(phone.repository, { childId: 'ada', givenAt: EVENING })
  ).toMatchObject({ food: 'Salmon' });
});

test('deleting a ladder step keeps its reaction in the diary', async () => {
  const phone = await createTestRepository();
  await linkReactions(phone, LADDER);

  expect(await linkReactions(phone, [buildDelete('step')])).toHaveLength(1);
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

test('a reaction that is revoked and recorded again has an entry', async () => {
  const { phone } = await createLinkedTrial();
  await linkReactions(phone, [buildEntryUpdate({ outcome: 'noReaction' })]);
  phone.device.setState({ clockOffsetMs: 60_000 });

  expect(await linkReactions(phone, [buildEntryUpdate({ outcome: 'reaction' })])).toHaveLength(1);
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
