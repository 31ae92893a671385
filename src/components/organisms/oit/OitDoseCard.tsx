import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/atomic/AppIcon';
import { IconBadge } from '@/components/atomic/IconBadge';
import { StatusChip } from '@/components/atomic/StatusChip';
import { ListCard } from '@/components/molecules/ListRow';
import { getPrescriptionAt, hasUnprescribedAmount } from '@/domain/oit/prescriptions';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { OitDose, OitPlan } from '@/schemas/oit';
import { formatOitDoseDetails } from '@/translations/oitText';

import { DoseReactionChip } from './DoseReactionChip';

const STATUS_ICONS: Record<OitDose['status'], IconName> = {
  given: 'circle-slice-8',
  partial: 'circle-slice-4',
  skipped: 'minus',
};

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
      leading={
        <IconBadge
          icon={STATUS_ICONS[dose.status]}
          tone={dose.reaction === null ? 'neutral' : 'warning'}
        />
      }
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
