import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import { buildDelete, buildInsert } from '@/domain/records/recordChanges';
import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import type { FoodTrial } from '@/schemas/foodTrial';

/** Records that the food of `trial` was eaten today with no reaction seen, and offers Undo. */
export function useRecordRepeatEntry({ id: parentId, childId, food }: FoodTrial): AsyncAction<[]> {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const writeWithUndo = useWriteWithUndo();

  return useAsyncAction('recordRepeatEntry', () => {
    const id = idGenerator.createId();
    const date = toCalendarDate(clock.getNow());
    return writeWithUndo({
      changes: [
        buildInsert(
          'trialEntry',
          { id, childId, parentId },
          { date, amount: '', outcome: 'noReaction', notes: '', stepId: null }
        ),
      ],
      undoChanges: [buildDelete(id)],
      text: t('trials.repeat.saved', { food }),
    });
  });
}
