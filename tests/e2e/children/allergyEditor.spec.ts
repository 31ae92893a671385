import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('submitting scrolls the first invalid choice into view', async ({ app }) => {
  await app.openApp('childrenOnly');
  await app.pressButton('Edit Ada');
  await app.pressButton('Add allergy');
  await app.selectRadio('Peanut');

  await app.pressButton('Save allergy');

  await expect(app.getText('Choose a severity.')).toBeInViewport();
});
