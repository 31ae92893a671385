import { screen } from '@testing-library/react-native';

import { getInstant, PLAN, renderOitFamily } from './oitActions';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { pressButton } from '../../support/userActions';

describe('a dose of a possibly duplicate plan', () => {
  async function openPlanWithoutDose() {
    const duplicatePlan = { ...PLAN, id: 'duplicate' };
    await renderOitFamily([
      buildOitPlan(PLAN),
      buildOitPlan(duplicatePlan, { food: 'Peanuts' }),
      buildOitDose(duplicatePlan, getInstant(20, 17)),
    ]);
    await pressButton(/^OIT doses.*Peanuts/);
    await pressButton(/^Peanut OIT/);
  }

  test('counts in the plan’s summary', async () => {
    await openPlanWithoutDose();

    expect(await screen.findByText('Today: given at 17:00')).toBeOnTheScreen();
  });

  test.each(['A dose is already recorded for this day', 'Last dose 1 hour ago'])(
    'shows "%s" in the dose form',
    async expectedText => {
      await openPlanWithoutDose();

      await pressButton('Add to the log');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  );
});
