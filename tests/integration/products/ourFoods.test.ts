import { screen, waitFor } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';
import { PAGE_SIZE } from '@/store/recordsApi';

import {
  expectProductNames,
  FAMILY_FOODS,
  findProductRow,
  openOurFoods,
  starOpenResult,
} from './productActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildStarredProduct } from '../../../dev/fixtures/products';
import { buildProduct } from '../../../dev/fixtures/scanProducts';
import { fillField, pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';

function buildNumberedProducts(count: number, ingredientsText: string) {
  return Array.from({ length: count }, (_, index) =>
    buildStarredProduct(`9521${index}`, {
      listedProduct: buildProduct({ name: `Food ${index}`, ingredientsText }),
    })
  ).flat();
}

async function shareList({ systemUi }: FakeServices) {
  await pressButton('Share this list');
  await waitFor(() => expect(systemUi.sharedTexts).toHaveLength(1));
  return systemUi.sharedTexts[0]!;
}

describe('the list', () => {
  test('checks each product against every child’s current allergies while offline', async () => {
    await openOurFoods([...FAMILY_FOODS, buildAllergy('ada', 'Chickpea')], { isOnline: false });

    expect(await findProductRow('Houmous')).toHaveTextContent(
      /Ada: contains chickpea.*Theo: contains sesame/
    );
    expect(await findProductRow('Oat drink')).toHaveTextContent(/None listed for Ada or Theo/);
  });

  test('notes a food that the diary suspects', async () => {
    await openOurFoods([...FAMILY_FOODS, buildReaction('theo', { food: 'oats' })]);

    expect(await findProductRow('Oat drink')).toHaveTextContent(/Theo reacted to oats/);
  });

  test('searches by name', async () => {
    await openOurFoods(FAMILY_FOODS);

    await fillField('Search 3 foods', ' OAT');

    await expectProductNames(['Oat drink']);
  });

  test.each([
    ['All', ['Oat drink']],
    ['Ada', ['Oat drink', 'Houmous']],
    ['Theo', ['Sea salt crisps', 'Oat drink']],
  ])(
    'filters the foods with none listed for %s, past the first page',
    async (name, expectedNames) => {
      await openOurFoods([...FAMILY_FOODS, ...buildNumberedProducts(PAGE_SIZE, 'Milk, sesame.')]);

      await toggleCheckbox('None listed');
      await selectRadio(name);

      await expectProductNames(expectedNames);
    }
  );
});

describe('the shared text', () => {
  test('gives each product’s result, pack check and note', async () => {
    const text = await shareList(await openOurFoods(FAMILY_FOODS));

    expect(text).toContain(
      'Houmous · Example Foods\n• Theo: contains sesame\n• None listed for Ada\n• Pack never checked\n• Note: Small tub'
    );
  });

  test('has the possible warnings of the products on every page', async () => {
    const products = buildNumberedProducts(PAGE_SIZE + 1, 'Rice, margarine.');

    const text = await shareList(await openOurFoods(products));

    expect(text.match(/Ada: worth checking for milk/g)).toHaveLength(PAGE_SIZE + 1);
  });
});

describe('the pinned action after "Add a food"', () => {
  async function scanNewFood(sampleName: string, changes: RecordChange[] = []) {
    await openOurFoods(changes);
    await pressButton('Add a food');
    await pressButton('Use the camera');
    await pressButton(sampleName);
    await screen.findByRole('button', { name: 'Add to Our foods' });
  }

  test('is the star for a product without a match', async () => {
    await scanNewFood('Rice cakes');

    expect(screen.getByText('Add to Our foods')).toBeOnTheScreen();
  });

  test('is "Scan another" once the product is starred', async () => {
    await scanNewFood('Rice cakes');

    await starOpenResult();

    expect(screen.getByText('Scan another')).toBeOnTheScreen();
  });

  test.each([
    ['the child’s warning', 'Crisps', []],
    ['a sibling’s warning', 'Rice cakes', [buildChild('Theo'), buildAllergy('theo', 'sesame')]],
    ['a suspected food', 'Rice cakes', [buildReaction('ada', { food: 'tahini' })]],
  ])('is "Scan another" below %s', async (_description, sampleName, changes) => {
    await scanNewFood(sampleName, changes);

    expect(screen.getByText('Scan another')).toBeOnTheScreen();
  });
});
