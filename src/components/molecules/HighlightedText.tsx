import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { AppText, type AppTextProps } from '@/components/atomic/AppText';

interface Highlight {
  start: number;
  end: number;
  style: TextProps['style'];
}

interface HighlightedTextProps extends Pick<AppTextProps, 'variant' | 'style'> {
  text: string;
  /** Where two highlights start together, the earlier entry applies. */
  highlights: Highlight[];
}

export function HighlightedText({
  text,
  highlights,
  ...textProps
}: HighlightedTextProps): ReactNode {
  const segments: ReactNode[] = [];
  let offset = 0;
  for (const { start, end, style } of [...highlights].sort((a, b) => a.start - b.start)) {
    if (end > offset) {
      segments.push(
        text.slice(offset, start),
        <Text key={end} style={style}>
          {text.slice(Math.max(start, offset), end)}
        </Text>
      );
      offset = end;
    }
  }

  return (
    <AppText {...textProps}>
      {segments}
      {text.slice(offset)}
    </AppText>
  );
}
