import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { UsedDeviceQuestion } from '@/components/organisms/emergency/UsedDeviceQuestion';
import { DoseLogCard } from '@/components/organisms/medicines/DoseLogCard';
import { useReactionDoses } from '@/hooks/diary/useReactionDoses';
import { useNow } from '@/hooks/useNow';
import type { DoseLog } from '@/schemas/medicine';

interface ReactionDosesProps {
  childId: string;
  reactionId: string;
  emptyText?: string;
  renderAction?: (dose: DoseLog) => ReactNode;
}

export function ReactionDoses({
  childId,
  reactionId,
  emptyText,
  renderAction,
}: ReactionDosesProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const result = useReactionDoses(childId, reactionId);

  return (
    <>
      <PartialResultNotice title={t('medicines.doseLog.loadFailed')} result={result} />
      {emptyText !== undefined && result.data?.length === 0 && <AppText>{emptyText}</AppText>}
      {result.data?.map(dose => (
        <Fragment key={dose.id}>
          <DoseLogCard isInDiary dose={dose} now={now} />
          <UsedDeviceQuestion dose={dose} />
          {renderAction?.(dose)}
        </Fragment>
      ))}
    </>
  );
}
