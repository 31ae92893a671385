import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/atomic/Layout';
import { MultiChoiceField } from '@/components/molecules/fields/MultiChoiceField';
import { AllergyChips } from '@/components/organisms/children/AllergyChips';
import { useChildProfiles } from '@/hooks/useFamily';
import { formatAllergen } from '@/presenters/formatters';
import type { SwapFormValues, SwapRequest } from '@/schemas/forms/recipeForm';

interface SwapChildrenFieldProps {
  control: Control<SwapFormValues, unknown, SwapRequest>;
}

/** Edits `childIds`, and shows the allergies of the selected children. */
export function SwapChildrenField({ control }: SwapChildrenFieldProps): ReactNode {
  const { t } = useTranslation();
  const profiles = useChildProfiles();
  const childIds = useWatch({ control, name: 'childIds' });
  const distinctAllergies = new Map(
    profiles
      .filter(({ child }) => childIds.includes(child.id))
      .flatMap(profile => profile.allergies)
      .map(allergy => [`${formatAllergen(allergy)}:${allergy.confirmed}`, allergy])
  );

  return (
    <Column gap='md'>
      <MultiChoiceField
        control={control}
        name='childIds'
        label={t('recipes.input.children')}
        options={profiles.map(({ child }) => ({ value: child.id, label: child.name }))}
      />
      {childIds.length > 0 && <AllergyChips allergies={[...distinctAllergies.values()]} />}
    </Column>
  );
}
