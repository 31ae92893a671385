import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ListCard } from '@/components/molecules/ListRow';
import { getPrescriptionAt, hasUnprescribedAmount } from '@/domain/oit/prescriptions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatOitDoseDetails } from '@/presenters/oitText';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { DoseReactionChip } from './DoseReactionChip';

const DOSE_BADGES = {
  given: { icon: 'check', tone: 'primary' },
  partial: { icon: 'circle-half-full', tone: 'neutral' },
  skipped: { icon: 'minus', tone: 'neutral' },
  reaction: { icon: 'triangle', tone: 'warning' },
} as const;

interface OitDoseCardProps {
  plan: OitPlan;
  dose: OitDose;
  now: Date;
}

export function OitDoseCard({ plan, dose, now }: OitDoseCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const prescription = getPrescriptionAt(plan, dose.takenAt);

  return (
    <ListCard
      title={formatDateTime(dose.takenAt, now)}
      description={formatOitDoseDetails(dose)}
      leading={<IconBadge {...DOSE_BADGES[dose.reaction === null ? dose.status : 'reaction']} />}
      onPress={() =>
        navigation.navigate('EditOitDose', {
          childId: dose.childId,
          planId: plan.id,
          doseId: dose.id,
        })
      }
    >
      <DoseReactionChip dose={dose} />
      {hasUnprescribedAmount(dose, prescription) && (
        <StatusChip
          tone='info'
          icon='not-equal-variant'
          label={t('oit.dose.prescribedAmount', { doseMg: prescription.doseMg })}
        />
      )}
    </ListCard>
  );
}
