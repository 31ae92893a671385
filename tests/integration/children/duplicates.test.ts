import { screen } from '@testing-library/react-native';

import { mergeChildren } from '@/database/writes/mergedChildren';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { readRecords, renderApp } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { fillField, pressButton, selectRadio, toggleCheckbox } from '../../support/userActions';
import { renderSyncedApp, returnToForeground } from '../sync/syncActions';

const INCOMPLETE_NOTICE = /^This allergy list may be incomplete/;
const ADA = [buildChild('Ada'), buildAllergy('ada', 'milk', { severity: 'mild' })];

describe('two profiles with one name', () => {
  async function openDuplicates() {
    const services = await renderApp([
      ...ADA,
      buildChild('Ada2', { name: 'Ada' }),
      buildAllergy('ada2', 'peanut'),
    ]);
    await pressButton(INCOMPLETE_NOTICE);
    return services;
  }

  test('show the allergies of both after they are joined', async () => {
    await openDuplicates();

    await pressButton('Same child: join them');
    await pressButton('Done');

    expect(await screen.findByText('Milk')).toBeOnTheScreen();
    expect(screen.getByText('Peanut')).toBeOnTheScreen();
    expect(screen.queryByText(INCOMPLETE_NOTICE)).toBeNull();
  });

  test('lose the notice when they are different children', async () => {
    const services = await openDuplicates();

    await pressButton('Different children');
    await pressButton('Done');

    await screen.findByText('Milk');
    expect(screen.queryByText(INCOMPLETE_NOTICE)).toBeNull();
    expect(await readRecords(services, 'child')).toHaveLength(2);
  });
});

test('an open emergency plan follows a merge on another device', async () => {
  const services = await renderSyncedApp([buildChild('Ada2', { name: 'Ada' })]);
  const tablet = await createSyncDevice(services.cloud.account!, ADA);
  await tablet.runSync();
  await tablet.runWrite(context => mergeChildren(context, ['ada', 'ada2']));
  await pressButton(/emergency plan/i);
  await screen.findByRole('button', { name: /^Adrenaline given/ });

  await tablet.runSync();
  await returnToForeground(services);

  expect(await screen.findByText('Milk')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Adrenaline given/ })).toBeOnTheScreen();
});

describe('adding an existing name', () => {
  async function submitSecondAda() {
    const services = await renderApp(ADA);
    await pressButton('Add a child');
    await fillField('Name', 'ada');
    await pressButton(/^Add (an )?allerg/);
    await toggleCheckbox('Peanut');
    await selectRadio('Severe');
    await selectRadio(/^Confirmed/);
    await pressButton('Save allergy');
    await pressButton(/^Save/);
    await screen.findByText('Ada is already here');
    return services;
  }

  test('adds the new allergies to the same child', async () => {
    const services = await submitSecondAda();

    await pressButton(/^Same child/);

    expect(await screen.findByText('Milk')).toBeOnTheScreen();
    expect(await screen.findByText('Peanut')).toBeOnTheScreen();
    expect(await readRecords(services, 'child')).toMatchObject([{ name: 'Ada' }]);
  });

  test('adds a different child without a notice', async () => {
    await submitSecondAda();

    await pressButton('A different child');

    await screen.findByRole('heading', { name: 'ada' });
    expect(screen.queryByText(INCOMPLETE_NOTICE)).toBeNull();
  });

  test('keeps the draft guarded after Cancel', async () => {
    await submitSecondAda();

    await pressButton('Cancel');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });
});

test('an allergy that two phones added is edited as one', async () => {
  const duplicate = { ...buildAllergy('ada', 'milk', { severity: 'severe' }), id: 'second-milk' };
  const services = await renderApp([...ADA, duplicate]);
  await pressButton('Edit Ada');
  await pressButton(/^Milk.*Two versions/);
  expect(await screen.findByRole('radio', { name: 'Severe' })).toBeChecked();

  await selectRadio('Mild');
  await pressButton('Save allergy');

  await screen.findByRole('button', { name: /^Milk.*Mild/ });
  expect(await readRecords(services, 'allergy')).toMatchObject([
    { severity: 'mild' },
    { severity: 'mild' },
  ]);
});
