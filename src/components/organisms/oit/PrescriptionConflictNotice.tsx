import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atomic/AppText';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getPrescriptionVariants } from '@/domain/oit/prescriptions';
import { joinDetails } from '@/presenters/formatters';
import { formatFrequency } from '@/presenters/oitText';
import type { OitPlan } from '@/schemas/oit';

/** Renders nothing unless two phones hold different current prescriptions for `plan`. */
export function PrescriptionConflictNotice({ plan }: { plan: OitPlan }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const descriptions = getPrescriptionVariants(plan).map(
    ({ doseMg, measuredAmount, dailyDoseCount }) =>
      joinDetails(t('oit.amount', { doseMg }), measuredAmount, formatFrequency(dailyDoseCount))
  );

  return (
    descriptions.length > 1 && (
      <StatusCard
        tone='warning'
        icon='alert'
        title={t('oit.prescription.conflictTitle')}
        description={t('oit.prescription.conflictHint')}
        onPress={() => navigation.navigate('Conflicts')}
      >
        {descriptions.map(description => (
          <AppText key={description} variant='titleSmall'>
            {description}
          </AppText>
        ))}
      </StatusCard>
    )
  );
}
