import { screen } from '@testing-library/react-native';

import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { renderApp, setDeviceState } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';
import { openDiary } from '../diary/diaryActions';

test('a failed form submission is logged under its route name', async () => {
  const services = await renderApp([buildChild('Ada')]);
  await pressButton('Edit Ada');
  await fillField('Name', 'Adaeze');
  await setDeviceState(services, { storageMode: 'failingWrites' });

  await pressButton('Save child');

  await screen.findByText(/^That didn’t save/);
  expect(services.logger.entries).toContainEqual({
    operation: 'EditChild.submit',
    error: expect.any(Error),
  });
});

test('a failed button action is logged under its operation name', async () => {
  const services = await openDiary([buildReaction('ada', { food: 'Cake' })]);
  await pressButton(/Cake/);
  await setDeviceState(services, { storageMode: 'failingWrites' });

  await pressButton(/^Delete/);

  await screen.findByText(/^That didn’t work/);
  expect(services.logger.entries).toContainEqual({
    operation: 'deleteReaction',
    error: expect.any(Error),
  });
});
