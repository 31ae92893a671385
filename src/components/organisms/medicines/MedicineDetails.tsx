import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { Grid } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { getActiveDailyTimes } from '@/domain/medicines/dailySchedules';
import { listExpiries } from '@/domain/medicines/medicineStatus';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { formatMedicineDose } from '@/presenters/emergencyText';
import { formatAlternatives, formatList } from '@/presenters/formatters';
import { formatExpiry } from '@/presenters/medicinesText';
import type { Medicine } from '@/schemas/medicine';

function LabelledValue({ label, value }: { label: string; value: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Caption>{label}</Caption>
      <AppText variant='titleMedium'>{value || t('medicines.details.notRecorded')}</AppText>
    </View>
  );
}

export function MedicineDetails({ medicine }: { medicine: Medicine }): ReactNode {
  const { t } = useTranslation();
  const dateFormatter = useDateFormatter();
  const { expiry, remindDaysBefore, usedAt } = medicine;
  const expiries = listExpiries(medicine).map(value => formatExpiry(value, dateFormatter));
  const dailyTimes = getActiveDailyTimes(medicine).map(dateFormatter.formatTimeOfDay);

  return (
    <ToneCard padding='lg' gap='md'>
      <Grid gap='md'>
        <LabelledValue
          label={t('medicines.fields.prescribedDose')}
          value={formatMedicineDose(medicine)}
        />
        <LabelledValue label={t('medicines.fields.expiry')} value={formatAlternatives(expiries)} />
      </Grid>
      {expiry !== null && usedAt === null && (
        <LabelledValue
          label={t('medicines.details.expiryReminder')}
          value={t('medicines.details.warningDays', { count: remindDaysBefore })}
        />
      )}
      {dailyTimes.length > 0 && (
        <LabelledValue label={t('medicines.fields.dailyTimes')} value={formatList(dailyTimes)} />
      )}
    </ToneCard>
  );
}
