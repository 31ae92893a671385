import { screen } from '@testing-library/react-native';

import { mergeChildren } from '@/database/writes/mergedChildren';
import { buildDelete } from '@/domain/records/recordChanges';

import { FAMILY, receiveChanges, renderSyncedApp } from './syncActions';
import { buildChild } from '../../../dev/fixtures/children';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { readRecords } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

async function startOitDose() {
  const services = await renderSyncedApp([...FAMILY, buildOitPlan({ id: 'oit', childId: 'ada' })]);
  await pressButton(/^OIT doses.*Peanut/);
  await pressButton('Log today’s dose');
  await fillField('Notes', 'With yoghurt');
  return services;
}

describe('after another device deletes the only child', () => {
  test('a new record’s draft is saved once she is restored', async () => {
    const services = await startOitDose();
    await receiveChanges(services, buildDelete('ada'));

    await pressButton('Restore Ada');
    await pressButton('Save dose');

    await screen.findByRole('heading', { name: 'Peanut OIT' });
    expect(await readRecords(services, 'oitDose')).toMatchObject([
      { childId: 'ada-r1', parentId: 'oit-r1', notes: 'With yoghurt' },
    ]);
  });

  test('discarding the draft opens the first-run screen', async () => {
    await receiveChanges(await startOitDose(), buildDelete('ada'));
    await screen.findByText('Ada was deleted on another device');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('Deleted: Ada')).toBeOnTheScreen();
  });
});

test('an edit updates the restored record of a deleted child, and adds no copy', async () => {
  const services = await renderSyncedApp([...FAMILY, buildChild('Theo')]);
  await pressButton('Edit Ada');
  await pressButton(/^Milk/);
  await selectRadio('Anaphylaxis risk');
  await receiveChanges(services, buildDelete('ada'));

  await pressButton('Restore Ada');
  await pressButton('Save allergy');

  await screen.findByRole('heading', { name: 'Ada’s profile' });
  const allergies = await readRecords(services, 'allergy');
  expect(allergies.filter(({ allergenKey }) => allergenKey === 'milk')).toMatchObject([
    { id: 'ada-milk-r1', severity: 'anaphylaxisRisk' },
  ]);
});

test('a draft is saved for the survivor after another device merges its child', async () => {
  const services = await startOitDose();
  const tablet = await createSyncDevice(services.cloud.account!, [
    buildChild('A', { name: 'Ada' }),
  ]);
  await tablet.runSync();
  await tablet.runWrite(context => mergeChildren(context, ['a', 'ada']));
  await tablet.runSync();
  await receiveChanges(services);

  await pressButton('Save dose');

  await screen.findByRole('heading', { name: 'Peanut OIT' });
  expect(await readRecords(services, 'oitDose')).toMatchObject([
    { childId: 'a', notes: 'With yoghurt' },
  ]);
});
