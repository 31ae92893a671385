import { screen, waitFor } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildStarredProduct } from '../../../dev/fixtures/products';
import { SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { pressButton } from '../../support/userActions';
import { renderScannerFamily } from '../scanner/scannerActions';

export const FAMILY_FOODS = [
  buildChild('Theo'),
  buildAllergy('theo', 'sesame'),
  ...buildStarredProduct(SAMPLE_BARCODES.houmous, { note: 'Small tub' }),
  ...buildStarredProduct(SAMPLE_BARCODES.oatDrink),
  ...buildStarredProduct(SAMPLE_BARCODES.tracesOfMilk),
];

export async function openOurFoods(...parameters: Parameters<typeof renderScannerFamily>) {
  const services = await renderScannerFamily(...parameters);
  await pressButton('Our foods');
  return services;
}

export function findProductRow(productName: string) {
  return screen.findByRole('button', { name: new RegExp(`^${productName}`) });
}

export function expectProductNames(expectedNames: string[]) {
  return waitFor(() => {
    const titles = screen.queryAllByText(/^(Houmous|Oat drink|Sea salt crisps)$/);
    expect(titles.map(({ children }) => children[0])).toEqual(expectedNames);
  });
}

export async function starOpenResult() {
  await pressButton('Add to Our foods');
  await screen.findByRole('button', { name: 'Remove from Our foods' });
}
