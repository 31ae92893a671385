import { expect, test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp('childrenOnly');
  await app.pressButton(/^OIT doses/);
  await app.pressButton('Add a plan');
  await app.fillField('Food', 'Egg');
  await app.fillField('Dose in mg of protein', '0,5');
  await app.pressButton('Save plan');
  await app.pressButton('Log today’s dose');
  await app.pressButton('Save dose');
});

test('the first dose of a new plan is listed', async ({ app }) => {
  await expect(app.getText('0.5 mg · No reaction recorded')).toBeVisible();
});

test('the first dose of a new plan is charted', async ({ app }) => {
  await expect(app.getText(/^One dose: 0\.5 mg/)).toBeVisible();
});
