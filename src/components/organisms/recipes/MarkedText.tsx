import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/atomic/AppText';
import type { TextSegment } from '@/domain/recipes/adaptation/textEdits';
import { useAppTheme } from '@/hooks/useAppTheme';
import { insertNonBreakingSpaces } from '@/presenters/recipesLineText';
import { fontFamily } from '@/styles/fonts';

interface MarkedTextProps extends Pick<AppTextProps, 'variant' | 'style' | 'isSecondary'> {
  segments: TextSegment[];
}

/** Adapted text, with substitutes on lilac, possible matches on amber and allergens underlined. */
export function MarkedText({ segments, ...textProps }: MarkedTextProps): ReactNode {
  const { changed, warning } = useAppTheme().tones;
  const markStyles = {
    changed: { backgroundColor: changed.fill, color: changed.text },
    possible: [styles.underlined, { backgroundColor: warning.fill, color: warning.text }],
    warning: styles.underlined,
  };
  return (
    <AppText {...textProps}>
      {segments.map(({ text, mark }, index) =>
        mark ? (
          <Text key={index} style={[styles.marked, markStyles[mark]]}>
            {insertNonBreakingSpaces(text)}
          </Text>
        ) : (
          insertNonBreakingSpaces(text)
        )
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  marked: { fontFamily: fontFamily.semiBold },
  underlined: { textDecorationLine: 'underline' },
});
