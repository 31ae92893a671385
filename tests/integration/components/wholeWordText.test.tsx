import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { WholeWordText } from '@/components/atomic/WholeWordText';
import { fonts } from '@/styles/fonts';
import { lightTheme } from '@/styles/theme';
import { getMaxWordWidth } from '@/styles/wordWidth';

const { fontFamily, fontSize, lineHeight } = fonts.bodyLarge;
const { fontScale } = Dimensions.get('window');

/** Renders `text`, and reports a layout of `lineCount` lines that are `width` dp wide. */
async function renderText(text: string, width: number, lineCount = 2) {
  await render(
    <ThemeProvider theme={lightTheme}>
      <WholeWordText role='heading'>{text}</WholeWordText>
    </ThemeProvider>
  );
  const layout = { width, height: lineCount * lineHeight * fontScale };
  await fireEvent(screen.getByRole('heading'), 'layout', { nativeEvent: { layout } });
  return screen.getByRole('heading');
}

test('a word that is wider than the line is reduced to the line width', async () => {
  const element = await renderText('Featherstonehaugh', 200);

  const renderedSize = StyleSheet.flatten(element.props.style).fontSize * fontScale;
  const width = getMaxWordWidth('Featherstonehaugh', fontFamily) * renderedSize;
  expect(width).toBeGreaterThan(190);
  expect(width).toBeLessThan(200);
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
