import type { ReactNode } from 'react';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ALLERGEN_ICONS } from '@/components/molecules/allergenIcons';
import { findFoodAllergens } from '@/domain/trials/foodConflicts';

/** The icon of the first common allergen in `food`. */
export function FoodBadge({ food }: { food: string }): ReactNode {
  const allergenKey = findFoodAllergens(food).contains[0];
  return (
    <IconBadge
      icon={allergenKey ? ALLERGEN_ICONS[allergenKey] : 'silverware-fork-knife'}
      tone='neutral'
    />
  );
}
