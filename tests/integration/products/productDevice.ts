import { configureStore } from '@reduxjs/toolkit';

import { listScanDetails } from '@/database/queries/labelQueries';
import { createSettingsRepository } from '@/database/settingsRepository';
import { buildDelete } from '@/domain/records/recordChanges';
import { checkScan } from '@/domain/scanner/checkScan';
import { readCurrentLabels, readScan } from '@/domain/scanner/readScan';
import type { ListedProduct } from '@/domain/scanner/scanFields';
import { listAllProducts, starProduct } from '@/store/products/productThunks';
import { recordsApi } from '@/store/recordsApi';
import { setDeletionStaged } from '@/store/recordThunks';
import { rootReducer } from '@/store/rootReducer';
import {
  copyKeptLabelsToHistory,
  copyOrphanedLabelsToHistory,
} from '@/store/scanner/historyCopyThunks';
import { lookUpBarcode } from '@/store/scanner/lookupThunks';
import {
  confirmScannedProduct,
  rejectScannedProduct,
  saveManualScan,
  startBarcodeScan,
} from '@/store/scanner/scanThunks';
import type { AppDispatch } from '@/store/types';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildProduct, SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { createSyncedDevices, type SyncDevice } from '../../support/syncDevice';

/** Adds the scanner's thunks for one `barcode` to `syncDevice`. Its store has no listeners. */
async function addProductActions(syncDevice: SyncDevice, barcode: string) {
  const { database, repository } = syncDevice;
  const code = { barcode, isUpcE: false };
  const profile = (await syncDevice.listProfiles())[0]!;
  const findProduct = jest.fn().mockResolvedValue({ status: 'unavailable' });
  const extraArgument = {
    database,
    recordRepository: repository,
    settingsRepository: createSettingsRepository(database),
    services: { ...syncDevice.services, productLookup: { findProduct } },
  };
  const dispatch = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument } }).concat(recordsApi.middleware),
  }).dispatch as AppDispatch;

  async function readDetails(id: string) {
    const scans = await repository.listRecords({ recordType: 'scan', id });
    return (await listScanDetails(repository, scans))[0]!;
  }

  function lookUpListing(ingredientsText: string, fields: Partial<ListedProduct> = {}) {
    const product = buildProduct({ ingredientsText, ...fields });
    findProduct.mockResolvedValueOnce({ status: 'found', product });
    return dispatch(lookUpBarcode(code));
  }

  const listProducts = () => dispatch(listAllProducts({ searchText: '', noMatchChildIds: [] }));
  const scanOffline = () => dispatch(startBarcodeScan(code, profile));

  return {
    ...syncDevice,
    lookUpListing,
    listProducts,
    scanOffline,
    scanListing: async (...parameters: Parameters<typeof lookUpListing>) => {
      const scanId = await scanOffline();
      await lookUpListing(...parameters);
      return scanId;
    },
    /** Corrects the scan with `scanId` if it is manual. */
    enterPackLabel: async (scanId: string, ingredientsText: string, productName = '') => {
      const { scan, records } = await readDetails(scanId);
      const entry = { productName, ingredientsText, language: 'en' };
      return dispatch(saveManualScan(entry, scan, [scan, ...records], profile));
    },
    confirmProduct: async (scanId: string) =>
      dispatch(confirmScannedProduct(await readDetails(scanId))),
    rejectProduct: async (scanId: string) =>
      dispatch(rejectScannedProduct(await readDetails(scanId), profile)),
    starProduct: async (scanId: string) => dispatch(starProduct((await readDetails(scanId)).scan)),
    unstarProduct: async () => {
      const { product } = (await listProducts())[0]!;
      await dispatch(copyKeptLabelsToHistory(product));
      await syncDevice.writeRecords(buildDelete(product.id));
    },
    stageUnstarring: async () =>
      dispatch(setDeletionStaged((await listProducts())[0]!.product.id, true)),
    /** The listener's step after a merge. */
    copyOrphanedLabels: () => dispatch(copyOrphanedLabelsToHistory()),
    getScanVerdict: async (scanId: string) => {
      const { scan, records } = await readDetails(scanId);
      return checkScan(readScan(scan, records), profile).verdict;
    },
    listProductVerdicts: async () =>
      (await listProducts()).map(
        ({ records }) => checkScan(readCurrentLabels(records), profile).verdict
      ),
  };
}

/** Creates two synced devices for Ada, who has a milk allergy. The tablet's clock is ahead. */
export async function createProductDevices(barcode = SAMPLE_BARCODES.noMatch) {
  const devices = await createSyncedDevices([buildChild('Ada'), buildAllergy('ada', 'milk')]);
  return {
    phone: await addProductActions(devices.phone, barcode),
    tablet: await addProductActions(devices.tablet, barcode),
  };
}
