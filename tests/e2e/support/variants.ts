import type { Page } from '@playwright/test';

const VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const MAX_VIEWPORT_HEIGHT = 2400;

/** One way to display a scene. `name` is the directory of its screenshots. */
interface Variant {
  name: string;
  colorScheme?: 'light' | 'dark';
  viewport?: typeof VIEWPORT;
  fontScale?: number;
  isFullHeight?: boolean;
}

export const THEME_VARIANTS: Variant[] = [{ name: 'dark', colorScheme: 'dark' }, { name: 'light' }];

export const NARROWEST_VARIANT: Variant = {
  name: 'small-large-text',
  viewport: SMALL_VIEWPORT,
  fontScale: 2,
};

export const LAYOUT_VARIANTS: Variant[] = [
  { name: 'full-height', isFullHeight: true },
  { name: 'small', viewport: SMALL_VIEWPORT },
  { name: 'large-text', fontScale: 2 },
  NARROWEST_VARIANT,
];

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

export async function applyVariant(
  page: Page,
  { colorScheme = 'light', viewport = VIEWPORT, fontScale = 1, isFullHeight }: Variant
) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(scale => pipkinPreview.setFontScale(scale), fontScale);
  if (isFullHeight) {
    await fitViewportToContent(page);
  }
}
