import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ListCard } from '@/components/molecules/ListRow';
import { WrongTimeChip } from '@/components/molecules/WrongTimeChip';
import { getPrescriptionAt, hasUnprescribedAmount } from '@/domain/oit/prescriptions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatCountedDate, formatOitDoseDetails } from '@/presenters/oitText';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { DoseReactionChip } from './DoseReactionChip';
import { ExtraDoseChip } from './ExtraDoseChip';

const DOSE_BADGES = {
  given: { icon: 'check', tone: 'primary' },
  partial: { icon: 'circle-half-full', tone: 'neutral' },
  skipped: { icon: 'minus', tone: 'neutral' },
  extra: { icon: 'plus-box', tone: 'danger' },
  reaction: { icon: 'triangle', tone: 'warning' },
} as const;

interface OitDoseCardProps {
  plan: OitPlan;
  dose: OitDose;
  /** True for a dose beyond the prescribed count of its day. */
  isExtra: boolean;
  now: Date;
}

export function OitDoseCard({ plan, dose, isExtra, now }: OitDoseCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const prescription = getPrescriptionAt(plan, dose.takenAt);
  const badgeKind = isExtra ? 'extra' : dose.status;

  return (
    <ListCard
      title={formatter.formatDateTime(dose.takenAt, now)}
      description={joinDetails(
        formatCountedDate(plan, dose, formatter),
        formatOitDoseDetails(dose)
      )}
      leading={<IconBadge {...DOSE_BADGES[dose.reaction === null ? badgeKind : 'reaction']} />}
      onPress={() =>
        navigation.navigate('EditOitDose', {
          childId: dose.childId,
          planId: plan.id,
          doseId: dose.id,
        })
      }
    >
      <DoseReactionChip dose={dose} />
      {isExtra && <ExtraDoseChip dailyDoseCount={prescription.dailyDoseCount} />}
      <WrongTimeChip instant={dose.takenAt} now={now} />
      {hasUnprescribedAmount(dose, plan) && (
        <StatusChip
          tone='info'
          icon='not-equal-variant'
          label={t('oit.dose.prescribedAmount', { doseMg: prescription.doseMg })}
        />
      )}
    </ListCard>
  );
}
