import { screen } from '@testing-library/react-native';

import { renderSyncedApp, returnToForeground } from './syncActions';
import { readRecords } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { pressButton, selectRadio } from '../../support/userActions';

/** A local edit sets severity=anaphylaxisRisk; a concurrent remote edit sets mild. */
async function openConflict() {
  const services = await renderSyncedApp();
  const tablet = await createSyncDevice(services.cloud.account!);
  await tablet.runSync();
  tablet.device.setState({ clockOffsetMs: 3_600_000 });
  await tablet.updateRecord('ada-milk', { severity: 'mild' });
  await tablet.runSync();

  await pressButton(/^Edit/);
  await pressButton(/^Milk/);
  await selectRadio('Anaphylaxis risk');
  await pressButton('Save allergy');
  await screen.findByLabelText('Weight in kg');
  await pressButton('Back');
  await returnToForeground(services);
  await pressButton(/^1 change to check/);
  return services;
}

test('shows only the fields that differ, as display text', async () => {
  await openConflict();

  expect(await screen.findByText('Anaphylaxis risk')).toBeOnTheScreen();
  expect(screen.getByText('Mild')).toBeOnTheScreen();
  expect(screen.queryByText('Confirmed')).not.toBeOnTheScreen();
});

test.each([
  ['Anaphylaxis risk', 'anaphylaxisRisk'],
  ['Mild', 'mild'],
])('keeping "%s" resolves the conflict with severity %s', async (label, severity) => {
  const services = await openConflict();

  await pressButton(new RegExp(`^Keep this for Milk: .*${label}`));

  await screen.findByText('Nothing to check');
  expect(await readRecords(services, 'allergy')).toContainEqual(
    expect.objectContaining({ id: 'ada-milk', severity })
  );
});
