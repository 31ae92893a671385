import { buildDelete } from '@/domain/records/recordChanges';

import { addConcurrently } from './concurrentInserts';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { syncDevices } from '../../support/syncDevice';

describe('two allergies to the same food', () => {
  const addMilkTwice = (tabletFields: object = { severity: 'anaphylaxisRisk' }) =>
    addConcurrently(
      [buildAllergy('ada', 'milk', { severity: 'mild' })],
      [
        {
          ...buildAllergy('ada', 'milk', { severity: 'mild', ...tabletFields }),
          id: 'second-milk',
        },
      ],
      [buildChild('Ada')]
    );

  test('show as one, at the stronger severity', async () => {
    const { phone } = await addMilkTwice();

    expect(await phone.listProfiles()).toMatchObject([
      { allergies: [{ severity: 'anaphylaxisRisk' }] },
    ]);
  });

  test('show as one without a conflict when one is typed', async () => {
    const { phone } = await addMilkTwice({ allergenKey: 'custom', customName: 'milk' });

    expect(await phone.listProfiles()).toMatchObject([{ allergies: [{ allergenKey: 'milk' }] }]);
    expect(await phone.listDisputes()).toEqual([]);
  });

  test('have a conflict that one choice resolves', async () => {
    const { phone, tablet } = await addMilkTwice();
    expect(await tablet.listDisputes()).toMatchObject([{ conflicts: [{ unitKey: 'severity' }] }]);

    await phone.resolveFirstConflict(0);
    await syncDevices(phone, tablet);

    expect(await tablet.listProfiles()).toMatchObject([{ allergies: [{ severity: 'mild' }] }]);
  });

  test('are edited as one', async () => {
    const { phone } = await addMilkTwice();

    await phone.updateRecord('ada-milk', { severity: 'moderate' });

    expect(await phone.listProfiles()).toMatchObject([{ allergies: [{ severity: 'moderate' }] }]);
  });

  test('are deleted and restored as one', async () => {
    const { phone, tablet } = await addMilkTwice();
    await phone.writeRecords(buildDelete('ada-milk'));
    await syncDevices(phone, tablet);
    expect(await tablet.listProfiles()).toMatchObject([{ allergies: [] }]);

    await phone.restoreItem('ada-milk');

    expect(await phone.listProfiles()).toMatchObject([
      { allergies: [{ severity: 'anaphylaxisRisk' }] },
    ]);
  });
});
