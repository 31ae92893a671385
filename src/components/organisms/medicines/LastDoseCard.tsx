import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Caption } from '@/components/atomic/AppText';
import { IconBadge } from '@/components/atomic/IconBadge';
import { Row } from '@/components/atomic/Layout';
import { ToneCard } from '@/components/atomic/ToneCard';
import { QueryView } from '@/components/molecules/QueryView';
import { isSameDrug, type DrugReference } from '@/domain/medicines/doses';
import { RECENT_DOSE_LIMIT, useRecentDoses } from '@/hooks/medicines/useRecentDoses';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useNow } from '@/hooks/useNow';
import type { DoseLog } from '@/schemas/medicine';
import { layout } from '@/styles/layout';
import { joinDetails } from '@/translations/formatters';
import { formatDose } from '@/translations/medicineText';

function LastDoseSummary({
  recentDoses,
  medicineId,
  drug,
}: DrugReference & { recentDoses: DoseLog[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatRelativeTime } = useDateFormatter();
  const now = useNow();
  const lastDose = recentDoses.find(dose => drug === '' || isSameDrug(dose, { medicineId, drug }));
  // One drug can be recorded under two names, so the latest dose is shown whatever its name.
  const [latestDose] = recentDoses;
  const doseAtLimit = recentDoses[RECENT_DOSE_LIMIT - 1];
  const noDoseText = doseAtLimit
    ? t('medicines.doseLog.noDoseSince', { date: formatDate(doseAtLimit.givenAt) })
    : t('medicines.doseLog.noDose');

  return (
    <ToneCard tone='info'>
      <Row>
        <IconBadge tone='info' icon='history' />
        <View accessible style={layout.fill}>
          {lastDose ? (
            <>
              <Caption>{t('medicines.doseLog.lastDose')}</Caption>
              <AppText variant='titleMedium'>
                {joinDetails(
                  formatDateTime(lastDose.givenAt, now),
                  formatRelativeTime(lastDose.givenAt, now)
                )}
              </AppText>
              <Caption>{formatDose(lastDose)}</Caption>
            </>
          ) : (
            <AppText variant='titleMedium'>{noDoseText}</AppText>
          )}
        </View>
      </Row>
      {latestDose && latestDose !== lastDose && (
        <Caption>
          {t('medicines.doseLog.lastDoseOfAnyDrug', {
            dose: formatDose(latestDose),
            relativeTime: formatRelativeTime(latestDose.givenAt, now),
          })}
        </Caption>
      )}
      <Caption variant='bodySmall'>{t('medicines.doseLog.syncHint')}</Caption>
    </ToneCard>
  );
}

/** With an empty `drug`, shows the child's last dose of any drug. */
export function LastDoseCard({
  childId,
  ...reference
}: DrugReference & { childId: string }): ReactNode {
  return (
    <QueryView result={useRecentDoses(childId)}>
      {recentDoses => <LastDoseSummary {...reference} recentDoses={recentDoses} />}
    </QueryView>
  );
}
