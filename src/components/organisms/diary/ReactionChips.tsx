import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WrapRow } from '@/components/atomic/Layout';
import { StatusChip, type StatusChipProps } from '@/components/atomic/StatusChip';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import { isReactionIncomplete } from '@/domain/diary/reaction';
import { isReactionUncertain } from '@/domain/diary/reactionSources';
import { capitalizeText } from '@/domain/foods/capitalizeText';
import { useDrugName } from '@/hooks/emergency/usePlan';
import { useNow } from '@/hooks/useNow';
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
  const drug = capitalizeText(useDrugName(childId));
  const now = useNow();
  const { data: adrenalineDoseCount } = useRecordCount({
    recordType: 'doseLog',
    childId,
    fieldValues: { reactionId: id, isAdrenaline: true },
  });

  return (
    <WrapRow gap='xs'>
      {severity && (
        <StatusChip {...SEVERITY_STYLES[severity]} label={t(`diary.severities.${severity}`)} />
      )}
      {isReactionUncertain(reaction) && (
        <StatusChip tone='warning' icon='alert' label={t('trials.outcomes.unsure')} />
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
      <WrongTimeChip instant={occurredAt} now={now} />
    </WrapRow>
  );
}
