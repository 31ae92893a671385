import { useDeferredValue, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Caption } from '@/components/atomic/AppText';
import { StatusCard } from '@/components/molecules/StatusCard';
import { toDietaryProfile } from '@/domain/children/childProfile';
import { createFamilyProduct } from '@/domain/substitutes/familyRule';
import { findLabelProblem, isProductSuitable } from '@/domain/substitutes/screenProduct';
import { useFamilySubstitutes } from '@/hooks/recipes/useSwapSources';
import { useChildProfiles } from '@/hooks/useFamily';
import { useServices } from '@/hooks/useServices';
import { formatAllergenList } from '@/presenters/formatters';
import type { SubstituteFormValues } from '@/schemas/forms/recipeForm';

interface SubstituteScreeningProps {
  control: Control<SubstituteFormValues>;
  foodId: string;
  /** Undefined for a new substitute. */
  substituteId: string | undefined;
}

/** Says, while the parent types, for which children the substitute will not be offered, and why. */
export function SubstituteScreening({
  control,
  foodId,
  substituteId,
}: SubstituteScreeningProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const profiles = useChildProfiles();
  const name = useDeferredValue(useWatch({ control, name: 'name' }));
  const ingredientsText = useDeferredValue(useWatch({ control, name: 'ingredientsText' }));
  const scannedProduct = useWatch({ control, name: 'scannedProduct' });
  const savedSubstitute = useFamilySubstitutes().data?.find(({ id }) => id === substituteId);
  if (ingredientsText.trim() === '') {
    return null;
  }

  const hasSameProduct =
    JSON.stringify(savedSubstitute?.scannedProduct) === JSON.stringify(scannedProduct);
  const laterLabels = (hasSameProduct && savedSubstitute?.laterLabels) || [];
  const product = createFamilyProduct({
    name,
    foodId,
    ingredientsText,
    scannedProduct,
    laterLabels,
  });
  return profiles
    .filter(profile => !isProductSuitable(product, toDietaryProfile(profile, clock.getNow())))
    .map(({ child, allergies }) => {
      const problems = allergies.map(allergy => findLabelProblem(product, allergy));
      const allergens = allergies.filter((_, index) => problems[index] === 'allergen');
      const reason = allergens.length > 0 ? 'allergen' : (problems.find(Boolean) ?? 'age');
      return (
        <StatusCard
          key={child.id}
          tone={reason === 'allergen' ? 'danger' : 'warning'}
          icon='alert-outline'
          title={t('recipes.substitute.notOffered', { name: child.name })}
          description={t(`recipes.substitute.reasons.${reason}`, {
            allergens: formatAllergenList(allergens),
          })}
        >
          {reason !== 'age' && laterLabels.length > 0 && (
            <Caption>{t('recipes.substitute.laterLabel')}</Caption>
          )}
        </StatusCard>
      );
    });
}
