import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 350;
const VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_VIEWPORT_HEIGHT = 2400;

async function saveScreenshot(page: Page, variant: string, name: string) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png`,
    animations: 'disabled',
  });
}

async function fitViewportToContent(page: Page) {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .map(element => element.scrollHeight - element.clientHeight)
    )
  );
  const height = Math.min(VIEWPORT.height + overflowHeight, MAX_VIEWPORT_HEIGHT);
  await page.setViewportSize({ ...VIEWPORT, height });
}

/** Approximates a 200% font scale. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    const entries = [...document.querySelectorAll<HTMLElement>('[dir], [dir] span')]
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of entries) {
      element.style.fontSize = `calc(${fontSize} * 2)`;
      element.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });
}

export async function saveThemeScreenshots(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, 'dark', name);
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, 'light', name);
}

export async function saveLayoutScreenshots(page: Page, name: string) {
  await fitViewportToContent(page);
  await saveScreenshot(page, 'full-height', name);
  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, 'small', name);
  await page.evaluate(() => pipkinPreview.setFontScale(2));
  await page.setViewportSize(VIEWPORT);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await doubleTextSize(page);
  await saveScreenshot(page, 'large-text', name);
}
