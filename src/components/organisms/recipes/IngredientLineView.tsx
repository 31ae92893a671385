import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Heading } from '@/components/atomic/AppText';
import { Grid, WrapRow } from '@/components/atomic/Layout';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ToneCard } from '@/components/atomic/ToneCard';
import { HighlightedText } from '@/components/molecules/HighlightedText';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { IngredientLine } from '@/schemas/swapResult';
import { spacing } from '@/styles/spacing';
import { formatAllergenList } from '@/translations/formatters';
import { formatWarnings } from '@/translations/recipeText';

import { SuggestionCard } from './SuggestionCard';

interface IngredientLineViewProps {
  line: IngredientLine;
  chosenRuleId: string | undefined;
  onChoose: (ruleId: string) => void;
}

function ClashCard({ line, chosenRuleId, onChoose }: IngredientLineViewProps): ReactNode {
  const { t } = useTranslation();
  const selectedRuleId = chosenRuleId ?? line.suggestions[0]?.ruleId;
  const highlights = line.warnings.flatMap(warning =>
    warning.spans.map(span => ({ ...span, style: styles.underlined }))
  );

  return (
    <ToneCard tone='danger'>
      <WrapRow>
        <HighlightedText
          variant='titleMedium'
          text={line.text}
          highlights={highlights}
          style={styles.lineText}
        />
        {line.warnings.map((warning, index) => (
          <StatusChip
            key={index}
            tone={warning.level === 'contains' ? 'emergency' : 'warning'}
            icon={warning.level === 'contains' ? 'alert-octagon' : 'alert-outline'}
            label={formatAllergenList([warning.allergen])}
          />
        ))}
      </WrapRow>
      {line.suggestions.length === 0 ? (
        <AppText variant='bodyMedium'>{t('recipes.result.noSubstitute')}</AppText>
      ) : (
        <Grid role='radiogroup' aria-label={line.text}>
          {line.suggestions.map(suggestion => (
            <SuggestionCard
              key={suggestion.ruleId}
              suggestion={suggestion}
              isSelected={suggestion.ruleId === selectedRuleId}
              onSelect={() => onChoose(suggestion.ruleId)}
            />
          ))}
        </Grid>
      )}
    </ToneCard>
  );
}

export function IngredientLineView(props: IngredientLineViewProps): ReactNode {
  const { t } = useTranslation();
  const { text, state, warnings } = props.line;

  switch (state) {
    case 'heading':
      return <Heading>{text}</Heading>;
    case 'clash':
      return <ClashCard {...props} />;
    case 'possible':
      return (
        <StatusCard
          tone='warning'
          icon='alert-outline'
          title={text}
          description={formatWarnings(warnings)}
        />
      );
    case 'unrecognized':
    case 'noMatch':
      return (
        <WrapRow style={styles.plainLine}>
          <AppText style={styles.lineText}>{text}</AppText>
          {state === 'unrecognized' && (
            <StatusChip
              tone='info'
              icon='help-circle-outline'
              label={t('recipes.result.unrecognized')}
            />
          )}
        </WrapRow>
      );
  }
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  lineText: { flexGrow: 1, flexShrink: 1 },
  plainLine: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
