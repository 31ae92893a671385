import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText, Caption, Heading } from '@/components/atomic/AppText';
import { Column } from '@/components/atomic/Layout';
import { Section } from '@/components/molecules/Section';
import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { IngredientLineView } from '@/components/organisms/recipes/IngredientLineView';
import { ScreenTemplate } from '@/components/templates/ScreenTemplate';
import { toDietaryProfile } from '@/domain/children/childProfile';
import { swapRecipe } from '@/domain/recipes/swapRecipe';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';
import { useChildProfile } from '@/hooks/useFamily';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/screens/routes';
import { formatAllergenList } from '@/translations/formatters';
import {
  formatAdaptedRecipe,
  formatSwapSummary,
  formatWarnings,
  type SwapChoices,
} from '@/translations/recipeText';

export function SwapResultScreen({ route }: ScreenProps<'SwapResult'>): ReactNode {
  const { t } = useTranslation();
  const profile = useChildProfile(route.params.childId);
  const copyText = useCopyText();
  const [choices, setChoices] = useState<SwapChoices>({});
  const result = swapRecipe(route.params.text, [toDietaryProfile(profile, useNow())], []);
  const summary = formatSwapSummary(result);
  const uncheckedAllergens = result.uncheckedAllergies.map(entry => entry.allergen);
  useAnnouncement(summary);

  return (
    <ScreenTemplate
      title={t('recipes.title', { names: profile.child.name })}
      footer={
        <ActionButton
          label={t('recipes.result.copy')}
          onPress={() => copyText(formatAdaptedRecipe(result, choices), t('recipes.result.copied'))}
        />
      }
    >
      <Column gap='none'>
        <Heading variant='headlineMedium'>{result.title ?? t('recipes.result.untitled')}</Heading>
        <Caption>{summary}</Caption>
      </Column>
      <IncompleteAllergiesNotice profiles={[profile]} />
      {uncheckedAllergens.length > 0 && (
        <StatusCard
          tone='info'
          icon='information-outline'
          title={t('recipes.result.unchecked', {
            allergens: formatAllergenList(uncheckedAllergens),
          })}
          description={t('recipes.result.uncheckedHint')}
        />
      )}
      <Column>
        {result.lines.map((line, index) => (
          <IngredientLineView
            key={index}
            line={line}
            chosenRuleId={choices[index]}
            onChoose={ruleId => setChoices({ ...choices, [index]: ruleId })}
          />
        ))}
      </Column>
      {result.method.length > 0 && (
        <Section title={t('recipes.result.method')}>
          {result.method.map(({ text, warnings }, index) =>
            warnings.length > 0 ? (
              <StatusCard
                key={index}
                tone='danger'
                icon='alert-octagon'
                title={formatWarnings(warnings)}
                description={text}
              />
            ) : (
              <AppText key={index}>{text}</AppText>
            )
          )}
        </Section>
      )}
      <Caption>{t('recipes.result.footnote')}</Caption>
    </ScreenTemplate>
  );
}
