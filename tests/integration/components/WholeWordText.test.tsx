import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { WholeWordText } from '@/components/atomic/WholeWordText';
import { fonts } from '@/styles/fonts';
import { lightTheme } from '@/styles/theme';
import { getMaxWordWidth } from '@/styles/wordWidth';

const { fontFamily, fontSize, lineHeight } = fonts.bodyLarge;
const { fontScale } = Dimensions.get('window');

/** Reports a layout of `lineCount` lines that are `width` dp wide. */
function fireLayout(width: number, lineCount: number) {
  const layout = { width, height: lineCount * lineHeight * fontScale };
  return fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout } });
}

async function renderText(text: string, width: number, lineCount = 2) {
  await render(<WholeWordText role='heading'>{text}</WholeWordText>, {
    wrapper: ({ children }) => <ThemeProvider theme={lightTheme}>{children}</ThemeProvider>,
  });
  await fireLayout(width, lineCount);
  return screen.getByRole('heading');
}

function getFontSize() {
  return StyleSheet.flatten(screen.getByRole('heading').props.style).fontSize;
}

test('a word that is wider than the line is reduced to the line width', async () => {
  await renderText('Featherstonehaugh', 200);

  const renderedSize = getFontSize() * fontScale;
  const width = getMaxWordWidth('Featherstonehaugh', fontFamily) * renderedSize;
  expect(width).toBeGreaterThan(190);
  expect(width).toBeLessThan(200);
});

test('a word is reduced when it is the only one of many paragraphs that wraps', async () => {
  await renderText(`${'Egg\n'.repeat(11)}Featherstonehaugh`, 200, 13);

  expect(getFontSize()).toBeLessThan(fontSize);
});

test('the layout of a reduced word does not reduce it again', async () => {
  await renderText('Featherstonehaugh', 200);
  const expectedSize = getFontSize();

  await fireLayout(190, expectedSize / fontSize);

  expect(getFontSize()).toBe(expectedSize);
});

test('the next text of a recycled element has the full font size', async () => {
  await renderText('Featherstonehaugh', 200);

  await screen.rerender(<WholeWordText role='heading'>Schokoladenkuchen</WholeWordText>);

  expect(getFontSize()).toBe(fontSize);
});

test('a hyphenated name that is wider than the line can break after its hyphen', async () => {
  expect(await renderText('Okafor-Whitfield', 200)).toHaveTextContent('Okafor-\u200bWhitfield');
});

test.each([
  ['words that fit', 'Maximiliana Okafor', 200, 2],
  ['a single line', 'Featherstonehaugh', 200, 1],
  ['a link', 'https://recipes.example.test/pancakes', 300, 2],
  ['a word that would become illegible', 'Featherstonehaugh', 60, 5],
  ['Japanese', 'アレルギーのある子どものための食事', 200, 3],
])('the font size is kept for %s', async (_name, text, width, lineCount) => {
  expect(await renderText(text, width, lineCount)).toHaveStyle({ fontSize });
});
