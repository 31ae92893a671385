import { act, screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';
import type { DecodedSymbol } from '@/domain/scanner/barcode';

import type { FakeServices } from '../../../dev/fakes';
import type { FakeDeviceState } from '../../../dev/fakes/fakeDevice';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { createTestServices, renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

/** Launches the app for Ada, who has a milk allergy, with `changes` also stored. */
export function renderScannerFamily(
  changes: RecordChange[] = [],
  deviceState: Partial<FakeDeviceState> = {}
) {
  const services = createTestServices();
  services.device.setState(deviceState);
  return renderApp([buildChild('Ada'), buildAllergy('ada', 'milk'), ...changes], services);
}

export async function openScanner(...parameters: Parameters<typeof renderScannerFamily>) {
  const services = await renderScannerFamily(...parameters);
  await pressButton(/^Scan a label/);
  await pressButton('Use the camera');
  return services;
}

/** Delivers one camera frame for each of `barcodes`, without a render between them. */
export async function decodeBarcodes(
  services: FakeServices,
  barcodes: string[],
  format: DecodedSymbol['format'] = 'linear'
) {
  await screen.findByRole('button', { name: /torch/ });
  const { onDecode } = services.camera.props!;
  await act(async () => barcodes.forEach(data => onDecode({ format, data })));
}

/** Delivers the two equal frames that a scan needs. */
export function scanBarcode(
  services: FakeServices,
  barcode: string,
  format?: DecodedSymbol['format']
) {
  return decodeBarcodes(services, [barcode, barcode], format);
}

export async function submitIngredients(text: string) {
  await fillField('Ingredients', text);
  await pressButton('Check the ingredients');
  await screen.findByText('Ingredients on the pack');
}

export async function deleteScan(productName: string) {
  await pressButton(`More for ${productName}`);
  await pressButton('Delete scan');
}
