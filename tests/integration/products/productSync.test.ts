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
