import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HighlightedText } from '@/components/molecules/HighlightedText';
import { Section } from '@/components/molecules/Section';
import type { CheckedLabel } from '@/domain/scanner/checkScan';
import { compareWarningKinds, getWarningKind } from '@/domain/scanner/scanFindings';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { LabelWarning } from '@/schemas/labelResult';
import { fontFamily } from '@/styles/fonts';

import { VERDICT_STYLES } from './verdictStyles';

interface IngredientsSectionProps {
  label: CheckedLabel;
  /** Every child's warnings on `label`. */
  warnings: LabelWarning[];
}

export function IngredientsSection({ label, warnings }: IngredientsSectionProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useAppTheme();
  if (label.text === '') {
    return null;
  }

  const highlights = warnings
    .map(warning => ({ spans: warning.spans, kind: getWarningKind(warning) }))
    .sort((first, second) => compareWarningKinds(first.kind, second.kind))
    .flatMap(({ kind, spans }) => {
      const { fill, text } =
        tones[kind === 'worthChecking' ? 'neutral' : VERDICT_STYLES[kind].tone];
      const style = { backgroundColor: fill, color: text, fontFamily: fontFamily.semiBold };
      return spans.map(span => ({ ...span, style }));
    });
  return (
    <Section
      title={t(`scanner.result.ingredients.${label.age === 'earlier' ? label.age : label.source}`)}
    >
      <HighlightedText text={label.text} highlights={highlights} />
    </Section>
  );
}
