import { expect, test } from '../support/test';

test('acceptance 1: a fresh install leads to Home with the added child', async ({ app }) => {
  await app.openApp('freshInstall');

  await app.pressButton('I understand');
  await app.fillField('Name', 'Ada');
  await app.pressButton('Add allergy');
  await app.toggleCheckbox('Milk');
  await app.selectRadio('Severe');
  await app.selectRadio(/^Confirmed/);
  await app.pressButton('Save allergy');
  await app.pressButton('Save child');

  await expect(app.getHeading('Ada')).toBeVisible();
  await expect(app.getText('Milk')).toBeVisible();
});

test('the preview persists its records across a reload', async ({ app, page }) => {
  await app.openApp('childrenOnly');

  await page.reload();

  await expect(app.getHeading('Ada')).toBeVisible();
});

test('the preview controls load the sample family on a wide window', async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await app.openApp('freshInstall');

  await app.pressButton('Load sample family');

  await expect(app.getHeading('Ada')).toBeVisible();
});
