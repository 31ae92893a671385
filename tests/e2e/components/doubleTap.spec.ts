import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/atomic/doubleTapDetector';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import type { AppDriver } from '../support/appDriver';
import { expect, test } from '../support/test';
import { receiveVersions } from '../sync/syncActions';

const TAP_INTERVAL_MS = 200;

test.use({ hasTouch: true });

interface Point {
  x: number;
  y: number;
}

async function getPoint(control: Locator, { widthFraction = 0.5, heightFraction = 0.5 } = {}) {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width * widthFraction, y: y + height * heightFraction };
}

/** The taps' timestamps are `TAP_INTERVAL_MS` apart, however long the page takes to render. */
async function createTapFunction(page: Page) {
  const session = await page.context().newCDPSession(page);
  // The offset separates the first tap from the clicks of the test's setup.
  let timestampMs = Date.now() + DOUBLE_TAP_TIMEOUT_MS;
  return async (point: Point, dragPoints: Point[] = []) => {
    timestampMs += TAP_INTERVAL_MS;
    const timestamp = timestampMs / 1000;
    const sendTouchEvent = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await sendTouchEvent('touchStart', [point]);
    for (const dragPoint of dragPoints) {
      await sendTouchEvent('touchMove', [dragPoint]);
    }
    await sendTouchEvent('touchEnd', []);
  };
}

/** Taps `point`, waits until `replacement` is at that point, and taps it again. */
async function doubleTapOnto(point: Point, replacement: Locator) {
  const tapPoint = await createTapFunction(replacement.page());
  await tapPoint(point);
  await expect
    .poll(() =>
      replacement.evaluate(
        (element, { x, y }) => element.contains(document.elementFromPoint(x, y)),
        point
      )
    )
    .toBe(true);
  await tapPoint(point);
}

/** Double-taps `control`, which is inert during the first tap as if it had not appeared yet. */
async function sendSecondTap(control: Locator) {
  const point = await getPoint(control);
  const tapPoint = await createTapFunction(control.page());
  const handle = (await control.elementHandle())!;
  await handle.evaluate(element => element.toggleAttribute('inert'));
  await tapPoint(point);
  await handle.evaluate(element => element.toggleAttribute('inert'));
  await tapPoint(point);
}

async function fillFirstAllergy(app: AppDriver) {
  await app.openApp('freshInstall');
  await app.pressButton('I understand');
  await app.fillField('Name', 'Ada');
  await app.pressButton('Add allergy');
  await app.toggleCheckbox('Milk');
  await app.selectRadio('Severe');
  await app.selectRadio(/^Confirmed/);
}

async function openLadder(app: AppDriver) {
  await app.openApp('childrenOnly');
  await app.pressButton(/^Food trials/);
  await app.pressButton('Add a ladder');
  await app.fillField('Food', 'Milk');
  await app.pressButton(/^Save/);
  await app.pressButton('Use the milk outline');
}

test('a double tap on "I understand" does not check "Has asthma"', async ({ app }) => {
  await app.openApp('freshInstall');
  const checkbox = app.getCheckbox(/^Has asthma/);

  await doubleTapOnto(await getPoint(app.getButton('I understand')), checkbox);

  await expect(checkbox).not.toBeChecked();
});

test('a double tap on "Save allergy" does not press "Save child"', async ({ app }) => {
  await fillFirstAllergy(app);

  await doubleTapOnto(await getPoint(app.getButton('Save allergy')), app.getButton('Save child'));

  await app.fillField('Name', 'Adaeze');
  await app.pressButton('Save child');
  await expect(app.getHeading('Adaeze')).toBeVisible();
});

test('a double tap on "Resume" does not press the button that replaces it', async ({ app }) => {
  await openLadder(app);
  await app.pressButton('Pause');
  await app.selectRadio('Illness');
  await app.pressButton('Pause step');
  const point = await getPoint(app.getButton('Resume'), {
    widthFraction: 0.75,
    heightFraction: 0.1,
  });

  await doubleTapOnto(point, app.getButton('Mark done'));

  await app.pressButton('Back');
  await expect(app.getButton(/^Milk ladder.*Step 1 of 6/)).toBeVisible();
});

