import { expect, test } from '../support/test';

test('a dose of a new plan is logged in two taps and charted', async ({ app }) => {
  await app.openApp('childrenOnly');
  await app.pressButton(/^OIT doses/);
  await app.pressButton('Add a plan');
  await app.fillField('Food', 'Egg');
  await app.fillField('Dose in mg of protein', '0,5');
  await app.pressButton('Save plan');

  await app.pressButton('Log today’s dose');
  await app.pressButton('Save dose');

  await expect(app.getText('0.5 mg · No reaction recorded')).toBeVisible();
  await expect(app.getText(/^One dose: 0\.5 mg/)).toBeVisible();
});
