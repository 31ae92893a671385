import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/userActions';
import { renderScannerFamily } from '../scanner/scannerActions';

export async function openOurFoods(...parameters: Parameters<typeof renderScannerFamily>) {
  const services = await renderScannerFamily(...parameters);
  await pressButton('Our foods');
  return services;
}

export function findProductRow(productName: string) {
  return screen.findByRole('button', { name: new RegExp(`^${productName}`) });
}
