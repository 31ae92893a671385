import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { getDosePeriod } from '@/domain/diary/reactionDoses';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecordCount, useRecords } from '@/hooks/useRecords';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import { formatLoggedDrug } from '@/presenters/medicinesText';
import type { DoseLog } from '@/schemas/medicine';
import type { Reaction } from '@/schemas/reaction';

/** A dose keeps the `reactionId` of an entry that was deleted or never saved. */
function LinkDoseButton({ dose, reactionId }: { dose: DoseLog; reactionId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { data: entryCount } = useRecordCount({
    recordType: 'reaction',
    id: dose.reactionId ?? reactionId,
  });
  const linkAction = useAsyncAction('linkDose', useWriteRecords());

  return (
    (dose.reactionId === null || entryCount === 0) && (
      <ActionButton
        variant='outlined'
        icon='plus'
        label={t('diary.doses.link', {
          drug: formatLoggedDrug(dose.drug),
          time: formatTime(dose.givenAt),
        })}
        onPress={() => linkAction.run([buildUpdate(dose, { reactionId })])}
      />
    )
  );
}

/** Offers the doses that were given during `reaction` and belong to no diary entry. */
export function UnlinkedDoses({ reaction }: { reaction: Reaction }): ReactNode {
  const { id, childId, occurredAt } = reaction;
  const { data: doses = [] } = useRecords({
    recordType: 'doseLog',
    childId,
    ...getDosePeriod(occurredAt),
  });

  return doses.map(dose => <LinkDoseButton key={dose.id} dose={dose} reactionId={id} />);
}
