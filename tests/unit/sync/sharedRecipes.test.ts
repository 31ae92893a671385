import { selectDeletionPreview } from '@/database/queries/deletionPreview';
import { buildDelete } from '@/domain/records/recordChanges';

import { FAMILY, listRecords } from './deletionFixtures';
import { buildChild } from '../../../dev/fixtures/children';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import { createSyncedDevices, syncDevices } from '../../support/syncDevice';

describe('a recipe for Ada and Theo', () => {
  function createSiblings() {
    return createSyncedDevices([
      ...FAMILY,
      buildChild('Theo'),
      buildRecipe('ada', 'Soup'),
      { ...buildRecipe('ada', 'Pancakes', { siblingIds: ['theo'] }), id: 'pancakes' },
    ]);
  }

  test('is counted apart from the records that the deletion removes', async () => {
    const { phone } = await createSiblings();

    const preview = await phone.database.runExclusive(connection =>
      selectDeletionPreview(connection, 'ada')
    );

    expect(preview).toMatchObject({
      removedCounts: { recipe: 1, allergy: 1 },
      sharedCounts: { recipe: 1 },
    });
  });

  test('stays for Theo, with its photo, when Ada is deleted', async () => {
    const { phone, tablet } = await createSiblings();
    await phone.setPhoto('pancakes', 'plate');

    await phone.writeRecords(buildDelete('ada'));
    await syncDevices(phone, tablet);

    expect(await listRecords(tablet, 'recipe')).toMatchObject([
      { title: 'Pancakes', childId: 'theo', photoNames: ['pancakes-r1.plate.jpg'] },
    ]);
    expect(await tablet.services.photoStorage.listPhotoNames()).toEqual(['pancakes-r1.plate.jpg']);
  });

  test.each(['phone', 'tablet'] as const)(
    'stays linked to a ladder step of Theo that was added on the %s',
    async deviceName => {
      const devices = await createSiblings();
      const ladder = { id: 'ladder', childId: 'theo' };
      await devices[deviceName].writeRecords(
        buildFoodTrial(ladder, 'Egg', { kind: 'ladder' }),
        buildLadderStep(ladder, 0, 'Pancake', { recipeId: 'pancakes' })
      );

      await devices.phone.writeRecords(buildDelete('ada'));
      await syncDevices(devices.phone, devices.tablet);

      expect(await listRecords(devices.phone, 'ladderStep')).toMatchObject([
        { recipeId: 'pancakes-r1' },
      ]);
    }
  );

  test.each(['ada', 'theo'])('is for both again when %s is restored', async id => {
    const { phone, tablet } = await createSiblings();
    await phone.writeRecords(buildDelete(id));
    await syncDevices(phone, tablet);

    await phone.restoreItem(id);
    await syncDevices(phone, tablet);

    const childIds = (await listRecords(tablet, 'child')).map(child => child.id);
    const recipes = (await listRecords(tablet, 'recipe')).filter(
      ({ title }) => title === 'Pancakes'
    );
    expect(recipes.map(recipe => [recipe.childId, ...recipe.siblingIds].sort())).toEqual([
      childIds.sort(),
    ]);
  });
});
