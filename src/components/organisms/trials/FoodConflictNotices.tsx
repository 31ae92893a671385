import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { StatusCard } from '@/components/molecules/StatusCard';
import { IncompleteAllergiesNotice } from '@/components/organisms/children/IncompleteAllergiesNotice';
import { SuspectedFoodNotices } from '@/components/organisms/diary/SuspectedFoodNotices';
import { findSuspectsInText } from '@/domain/diary/findSuspects';
import { checkFood, excludeLadderAllergies } from '@/domain/trials/foodConflicts';
import { useSuspectedFoods } from '@/hooks/diary/useSuspectedFoods';
import { useChildProfile } from '@/hooks/useFamily';
import { formatAllergenList } from '@/presenters/formatters';
import { formatConflict } from '@/presenters/trialsText';

import { CONFLICT_INDICATORS } from './trialIndicators';

export interface FoodConflictProps {
  childId: string;
  food: string;
  /** The ladder's food, when `food` is one of its steps. */
  ladderFood?: string;
}

export function FoodConflictNotices({ childId, food, ladderFood }: FoodConflictProps): ReactNode {
  const { t } = useTranslation();
  const profile = useChildProfile(childId);
  const suspectsResult = useSuspectedFoods([childId]);
  const { name } = profile.child;
  const { conflicts, uncheckedAllergies } = checkFood(
    food,
    excludeLadderAllergies(ladderFood, profile.allergies)
  );

  return (
    <>
      {conflicts.map(conflict => (
        <StatusCard
          key={conflict.level}
          {...CONFLICT_INDICATORS[conflict.level]}
          title={formatConflict(conflict)}
          description={t('trials.conflict.advice', { name, count: conflict.allergies.length })}
        />
      ))}
      <SuspectedFoodNotices suspects={findSuspectsInText(suspectsResult.data ?? [], food)} />
      <PartialResultNotice title={t('diary.suspects.loadFailed')} result={suspectsResult} />
      {uncheckedAllergies.length > 0 && (
        <StatusCard
          tone='info'
          icon='help-circle-outline'
          title={t('trials.conflict.unrecognizedTitle', { name })}
          description={t('trials.conflict.unrecognizedDescription', {
            allergens: formatAllergenList(uncheckedAllergies),
          })}
        />
      )}
      <IncompleteAllergiesNotice profiles={[profile]} />
    </>
  );
}
