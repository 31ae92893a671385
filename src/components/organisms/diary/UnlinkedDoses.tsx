import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { getDosePeriod } from '@/domain/diary/reactionDoses';
import { buildUpdate } from '@/domain/records/recordChanges';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useRecords } from '@/hooks/useRecords';
import { useWriteRecords } from '@/hooks/useRecordWrites';
import type { Reaction } from '@/schemas/reaction';

/** Offers the doses that were given during `reaction` and belong to no diary entry. */
export function UnlinkedDoses({ reaction }: { reaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const { id: reactionId, childId, occurredAt } = reaction;
  const { data: doses = [] } = useRecords({
    recordType: 'doseLog',
    childId,
    ...getDosePeriod(occurredAt),
  });
  const linkAction = useAsyncAction('linkDose', useWriteRecords());

  return doses
    .filter(dose => dose.reactionId === null)
    .map(dose => (
      <ActionButton
        key={dose.id}
        variant='outlined'
        icon='plus'
        label={t('diary.doses.link', { drug: dose.drug, time: formatTime(dose.givenAt) })}
        onPress={() => linkAction.run([buildUpdate(dose, { reactionId })])}
      />
    ));
}
