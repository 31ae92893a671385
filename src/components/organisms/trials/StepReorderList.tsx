import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconAction } from '@/components/atomic/IconAction';
import { Column } from '@/components/atomic/Layout';
import { ListCard } from '@/components/molecules/ListRow';
import { buildOrderSwap } from '@/domain/records/recordOrder';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import type { LadderStep } from '@/schemas/foodTrial';

import { StepMarker } from './StepMarker';

export function StepReorderList({ steps }: { steps: LadderStep[] }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const [announcement, setAnnouncement] = useState<string | null>(null);
  useAnnouncement(announcement);

  const moveAction = useAsyncAction(async (index: number, targetIndex: number) => {
    const description = steps[index]?.description;
    await writeRecords(buildOrderSwap(steps, Math.min(index, targetIndex)));
    setAnnouncement(t('trials.steps.moved', { description, number: targetIndex + 1 }));
  });

  return (
    <Column>
      {steps.map(({ id, description, doneAt }, index) => (
        <ListCard
          key={id}
          title={description}
          leading={<StepMarker stepNumber={index + 1} isDone={doneAt !== null} />}
          trailing={
            <>
              <IconAction
                icon='arrow-up'
                label={t('trials.steps.moveUp', { description })}
                isDisabled={index === 0}
                onPress={() => moveAction.run(index, index - 1)}
              />
              <IconAction
                icon='arrow-down'
                label={t('trials.steps.moveDown', { description })}
                isDisabled={index === steps.length - 1}
                onPress={() => moveAction.run(index, index + 1)}
              />
            </>
          }
        />
      ))}
    </Column>
  );
}
