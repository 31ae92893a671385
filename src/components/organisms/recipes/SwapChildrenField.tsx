import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from '@/components/atomic/AppText';
import { Column, WrapRow } from '@/components/atomic/Layout';
import { MultiChoiceField } from '@/components/molecules/fields/MultiChoiceField';
import { AllergyChips } from '@/components/organisms/children/AllergyChips';
import { useChildProfiles } from '@/hooks/useFamily';
import { formatAllergen, formatChildNames } from '@/presenters/formatters';
import type { SwapFormValues, SwapRequest } from '@/schemas/forms/recipeForm';
import { layout } from '@/styles/layout';

interface SwapChildrenFieldProps {
  control: Control<SwapFormValues, unknown, SwapRequest>;
}

/** Edits `childIds` if there is a choice, and shows the allergies of the selected children. */
export function SwapChildrenField({ control }: SwapChildrenFieldProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useChildProfiles();
  const childIds = useWatch({ control, name: 'childIds' });
  const selectedProfiles = profiles.filter(({ child }) => childIds.includes(child.id));
  const distinctAllergies = new Map(
    selectedProfiles
      .flatMap(profile => profile.allergies)
      .map(allergy => [`${formatAllergen(allergy)}:${allergy.confirmed}`, allergy])
  );

  const allergyChips = <AllergyChips allergies={[...distinctAllergies.values()]} />;

  if (profiles.length === 1 && selectedProfiles.length === 1) {
    return (
      <WrapRow>
        <Heading>{t('recipes.title', { names: formatChildNames(profiles) })}</Heading>
        <View style={layout.shrink}>{allergyChips}</View>
      </WrapRow>
    );
  }
  return (
    <Column gap='md'>
      <MultiChoiceField
        control={control}
        name='childIds'
        label={t('recipes.input.children')}
        options={profiles.map(({ child }) => ({ value: child.id, label: child.name }))}
      />
      {childIds.length > 0 && allergyChips}
    </Column>
  );
}
