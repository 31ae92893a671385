import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '@/components/molecules/StatusCard';
import { getPrescriptionAt, isDoseTaken } from '@/domain/oit/prescriptions';
import { useDayDoses } from '@/hooks/oit/useOitDoses';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { OitDoseFields, OitDoseFormValues } from '@/schemas/forms/oitDoseForm';
import type { OitPlan } from '@/schemas/oit';
import { formatFrequency } from '@/translations/oitText';

interface ExtraDoseWarningProps {
  control: Control<OitDoseFormValues, unknown, OitDoseFields>;
  plan: OitPlan;
  doseId: string;
}

export function ExtraDoseWarning({ control, plan, doseId }: ExtraDoseWarningProps): ReactNode {
  const { t } = useTranslation();
  const [takenAt, status] = useWatch({ control, name: ['takenAt', 'status'] });
  const { data: dayDoses = [], isError, refetch } = useDayDoses(plan.id, new Date(takenAt));
  const { dailyDoseCount } = getPrescriptionAt(plan, takenAt);
  const otherDoseCount = dayDoses.filter(dose => dose.id !== doseId && isDoseTaken(dose)).length;
  const isExtraDose = isDoseTaken({ status }) && otherDoseCount >= dailyDoseCount;
  const title = t('oit.warnings.extraDoseTitle', { count: otherDoseCount });
  useAnnouncement(isExtraDose ? title : null);

  if (isError) {
    return (
      <StatusCard
        tone='warning'
        icon='alert'
        title={t('oit.warnings.checkFailed')}
        description={t('common.retry')}
        onPress={refetch}
      />
    );
  }
  return (
    isExtraDose && (
      <StatusCard
        tone='warning'
        icon='alert'
        title={title}
        description={t('oit.warnings.extraDoseDescription', {
          frequency: formatFrequency(dailyDoseCount).toLowerCase(),
        })}
      />
    )
  );
}
