import { Children, isValidElement, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Text } from 'react-native-paper';

import { fonts } from '@/styles/fonts';
import { getMaxWordWidth, MAX_WORD_LENGTH } from '@/styles/wordWidth';

/** No column of text is narrower than this fraction of the window, so a narrower word always fits. */
const MIN_COLUMN_FRACTION = 0.2;

/** In dp, after the font scale. A smaller word would be less legible than a broken one. */
const MIN_FONT_SIZE = 11;

/** Allows for positive kerning and for glyph positions that are rounded to pixels. */
const WIDTH_TOLERANCE = 1.03;

/** In lines. It is small because Android 14 scales a large line height less than the font scale. */
const LINE_COUNT_TOLERANCE = 0.1;

const INNER_HYPHEN_PATTERN = /(\S-)(?=\S)/g;

export type WholeWordTextProps = Omit<ComponentProps<typeof Text>, 'onLayout'>;

interface MeasuredTextProps extends WholeWordTextProps {
  font: typeof fonts.bodyLarge;
  /** The font size after the font scale, in dp. */
  renderedSize: number;
  /** The width of the widest word at `renderedSize`, in dp. */
  wordWidth: number;
}

function getTextContent(node: ReactNode): string {
  if (typeof node === 'string') {
    return node;
  }
  return Children.toArray(node)
    .map(child =>
      isValidElement<{ children?: ReactNode }>(child) ? getTextContent(child.props.children) : child
    )
    .filter(content => typeof content !== 'object')
    .join('');
}

/** Android breaks a line after a hyphen only with hyphenation on, which also splits other words. */
function allowBreaksAfterHyphens(node: ReactNode): ReactNode {
  return typeof node === 'string' ? node.replace(INNER_HYPHEN_PATTERN, '$1\u200b') : node;
}

function MeasuredText({
  font,
  renderedSize,
  wordWidth,
  style,
  children,
  ...textProps
}: MeasuredTextProps): ReactNode {
  // `lineWidth` only decreases, so that a layout that depends on the font size cannot oscillate.
  const [lineWidth, setLineWidth] = useState(wordWidth);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const lineCount = layout.height / ((font.lineHeight * renderedSize) / font.fontSize);
    const paragraphCount = getTextContent(children).split('\n').length;
    // Both platforms report the available width only for text that has wrapped.
    const hasWrapped = lineCount > paragraphCount + LINE_COUNT_TOLERANCE;
    if (hasWrapped && layout.width > 0 && layout.width < lineWidth) {
      setLineWidth(layout.width);
    }
  }

  function fitContent(): Pick<WholeWordTextProps, 'children' | 'style'> {
    const content = allowBreaksAfterHyphens(children);
    const emWidth = getMaxWordWidth(getTextContent(content), font.fontFamily, MAX_WORD_LENGTH);
    const fittedSize = Math.min(renderedSize, lineWidth / (emWidth * WIDTH_TOLERANCE));
    const ratio = fittedSize < MIN_FONT_SIZE ? 1 : fittedSize / renderedSize;
    return {
      children: content,
      style: [style, { fontSize: font.fontSize * ratio, lineHeight: font.lineHeight * ratio }],
    };
  }

  const contentProps = lineWidth < wordWidth ? fitContent() : { children, style };
  return <Text {...textProps} {...contentProps} onLayout={handleLayout} />;
}

/**
 * Paper's `Text`, whose font size is reduced when a word is wider than the line. Both platforms
 * would break that word at any letter. Give it a margin, because padding counts as line width.
 * Nested text is reduced with it only if it sets no font size of its own.
 */
export function WholeWordText({ variant = 'bodyLarge', ...props }: WholeWordTextProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { style, children, numberOfLines, allowFontScaling = true } = props;
  const font = StyleSheet.flatten([fonts[variant], style]) as MeasuredTextProps['font'];
  const scale = allowFontScaling ? Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity) : 1;
  const renderedSize = font.fontSize * scale;
  const wordWidth =
    getMaxWordWidth(getTextContent(children), font.fontFamily) * WIDTH_TOLERANCE * renderedSize;

  if (numberOfLines === 1 || wordWidth < windowWidth * MIN_COLUMN_FRACTION) {
    return <Text variant={variant} {...props} />;
  }
  return (
    <MeasuredText
      // A recycled list row can keep its size, and then only a new element reports its layout.
      key={`${wordWidth} ${windowWidth}`}
      variant={variant}
      {...props}
      font={font}
      renderedSize={renderedSize}
      wordWidth={wordWidth}
    />
  );
}
