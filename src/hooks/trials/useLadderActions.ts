import { useTranslation } from 'react-i18next';

import { buildUndoableUpdate } from '@/domain/records/undoableUpdate';
import { closePauses } from '@/domain/trials/ladderProgress';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import type { FoodTrial, LadderStep } from '@/schemas/foodTrial';

interface LadderActions {
  markStepDone: (step: LadderStep) => void;
  reopenStep: (step: LadderStep) => void;
  resumeStep: (step: LadderStep) => void;
  setLadderStatus: (trial: FoodTrial, status: 'active' | 'complete') => void;
}

/** Each action updates one record and offers Undo. */
export function useLadderActions(): LadderActions {
  const { t } = useTranslation();
  const { clock } = useServices();
  const writeAction = useAsyncAction('updateLadder', useWriteWithUndo());

  function updateStep(
    step: LadderStep,
    fields: Partial<Pick<LadderStep, 'doneAt' | 'pauses'>>,
    messageKey: 'markedDone' | 'reopened' | 'resumed'
  ): void {
    writeAction.run({
      ...buildUndoableUpdate(step, fields),
      text: t(`trials.steps.${messageKey}`, { description: step.description }),
    });
  }

  return {
    markStepDone: step => updateStep(step, { doneAt: clock.getNow().toISOString() }, 'markedDone'),
    reopenStep: step => updateStep(step, { doneAt: null }, 'reopened'),
    resumeStep: step =>
      updateStep(step, { pauses: closePauses(step.pauses, clock.getNow()) }, 'resumed'),
    setLadderStatus: (trial, status) =>
      writeAction.run({
        ...buildUndoableUpdate(trial, { status }),
        text: t(`trials.ladder.statusChanged.${status}`),
      }),
  };
}
