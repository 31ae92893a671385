import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppIcon } from '@/components/atomic/AppIcon';
import { AppText, Caption } from '@/components/atomic/AppText';
import { ListRow } from '@/components/molecules/ListRow';
import { getFoodName } from '@/domain/foods/foodGraph';
import { buildPreferenceChanges, isPreferred } from '@/domain/recipes/adaptation/swapPreferences';
import type { SwapOption } from '@/domain/recipes/checking/suggestSubstitutes';
import type { SwapTarget } from '@/domain/recipes/checking/swapTarget';
import type { SwapSources } from '@/hooks/recipes/useSwapSources';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { formatCatalogText } from '@/presenters/catalogText';

import { CheckRow } from './CheckRow';

interface FamilyChoiceActionsProps {
  target: SwapTarget;
  selectedOption: SwapOption | undefined;
  otherOptions: SwapOption[];
  sources: SwapSources;
}

/** The actions of a line that also affect other recipes: "Always use this" and the family's substitutes. */
export function FamilyChoiceActions({
  target,
  selectedOption,
  otherOptions,
  sources: { preferences, familyRules },
}: FamilyChoiceActionsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const writeRecords = useWriteRecords();
  const toggleAction = useAsyncAction('toggleSwapPreference', (option: SwapOption) =>
    writeRecords(buildPreferenceChanges(preferences, target, option))
  );
  const { id: foodId, itemName } = target.ruleSet;
  const openForm = (substituteId?: string): void =>
    navigation.navigate('EditFamilySubstitute', {
      substituteId,
      foodId,
      foodName: formatCatalogText(getFoodName(target.food.key)),
      amount: itemName ? 'pack' : 'same',
    });

  return (
    <>
      <Divider />
      {selectedOption && (
        <CheckRow
          isChecked={isPreferred(preferences, target, selectedOption)}
          onToggle={() => toggleAction.run(selectedOption)}
        >
          <AppText variant='titleMedium'>{t('recipes.choices.always')}</AppText>
          <Caption>{t('recipes.choices.alwaysHint', { name: selectedOption.productName })}</Caption>
        </CheckRow>
      )}
      {familyRules
        .filter(rule => rule.foodId === foodId)
        .map(rule => (
          <ListRow
            key={rule.substituteId}
            // A substitute that fails the screening is not named, so that nobody takes it for an option.
            title={
              otherOptions.some(option => option.rule === rule)
                ? t('recipes.substitute.edit', { name: rule.product.name })
                : t('recipes.substitute.withheld')
            }
            leading={<AppIcon name='pencil-outline' color={colors.primary} />}
            onPress={() => openForm(rule.substituteId)}
          />
        ))}
      <ListRow
        title={t('recipes.substitute.add')}
        leading={<AppIcon name='plus' color={colors.primary} />}
        onPress={() => openForm()}
      />
    </>
  );
}
