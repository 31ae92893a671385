import type { ReactNode } from 'react';

import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { SuspectedFoodNotices } from '@/components/organisms/diary/SuspectedFoodNotices';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import type { AdaptedRecipe } from '@/domain/recipes/adaptRecipe';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import { applyEdits } from '@/domain/recipes/textEdits';
import { formatCheckNotices } from '@/presenters/recipesText';

import { CheckNotices } from './CheckNotices';
import { WarningCard } from './WarningCard';

interface RecipeNoticesProps {
  swap: FamilySwap;
  adapted: AdaptedRecipe;
  /** The suspected foods that are in the adapted recipe. */
  suspects: SuspectedFood[];
  isCompact: boolean;
}

/** What applies to the whole recipe. Both views show it above the ingredients. */
export function RecipeNotices({
  swap,
  adapted,
  suspects,
  isCompact,
}: RecipeNoticesProps): ReactNode {
  const {
    check: { title },
    selectedProfiles,
  } = swap;

  return (
    <>
      <IncompleteAllergiesNotice profiles={selectedProfiles} />
      <CheckNotices notices={formatCheckNotices(swap, adapted)} isCompact={isCompact} />
      <SuspectedFoodNotices suspects={suspects} />
      {title && title.warnings.length > 0 && (
        <WarningCard
          text={applyEdits(title.text, [], title.warnings)}
          profiles={selectedProfiles}
          isUnlisted
        />
      )}
    </>
  );
}
