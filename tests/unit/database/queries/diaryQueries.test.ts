import {
  findReactionForDose,
  selectLinkedReactions,
  selectReactionFoods,
  selectRuledOutIdsBySourceId,
} from '@/database/queries/diaryQueries';
import { buildUpdate } from '@/domain/records/recordChanges';
import { buildReactionLinks } from '@/store/diary/linkReactions';

import { buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildFoodTrial, buildTrialEntry } from '../../../../dev/fixtures/trials';
import { createTestRepository } from '../../../support/testRepository';

const CHILDREN = [buildChild('Ada'), buildChild('Theo')];

function buildEntry(id, localTime, fields = {}) {
  return buildReaction('ada', { id, occurredAt: new Date(localTime).toISOString(), ...fields });
}

test.each([
  ['ada', '2026-03-10T12:08', 'lunch'],
  ['ada', '2026-03-10T11:55', 'lunch'],
  ['ada', '2026-03-10T18:00', undefined],
  ['ada', '2026-03-11T00:05', 'night'],
  ['ada', '2026-03-11T08:00', undefined],
  ['theo', '2026-03-10T12:08', undefined],
])('a dose for %s at %s joins the entry %s', async (childId, localTime, expectedId) => {
  const { repository } = await createTestRepository([
    ...CHILDREN,
    buildEntry('lunch', '2026-03-10T12:00'),
    buildEntry('night', '2026-03-10T23:55'),
  ]);

  const reaction = await findReactionForDose(repository, {
    childId,
    givenAt: new Date(localTime).toISOString(),
  });

  expect(reaction?.id).toBe(expectedId);
});

test('a repeated food is read once for each decision on it, from its latest entry', async () => {
  const { database } = await createTestRepository([
    ...CHILDREN,
    buildEntry('second', '2026-03-02T12:00', { food: 'Tofu' }),
    buildEntry('first', '2026-03-01T12:00', { food: 'Tofu' }),
    buildEntry('third', '2026-03-03T12:00', { food: 'Tofu', ruledOutAllergenIds: ['soy'] }),
  ]);

  const foods = await database.runExclusive(connection => selectReactionFoods(connection, 'ada'));

  expect(foods.map(({ id }) => id)).toEqual(['third', 'second']);
});

test('ruled-out allergens are read by the id of the linked trial entry', async () => {
  const trial = { id: 'trial', childId: 'ada' };
  const { database, repository } = await createTestRepository([
    ...CHILDREN,
    buildEntry('unlinked', '2026-03-01T12:00', { food: 'Tofu', ruledOutAllergenIds: ['soy'] }),
    buildFoodTrial(trial, 'Fish pie'),
    { ...buildTrialEntry(trial, '2026-04-01', { outcome: 'reaction' }), id: 'entry' },
  ]);
  await repository.writeRecords(
    await buildReactionLinks({ database, recordRepository: repository })
  );
  const [reaction] = await database.runExclusive(selectLinkedReactions);
  await repository.writeRecords([buildUpdate(reaction!, { ruledOutAllergenIds: ['milk'] })]);

  const idsBySourceId = await database.runExclusive(connection =>
    selectRuledOutIdsBySourceId(connection, 'ada')
  );

  expect(idsBySourceId).toEqual({ entry: ['milk'] });
});
