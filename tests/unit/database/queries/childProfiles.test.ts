import { listChildProfiles } from '@/database/queries/childProfiles';
import { listSuspectedFoods } from '@/store/diary/diaryApi';

import { BAKED_FORM, buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { createTestRepository } from '../../../support/testRepository';

const CHILDREN = [buildChild('Ada'), buildChild('Theo')];

test.each([[{ outgrownDate: '2025-01-01' }], [{ toleratedForms: [BAKED_FORM] }]])(
  'a sibling’s allergy with %j leaves the child’s own unchanged',
  async fields => {
    const { repository } = await createTestRepository([
      ...CHILDREN,
      buildAllergy('ada', 'milk'),
      buildAllergy('theo', 'milk', fields),
    ]);

    const profiles = await listChildProfiles(repository);

    expect(profiles.find(({ child }) => child.id === 'ada')).toMatchObject({
      allergies: [{ allergenKey: 'milk', toleratedForms: [] }],
      outgrownAllergies: [],
    });
  }
);

test.each([
  [['ada'], ['soy']],
  [
    ['ada', 'theo'],
    ['soy', 'fish'],
  ],
])('the suspects of %j are %j, whatever a sibling’s allergies', async (childIds, expected) => {
  const { database, repository } = await createTestRepository([
    ...CHILDREN,
    buildAllergy('theo', 'soy'),
    buildReaction('ada', { food: 'Tofu' }),
    buildReaction('theo', { food: 'Salmon' }),
  ]);

  const suspects = await listSuspectedFoods({ database, recordRepository: repository }, childIds);

  expect(suspects.map(({ allergen }) => allergen.allergenKey)).toEqual(expected);
});
