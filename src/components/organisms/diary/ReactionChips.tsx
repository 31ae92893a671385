import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip, type StatusChipProps } from '@/components/atomic/StatusChip';
import { isReactionIncomplete } from '@/domain/diary/reaction';
import { usePlanTemplate } from '@/hooks/emergency/usePlan';
import { useRecordCount } from '@/hooks/useRecords';
import type { Reaction } from '@/schemas/reaction';

const SEVERITY_STYLES: Record<NonNullable<Reaction['severity']>, Omit<StatusChipProps, 'label'>> = {
  mild: { tone: 'neutral', icon: 'circle-slice-2' },
  moderate: { tone: 'warning', icon: 'circle-slice-4' },
  severe: { tone: 'danger', icon: 'circle-slice-6' },
  anaphylaxis: { tone: 'emergency', icon: 'alert-octagon' },
};

export function ReactionChips({ reaction }: { reaction: Reaction }): ReactNode {
  const { t } = useTranslation();
  const { id, childId, occurredAt, severity } = reaction;
  const drug = t(`emergency.drugs.${usePlanTemplate(childId)}`);
  // The range avoids a full scan of the dose log for each diary row.
  const { data: adrenalineDoseCount } = useRecordCount({
    recordType: 'doseLog',
    childId,
    minSortKey: addDays(occurredAt, -1).toISOString(),
    maxSortKey: addDays(occurredAt, 3).toISOString(),
    fieldValues: { reactionId: id, isAdrenaline: true },
  });

  return (
    <WrapRow gap='xs'>
      {severity && (
        <StatusChip {...SEVERITY_STYLES[severity]} label={t(`diary.severities.${severity}`)} />
      )}
      {Boolean(adrenalineDoseCount) && (
        <StatusChip
          tone='danger'
          icon='medical-bag'
          label={t('emergency.timer.recordFirst', { drug })}
        />
      )}
      {isReactionIncomplete(reaction) && (
        <StatusChip tone='info' icon='pencil-outline' label={t('diary.unfinished')} />
      )}
    </WrapRow>
  );
}
