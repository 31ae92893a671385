import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { ButtonRow } from '@/components/atomic/Layout';
import { StatusCard } from '@/components/molecules/StatusCard';
import type { AdrenalineTimer } from '@/domain/emergency/adrenalineTimer';
import { isUnsavedDose, type AdrenalineDose } from '@/domain/medicines/adrenalineDoses';
import { useUndoAdrenaline } from '@/hooks/emergency/useUndoAdrenaline';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { confirmSeparateDose } from '@/store/emergency/adrenalineThunks';

interface DuplicateDoseQuestionProps {
  timer: AdrenalineTimer;
  openReactionId: string | undefined;
}

/** Asks about the earliest of `timer.possibleDuplicates`. It renders nothing without one. */
export function DuplicateDoseQuestion({
  timer,
  openReactionId,
}: DuplicateDoseQuestionProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatTime } = useDateFormatter();
  const { data: medicines = [] } = useMedicines({ childId: timer.dose.childId });
  const titleKey = medicines.some(({ kind }) => kind === 'nasalSpray') ? 'dose' : 'injection';
  const removeAction = useAsyncAction('removeDuplicateDose', useUndoAdrenaline(openReactionId));
  const confirmAction = useAsyncAction('confirmSeparateDose', (dose: AdrenalineDose) =>
    dispatch(confirmSeparateDose(dose))
  );
  const duplicate = timer.possibleDuplicates.find(
    dose => !isUnsavedDose(dose) || dose.status === 'failed'
  );

  function formatEntry({ givenAt, givenBy: name }: AdrenalineDose): string {
    const time = formatTime(givenAt);
    return name ? t('emergency.duplicate.entry', { time, name }) : time;
  }

  return (
    duplicate && (
      <StatusCard
        tone='warning'
        icon='help-circle-outline'
        title={t(`emergency.duplicate.titles.${titleKey}`)}
        description={t('emergency.duplicate.description', { entry: formatEntry(duplicate) })}
      >
        <ButtonRow>
          <ActionButton
            variant='outlined'
            label={t('emergency.duplicate.one')}
            onPress={() => removeAction.run(duplicate)}
          />
          <ActionButton
            variant='outlined'
            label={t('emergency.duplicate.two')}
            onPress={() => confirmAction.run(duplicate)}
          />
        </ButtonRow>
      </StatusCard>
    )
  );
}
