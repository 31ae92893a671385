import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('submitting scrolls the first invalid choice into view', async ({ app }) => {
  await app.openApp('childrenOnly');
  await app.pressButton('Edit Ada');
  await app.pressButton('Add allergy');
  await app.toggleCheckbox('Peanut');

  await app.pressButton('Save allergy');

  await expect(app.getText('Choose a severity.')).toBeInViewport();
});

test('a first child with four allergies takes at most 14 taps', async ({ app, page }) => {
  await app.openApp('freshInstall');
  const nameField = page.getByRole('textbox', { name: 'Name', exact: true });
  const controls = [
    app.getButton('I understand'),
    nameField,
    app.getButton('Add allergy'),
    ...['Milk', 'Egg', 'Peanut', 'Tree nuts', 'Cashew'].map(name => app.getCheckbox(name)),
    app.getRadio('Severe'),
    app.getRadio(/^Confirmed/),
    app.getButton('Save 4 allergies'),
    app.getButton('Save child'),
  ];

  for (const control of controls) {
    await app.clickControl(control);
    if (control === nameField) {
      await page.keyboard.type('Ada');
    }
  }

  await expect(app.getHeading('Ada')).toBeVisible();
  await expect(app.getText(/^(Milk|Egg|Peanut|Cashew)$/)).toHaveCount(4);
  expect(controls.length).toBeLessThanOrEqual(14);
});
