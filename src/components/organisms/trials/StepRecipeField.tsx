import { useDeferredValue, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { ChoiceChips } from '@/components/molecules/ChoiceChips';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { SearchField } from '@/components/molecules/SearchField';
import { Section } from '@/components/molecules/Section';
import { useRecord, useRecordCount, useRecords } from '@/hooks/useRecords';
import type { LadderStepFormValues } from '@/schemas/forms/ladderStepForm';

const MAX_OPTION_COUNT = 6;

export function StepRecipeField({
  control,
}: {
  control: Control<LadderStepFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { value: recipeId, onChange } = useController({ control, name: 'recipeId' }).field;
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDeferredValue(searchInput.trim());
  const result = useRecords({
    recordType: 'recipe',
    searchText,
    order: 'descending',
    limit: MAX_OPTION_COUNT,
  });
  const { data: recipeCount } = useRecordCount({
    recordType: 'recipe',
    limit: MAX_OPTION_COUNT + 1,
  });
  const linkedRecipe = useRecord('recipe', recipeId ?? '').data;
  const matches = result.data ?? [];
  const recipes =
    linkedRecipe && !matches.some(({ id }) => id === recipeId)
      ? [linkedRecipe, ...matches]
      : matches;

  return (
    <Section title={t('trials.recipe.title')}>
      <PartialResultNotice title={t('common.loadFailed.title')} result={result} />
      {(recipeCount ?? 0) > MAX_OPTION_COUNT && (
        <SearchField
          label={t('trials.recipe.search')}
          value={searchInput}
          onChange={setSearchInput}
        />
      )}
      {recipeCount === 0 ? (
        <Caption>{t('trials.recipe.empty')}</Caption>
      ) : (
        <ChoiceChips
          label={t('trials.recipe.title')}
          options={[
            { value: null, label: t('trials.recipe.none') },
            ...recipes.map(({ id, title }) => ({ value: id, label: title })),
          ]}
          value={recipeId}
          onChange={onChange}
        />
      )}
    </Section>
  );
}
