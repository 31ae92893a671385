import { getMaxWordWidth, MEASURED_CHARACTERS } from '@/styles/wordWidth';

import { findSplitWords } from '../support/splitWords';
import { expect, test } from '../support/test';

test('the advance widths equal those of the loaded text fonts', async ({ app, page }) => {
  await app.openApp('freshInstall');

  const glyphs = await page.evaluate(characters => {
    const context = document.createElement('canvas').getContext('2d')!;
    const families = [...document.fonts].map(font => font.family).filter(name => /_\d/.test(name));
    return families.flatMap(family => {
      context.font = `1000px ${family}`;
      return [...characters].map(text => ({
        family,
        text,
        width: context.measureText(text).width / 1000,
      }));
    });
  }, MEASURED_CHARACTERS);

  expect(glyphs).not.toEqual([]);
  expect(
    glyphs.filter(
      ({ family, text, width }) => Math.abs(getMaxWordWidth(text, family) - width) > 0.011
    )
  ).toEqual([]);
});

test('the audit finds a break inside a word, but not one at a space or hyphen', async ({
  page,
}) => {
  await page.setContent(
    '<p style="width: 7ch; font-family: monospace; overflow-wrap: anywhere">Anna-Marie and Maximiliana</p>'
  );

  expect(await findSplitWords(page)).toEqual(['"Maximiliana" in "Anna-Marie and Maximiliana"']);
});
