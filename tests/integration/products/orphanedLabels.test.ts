import { screen } from '@testing-library/react-native';

import { buildDelete } from '@/domain/records/recordChanges';
import { UNDO_TIMEOUT_MS } from '@/store/recordThunks';

import { buildKeptLabel, buildStarredProduct } from '../../../dev/fixtures/products';
import { addSamplePictures, buildScan } from '../../../dev/fixtures/scanner';
import { EARLIER_CHOCOLATE_CREAMS, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { advanceTime, launchApp, renderApp, setDeviceState } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { FAMILY, receiveChanges, renderSyncedApp } from '../sync/syncActions';

const BARCODE = SAMPLE_BARCODES.changed;
const EARLIER_DATE = new Date(2025, 0, 2, 12);
const listedProduct = EARLIER_CHOCOLATE_CREAMS;
const STARRED_SCAN = [
  ...FAMILY,
  ...buildStarredProduct(BARCODE, { listedProduct, fetchedAt: EARLIER_DATE }),
  buildScan('ada', { barcode: BARCODE, listedProduct, scannedAt: EARLIER_DATE }),
];
const MILK_LABEL = buildKeptLabel(BARCODE, { isChange: true });

async function removeStar() {
  for (const name of ['Our foods', /^Chocolate creams/, 'Remove from Our foods']) {
    await pressButton(name);
  }
  await screen.findByText('No foods yet');
  await pressButton('Back');
}

function advancePastUndo() {
  return advanceTime(2 * UNDO_TIMEOUT_MS);
}

async function findOlderScanRow() {
  await pressButton(/^Scan history/);
  return screen.findByRole('button', { name: /Superseded/ });
}

describe('the older scan shows the warning of a label that arrives for its removed star', () => {
  test('by a sync after the removal', async () => {
    const services = await renderSyncedApp(STARRED_SCAN);
    await setDeviceState(services, { isOnline: false });
    await receiveChanges(services, MILK_LABEL);
    await removeStar();
    await advancePastUndo();

    await setDeviceState(services, { isOnline: true });

    expect(await findOlderScanRow()).toHaveTextContent(/Contains milk/);
  });

  test('by a sync that is still running when the undo timeout ends', async () => {
    const services = await renderSyncedApp(STARRED_SCAN);
    const { account, store } = services.cloud;
    const { changes, photos } = addSamplePictures([MILK_LABEL]);
    const [photoName] = Object.keys(photos!);
    account!.writeFile(photoName!, Uint8Array.of(1));
    const { readFile } = store;
    store.readFile = file =>
      file.name === photoName ? new Promise(() => undefined) : readFile(file);
    await removeStar();

    await receiveChanges(services, ...changes);
    await advancePastUndo();

    expect(await findOlderScanRow()).toHaveTextContent(/Contains milk/);
  });

  test('just before the app is terminated', async () => {
    const starDeletion = buildDelete(MILK_LABEL.parentId!);
    const services = await renderApp([...STARRED_SCAN, MILK_LABEL, starDeletion]);
    await screen.unmount();
    const connection = await services.openSqlConnection();
    await connection.runStatement('UPDATE deleted_records SET is_unseen = 1 WHERE id = ?', [
      MILK_LABEL.id!,
    ]);

    await launchApp(services);

    expect(await findOlderScanRow()).toHaveTextContent(/Contains milk/);
  });
});
