import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { StatusCard } from '@/components/molecules/StatusCard';
import { getPrescriptionAt, isDoseTaken } from '@/domain/oit/prescriptions';
import { useDayDoses } from '@/hooks/oit/useOitDoses';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatFrequency } from '@/presenters/oitText';
import type { OitDoseFields, OitDoseFormValues } from '@/schemas/forms/oitDoseForm';
import type { OitPlan } from '@/schemas/oit';

interface ExtraDoseWarningProps {
  control: Control<OitDoseFormValues, unknown, OitDoseFields>;
  plan: OitPlan;
  doseId: string;
}

export function ExtraDoseWarning({ control, plan, doseId }: ExtraDoseWarningProps): ReactNode {
  const { t } = useTranslation();
  const [takenAt, status] = useWatch({ control, name: ['takenAt', 'status'] });
  const result = useDayDoses(plan, new Date(takenAt));
  const dayDoses = result.data ?? [];
  const { dailyDoseCount } = getPrescriptionAt(plan, takenAt);
  const otherDoseCount = dayDoses.filter(dose => dose.id !== doseId && isDoseTaken(dose)).length;
  const isExtraDose = isDoseTaken({ status }) && otherDoseCount >= dailyDoseCount;
  const title = t('oit.warnings.extraDoseTitle', { count: otherDoseCount });
  useAnnouncement(isExtraDose ? title : null);

  return (
    <>
      <PartialResultNotice title={t('oit.warnings.checkFailed')} result={result} />
      {isExtraDose && (
        <StatusCard
          tone='warning'
          icon='alert'
          title={title}
          description={t('oit.warnings.extraDoseDescription', {
            frequency: formatFrequency(dailyDoseCount).toLowerCase(),
          })}
        />
      )}
    </>
  );
}
