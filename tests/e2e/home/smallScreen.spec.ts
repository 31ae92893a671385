import { expect, test } from '../support/test';

test.use({ viewport: { width: 320, height: 568 } });

test('the first banner of a two-child family is visible without scrolling', async ({ app }) => {
  await app.openApp('sampleFamily');

  await expect(app.getText('Auto-injector expires in 10 days')).toBeInViewport({ ratio: 1 });
});

test.describe('with a large family', () => {
  test.beforeEach(({ app }) => app.openApp('largeFamily'));

  test('the emergency buttons of six children are visible without scrolling', async ({ app }) => {
    const buttons = app.getButton(/emergency plan/i);

    await expect(buttons).toHaveCount(6);
    await expect(buttons.last()).toBeInViewport({ ratio: 1 });
  });

  test('the button that adds a child is visible beside six children', async ({ app }) => {
    await expect(app.getButton('Add a child')).toBeInViewport({ ratio: 1 });
  });

  test('the chip of a newly added child is scrolled into view', async ({ app }) => {
    await app.pressButton('Add a child');
    await app.fillField('Name', 'Zoe');
    await app.pressButton('Save child');

    await expect(app.getRadio('Zoe')).toBeInViewport({ ratio: 0.95 });
  });
});
