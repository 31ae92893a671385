import { useDeferredValue, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { toDietaryProfile } from '@/domain/children/childProfile';
import { checkLabelReading } from '@/domain/labels/checkLabel';
import { createFamilyProduct } from '@/domain/substitutes/familyRule';
import { isProductSuitable } from '@/domain/substitutes/screenProduct';
import { useChildProfiles } from '@/hooks/useFamily';
import { useServices } from '@/hooks/useServices';
import { formatAllergenList } from '@/presenters/formatters';
import type { SubstituteFormValues } from '@/schemas/forms/recipeForm';

/** Says, while the parent types, for which children the substitute will not be offered, and why. */
export function SubstituteScreening({
  control,
}: {
  control: Control<SubstituteFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const profiles = useChildProfiles();
  const name = useDeferredValue(useWatch({ control, name: 'name' }));
  const ingredientsText = useDeferredValue(useWatch({ control, name: 'ingredientsText' }));
  const scannedProduct = useWatch({ control, name: 'scannedProduct' });
  if (ingredientsText.trim() === '') {
    return null;
  }

  const product = createFamilyProduct({ name, ingredientsText, scannedProduct });
  return profiles
    .filter(profile => !isProductSuitable(product, toDietaryProfile(profile, clock.getNow())))
    .map(({ child, allergies }) => {
      const results = product.labels.map(label => checkLabelReading(label, allergies));
      const warnings = results.flatMap(result => result.warnings);
      const otherReason = results[0]?.insufficientReason ? 'unreadable' : 'age';
      return (
        <StatusCard
          key={child.id}
          tone={warnings.some(warning => warning.level === 'contains') ? 'danger' : 'warning'}
          icon='alert-outline'
          title={t('recipes.substitute.notOffered', { name: child.name })}
          description={t(
            `recipes.substitute.reasons.${warnings.length > 0 ? 'allergen' : otherReason}`,
            {
              allergens: formatAllergenList(warnings.map(warning => warning.allergen)),
            }
          )}
        />
      );
    });
}
