import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { SuspectedFoodNotices } from '@/components/organisms/diary/SuspectedFoodNotices';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import type { AdaptedRecipe } from '@/domain/recipes/adaptRecipe';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import { applyEdits } from '@/domain/recipes/textEdits';
import { formatCheckNotices } from '@/presenters/recipesText';

import { WarningCard } from './WarningCard';

interface RecipeNoticesProps {
  swap: FamilySwap;
  adapted: AdaptedRecipe;
  /** The suspected foods that are in the adapted recipe. */
  suspects: SuspectedFood[];
}

/** What applies to the whole recipe. Both views show it above the ingredients. */
export function RecipeNotices({ swap, adapted, suspects }: RecipeNoticesProps): ReactNode {
  const navigation = useNavigation();
  const {
    check: { title },
    selectedProfiles,
  } = swap;

  return (
    <>
      <IncompleteAllergiesNotice profiles={selectedProfiles} />
      {formatCheckNotices(swap, adapted).map(({ childId, ...notice }) => (
        <StatusCard
          key={notice.title}
          tone='info'
          icon='information-outline'
          onPress={childId ? () => navigation.navigate('EditChild', { childId }) : undefined}
          {...notice}
        />
      ))}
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
