import { screen } from '@testing-library/react-native';

import { buildDelete } from '@/domain/records/recordChanges';

import {
  expectProductNames,
  FAMILY_FOODS,
  findProductRow,
  openOurFoods,
  starOpenResult,
} from './productActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildStarredProduct } from '../../../dev/fixtures/products';
import { buildScan } from '../../../dev/fixtures/scanner';
import { buildProduct, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import {
  readRecords,
  renderApp,
  restartApp,
  setDeviceState,
  waitForAsync,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { fillField, pickDate, pressButton } from '../../support/userActions';
import { deleteChild } from '../children/childActions';
import { deleteScan, openScanner, submitIngredients } from '../scanner/scannerActions';
import { FAMILY, receiveChanges, renderSyncedApp } from '../sync/syncActions';

async function reopenOurFoodsOffline(services: FakeServices) {
  await setDeviceState(services, { isOnline: false });
  await restartApp(services);
  await pressButton('Our foods');
}

async function editOatDrink(fillForm: () => Promise<unknown>) {
  await openOurFoods(FAMILY_FOODS);
  await pressButton(/^Oat drink/);
  await pressButton(/^Pack never checked/);
  await fillForm();
  await pressButton('Save food');
  await screen.findByRole('button', { name: 'Check the pack' });
  await waitForIdleDatabase();
  await pressButton('Back');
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

  test('keeps the label of a scan from a backup', async () => {
    const barcode = SAMPLE_BARCODES.oatDrink;
    const listedProduct = buildProduct({ ingredientsText: 'Water, oats, milk.' });
    const backupChanges = [buildChild('Theo'), buildScan('theo', { barcode, listedProduct })];
    const otherDevice = await createSyncDevice(undefined, backupChanges);
    const starChanges = buildStarredProduct(barcode, { fetchedAt: new Date(2025, 0, 2) });
    const services = await renderApp([...FAMILY, ...starChanges]);
    services.backupFiles.file.bytes = await otherDevice.exportBackup();

    for (const name of ['Settings', /^Backup file/, /^Restore from a backup/, /^Restore this/]) {
      await pressButton(name);
    }

    await waitForAsync(async () =>
      expect(await readRecords(services, 'productLabel')).toHaveLength(2)
    );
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

  test('shows its note in the list', async () => {
    await editOatDrink(() => fillField('Note (optional)', 'The blue carton'));

    expect(await findProductRow('Oat drink')).toHaveTextContent(/The blue carton/);
  });

  test('shows a backdated pack check in the list', async () => {
    await editOatDrink(() => pickDate(/^Pack last checked/, '02/01/2025'));

    expect(await findProductRow('Oat drink')).toHaveTextContent(/Pack checked 2 Jan 2025/);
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
