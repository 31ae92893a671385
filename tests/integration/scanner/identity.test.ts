import { screen } from '@testing-library/react-native';

import { READ_TIMEOUT_MS } from '@/domain/scanner/readFilter';

import { openScanner, scanBarcode, submitIngredients } from './scannerActions';
import { buildAllergy } from '../../../dev/fixtures/children';
import { buildProduct } from '../../../dev/fixtures/scanProducts';
import { advanceTime } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const NO_MATCH_TITLE = 'None of Ada’s allergens are listed';
const QUESTION = 'Is this Corn thins?';

async function rejectProduct() {
  await pressButton('Not this product?');
  await pressButton('Different product');
}

async function rescanProduct(buttonName: string) {
  await pressButton('Scan another');
  await advanceTime(READ_TIMEOUT_MS);
  await pressButton(buttonName);
}

describe('a store code', () => {
  test('says that nothing is listed only after the product is confirmed', async () => {
    await openScanner();
    await pressButton('Own brand');
    await screen.findByText(QUESTION);
    expect(screen.queryByText(NO_MATCH_TITLE)).not.toBeOnTheScreen();

    await pressButton('Yes, it is');

    expect(await screen.findByText(NO_MATCH_TITLE)).toBeOnTheScreen();
  });

  test('shows its warnings before the product is confirmed', async () => {
    await openScanner([buildAllergy('ada', 'Maize')]);

    await pressButton('Own brand');

    expect(await screen.findByText('Contains maize')).toBeOnTheScreen();
    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('is marked as unconfirmed in the history', async () => {
    await openScanner();
    await pressButton('Own brand');
    await screen.findByText(QUESTION);

    await pressButton('Scan history');

    expect(await screen.findByRole('button', { name: /^Corn thins/ })).toHaveTextContent(
      /Product not confirmed$/
    );
  });

  test('offers the family’s own product first, and then the database’s', async () => {
    await openScanner();
    await pressButton('Own brand');
    await pressButton('No, it isn’t');
    await pressButton('Type the ingredients');
    await fillField('Product name (optional)', 'Cheese twists');
    await submitIngredients('Wheat flour, cheese.');

    await rescanProduct('Own brand');
    await screen.findByText('Is this Cheese twists?');
    expect(screen.getByText('Contains milk')).toBeOnTheScreen();
    await pressButton('No, it isn’t');

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
    expect(screen.queryByText('Contains milk')).not.toBeOnTheScreen();
  });
});

describe('"Not this product?"', () => {
  test('leaves the scan unchecked', async () => {
    await openScanner();
    await pressButton('Rice cakes');

    await rejectProduct();

    expect(await screen.findByText('Product not found')).toBeOnTheScreen();
    expect(screen.queryByText(NO_MATCH_TITLE)).not.toBeOnTheScreen();
  });

  test('makes the next scan of the barcode need confirmation', async () => {
    await openScanner();
    await pressButton('Rice cakes');
    await rejectProduct();
    await screen.findByText('Product not found');

    await rescanProduct('Rice cakes');

    expect(await screen.findByText('Is this Sesame rice cakes?')).toBeOnTheScreen();
  });

  test('keeps the ingredients that were typed for the scan', async () => {
    await openScanner();
    await pressButton('Crisps');
    await screen.findByText('May contain milk');
    await pressButton('Check the pack');
    await submitIngredients('Rice, salt.');

    await rejectProduct();

    expect(await screen.findByText(NO_MATCH_TITLE)).toBeOnTheScreen();
    expect(screen.getByText('Rice, salt.')).toBeOnTheScreen();
  });
});

describe('a code that is valid as EAN-8 and as UPC-E', () => {
  const DUAL_CODE = '01234565';

  async function openScannerWithUpcProduct() {
    const services = await openScanner();
    services.productLookup.products['012345000065'] = buildProduct({
      name: 'Lemonade',
      ingredientsText: 'Water, sugar, lemon juice.',
    });
    return services;
  }

  test('is not expanded when the camera reports EAN-8', async () => {
    await scanBarcode(await openScannerWithUpcProduct(), DUAL_CODE);

    expect(await screen.findByText('Product not found')).toBeOnTheScreen();
  });

  test('is expanded when the camera reports UPC-E', async () => {
    await scanBarcode(await openScannerWithUpcProduct(), DUAL_CODE, 'upcE');

    expect(await screen.findByText(NO_MATCH_TITLE)).toBeOnTheScreen();
  });

  test('needs confirming when it is typed', async () => {
    await openScannerWithUpcProduct();

    await pressButton('Type the barcode');
    await fillField('Barcode number', DUAL_CODE);
    await pressButton('Check this product');

    expect(await screen.findByText('Is this Lemonade?')).toBeOnTheScreen();
  });
});
