import { screen, waitFor } from '@testing-library/react-native';

import { buildDelete } from '@/domain/records/recordChanges';
import { PAGE_SIZE } from '@/store/recordsApi';

import { findProductRow, openOurFoods } from './productActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildStarredProduct } from '../../../dev/fixtures/products';
import { buildScan } from '../../../dev/fixtures/scanner';
import { buildProduct, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import {
  readRecords,
  restartApp,
  setDeviceState,
  waitForAsync,
  waitForIdleDatabase,
} from '../../support/renderApp';
import {
  fillField,
  pickDate,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../support/userActions';
import { deleteChild } from '../children/childActions';
import { deleteScan, openScanner, submitIngredients } from '../scanner/scannerActions';
import { FAMILY, receiveChanges, renderSyncedApp } from '../sync/syncActions';

const FAMILY_FOODS = [
  buildChild('Theo'),
  buildAllergy('theo', 'sesame'),
  ...buildStarredProduct(SAMPLE_BARCODES.houmous, { note: 'Small tub' }),
  ...buildStarredProduct(SAMPLE_BARCODES.oatDrink),
  ...buildStarredProduct(SAMPLE_BARCODES.tracesOfMilk),
];

function buildNumberedProducts(count: number, ingredientsText: string) {
  return Array.from({ length: count }, (_, index) =>
    buildStarredProduct(`9521${index}`, {
      listedProduct: buildProduct({ name: `Food ${index}`, ingredientsText }),
    })
  ).flat();
}

function expectProductNames(expectedNames: string[]) {
  return waitFor(() => {
    const titles = screen.queryAllByText(/^(Houmous|Oat drink|Sea salt crisps)$/);
    expect(titles.map(({ children }) => children[0])).toEqual(expectedNames);
  });
}

async function starOpenResult() {
  await pressButton('Add to Our foods');
  await screen.findByRole('button', { name: 'Remove from Our foods' });
}

async function reopenOurFoodsOffline(services: FakeServices) {
  await setDeviceState(services, { isOnline: false });
  await restartApp(services);
  await pressButton('Our foods');
}

async function shareList({ systemUi }: FakeServices) {
  await pressButton('Share this list');
  await waitFor(() => expect(systemUi.sharedTexts).toHaveLength(1));
  return systemUi.sharedTexts[0]!;
}

describe('a starred product', () => {
  test('keeps its label and picture when its scan is deleted', async () => {
    const services = await openScanner();
    await pressButton('Crisps');
    await starOpenResult();
    await pressButton('Scan history');
    await deleteScan('Sea salt crisps');
    await screen.findByText('No scans yet');

    await reopenOurFoodsOffline(services);

    expect(await findProductRow('Sea salt crisps')).toHaveTextContent(/Ada: may contain milk/);
    const [label] = await readRecords(services, 'productLabel');
    expect(await services.photoStorage.getPhotoUri(label!.photoNames[0]!)).toMatch(/^data:image/);
  });

  test('keeps the label of a scan that another device made without its star', async () => {
    const barcode = SAMPLE_BARCODES.oatDrink;
    const listedProduct = buildProduct({ ingredientsText: 'Water, oats, milk.' });
    const starChanges = buildStarredProduct(barcode, { fetchedAt: new Date(2025, 0, 2) });
    const services = await renderSyncedApp([...FAMILY, ...starChanges]);
    await receiveChanges(services, buildScan('ada', { id: 'scan', barcode, listedProduct }));
    await waitForAsync(async () =>
      expect(await readRecords(services, 'productLabel')).toHaveLength(2)
    );

    await receiveChanges(services, buildDelete('scan'));
    await pressButton('Our foods');

    expect(await findProductRow('Oat drink')).toHaveTextContent(/Ada: contains milk/);
  });

  test('keeps a pack warning that sync delivers while the pack form is open', async () => {
    const barcode = SAMPLE_BARCODES.oatDrink;
    const services = await renderSyncedApp([...FAMILY, ...buildStarredProduct(barcode)]);
    await pressButton('Our foods');
    await pressButton(/^Oat drink/);
    await pressButton('Check the pack');
    await screen.findByLabelText('Ingredients');
    const milkScan = buildScan('ada', { status: 'manual' });
    await receiveChanges(services, { ...milkScan, fields: { ...milkScan.fields, barcode } });
    await waitForAsync(async () => expect(await readRecords(services, 'scan')).toHaveLength(1));

    await fillField('Ingredients', 'Water, oats.');
    await pressButton('Check the ingredients');

    await screen.findByRole('button', { name: 'Edit ingredients' });
    expect(screen.getByText('Contains milk')).toBeOnTheScreen();
  });

  test('remains when the child it was scanned for is deleted', async () => {
    const services = await openScanner([buildChild('Theo'), buildAllergy('theo', 'sesame')]);
    await pressButton('Rice cakes');
    await starOpenResult();
    await restartApp(services);

    await deleteChild('Ada');
    await screen.findByRole('heading', { name: 'Theo' });
    await pressButton('Our foods');

    expect(await findProductRow('Sesame rice cakes')).toHaveTextContent(/Theo: contains sesame/);
  });

  test('without a barcode follows a correction of its typed label', async () => {
    const services = await openScanner();
    await pressButton('Check the pack');
    await fillField('Product name (optional)', 'Bakery loaf');
    await submitIngredients('Wheat flour, salt.');
    await starOpenResult();
    await pressButton('Edit ingredients');
    await submitIngredients('Wheat flour, butter, salt.');

    await reopenOurFoodsOffline(services);

    expect(await findProductRow('Bakery loaf')).toHaveTextContent(
      /Pack checked.*Ada: contains milk/
    );
  });

  test.each([
    ['while its removal can be undone', false],
    ['after its removal is final', true],
  ])('can be starred again %s', async (_description, isFinal) => {
    const services = await openScanner(buildStarredProduct(SAMPLE_BARCODES.houmous));
    await pressButton('Houmous');
    await pressButton('Remove from Our foods');
    await screen.findByText('Removed from Our foods');
    if (isFinal) {
      await restartApp(services);
      await pressButton(/^Scan history/);
      await pressButton(/^Houmous/);
    }

    await starOpenResult();

    expect(await readRecords(services, 'product')).toHaveLength(1);
    expect(await readRecords(services, 'productLabel')).toHaveLength(1);
  });

  test('takes a note and the date of its last pack check', async () => {
    await openOurFoods(FAMILY_FOODS);
    await pressButton(/^Oat drink/);
    await pressButton(/^Pack never checked/);

    await fillField('Note (optional)', 'The blue carton');
    await pickDate(/^Pack last checked/, '02/01/2025');
    await pressButton('Save food');
    await screen.findByRole('button', { name: /^Pack checked/ });
    await pressButton('Back');

    expect(await findProductRow('Oat drink')).toHaveTextContent(
      /Pack checked 2 Jan 2025.*The blue carton/
    );
  });

  test('is not checked until sync has delivered its label', async () => {
    await openOurFoods(buildStarredProduct(SAMPLE_BARCODES.oatDrink).slice(0, 1));
    expect(await findProductRow('Oat drink')).toHaveTextContent(/Not checked yet/);

    await pressButton(/^Oat drink/);

    expect(await screen.findByText(/^Its label hasn’t reached this phone/)).toBeOnTheScreen();
  });

  test('is restored from Recently deleted with its label and note', async () => {
    const services = await openOurFoods(FAMILY_FOODS);
    await pressButton(/^Houmous/);
    await pressButton('Remove from Our foods');
    await screen.findByText('Removed from Our foods');
    await restartApp(services);

    for (const name of ['Settings', /^Recently deleted/, 'Restore: Houmous']) {
      await pressButton(name);
    }
    await waitForIdleDatabase();
    await reopenOurFoodsOffline(services);

    expect(await findProductRow('Houmous')).toHaveTextContent(/Theo: contains sesame.*Small tub/);
  });

  test('is removed with Undo', async () => {
    await openOurFoods(FAMILY_FOODS);
    await pressButton(/^Houmous/);
    await pressButton('Remove from Our foods');
    await expectProductNames(['Sea salt crisps', 'Oat drink']);

    await pressButton('Undo');

    expect(await findProductRow('Houmous')).toHaveTextContent(/Theo: contains sesame.*Small tub/);
  });
});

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
  async function scanNewFood(sampleName: string) {
    await openOurFoods();
    await pressButton('Add a food');
    await pressButton('Use the camera');
    await pressButton(sampleName);
    await screen.findByRole('button', { name: 'Add to Our foods' });
  }

  test('adds a product without a match, and then scans another', async () => {
    await scanNewFood('Rice cakes');
    expect(screen.getByText('Add to Our foods')).toBeOnTheScreen();

    await starOpenResult();

    expect(screen.getByText('Scan another')).toBeOnTheScreen();
  });

  test('scans another for a product with a warning', async () => {
    await scanNewFood('Crisps');

    expect(screen.getByText('Scan another')).toBeOnTheScreen();
  });
});
