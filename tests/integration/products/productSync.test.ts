import { buildDelete } from '@/domain/records/recordChanges';

import { createProductDevices } from './productDevice';
import { syncDevices } from '../../support/syncDevice';

const MILK_TEXT = 'Rice, milk, salt.';

test('two devices that star one product create one record and no conflict', async () => {
  const { phone, tablet } = await createProductDevices();
  await phone.starProduct(await phone.enterPackLabel(await phone.scanOffline(), MILK_TEXT));
  await tablet.starProduct(await tablet.scanListing('Rice, salt.'));

  await syncDevices(phone, tablet);

  for (const device of [phone, tablet]) {
    expect(await device.listProductVerdicts()).toEqual(['contains']);
    expect(await device.listDisputes()).toEqual([]);
  }
});

describe('a star that is removed', () => {
  async function createUnstarredProduct() {
    const { phone, tablet } = await createProductDevices();
    const scanId = await phone.scanListing(MILK_TEXT);
    await phone.starProduct(scanId);
    await syncDevices(phone, tablet);
    await phone.unstarProduct();
    return { phone, tablet, scanId };
  }

  test('adds no scan when the history has its label', async () => {
    const { phone } = await createUnstarredProduct();

    expect(await phone.repository.countRecords({ recordType: 'scan' })).toBe(1);
  });

  test('and added again before a sync is on both devices once', async () => {
    const { phone, tablet, scanId } = await createUnstarredProduct();
    await phone.starProduct(scanId);

    await syncDevices(phone, tablet);

    for (const device of [phone, tablet]) {
      expect(await device.listProductVerdicts()).toEqual(['contains']);
    }
  });

  test('and added again by both devices is on each once', async () => {
    const { phone, tablet, scanId } = await createUnstarredProduct();
    await syncDevices(phone, tablet);
    await phone.starProduct(scanId);
    await tablet.starProduct(scanId);

    await syncDevices(phone, tablet);

    for (const device of [phone, tablet]) {
      expect(await device.listProductVerdicts()).toEqual(['contains']);
      expect(await device.listDisputes()).toEqual([]);
    }
  });

  test('and both added again and restored is listed once', async () => {
    const { phone, scanId } = await createUnstarredProduct();
    const [deletedItem] = await phone.listDeletedItems();
    await phone.starProduct(scanId);

    await phone.restoreItem(deletedItem!.id);

    expect(await phone.listProductVerdicts()).toEqual(['contains']);
  });
});

describe('a new warning that the tablet finds while the phone removes the star', () => {
  async function createConcurrentLookup() {
    const { phone, tablet } = await createProductDevices();
    const scanId = await phone.scanListing('Rice, salt.');
    await phone.starProduct(scanId);
    await syncDevices(phone, tablet);
    await tablet.lookUpListing(MILK_TEXT);
    return { phone, tablet, scanId };
  }

  async function mergeDevices(first, second) {
    await syncDevices(first, second);
    await first.copyOrphanedLabels();
    await second.copyOrphanedLabels();
    await syncDevices(first, second);
  }

  test.each([
    ['phone', 'tablet'],
    ['tablet', 'phone'],
  ])('becomes one scan when the %s syncs first', async (firstName, secondName) => {
    const { scanId, ...devices } = await createConcurrentLookup();
    await devices.phone.unstarProduct();

    await mergeDevices(devices[firstName], devices[secondName]);

    for (const device of Object.values(devices)) {
      expect(await device.getScanVerdict(scanId)).toBe('contains');
      expect(await device.repository.countRecords({ recordType: 'scan' })).toBe(2);
    }
  });

  test('reaches the older scan while the removal can be undone', async () => {
    const { phone, tablet, scanId } = await createConcurrentLookup();
    await phone.stageUnstarring();

    await mergeDevices(tablet, phone);

    expect(await phone.getScanVerdict(scanId)).toBe('contains');
  });

  test('is not copied again after its scan is deleted', async () => {
    const { phone, tablet, scanId } = await createConcurrentLookup();
    await phone.unstarProduct();
    await mergeDevices(tablet, phone);
    const scans = await phone.repository.listRecords({ recordType: 'scan' });
    await phone.writeRecords(buildDelete(scans.find(({ id }) => id !== scanId)!.id));

    await mergeDevices(phone, tablet);

    expect(await tablet.repository.countRecords({ recordType: 'scan' })).toBe(1);
  });
});

test('no device lists a replaced scan in Recently deleted', async () => {
  const { phone, tablet } = await createProductDevices();
  const scanId = await phone.scanOffline();
  await syncDevices(phone, tablet);
  await tablet.lookUpListing(MILK_TEXT);
  await phone.rejectProduct(await phone.enterPackLabel(scanId, MILK_TEXT));

  await syncDevices(tablet, phone);

  for (const device of [phone, tablet]) {
    expect(await device.repository.countRecords({ recordType: 'scan' })).toBe(1);
    expect(await device.listDeletedItems()).toEqual([]);
  }
});
