import { millisecondsInDay } from 'date-fns/constants';

import { buildDelete } from '@/domain/records/recordChanges';

import { createProductDevices } from './productDevice';
import { SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { syncDevices } from '../../support/syncDevice';

const PLAIN_TEXT = 'Rice, salt.';
const MILK_TEXT = 'Rice, milk, salt.';
const SCAN_COUNT = 8;

async function repeatAction(action: () => Promise<unknown>) {
  for (let index = 0; index < SCAN_COUNT; index += 1) {
    await action();
  }
}

describe('after many scans of one barcode', () => {
  test('the oldest scan’s pack warning remains', async () => {
    const { phone, tablet } = await createProductDevices();
    await phone.enterPackLabel(await phone.scanOffline(), MILK_TEXT);
    await repeatAction(() => tablet.scanListing(PLAIN_TEXT));
    const scanId = await tablet.scanListing(PLAIN_TEXT);

    await syncDevices(phone, tablet);

    expect(await tablet.getScanVerdict(scanId)).toBe('contains');
  });

  test('future-dated scans do not hide a new listing', async () => {
    const { phone } = await createProductDevices();
    const firstScanId = await phone.scanListing(PLAIN_TEXT);
    phone.device.setState({ clockOffsetMs: millisecondsInDay });
    await repeatAction(() => phone.scanListing(PLAIN_TEXT));
    phone.device.setState({ clockOffsetMs: 0 });

    await phone.scanListing(MILK_TEXT);

    expect(await phone.getScanVerdict(firstScanId)).toBe('contains');
  });

  test('a barcode with two products still needs confirmation', async () => {
    const { phone, tablet } = await createProductDevices();
    const scanId = await phone.rejectProduct(await phone.scanListing(PLAIN_TEXT));
    await phone.enterPackLabel(scanId, MILK_TEXT);
    await repeatAction(() => tablet.scanListing(PLAIN_TEXT));

    await syncDevices(phone, tablet);

    expect(await phone.getScanVerdict(await phone.scanOffline())).toBe('unconfirmed');
  });
});

describe('concurrent pack entries', () => {
  async function enterConcurrentLabels() {
    const { phone, tablet } = await createProductDevices();
    const milkScanId = await phone.enterPackLabel(await phone.scanOffline(), MILK_TEXT);
    const plainScanId = await tablet.enterPackLabel(await tablet.scanOffline(), PLAIN_TEXT);
    await syncDevices(phone, tablet);
    return { tablet, milkScanId, plainScanId };
  }

  test('keep the warning of the earlier one', async () => {
    const { tablet, plainScanId } = await enterConcurrentLabels();

    expect(await tablet.getScanVerdict(plainScanId)).toBe('contains');
  });

  test('are both kept by a star', async () => {
    const { tablet, milkScanId, plainScanId } = await enterConcurrentLabels();
    await tablet.starProduct(plainScanId);

    await tablet.writeRecords(buildDelete(milkScanId));

    expect(await tablet.listProductVerdicts()).toEqual(['contains']);
  });

  test('are replaced by an entry that started from both', async () => {
    const { tablet } = await enterConcurrentLabels();

    const scanId = await tablet.enterPackLabel(await tablet.scanOffline(), PLAIN_TEXT);

    expect(await tablet.getScanVerdict(scanId)).toBe('noMatch');
  });
});

test('concurrent corrections keep the warning of the earlier one', async () => {
  const { phone, tablet } = await createProductDevices();
  const scanId = await phone.enterPackLabel(await phone.scanOffline(), 'Rice.');
  await syncDevices(phone, tablet);
  await phone.enterPackLabel(scanId, MILK_TEXT);
  const plainScanId = await tablet.enterPackLabel(scanId, PLAIN_TEXT);

  await syncDevices(phone, tablet);

  expect(await tablet.getScanVerdict(plainScanId)).toBe('contains');
});

test('a warning that is added to an older pack entry reaches Our foods', async () => {
  const { phone } = await createProductDevices();
  const olderScanId = await phone.enterPackLabel(await phone.scanOffline(), 'Rice.');
  phone.device.setState({ clockOffsetMs: millisecondsInDay });
  await phone.starProduct(await phone.enterPackLabel(await phone.scanOffline(), PLAIN_TEXT));
  phone.device.setState({ clockOffsetMs: 2 * millisecondsInDay });

  await phone.enterPackLabel(olderScanId, MILK_TEXT);

  expect(await phone.listProductVerdicts()).toEqual(['contains']);
});

test('an outdated listing from a device whose clock is ahead removes no warning', async () => {
  const { phone, tablet } = await createProductDevices();
  await tablet.starProduct(await tablet.scanListing(PLAIN_TEXT));
  await phone.scanListing(MILK_TEXT, { editedAt: '2026-12-01T09:00:00.000Z' });

  await syncDevices(phone, tablet);

  expect(await phone.listProductVerdicts()).toEqual(['contains']);
});

test('another shop’s product removes no warning from a starred store code', async () => {
  const { phone } = await createProductDevices(SAMPLE_BARCODES.storeCode);
  const scanId = await phone.scanListing(MILK_TEXT, { name: 'Rice pudding' });
  await phone.confirmProduct(scanId);
  await phone.starProduct(scanId);

  await phone.confirmProduct(await phone.scanListing(PLAIN_TEXT, { name: 'Rice cakes' }));

  expect(await phone.listProductVerdicts()).toEqual(['contains']);
});

test('a store code’s new warning reaches a pack entry that has the family’s own name', async () => {
  const { phone } = await createProductDevices(SAMPLE_BARCODES.storeCode);
  const scanId = await phone.enterPackLabel(await phone.scanListing(PLAIN_TEXT), 'Rice.', 'Snack');

  await phone.scanListing(MILK_TEXT);

  expect(await phone.getScanVerdict(scanId)).toBe('contains');
});

describe('"Not this product?" on a pack entry', () => {
  test('restores the pack label that it replaced, although a rescan has copied it', async () => {
    const { phone } = await createProductDevices();
    await phone.starProduct(await phone.enterPackLabel(await phone.scanOffline(), MILK_TEXT));
    const scanId = await phone.enterPackLabel(await phone.scanOffline(), PLAIN_TEXT);
    await phone.scanOffline();

    await phone.rejectProduct(scanId);

    expect(await phone.listProductVerdicts()).toEqual(['contains']);
  });

  test('keeps a listing that the starred product received since', async () => {
    const { phone } = await createProductDevices();
    const listedScanId = await phone.scanListing(PLAIN_TEXT);
    await phone.starProduct(listedScanId);
    const scanId = await phone.enterPackLabel(listedScanId, 'Maize.');
    await phone.lookUpListing(MILK_TEXT);

    await phone.rejectProduct(scanId);

    expect(await phone.listProductVerdicts()).toEqual(['contains']);
  });

  test('moves the star that was given to that entry', async () => {
    const { phone } = await createProductDevices();
    await phone.scanListing(PLAIN_TEXT);
    const scanId = await phone.enterPackLabel(await phone.scanOffline(), MILK_TEXT, 'Pudding');
    await phone.starProduct(scanId);

    await phone.rejectProduct(scanId);

    expect(await phone.listProductVerdicts()).toEqual(['contains']);
  });
});
