import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';

import { expect, test } from '../support/test';

test('acceptance 9: an auto-injector that expires in 10 days raises a banner', async ({ app }) => {
  await app.openApp('childrenOnly');

  await app.pressButton(/^Medicines/);
  await app.pressButton('Add medicine');
  await app.selectRadio('Auto-injector');
  await app.fillField('Name', 'Junior pen');
  await app.selectRadio('Exact day');
  await app.pickDate('Expiry date', lightFormat(addDays(new Date(), 10), 'dd/MM/yyyy'));
  await app.fillField('Days of warning', '30');
  await app.pressButton('Save medicine');
  await app.getText('Expires in 10 days').waitFor();
  await app.pressButton('Back');

  await expect(app.getButton(/^Junior pen expires in 10 days/)).toBeVisible();
});

test('a logged dose appears in the dose log', async ({ app }) => {
  await app.openApp('sampleFamily');

  await app.pressButton(/^Medicines/);
  await app.pressButton('Dose log');
  await app.pressButton('Log a dose');
  await app.selectRadio('Cetirizine syrup');
  await app.fillField('Amount', '4 ml');
  await app.pressButton('Save dose');

  await expect(app.getButton(/^Cetirizine syrup · 4 ml Today/)).toBeVisible();
});

test('a tapped reminder opens the medicine of another child', async ({ app, page }) => {
  await app.openApp('sampleFamily');

  await page.evaluate(() =>
    pipkinPreview.services.notificationScheduler.tapNotification({
      recordType: 'medicine',
      recordId: 'theo-injector',
      childId: 'theo',
    })
  );

  await expect(app.getHeading('Theo’s medicine')).toBeVisible();
  await expect(app.getText('School office')).toBeVisible();
});
