import { screen } from '@testing-library/react-native';

import { plan, renderHome } from './homeActions';
import { buildAllergy } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildFoodTrial, buildTrialEntry } from '../../../dev/fixtures/trials';
import { fillField, pressButton } from '../../support/userActions';

const TRIAL = { id: 'trial', childId: 'ada' };

describe('a recurring food', () => {
  const trial = buildFoodTrial(TRIAL, 'Tahini', { isRecurring: true, offerIntervalDays: 3 });
  const entry = buildTrialEntry(TRIAL, '2027-01-06');

  test('is listed once the parent sets an interval', async () => {
    await renderHome([buildFoodTrial(TRIAL, 'Tahini'), entry]);
    for (const name of [/^Food trials/, /^Tahini/, /^Keep offering it/]) {
      await pressButton(name);
    }

    await fillField(/^Days between offers/, '3');
    await pressButton('Save food');
    await screen.findByText('Every 3 days');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByText('Last eaten 3 days ago')).toBeOnTheScreen();
  });

  test.each([
    ['complete', 1],
    ['paused', 0],
  ])('with status=%s has %d rows', async (status, expectedCount) => {
    await renderHome([trial, entry, { kind: 'update', id: TRIAL.id, fields: { status } }]);

    expect(screen.queryAllByText('Tahini for Ada')).toHaveLength(expectedCount);
  });

  test('is recorded in one tap, until Undo', async () => {
    await renderHome([trial, entry]);

    await pressButton(/^Ate it again today/);
    await screen.findByText('Last eaten today');
    await pressButton('Undo');

    expect(await screen.findByText('Last eaten 3 days ago')).toBeOnTheScreen();
  });

  test.each([
    ['before its interval has elapsed', buildTrialEntry(TRIAL, '2027-01-07')],
    ['after a reaction', buildTrialEntry(TRIAL, '2026-11-01', { outcome: 'reaction' })],
    ['after a possible reaction', buildTrialEntry(TRIAL, '2026-11-01', { outcome: 'unsure' })],
    ['with an unconfirmed allergy', buildAllergy('ada', 'sesame', { confirmed: false })],
    ['with a diary reaction to its allergen', buildReaction('ada', { food: 'Sesame seeds' })],
  ])('is not listed %s', async (_name, change) => {
    await renderHome([plan, trial, entry, change]);

    await screen.findByText('Theo’s peanut dose');
    expect(screen.queryByText('Tahini for Ada')).not.toBeOnTheScreen();
  });
});