test('a double tap on "Keep this" resolves one conflict', async ({ app }) => {
  await app.openApp({
    changes: [
      buildChild('Ada'),
      buildAllergy('ada', 'milk'),
      buildMedicine('ada', { location: 'Bag' }),
    ],
  });
  await receiveVersions(app, { allergy: { severity: 'mild' }, medicine: { location: 'Car' } });
  await app.pressButton(/^2 changes to check/);
  const buttons = app.getButton(/^Keep this/);
  const secondButton = app.getButton((await buttons.nth(2).getAttribute('aria-label'))!);

  await doubleTapOnto(await getPoint(buttons.first()), secondButton);

  await app.pressButton('Back');
  await expect(app.getButton(/^1 change to check/)).toBeVisible();
});

test('the emergency call starts on the second tap of a double tap', async ({ app, page }) => {
  await app.openApp('childrenOnly');
  await app.pressButton('Ada’s emergency plan');

  await sendSecondTap(app.getButton('Call 999'));

  await expect
    .poll(() => page.evaluate(() => pipkinPreview.services.dialer.dialedNumbers))
    .toEqual(['999']);
});

test('the emergency plan opens on the second tap of a double tap', async ({ app }) => {
  await app.openApp('childrenOnly');

  await sendSecondTap(app.getButton('Ada’s emergency plan'));

  await expect(app.getText('Lay Ada flat, legs raised')).toBeVisible();
});

test('adrenaline is recorded on the second tap of a double tap', async ({ app, page }) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');

  await sendSecondTap(app.getButton('Adrenaline given'));

  await expect(page.getByRole('timer')).toBeVisible();
});

test('a control that is not exempt ignores the second tap of a double tap', async ({ app }) => {
  await app.openApp('childrenOnly');

  await sendSecondTap(app.getButton('Settings'));

  await app.pressButton('Edit Ada');
  await expect(app.getHeading('Ada’s profile')).toBeVisible();
});

test('a drag that starts at the previous tap scrolls the screen', async ({ app, page }) => {
  await app.openApp('sampleFamily');
  await app.pressButton('Ada’s emergency plan');
  const step = app.getText('Lay Ada flat, legs raised');
  const point = await getPoint(step);
  const tapPoint = await createTapFunction(page);

  await tapPoint(point);
  await tapPoint(
    point,
    [50, 100, 150].map(distance => ({ ...point, y: point.y - distance }))
  );

  await expect.poll(async () => (await step.boundingBox())!.y).toBeLessThan(point.y - 100);
});

test('adjacent controls accept consecutive taps', async ({ app, page }) => {
  await fillFirstAllergy(app);
  const tapPoint = await createTapFunction(page);

  await tapPoint(await getPoint(app.getRadio('Mild')));
  await tapPoint(await getPoint(app.getRadio('Moderate')));

  await expect(app.getRadio('Moderate')).toBeChecked();
});

test('a reorder arrow accepts both taps of a double tap', async ({ app }) => {
  await openLadder(app);
  await app.pressButton(/^Reorder/);
  const arrows = app.getButton(/^Move .* down$/);
  const firstLabel = (await arrows.nth(0).getAttribute('aria-label'))!;
  const secondLabel = (await arrows.nth(1).getAttribute('aria-label'))!;

  await doubleTapOnto(await getPoint(arrows.first()), app.getButton(secondLabel));

  await expect(arrows.first()).toHaveAccessibleName(firstLabel);
});

test('a double click selects a word in a text field', async ({ app, page }) => {
  await app.openApp('freshInstall');
  await app.pressButton('I understand');
  await app.fillField('Name', 'Ada Okafor');

  await page.getByRole('textbox', { name: 'Name' }).dblclick({ position: { x: 26, y: 38 } });
  await page.keyboard.type('Theo');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Theo Okafor');
});

test('the preview ignores the second click of a double click', async ({ app }) => {
  await app.openApp('childrenOnly');
  await app.pressButton('Add a child');

  await app.getCheckbox(/^Has asthma/).dblclick();

  await expect(app.getCheckbox(/^Has asthma/)).toBeChecked();
});
