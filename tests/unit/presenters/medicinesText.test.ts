import '@/translations/i18n';

import { listMedicineAlerts } from '@/domain/medicines/medicineAlerts';
import { getDateFormatter } from '@/presenters/dateFormatter';
import {
  formatAlertTitle,
  formatMedicineOption,
  formatMedicineStatus,
} from '@/presenters/medicinesText';

import { createFakeDevice } from '../../../dev/fakes/fakeDevice';
import { createMedicine } from '../domain/medicines/medicineRecords';

const now = new Date('2027-01-09T12:00');
const deviceInfo = createFakeDevice().info;

describe('a finished pack', () => {
  const formatter = getDateFormatter(deviceInfo);
  const pack = createMedicine({ name: 'Syrup', kind: 'antihistamine', usedAt: now.toISOString() });

  test('has "Finished" in its status', () => {
    expect(formatMedicineStatus(pack, now, formatter)).toBe('Finished 9 Jan 2027');
  });

  test('has "finished" in its banner', () => {
    const [alert] = listMedicineAlerts([pack], [], now);

    expect(formatAlertTitle(alert!, now, formatter)).toBe('Syrup is finished');
  });

  test('has "finished" in its dose form option', () => {
    expect(formatMedicineOption(pack, [pack])).toBe('Syrup · finished');
  });
});

test('an expiry has its Gregorian year in a Thai locale', () => {
  const formatter = getDateFormatter({ ...deviceInfo, languageTag: 'th-TH' });

  expect(formatMedicineStatus(createMedicine({ expiry: '2027-03' }), now, formatter)).toMatch(
    /^Expires .* 2027$/
  );
});
