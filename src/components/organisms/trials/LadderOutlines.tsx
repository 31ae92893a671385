import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { StatusCard } from '@/components/molecules/StatusCard';
import { buildDelete, buildInsert } from '@/domain/records/recordChanges';
import { findFoodAllergens } from '@/domain/trials/foodConflicts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRecordId } from '@/hooks/useRecordWrites';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import type { FoodTrial } from '@/schemas/foodTrial';

/** Offers the outline for the food of an empty ladder, if there is one. */
export function LadderOutlines({ trial }: { trial: FoodTrial }): ReactNode {
  const { t } = useTranslation();
  const writeAction = useAsyncAction('insertLadderSteps', useWriteWithUndo());
  // Stable step ids make a repeated tap idempotent.
  const idPrefix = useRecordId();
  const outlineKeys = findFoodAllergens(trial.food).contains.filter(
    allergenKey => allergenKey === 'milk' || allergenKey === 'egg'
  );

  function insertSteps(descriptions: string[]): void {
    const getStepId = (index: number): string => `${idPrefix}-${index}`;
    writeAction.run({
      changes: descriptions.map((description, index) =>
        buildInsert(
          'ladderStep',
          { id: getStepId(index), childId: trial.childId, parentId: trial.id },
          { order: index, description, targetDate: null, doneAt: null, pauses: [], recipeId: null }
        )
      ),
      undoChanges: descriptions.map((_, index) => buildDelete(getStepId(index))),
      text: t('trials.outlines.added'),
    });
  }

  return (
    outlineKeys.length > 0 && (
      <StatusCard
        tone='plain'
        icon='format-list-numbered'
        title={t('trials.outlines.title')}
        description={t('trials.outlines.description')}
      >
        {outlineKeys.map(key => (
          <ActionButton
            key={key}
            variant='outlined'
            label={t(`trials.outlines.${key}.label`)}
            onPress={() => insertSteps(t(`trials.outlines.${key}.steps`, { returnObjects: true }))}
          />
        ))}
      </StatusCard>
    )
  );
}
