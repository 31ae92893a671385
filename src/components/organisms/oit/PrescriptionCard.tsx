import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/atomic/IconBadge';
import { ListCard } from '@/components/molecules/ListRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { joinDetails } from '@/presenters/formatters';
import { formatFrequency } from '@/presenters/oitText';
import type { OitPlan, Prescription } from '@/schemas/oit';

interface PrescriptionCardProps {
  plan: OitPlan;
  prescription: Prescription;
  now: Date;
}

export function PrescriptionCard({ plan, prescription, now }: PrescriptionCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormatter();
  const { doseMg, dailyDoseCount, measuredAmount, startedAt } = prescription;

  return (
    <ListCard
      title={t('oit.prescription.logTitle', { doseMg })}
      description={joinDetails(
        startedAt
          ? t('oit.prescription.start', { time: formatDateTime(startedAt, now) })
          : t('oit.prescription.first'),
        formatFrequency(dailyDoseCount),
        measuredAmount
      )}
      leading={<IconBadge icon='rhombus' tone='info' />}
      onPress={() =>
        navigation.navigate('EditOitPrescription', {
          childId: plan.childId,
          planId: plan.id,
          startedAt,
        })
      }
    />
  );
}
