import { screen } from '@testing-library/react-native';

import { mergeChildren } from '@/database/writes/mergedChildren';
import { buildDelete } from '@/domain/records/recordChanges';

import { FAMILY, receiveChanges, renderSyncedApp } from './syncActions';
import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { createTestServices, readRecords, waitForIdleDatabase } from '../../support/renderApp';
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

test.each([
  {
    change: buildReaction('ada', { id: 'entry', food: 'Cake' }),
    buttonNames: [/^Reaction diary/, /^Cake/, 'Finish this entry'],
  },
  {
    change: buildActionPlan('ada'),
    buttonNames: [/emergency plan/i, 'Edit this plan', /^Format and prescriber/],
  },
])(
  'the photo changes in the draft of a $change.recordType apply to its restored record',
  async ({ change, buttonNames }) => {
    const { id, recordType } = change;
    const photoNames = [`${id}.removed.jpg`, `${id}.kept.jpg`];
    const services = createTestServices();
    const { photoStorage } = services;
    await Promise.all(photoNames.map(name => photoStorage.writeBytes(name, new Uint8Array(8))));
    await renderSyncedApp(
      [...FAMILY, { ...change, fields: { ...change.fields, photoNames } }],
      services
    );
    for (const name of [...buttonNames, 'Remove photo 1', 'Add a photo', 'Take a photo']) {
      await pressButton(name);
    }
    await screen.findByRole('button', { name: 'Remove photo 2' });
    await receiveChanges(services, buildDelete('ada'));

    await pressButton('Restore Ada');
    await pressButton(/^Save/);
    await waitForIdleDatabase();

    const [record] = await readRecords(services, recordType);
    expect(record!.photoNames).toEqual([
      `${id}-r1.kept.jpg`,
      expect.stringMatching(`^${id}-r1\\.(?!removed)`),
    ]);
    expect(await photoStorage.listPhotoNames()).toEqual(expect.arrayContaining(record!.photoNames));
  }
);
