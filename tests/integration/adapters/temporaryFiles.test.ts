import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deleteTemporaryFiles } from '@/adapters/core/temporaryFiles';
import { createDocumentExporter } from '@/adapters/emergency/documentExporter';

import { createTestServices, restartApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { deleteChild } from '../children/childActions';
import { openEmergencyPlan } from '../emergency/emergencyActions';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    await printedFile.write('PDF');
    return { uri: printedFile.uri, numberOfPages: 1 };
  });
});

/** Exports a PDF through the device adapters, into jest-expo's in-memory file system. */
async function exportPdf() {
  const services = createTestServices();
  Object.assign(services, { deleteTemporaryFiles, documentExporter: createDocumentExporter() });
  await openEmergencyPlan([], services);
  await pressButton('Share as PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await pressButton('Back');
  return { services, exportedFile: new File(jest.mocked(shareAsync).mock.lastCall![0]) };
}

test('an exported file is deleted at the next launch', async () => {
  const { services, exportedFile } = await exportPdf();
  expect(exportedFile.exists).toBe(true);

  await restartApp(services);

  await waitFor(() => expect(exportedFile.exists).toBe(false));
});

test('an exported file is deleted when a child is deleted', async () => {
  const { exportedFile } = await exportPdf();
  expect(exportedFile.exists).toBe(true);

  await deleteChild('Ada');

  await waitFor(() => expect(exportedFile.exists).toBe(false));
});
