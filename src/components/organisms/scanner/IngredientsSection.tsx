import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/components/molecules/HighlightedText';
import { Section } from '@/components/molecules/Section';
import type { CheckedLabel } from '@/domain/scanner/checkScan';
import { useAppTheme } from '@/hooks/useAppTheme';
import { fontFamily } from '@/styles/fonts';

import { VERDICT_STYLES } from './verdictStyles';

export function IngredientsSection({ label }: { label: CheckedLabel }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  if (label.text === '') {
    return null;
  }

  const highlights = label.warnings.flatMap(({ level, spans }) => {
    const { fill, text } = tones[VERDICT_STYLES[level].tone];
    const style = { backgroundColor: fill, color: text, fontFamily: fontFamily.semiBold };
    return spans.map(span => ({ ...span, style }));
  });
  return (
    <Section title={t(`scanner.result.ingredients.${label.source}`)}>
      <HighlightedText text={label.text} highlights={highlights} />
    </Section>
  );
}
