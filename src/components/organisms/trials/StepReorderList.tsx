import type { ReactNode } from 'react';

import { Column } from '@/components/atomic/Layout';
import { ListCard } from '@/components/molecules/ListRow';
import { ReorderButtons } from '@/components/molecules/ReorderButtons';
import { buildOrderSwap } from '@/domain/records/recordOrder';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import type { LadderStep } from '@/schemas/foodTrial';

import { StepMarker } from './StepMarker';

export function StepReorderList({ steps }: { steps: LadderStep[] }): ReactNode {
  const writeRecords = useWriteRecords();

  return (
    <Column>
      {steps.map(({ id, description, doneAt }, index) => (
        <ListCard
          key={id}
          title={description}
          leading={<StepMarker stepNumber={index + 1} isDone={doneAt !== null} />}
          trailing={
            <ReorderButtons
              name={description}
              index={index}
              itemCount={steps.length}
              onMove={targetIndex =>
                writeRecords(buildOrderSwap(steps, Math.min(index, targetIndex)))
              }
            />
          }
        />
      ))}
    </Column>
  );
}
