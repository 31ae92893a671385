import { addDays } from 'date-fns/addDays';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecords } from '@/hooks/useRecords';
import { useShowSnackbar } from '@/hooks/useSnackbar';
import { formatReactionTime, formatReactionTitle } from '@/presenters/diaryText';
import type { DoseLog } from '@/schemas/medicine';
import { moveDose, type DoseDestination } from '@/store/diary/doseThunks';

const MAX_ENTRY_AGE_DAYS = 7;
const MAX_ENTRY_COUNT = 5;

interface MoveDoseButtonProps {
  dose: DoseLog;
  now: Date;
  /** Called when the entry held nothing but the dose, and was deleted. */
  onEntryDeleted: () => void;
}

export function MoveDoseButton({ dose, now, onEntryDeleted }: MoveDoseButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const dates = useDateFormatter();
  const showSnackbar = useShowSnackbar();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: reactions = [] } = useRecords({
    recordType: 'reaction',
    childId: dose.childId,
    minSortKey: addDays(dose.givenAt, -MAX_ENTRY_AGE_DAYS).toISOString(),
    maxSortKey: addDays(dose.givenAt, 1).toISOString(),
    order: 'descending',
    limit: MAX_ENTRY_COUNT + 1,
  });
  const moveAction = useAsyncAction('moveDose', async (destination: DoseDestination) => {
    setIsChoosing(false);
    const { isEntryDeleted } = await dispatch(moveDose(dose, destination));
    showSnackbar({ text: t('diary.doses.moved') });
    if (isEntryDeleted) {
      onEntryDeleted();
    }
  });

  return (
    <>
      <ActionButton
        variant='text'
        icon='swap-vertical'
        label={t('diary.doses.move')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <AppDialog title={t('diary.doses.moveTitle')} onDismiss={() => setIsChoosing(false)}>
          <ListGroup>
            {reactions
              .filter(reaction => reaction.id !== dose.reactionId)
              .map(reaction => (
                <ListRow
                  key={reaction.id}
                  title={formatReactionTitle(reaction)}
                  description={formatReactionTime(reaction, dates, now)}
                  onPress={() => moveAction.run({ reactionId: reaction.id })}
                />
              ))}
            <ListRow title={t('diary.doses.newEntry')} onPress={() => moveAction.run('newEntry')} />
            <ListRow
              title={t('diary.doses.noEntry')}
              description={t('diary.doses.noEntryHint')}
              onPress={() => moveAction.run({ reactionId: null })}
            />
          </ListGroup>
        </AppDialog>
      )}
    </>
  );
}
