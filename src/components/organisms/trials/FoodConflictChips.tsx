import type { ReactNode } from 'react';

import { StatusChip } from '@/components/atomic/StatusChip';
import { checkFood, excludeLadderAllergies } from '@/domain/trials/foodConflicts';
import { useChildProfile } from '@/hooks/useFamily';
import { formatConflict } from '@/presenters/trialsText';

import type { FoodConflictProps } from './FoodConflictNotices';
import { CONFLICT_INDICATORS } from './trialIndicators';

export function FoodConflictChips({ childId, food, ladderFood }: FoodConflictProps): ReactNode {
  const allergies = excludeLadderAllergies(ladderFood, useChildProfile(childId).allergies);
  return checkFood(food, allergies).conflicts.map(conflict => (
    <StatusChip
      key={conflict.level}
      {...CONFLICT_INDICATORS[conflict.level]}
      label={formatConflict(conflict)}
    />
  ));
}
